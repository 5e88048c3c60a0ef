import Sparkles from 'lucide-react-native/icons/sparkles'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { DateTimePrompt } from '@/components/ui/date-time-prompt'
import { FieldError } from '@/components/ui/field-error'
import { Text } from '@/components/ui/text'
import { getClockTime, getPickerValueMs } from '@/domain/reminders/clock-time'
import { useFormatter } from '@/hooks/use-formatter'
import { useNextReminderTime } from '@/hooks/use-reminder-times'
import { useStores } from '@/hooks/use-stores'
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/layout'
import { COMPACT_FONT_SCALE } from '@/theme/typography'

import { EditTimeSheet } from './edit-time-sheet'
import { FillDaySheet } from './fill-day-sheet'
import { formatClockTime, getReminderErrorMessage } from './reminder-text'

import type { ClockTime } from '@/domain/records/reminder'
import type { ReactNode } from 'react'

type OpenSheet = { name: 'add' } | { name: 'fill' } | { name: 'edit', time: ClockTime }

interface GridButtonProps {
  text: string
  label: string
  isHighlighted?: boolean
  fillsRow?: boolean
  onPress: () => void
}

const NEW_TIME = '12:00'

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  fillingCell: { flexGrow: 1 },
  button: { flexGrow: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE + 4, padding: 2, borderRadius: radius.control },
})

function GridButton({ text, label, isHighlighted, fillsRow, onPress }: GridButtonProps): ReactNode {
  const color = isHighlighted ? 'accent' : 'text'
  return (
    <View style={[styles.cell, fillsRow && styles.fillingCell]}>
      <Card aria-label={label} isSelected={isHighlighted} onPress={onPress} style={styles.button}>
        <Text variant="bodySmall" weight="medium" color={color} align="center" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {text}
        </Text>
      </Card>
    </View>
  )
}

export function TimesCard({ times }: { times: readonly ClockTime[] }): ReactNode {
  const { reminderStore } = useStores()
  const formatter = useFormatter()
  const nextDueAt = useNextReminderTime()
  const [sheet, setSheet] = useState<OpenSheet | null>(null)
  const [errorMessage, setErrorMessage] = useState<string | null>(null)
  const nextTime = nextDueAt === null ? null : getClockTime(nextDueAt)

  function openSheet(nextSheet: OpenSheet): void {
    setErrorMessage(null)
    setSheet(nextSheet)
  }

  return (
    <Card>
      {times.length === 0 && (
        <Text variant="bodySmall" color="textSecondary">Add your times, or fill a whole day.</Text>
      )}
      <View style={styles.grid}>
        {times.map(time => (
          <GridButton
            key={time}
            text={formatClockTime(time, formatter)}
            label={`Reminder at ${formatClockTime(time, formatter)}${time === nextTime ? ', next' : ''}`}
            isHighlighted={time === nextTime}
            onPress={() => openSheet({ name: 'edit', time })}
          />
        ))}
        <GridButton text="+ Add" label="Add a time" fillsRow onPress={() => openSheet({ name: 'add' })} />
      </View>
      <FieldError message={errorMessage} />
      <Button variant="secondary" size="small" icon={Sparkles} label="Fill my day" onPress={() => openSheet({ name: 'fill' })} />
      {sheet?.name === 'add' && (
        <DateTimePrompt
          title="New reminder"
          mode="time"
          valueMs={getPickerValueMs(NEW_TIME)}
          onPick={pickedMs => setErrorMessage(getReminderErrorMessage(reminderStore.addTime(getClockTime(pickedMs))))}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet?.name === 'edit' && <EditTimeSheet time={sheet.time} onClose={() => setSheet(null)} />}
      {sheet?.name === 'fill' && <FillDaySheet replacesTimes={times.length > 0} onClose={() => setSheet(null)} />}
    </Card>
  )
}

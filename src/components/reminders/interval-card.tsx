import { StyleSheet } from 'react-native'

import { ListGroup } from '@/components/ui/list-group'
import { SwitchRow } from '@/components/ui/switch-row'
import { Text } from '@/components/ui/text'
import { DEFAULT_CLOCK_RANGE } from '@/domain/records/reminder'
import { useStores } from '@/hooks/use-stores'
import { spacing } from '@/theme/layout'

import { ClockRangeRows, IntervalRow } from './schedule-rows'

import type { Reminder } from '@/domain/records/reminder'
import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  note: { marginTop: -spacing.xs, paddingBottom: spacing.md },
})

export function IntervalCard({ reminder }: { reminder: Reminder }): ReactNode {
  const { updateOptions } = useStores().reminderStore
  return (
    <ListGroup>
      <IntervalRow value={reminder.intervalMin} onChange={intervalMin => updateOptions({ intervalMin })} />
      <Text variant="bodySmall" color="textSecondary" style={styles.note}>From the start of your last pump</Text>
      <SwitchRow
        title="Only at certain hours"
        isOn={reminder.activeHours !== null}
        onChange={isOn => updateOptions({ activeHours: isOn ? DEFAULT_CLOCK_RANGE : null })}
      />
      {reminder.activeHours && (
        <ClockRangeRows value={reminder.activeHours} onChange={activeHours => updateOptions({ activeHours })} />
      )}
    </ListGroup>
  )
}

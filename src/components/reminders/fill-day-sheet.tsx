import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { Badge } from '@/components/ui/badge'
import { Button } from '@/components/ui/button'
import { ListGroup } from '@/components/ui/list-group'
import { Row } from '@/components/ui/row'
import { Sheet } from '@/components/ui/sheet'
import { DEFAULT_CLOCK_RANGE, DEFAULT_REMINDER } from '@/domain/records/reminder'
import { listTimesInRange } from '@/domain/reminders/clock-time'
import { useFormatter } from '@/hooks/use-formatter'
import { useStores } from '@/hooks/use-stores'
import { useSubmit } from '@/hooks/use-submit'
import { spacing } from '@/theme/layout'

import { formatClockTime } from './reminder-text'
import { ClockRangeRows, IntervalRow } from './schedule-rows'

import type { ReactNode } from 'react'

const MAX_SHORT_PREVIEW_COUNT = 6
const MAX_PREVIEW_COUNT = 9

const styles = StyleSheet.create({
  preview: { alignSelf: 'center', rowGap: spacing.sm, paddingBottom: spacing.xs },
  // Three times a line, so that the two lines are balanced.
  shortPreview: { maxWidth: 250 },
})

/** Replaces the middle of a long list with a count, so that the preview leaves the controls on screen. */
function truncateLabels(labels: string[]): string[] {
  const leadingCount = MAX_PREVIEW_COUNT - 2
  return labels.length <= MAX_PREVIEW_COUNT
    ? labels
    : [...labels.slice(0, leadingCount), `${labels.length - leadingCount - 1} more`, ...labels.slice(-1)]
}

export function FillDaySheet({ replacesTimes, onClose }: { replacesTimes: boolean, onClose: () => void }): ReactNode {
  const { reminderStore } = useStores()
  const formatter = useFormatter()
  const submitForm = useSubmit()
  const [range, setRange] = useState(DEFAULT_CLOCK_RANGE)
  const [intervalMin, setIntervalMin] = useState(DEFAULT_REMINDER.intervalMin)
  const times = listTimesInRange(range, intervalMin)
  const timeLabels = times.map(time => formatClockTime(time, formatter))
  const countText = formatter.formatCount(times.length, 'reminder')

  return (
    <Sheet title="Fill my day" message={replacesTimes ? 'These replace your current times.' : undefined} onClose={onClose}>
      {/* The sheet grows upwards, so a preview above the stepper does not move it between taps. */}
      <Row
        accessible
        role="img"
        aria-label={`Preview: ${timeLabels.join(', ')}`}
        gap="sm"
        justify="center"
        isWrapping
        style={[styles.preview, times.length <= MAX_SHORT_PREVIEW_COUNT && styles.shortPreview]}
      >
        {truncateLabels(timeLabels).map(label => <Badge key={label} tone="accent" label={label} />)}
      </Row>
      <ListGroup>
        <ClockRangeRows value={range} onChange={setRange} />
        <IntervalRow value={intervalMin} onChange={setIntervalMin} />
      </ListGroup>
      <Button
        label={`Set ${countText}`}
        onPress={() => submitForm(() => reminderStore.replaceTimes(times), `${countText} set`, onClose)}
      />
    </Sheet>
  )
}

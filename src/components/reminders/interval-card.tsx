import { ListGroup } from '@/components/ui/list-group'
import { ListNote } from '@/components/ui/list-note'
import { SwitchRow } from '@/components/ui/switch-row'
import { DEFAULT_CLOCK_RANGE } from '@/domain/records/reminder'
import { useStores } from '@/hooks/use-stores'

import { ClockRangeRows, IntervalRow } from './schedule-rows'

import type { Reminder } from '@/domain/records/reminder'
import type { ReactNode } from 'react'

export function IntervalCard({ reminder }: { reminder: Reminder }): ReactNode {
  const { updateOptions } = useStores().reminderStore
  return (
    <ListGroup>
      <IntervalRow value={reminder.intervalMin} onChange={intervalMin => updateOptions({ intervalMin })} />
      <ListNote>From the start of your last pump</ListNote>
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

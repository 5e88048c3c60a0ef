import { DateTimeRow } from '@/components/ui/date-time-row'
import { ListGroup } from '@/components/ui/list-group'
import { Section } from '@/components/ui/section'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { setRangeBound } from '@/domain/csv/csv-request'
import { getDayStartMs, getLocalDayKey } from '@/domain/time'
import { useFormatter } from '@/hooks/use-formatter'

import type { Option } from '@/components/ui/segmented-control'
import type { RangeSelection } from '@/domain/csv/csv-request'
import type { DayRange } from '@/domain/time'
import type { ReactNode } from 'react'

interface RangeFieldsProps {
  selection: RangeSelection
  onChange: (selection: RangeSelection) => void
}

const PRESET_OPTIONS: Option<RangeSelection['preset']>[] = [
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
  { value: 'all', label: 'All' },
  { value: 'custom', label: 'Custom' },
]
const BOUND_OPTIONS: Option<keyof DayRange>[] = [{ value: 'firstDay', label: 'From' }, { value: 'lastDay', label: 'To' }]

export function RangeFields({ selection, onChange }: RangeFieldsProps): ReactNode {
  const { formatWeekdayDate } = useFormatter()
  const { customRange } = selection

  function handlePick(bound: keyof DayRange, pickedMs: number): void {
    onChange({ ...selection, customRange: setRangeBound(customRange, bound, getLocalDayKey(pickedMs, 0)) })
  }

  return (
    <Section title="Dates">
      <SegmentedControl
        label="Dates"
        options={PRESET_OPTIONS}
        value={selection.preset}
        onChange={preset => onChange({ ...selection, preset })}
      />
      {selection.preset === 'custom' && (
        <ListGroup>
          {BOUND_OPTIONS.map(({ value: bound, label }) => (
            <DateTimeRow
              key={bound}
              title={label}
              mode="date"
              value={formatWeekdayDate(customRange[bound])}
              valueMs={getDayStartMs(customRange[bound], 0)}
              onPick={pickedMs => handlePick(bound, pickedMs)}
            />
          ))}
        </ListGroup>
      )}
    </Section>
  )
}

import { useState } from 'react'

import { Button } from '@/components/ui/button'
import { Checkmark } from '@/components/ui/checkmark'
import { FieldError } from '@/components/ui/field-error'
import { ListGroup } from '@/components/ui/list-group'
import { ListRow } from '@/components/ui/list-row'
import { Sheet } from '@/components/ui/sheet'
import { useFormatter } from '@/hooks/use-formatter'
import { useStores } from '@/hooks/use-stores'

import { getReminderErrorMessage } from './reminder-text'

import type { ReactNode } from 'react'

interface WeekdayOption {
  weekday: number
  name: string
  isSelected: boolean
}

const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday']
/** Keyed by the selected weekday numbers in ascending order. */
const SELECTION_NAMES = new Map([['0123456', 'Every day'], ['12345', 'Weekdays'], ['06', 'Weekends'], ['', 'None']])

function describeSelection(options: readonly WeekdayOption[]): string {
  const selectedOptions = options.filter(option => option.isSelected)
  return SELECTION_NAMES.get(selectedOptions.map(option => option.weekday).sort().join(''))
    ?? selectedOptions.map(option => option.name.slice(0, 3)).join(', ')
}

function WeekdaysSheet({ options, onClose }: { options: readonly WeekdayOption[], onClose: () => void }): ReactNode {
  const { reminderStore } = useStores()
  const [errorMessage, setErrorMessage] = useState<string | null>(null)
  return (
    <Sheet title="Remind me on" onClose={onClose}>
      <FieldError message={errorMessage} />
      <ListGroup>
        {options.map(({ weekday, name, isSelected }) => (
          <ListRow
            key={weekday}
            role="checkbox"
            aria-checked={isSelected}
            title={name}
            trailing={<Checkmark isChecked={isSelected} />}
            onPress={() => setErrorMessage(getReminderErrorMessage(reminderStore.toggleWeekday(weekday)))}
          />
        ))}
      </ListGroup>
      <Button label="Done" onPress={onClose} />
    </Sheet>
  )
}

export function WeekdaysRow({ weekdays }: { weekdays: readonly number[] }): ReactNode {
  const { firstWeekday } = useFormatter().locale
  const [isOpen, setIsOpen] = useState(false)
  const optionsFromSunday = WEEKDAY_NAMES.map((name, weekday) => ({ weekday, name, isSelected: weekdays.includes(weekday) }))
  const options = [...optionsFromSunday.slice(firstWeekday), ...optionsFromSunday.slice(0, firstWeekday)]
  return (
    <>
      <ListRow title="Days" value={describeSelection(options)} onPress={() => setIsOpen(true)} />
      {isOpen && <WeekdaysSheet options={options} onClose={() => setIsOpen(false)} />}
    </>
  )
}

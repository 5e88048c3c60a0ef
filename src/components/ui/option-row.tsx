import { useState } from 'react'

import { Checkmark } from './checkmark'
import { ListGroup } from './list-group'
import { ListRow } from './list-row'
import { Sheet } from './sheet'

import type { ListRowProps } from './list-row'
import type { ChoiceProps } from './segmented-control'
import type { ReactNode } from 'react'

interface OptionRowProps<Value> extends ChoiceProps<Value>, Pick<ListRowProps, 'icon' | 'tone'> {
  /** Explains the choice in the sheet. */
  message?: string
}

/** A row that shows the selected option and opens a sheet with the others. */
export function OptionRow<Value>({ label, message, options, value, onChange, ...rowProps }: OptionRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false)
  const selectedOption = options.find(option => option.value === value)

  function handleSelect(nextValue: Value): void {
    setIsOpen(false)
    onChange(nextValue)
  }

  return (
    <>
      <ListRow {...rowProps} title={label} value={selectedOption?.label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={label} message={message} onClose={() => setIsOpen(false)}>
          <ListGroup role="radiogroup" aria-label={label}>
            {options.map(option => (
              <ListRow
                key={option.label}
                role="radio"
                aria-checked={option === selectedOption}
                title={option.label}
                trailing={<Checkmark isChecked={option === selectedOption} />}
                onPress={() => handleSelect(option.value)}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  )
}

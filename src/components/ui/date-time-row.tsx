import { useState } from 'react'

import { DateTimePrompt } from './date-time-prompt'
import { ListRow } from './list-row'

import type { DateTimePromptProps } from './date-time-prompt'
import type { ListRowProps } from './list-row'
import type { ReactNode } from 'react'

type DateTimeRowProps = Omit<DateTimePromptProps, 'onClose'> & Pick<ListRowProps, 'subtitle' | 'icon' | 'tone' | 'value'>

/** A row that shows a date or time as `value` and opens the picker. */
export function DateTimeRow({ mode, valueMs, onPick, ...rowProps }: DateTimeRowProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <ListRow {...rowProps} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <DateTimePrompt title={rowProps.title} mode={mode} valueMs={valueMs} onPick={onPick} onClose={() => setIsOpen(false)} />
      )}
    </>
  )
}

import Trash2 from 'lucide-react-native/icons/trash-2'
import { useState } from 'react'

import { Button } from '@/components/ui/button'
import { FieldError } from '@/components/ui/field-error'
import { ListGroup } from '@/components/ui/list-group'
import { Sheet } from '@/components/ui/sheet'
import { useFormatter } from '@/hooks/use-formatter'
import { useStores } from '@/hooks/use-stores'
import { useSubmit } from '@/hooks/use-submit'

import { formatClockTime, getReminderErrorMessage } from './reminder-text'
import { ClockTimeRow } from './schedule-rows'

import type { ClockTime } from '@/domain/records/reminder'
import type { ReactNode } from 'react'

export function EditTimeSheet({ time, onClose }: { time: ClockTime, onClose: () => void }): ReactNode {
  const { reminderStore } = useStores()
  const formatter = useFormatter()
  const submitForm = useSubmit()
  const [errorMessage, setErrorMessage] = useState<string | null>(null)

  function handleChange(nextTime: ClockTime): void {
    const result = reminderStore.changeTime(time, nextTime)
    setErrorMessage(getReminderErrorMessage(result))
    if (result.ok) {
      onClose()
    }
  }

  function handleRemove(): void {
    submitForm(() => reminderStore.removeTime(time), `Removed ${formatClockTime(time, formatter)}`, onClose)
  }

  return (
    <Sheet title="Edit reminder" onClose={onClose}>
      <ListGroup><ClockTimeRow title="Time" value={time} onChange={handleChange} /></ListGroup>
      <FieldError message={errorMessage} />
      <Button variant="danger" icon={Trash2} label="Remove" onPress={handleRemove} />
      <Button variant="secondary" label="Cancel" onPress={onClose} />
    </Sheet>
  )
}

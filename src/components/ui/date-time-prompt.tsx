import { useEffect, useEffectEvent, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { instantSchema } from '@/domain/records/fields'
import { MINUTE_MS } from '@/domain/time'
import { useFormatter } from '@/hooks/use-formatter'
import { useServices } from '@/hooks/use-services'
import { useStores } from '@/hooks/use-stores'
import { useTheme } from '@/hooks/use-theme'

import { Button } from './button'
import { Sheet } from './sheet'

import type { PickerMode } from '@/services/date-time-picker'
import type { ReactNode } from 'react'

export interface DateTimePromptProps {
  title: string
  mode: PickerMode
  valueMs: number
  /** Receives a whole minute that a record can store. The caller validates it against its own rules. */
  onPick: (valueMs: number) => void
  onClose: () => void
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
})

/** Asks for a date or time with the platform's picker, for as long as it is mounted. */
export function DateTimePrompt({ title, mode, valueMs, onPick, onClose }: DateTimePromptProps): ReactNode {
  const { dateTimePicker } = useServices()
  const { isDark } = useTheme()
  const { locale } = useFormatter()
  const { toastStore } = useStores()
  const [selectedMs, setSelectedMs] = useState(valueMs)

  function handleResult(pickedMs: number | null): void {
    onClose()
    if (pickedMs === null) {
      return
    }
    if (instantSchema.safeParse(pickedMs).success) {
      // Subtraction keeps the offset of a time that occurs twice when clocks go back.
      onPick(pickedMs - pickedMs % MINUTE_MS)
    }
    else {
      toastStore.showErrorToast('That date is too far away. Check the year.')
    }
  }

  const openDialog = useEffectEvent(() => {
    if (dateTimePicker.presentation === 'dialog') {
      void dateTimePicker.openDialog({ mode, valueMs, uses24HourClock: locale.uses24HourClock }).then(handleResult)
    }
  })
  useEffect(() => openDialog(), [])

  return dateTimePicker.presentation === 'inline' && (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.picker}>
        {dateTimePicker.renderPicker({ label: title, mode, valueMs: selectedMs, isDark, onChange: setSelectedMs })}
      </View>
      <Button label="Done" onPress={() => handleResult(selectedMs)} />
    </Sheet>
  )
}

import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { Platform } from 'react-native'

import type { ReactNode } from 'react'

export type PickerMode = 'date' | 'time' | 'datetime'

interface DialogRequest {
  mode: PickerMode
  valueMs: number
  uses24HourClock: boolean
}

export interface InlinePickerProps {
  label: string
  mode: PickerMode
  valueMs: number
  isDark: boolean
  onChange: (valueMs: number) => void
}

/** Android has system dialogs; iOS has a wheel that the app places in a sheet. Callers validate the result. */
export type DateTimePicker
  = | { presentation: 'dialog', openDialog: (request: DialogRequest) => Promise<number | null> }
    | { presentation: 'inline', renderPicker: (props: InlinePickerProps) => ReactNode }

function openAndroidStep(mode: 'date' | 'time', valueMs: number, is24Hour: boolean): Promise<number | null> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      mode,
      is24Hour,
      value: new Date(valueMs),
      onValueChange: (_event, date) => resolve(date.getTime()),
      onDismiss: () => resolve(null),
    })
  })
}

async function openAndroidDialog({ mode, valueMs, uses24HourClock }: DialogRequest): Promise<number | null> {
  if (mode !== 'datetime') {
    return openAndroidStep(mode, valueMs, uses24HourClock)
  }
  const dateMs = await openAndroidStep('date', valueMs, uses24HourClock)
  return dateMs === null ? null : openAndroidStep('time', dateMs, uses24HourClock)
}

function renderIosPicker({ label, mode, valueMs, isDark, onChange }: InlinePickerProps): ReactNode {
  return (
    <NativeDateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display="spinner"
      themeVariant={isDark ? 'dark' : 'light'}
      value={new Date(valueMs)}
      onValueChange={(_event, date) => onChange(date.getTime())}
    />
  )
}

export function createPhoneDateTimePicker(): DateTimePicker {
  return Platform.OS === 'android'
    ? { presentation: 'dialog', openDialog: openAndroidDialog }
    : { presentation: 'inline', renderPicker: renderIosPicker }
}

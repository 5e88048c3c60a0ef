import { TextInput } from 'react-native'

import { formatPickerValue, parsePickerValue } from '@dev/fakes/picker-value'

import type { DateTimePicker } from '@/services/date-time-picker'

export const PICKER_LABEL = 'Date and time picker'

export function createTestDateTimePicker(): DateTimePicker {
  return {
    presentation: 'inline',
    renderPicker: ({ mode, valueMs, onChange }) => (
      <TextInput
        aria-label={PICKER_LABEL}
        value={formatPickerValue(valueMs, mode)}
        onChangeText={text => onChange(parsePickerValue(text, mode, valueMs))}
      />
    ),
  }
}

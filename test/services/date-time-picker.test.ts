import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { Platform } from 'react-native'

import { HOUR_MS } from '@/domain/time'
import { createPhoneDateTimePicker } from '@/services/date-time-picker'
import { NOW_MS } from '@test/support/builders'

jest.mock('@react-native-community/datetimepicker', () => ({ DateTimePickerAndroid: { open: jest.fn() } }))

function openAndroidDialog(answerStep) {
  jest.replaceProperty(Platform, 'OS', 'android')
  jest.mocked(DateTimePickerAndroid.open).mockReset().mockImplementation(answerStep)
  return createPhoneDateTimePicker().openDialog({ mode: 'datetime', valueMs: NOW_MS, uses24HourClock: true })
}

it('passes the picked date on to the time dialog on Android', async () => {
  const shiftsMs = { date: -24 * HOUR_MS, time: -HOUR_MS }

  const pickedMs = await openAndroidDialog(({ mode, value, onValueChange }) =>
    onValueChange({}, new Date(value.getTime() + shiftsMs[mode])))

  expect(pickedMs).toBe(NOW_MS - 25 * HOUR_MS)
})

it('skips the time dialog when the date dialog is cancelled', async () => {
  const pickedMs = await openAndroidDialog(({ onDismiss }) => onDismiss())

  expect(pickedMs).toBeNull()
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1)
})

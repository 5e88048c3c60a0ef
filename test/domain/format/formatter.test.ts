import { createFormatter } from '@/domain/format/formatter'
import { formatDuration, formatStopwatch } from '@/domain/format/quantity'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time'
import { GERMAN_LOCALE, NOW_MS, US_LOCALE } from '@test/support/builders'

const TODAY = '2027-01-14'

describe('createFormatter', () => {
  it.each([
    [US_LOCALE, 'ml', 2380.4, '2,380'],
    [US_LOCALE, 'oz', 118, '4.0'],
    [US_LOCALE, 'oz', 0, '0'],
    [GERMAN_LOCALE, 'ml', 1_234_567, '1.234.567'],
    [GERMAN_LOCALE, 'oz', 73.93, '2,5'],
  ] as const)('formats a volume with the region’s separators (%#)', (locale, unit, volumeMl, expected) => {
    expect(createFormatter(locale, unit, TODAY).formatVolumeValue(volumeMl)).toBe(expected)
  })

  it.each([
    [US_LOCALE, NOW_MS, 'Today, 2:40\u00A0PM'],
    [US_LOCALE, NOW_MS + DAY_MS, 'Tomorrow, 2:40\u00A0PM'],
    [US_LOCALE, NOW_MS - 365 * DAY_MS, 'Wed, Jan 14, 2026, 2:40\u00A0PM'],
    [GERMAN_LOCALE, NOW_MS - 3 * DAY_MS, 'Mon, 11 Jan, 14:40'],
  ])('formats a date and time by the region’s conventions (%#)', (locale, instantMs, expected) => {
    expect(createFormatter(locale, 'ml', TODAY).formatDateTime(instantMs)).toBe(expected)
  })

  it.each([
    ['2027-01-09', 'Jan 9'],
    ['2027-01-03', 'Jan 3 – Jan 9'],
    ['2025-01-09', 'Jan 9, 2025 – Jan 9, 2027'],
  ])('formats the range from %s to January 9 as %s', (firstDay, expected) => {
    expect(createFormatter(US_LOCALE, 'ml', TODAY).formatDayRange({ firstDay, lastDay: '2027-01-09' })).toBe(expected)
  })

  it('keeps a record’s clock time after travel', () => {
    setTimeZone('Asia/Tokyo')

    expect(createFormatter(US_LOCALE, 'ml', TODAY).formatTime(NOW_MS, -300)).toBe('2:40\u00A0PM')
  })
})

it.each([[59_999, '0m'], [3 * HOUR_MS + 20 * MINUTE_MS, '3h 20m'], [44 * HOUR_MS, '1d 20h'], [2 * DAY_MS, '2d']])(
  'formatDuration formats %i ms as %s',
  (durationMs, expected) => {
    expect(formatDuration(durationMs)).toBe(expected)
  },
)

it.each([[999, '0:00'], [754_000, '12:34'], [3_850_000, '1:04:10']])('formatStopwatch formats %i ms as %s', (durationMs, expected) => {
  expect(formatStopwatch(durationMs)).toBe(expected)
})

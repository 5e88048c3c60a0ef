import { formatCountdown } from '@/domain/stash/countdown'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time'
import { NOW_MS } from '@test/support/builders'

describe('formatCountdown', () => {
  it.each([
    [0, 'Expired'],
    [MINUTE_MS - 1, 'Expiring now'],
    [45 * MINUTE_MS, '45m left'],
    [17 * HOUR_MS - 1, '16h left'],
    [44 * HOUR_MS, '1d 20h'],
    [24 * DAY_MS - 1, '23 days'],
    [145 * DAY_MS, '4 months'],
  ])('rounds %d ms down to "%s"', (remainingMs, expectedText) => {
    expect(formatCountdown(NOW_MS + remainingMs, NOW_MS)).toBe(expectedText)
  })
})

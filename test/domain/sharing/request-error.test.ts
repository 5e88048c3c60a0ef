import { computeRetryDelayMs } from '@/domain/sharing/request-error'

describe('computeRetryDelayMs', () => {
  it.each([
    { failureCount: 1, retryAfterMs: 0, expectedMs: 5000 },
    { failureCount: 2, retryAfterMs: 0, expectedMs: 10_000 },
    { failureCount: 6, retryAfterMs: 0, expectedMs: 160_000 },
    { failureCount: 5000, retryAfterMs: 0, expectedMs: 300_000 },
    { failureCount: 1, retryAfterMs: 45_000, expectedMs: 45_000 },
    { failureCount: 1, retryAfterMs: Infinity, expectedMs: 3_600_000 },
  ])('returns $expectedMs after $failureCount failures with retryAfterMs $retryAfterMs', ({ failureCount, retryAfterMs, expectedMs }) => {
    expect(computeRetryDelayMs(failureCount, { kind: 'rate_limited', retryAfterMs })).toBe(expectedMs)
  })
})

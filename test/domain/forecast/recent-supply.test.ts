import { computeRecentSupply } from '@/domain/forecast/recent-supply'
import { createLog } from '@/domain/log/log'
import { DAY_MS } from '@/domain/time'
import { buildSession, NOW_MS } from '@test/support/builders'

/** 700 ml. */
function buildPastSession(ageDays, overrides = {}) {
  return buildSession({ startedAt: NOW_MS - ageDays * DAY_MS, leftMl: 400, rightMl: 300, destination: null, ...overrides })
}

function getSupply(sessions) {
  return computeRecentSupply(createLog({ sessions }).sessions, '2027-01-14', 0)
}

describe('computeRecentSupply', () => {
  it.each([
    // 2 × 700 / 2
    { name: 'starts at the first day of a new log', agesDays: [2, 1], expected: { dailyMl: 700, dayCount: 2 } },
    // 3 × 700 / 7
    { name: 'counts a day off as 0 ml', agesDays: [9, 5, 4, 3], expected: { dailyMl: 300, dayCount: 7 } },
    // 700 / 1
    { name: 'does not count a break in logging', agesDays: [12, 1], expected: { dailyMl: 700, dayCount: 1 } },
    { name: 'ignores today', agesDays: [0], expected: null },
    { name: 'ignores pumps older than 7 days', agesDays: [8], expected: null },
  ])('$name', ({ agesDays, expected }) => {
    expect(getSupply(agesDays.map(ageDays => buildPastSession(ageDays)))).toEqual(expected)
  })

  it('does not count discarded milk', () => {
    // (700 + 0) / 2
    expect(getSupply([buildPastSession(2), buildPastSession(1, { destination: 'discard' })])).toEqual({ dailyMl: 350, dayCount: 2 })
  })
})

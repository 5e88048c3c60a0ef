import { drawFromPitcher } from '@/domain/pitcher/pitcher-draws'
import { addPitcherEntry } from '@/domain/pitcher/pitcher-entries'
import { DAY_MS, HOUR_MS } from '@/domain/time'
import { buildContext, buildPitcher, NOW_MS, unwrapResult } from '@test/support/builders'

import type { Pitcher } from '@/domain/records/pitcher'

function addMilk(pitcher: Pitcher, pumpedAt: number) {
  return addPitcherEntry(pitcher, { sessionId: 'session', volumeMl: 50, pumpedAt }, buildContext())
}

describe('addPitcherEntry', () => {
  it.each([
    { ageDays: 0, expectedDaysLeft: 3 },
    { ageDays: 2, expectedDaysLeft: 2 },
  ])('counts 96 hours from the oldest entry after adding milk of $ageDays days', ({ ageDays, expectedDaysLeft }) => {
    const pitcher = unwrapResult(addMilk(buildPitcher([{ pumpedAt: NOW_MS - DAY_MS }]), NOW_MS - ageDays * DAY_MS))

    expect(pitcher.expiresAt).toBe(NOW_MS + expectedDaysLeft * DAY_MS)
  })

  it('starts a new pitcher after the previous one was emptied', () => {
    const emptiedPitcher = drawFromPitcher(buildPitcher([{ volumeMl: 80, pumpedAt: NOW_MS - 5 * DAY_MS }]), 80)

    const pitcher = unwrapResult(addMilk(emptiedPitcher, NOW_MS))

    expect(pitcher).toMatchObject({ volumeMl: 50, startedAt: NOW_MS, entries: [{ isDrawn: false }] })
    expect(pitcher.id).not.toBe(emptiedPitcher.id)
  })

  it.each([
    { pitcherAgeHours: 96, milkAgeHours: 0, error: 'pitcher_expired' },
    { pitcherAgeHours: 1, milkAgeHours: 96, error: 'too_old_for_pitcher' },
  ])('refuses with $error', ({ pitcherAgeHours, milkAgeHours, error }) => {
    const pitcher = buildPitcher([{ pumpedAt: NOW_MS - pitcherAgeHours * HOUR_MS }])

    expect(addMilk(pitcher, NOW_MS - milkAgeHours * HOUR_MS)).toEqual({ ok: false, error })
  })
})

import { changeBags, changeFeeds } from '@/domain/log/log'
import { addPitcherEntry } from '@/domain/pitcher/pitcher-entries'
import { createBag } from '@/domain/stash/bag-lifecycle'
import { DAY_MS, getUtcOffsetMinutes, HOUR_MS } from '@/domain/time'

import type { Scenario } from './scenario'
import type { Feed } from '@/domain/records/feed'

/** Replaces the pitcher with one entry of `volumeMl` that was pumped `ageMs` ago. */
function createPitcherScenario(volumeMl: number, ageMs: number): Scenario {
  return ({ nowMs, updateLog }) => updateLog((log) => {
    const pumpedAt = nowMs - ageMs
    const context = { nowMs: pumpedAt, isPremium: false, createId: () => `pitcher-${pumpedAt}` }
    const pitcher = addPitcherEntry(null, { sessionId: `session-${pumpedAt}`, volumeMl, pumpedAt }, context)
    return pitcher.ok ? { ...log, pitcher: pitcher.value } : log
  })
}

function createOldFeed(fedAt: number): Feed {
  const utcOffsetMinutes = getUtcOffsetMinutes(fedAt)
  return { id: 'old-feed', fedAt, utcOffsetMinutes, amountMl: 90, source: 'pitcher', draws: [], pitcherId: 'emptied', sessionId: null }
}

export const FEED_SCENARIOS: Record<string, Scenario> = {
  'two-fridge-bags': ({ nowMs, updateLog }) => updateLog(log => changeBags(log, {
    added: [
      createBag({ id: 'older-bag', volumeMl: 100, pumpedAt: nowMs - 3 * DAY_MS - 7 * HOUR_MS, location: 'fridge' }),
      createBag({ id: 'newer-bag', volumeMl: 120, pumpedAt: nowMs - 2 * DAY_MS - 3 * HOUR_MS, location: 'fridge' }),
    ],
  })),
  'old-feed': ({ nowMs, updateLog }) => updateLog(log => changeFeeds(log, { added: [createOldFeed(nowMs - 10 * DAY_MS)] })),
  'expiring-pitcher': createPitcherScenario(850, 90 * HOUR_MS),
  'expired-pitcher': createPitcherScenario(180, 5 * DAY_MS),
}

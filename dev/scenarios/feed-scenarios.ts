import { changeBags, changeFeeds } from '@/domain/log/log'
import { addPitcherEntry } from '@/domain/pitcher/pitcher-entries'
import { createBag } from '@/domain/stash/bag-lifecycle'
import { DAY_MS, getUtcOffsetMinutes, HOUR_MS } from '@/domain/time'

import type { Scenario } from './scenario'
import type { Feed } from '@/domain/records/feed'

/** Adds an entry of `volumeMl` to the pitcher for each of `agesMs`. */
function createPitcherScenario(volumeMl: number, agesMs: readonly number[]): Scenario {
  return ({ nowMs, updateLog }) => agesMs.forEach(ageMs => updateLog((log) => {
    const pumpedAt = nowMs - ageMs
    const context = { nowMs: pumpedAt, isPremium: false, createId: () => `pitcher-${pumpedAt}` }
    const pitcher = addPitcherEntry(log.pitcher, { sessionId: `session-${pumpedAt}`, volumeMl, pumpedAt }, context)
    return pitcher.ok ? { ...log, pitcher: pitcher.value } : log
  }))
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
  'large-labelled-bag': ({ nowMs, updateLog }) => updateLog((log) => {
    const label = 'Dairy-free week, after the antibiotics'
    const bag = createBag({ id: 'large-bag', volumeMl: 1000, pumpedAt: nowMs - 340 * DAY_MS, location: 'deep_freezer', label })
    return changeBags(log, { added: [bag] })
  }),
  'old-feed': ({ nowMs, updateLog }) => updateLog(log => changeFeeds(log, { added: [createOldFeed(nowMs - 10 * DAY_MS)] })),
  'expiring-pitcher': createPitcherScenario(850, [90 * HOUR_MS]),
  'expired-pitcher': createPitcherScenario(180, [5 * DAY_MS]),
  'full-pitcher': createPitcherScenario(135, Array.from({ length: 16 }, (_, index) => index * 3 * HOUR_MS)),
}

import { createLog } from '@/domain/log/log'
import { getSessionDay } from '@/domain/log/queries'
import { addPitcherEntry } from '@/domain/pitcher/pitcher-entries'
import { DEFAULT_REMINDER } from '@/domain/records/reminder'
import { getSessionTotalMl } from '@/domain/records/session'
import { createBag } from '@/domain/stash/bag-lifecycle'
import { addDays, countDaysBetween, DAY_MS, getLocalDayKey, getUtcOffsetMinutes, HOUR_MS, listDays } from '@/domain/time'

import { createDemoDayTags, createDemoSessions } from './demo-sessions'

import type { Log } from '@/domain/log/log'
import type { Bag } from '@/domain/records/bag'
import type { Feed } from '@/domain/records/feed'
import type { Pitcher } from '@/domain/records/pitcher'
import type { Session } from '@/domain/records/session'

const FREEZING_INTERVAL_DAYS = 5
const OLDEST_FROZEN_AGE_DAYS = 65
const OLDEST_FREEZER_AGE_DAYS = 45
const OLDEST_FRIDGE_AGE_DAYS = 3

/** Every fifth day's bag is frozen; the others are fed from the fridge after three days. */
function createDemoBag(session: Session, ageDays: number): Bag {
  const fields = { id: `bag-${session.id}`, volumeMl: getSessionTotalMl(session), pumpedAt: session.startedAt, sourceSessionId: session.id }
  if (ageDays <= OLDEST_FRIDGE_AGE_DAYS) {
    return { ...createBag({ ...fields, location: 'fridge' }), state: ageDays === 1 ? 'packed' : 'active' }
  }
  if (ageDays % FREEZING_INTERVAL_DAYS === 0 && ageDays <= OLDEST_FROZEN_AGE_DAYS) {
    const location = ageDays > OLDEST_FREEZER_AGE_DAYS ? 'deep_freezer' : 'freezer'
    return createBag({ ...fields, location, label: ageDays % 20 === 0 ? 'Dairy-free' : '' })
  }
  return { ...createBag({ ...fields, location: 'fridge' }), remainingMl: 0, state: 'used' }
}

function createFeed(fields: Pick<Feed, 'source' | 'fedAt' | 'amountMl'> & Partial<Feed>): Feed {
  const utcOffsetMinutes = getUtcOffsetMinutes(fields.fedAt)
  return { id: `feed-${fields.source}-${fields.fedAt}`, utcOffsetMinutes, draws: [], pitcherId: null, sessionId: null, ...fields }
}

function createDemoPitcher(sessions: readonly Session[], nowMs: number): Pitcher | null {
  return sessions.reduce<Pitcher | null>((pitcher, session) => {
    const milk = { sessionId: session.id, volumeMl: getSessionTotalMl(session), pumpedAt: session.startedAt }
    const result = addPitcherEntry(pitcher, milk, { nowMs, isPremium: false, createId: () => `pitcher-${session.id}` })
    return result.ok ? result.value : pitcher
  }, null)
}

/** Returns a consistent log of `dayCount` days that ends at `nowMs`. */
export function createDemoLog(nowMs: number, dayCount = 12 * 7): Log {
  const today = getLocalDayKey(nowMs, 0)
  const days = listDays({ firstDay: addDays(today, 1 - dayCount), lastDay: today })
  const sessions = createDemoSessions(days, nowMs)
  const pitcherSessions = sessions.filter(session => session.destination === 'pitcher')
  const bags = sessions
    .filter(session => session.destination === 'bag')
    .map(session => createDemoBag(session, countDaysBetween(getSessionDay(session, 0), today)))

  const freshFeeds = sessions.filter(session => session.destination === 'fresh').map(session =>
    createFeed({ source: 'fresh', fedAt: session.updatedAt, amountMl: getSessionTotalMl(session), sessionId: session.id }))
  const pitcherFeeds = pitcherSessions.filter(session => getSessionDay(session, 0) < today).map(session =>
    createFeed({ source: 'pitcher', fedAt: session.updatedAt + 9 * HOUR_MS, amountMl: getSessionTotalMl(session), pitcherId: 'emptied' }))
  const stashFeeds = bags.filter(bag => bag.state === 'used').map(({ id, pumpedAt, volumeMl }) =>
    createFeed({ source: 'stash', fedAt: Math.min(pumpedAt + 4 * DAY_MS - 2 * HOUR_MS, nowMs), amountMl: volumeMl, draws: [{ bagId: id, volumeMl }] }))

  return createLog({
    sessions,
    bags,
    feeds: [...freshFeeds, ...pitcherFeeds, ...stashFeeds],
    pitcher: createDemoPitcher(pitcherSessions.filter(session => getSessionDay(session, 0) === today), nowMs),
    dayTags: createDemoDayTags(days),
    reminder: { ...DEFAULT_REMINDER, enabled: true, enabledAt: nowMs, mode: 'fixed', times: ['08:00', '11:30', '15:00', '18:30', '22:00'] },
    settings: { dailyNeedMl: 700 },
  })
}

import { changeBags, changeFeeds } from '@/domain/log/log'
import { listAllRecords } from '@/domain/log/monthly-collection'
import { getSessionDay, listFeedsInRange } from '@/domain/log/queries'
import { getOpenPitcher, removePitcherEntry, updatePitcherEntry } from '@/domain/pitcher/pitcher-entries'
import { getSessionTotalMl } from '@/domain/records/session'
import { setBagPumpedAt } from '@/domain/stash/bag-lifecycle'
import { addDays } from '@/domain/time'
import { sumMl } from '@/domain/volume'

import type { Log } from '@/domain/log/log'
import type { Bag } from '@/domain/records/bag'
import type { Feed } from '@/domain/records/feed'
import type { Pitcher, PitcherEntry } from '@/domain/records/pitcher'
import type { Session } from '@/domain/records/session'

/**
 * The records that hold a saved session's milk while it is untouched. `none` means that the session
 * created no record; `touched` that its milk has since been moved, drawn on, portioned or edited.
 */
export type SessionMilk
  = | { kind: 'none' | 'touched' }
    | { kind: 'bag', bags: Bag[] }
    | { kind: 'pitcher', pitcher: Pitcher, entry: PitcherEntry }
    | { kind: 'fresh', feed: Feed }

type MilkRecords = Pick<Log, 'bags' | 'pitcher' | 'feeds'>

const TOUCHED_MILK: SessionMilk = { kind: 'touched' }

function isUntouchedBag(bag: Bag): boolean {
  return bag.state === 'active' && bag.remainingMl === bag.volumeMl && bag.previousLocations.length === 0
}

function findBagMilk(log: MilkRecords, session: Session): SessionMilk {
  const bags = log.bags.filter(bag => bag.sourceSessionId === session.id)
  const isComplete = sumMl(bags.map(bag => bag.volumeMl)) === getSessionTotalMl(session)
  return isComplete && bags.every(isUntouchedBag) ? { kind: 'bag', bags } : TOUCHED_MILK
}

function findPitcherMilk(log: MilkRecords, session: Session): SessionMilk {
  const pitcher = getOpenPitcher(log.pitcher)
  const entry = pitcher?.entries.find(({ sessionId, isDrawn }) => sessionId === session.id && !isDrawn)
  return pitcher && entry ? { kind: 'pitcher', pitcher, entry } : TOUCHED_MILK
}

function findFreshMilk(log: MilkRecords, session: Session): SessionMilk {
  const day = getSessionDay(session, 0)
  const feed = listFeedsInRange(log.feeds, { firstDay: addDays(day, -2), lastDay: addDays(day, 2) }, 0)
    .find(({ sessionId, source }) => sessionId === session.id && source === 'fresh')
  return feed?.amountMl === getSessionTotalMl(session) ? { kind: 'fresh', feed } : TOUCHED_MILK
}

export function findSessionMilk(log: MilkRecords, session: Session): SessionMilk {
  if (getSessionTotalMl(session) === 0) {
    return { kind: 'none' }
  }
  switch (session.destination) {
    case 'bag':
      return findBagMilk(log, session)
    case 'pitcher':
      return findPitcherMilk(log, session)
    case 'fresh':
      return findFreshMilk(log, session)
    default:
      return { kind: 'none' }
  }
}

export function listMilkBags(milk: SessionMilk): Bag[] {
  return milk.kind === 'bag' ? milk.bags : []
}

export function removeSessionMilk(log: Log, milk: SessionMilk): Log {
  switch (milk.kind) {
    case 'bag':
      return changeBags(log, { removed: milk.bags })
    case 'pitcher':
      return { ...log, pitcher: removePitcherEntry(milk.pitcher, milk.entry) }
    case 'fresh':
      return changeFeeds(log, { removed: [milk.feed] })
    default:
      return log
  }
}

/** Dates every container that holds the session's milk no later than `session.startedAt`. */
export function backdateSessionMilk(log: Log, session: Session): Log {
  // Used bags are included, because deleting a feed returns them to the stash.
  const bags = [...log.bags, ...listAllRecords(log.archivedBags)]
    .filter(bag => bag.sourceSessionId === session.id || bag.pooledSessionIds.includes(session.id))
    .filter(bag => bag.pumpedAt > session.startedAt)
  const logWithBags = changeBags(log, { removed: bags, added: bags.map(bag => setBagPumpedAt(bag, session.startedAt)) })

  const pitcher = getOpenPitcher(log.pitcher)
  const entry = pitcher?.entries.find(({ sessionId, pumpedAt }) => sessionId === session.id && pumpedAt > session.startedAt)
  return pitcher && entry
    ? { ...logWithBags, pitcher: updatePitcherEntry(pitcher, entry, { pumpedAt: session.startedAt }) }
    : logWithBags
}

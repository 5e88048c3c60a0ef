import { canAddBags } from '@/domain/limits'
import { changeBags, changeFeeds } from '@/domain/log/log'
import { addPitcherEntry } from '@/domain/pitcher/pitcher-entries'
import { getSessionTotalMl } from '@/domain/records/session'
import { createFailure, createSuccess } from '@/domain/result'
import { createBag } from '@/domain/stash/bag-lifecycle'

import { resolveBagSplit } from './bag-split'

import type { Log, RuleContext } from '@/domain/log/log'
import type { AddToPitcherError } from '@/domain/pitcher/pitcher-entries'
import type { Bag } from '@/domain/records/bag'
import type { Feed } from '@/domain/records/feed'
import type { Session } from '@/domain/records/session'
import type { SessionForm } from '@/domain/records/session-draft'
import type { Result } from '@/domain/result'

export type StoreMilkError = AddToPitcherError | 'invalid_split' | 'bag_limit'

interface StoreMilkRequest {
  session: Session
  form: Pick<SessionForm, 'location' | 'bagAmounts'>
  pumpedAt: number
  /** The session's existing bags. The new bags replace them and keep their ids and labels. */
  replacedBags: readonly Bag[]
}

/** Milk is never dated later than its creation, also when its session is dated in the future. */
export function getMilkPumpedAt(startedAt: number, nowMs: number): number {
  return Math.min(startedAt, nowMs)
}

function storeInBags(log: Log, request: StoreMilkRequest, context: RuleContext): Result<Log, StoreMilkError> {
  const { session, form, pumpedAt, replacedBags } = request
  const split = resolveBagSplit(getSessionTotalMl(session), form.bagAmounts, log.settings.unit)
  if (!split.ok) {
    return split
  }
  if (!canAddBags(log.bags, split.value.length - replacedBags.length, context)) {
    return createFailure('bag_limit')
  }
  const bags = split.value.map((volumeMl, index) => createBag({
    id: replacedBags[index]?.id ?? context.createId(),
    label: replacedBags[index]?.label ?? '',
    // An existing bag changes location only through `moveBag` and its checks.
    location: replacedBags[0]?.location ?? form.location,
    volumeMl,
    pumpedAt,
    sourceSessionId: session.id,
  }))
  return createSuccess(changeBags(log, { removed: replacedBags, added: bags }))
}

export function createFreshFeed(session: Session, { nowMs, createId }: RuleContext): Feed {
  return {
    id: createId(),
    fedAt: Math.min(session.endedAt ?? session.startedAt, nowMs),
    utcOffsetMinutes: session.utcOffsetMinutes,
    amountMl: getSessionTotalMl(session),
    source: 'fresh',
    draws: [],
    pitcherId: null,
    sessionId: session.id,
  }
}

/** Creates the bags, pitcher entry or fresh feed that the session's destination calls for. */
export function storeSessionMilk(log: Log, request: StoreMilkRequest, context: RuleContext): Result<Log, StoreMilkError> {
  const { session, pumpedAt } = request
  const volumeMl = getSessionTotalMl(session)
  if (volumeMl === 0) {
    return createSuccess(log)
  }
  switch (session.destination) {
    case 'bag':
      return storeInBags(log, request, context)
    case 'pitcher': {
      const pitcher = addPitcherEntry(log.pitcher, { sessionId: session.id, volumeMl, pumpedAt }, context)
      return pitcher.ok ? createSuccess({ ...log, pitcher: pitcher.value }) : pitcher
    }
    case 'fresh':
      return createSuccess(changeFeeds(log, { added: [createFreshFeed(session, context)] }))
    default:
      return createSuccess(log)
  }
}

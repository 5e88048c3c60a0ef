import { changeFeeds } from '@/domain/log/log'
import { FEED_VOLUME_RANGE } from '@/domain/records/feed'
import { createFailure, createSuccess } from '@/domain/result'

import { removeFeedDraft } from './feed-drafts'
import { planFeed, removeFeed } from './feed-plan'
import { findFeed } from './feed-queries'
import { findFeedTimeError, resolveFeedOffsetMinutes } from './feed-time'

import type { FeedPart, FeedPlan } from './feed-plan'
import type { FeedTimeError } from './feed-time'
import type { SupplyError } from './supply'
import type { Log, RuleContext } from '@/domain/log/log'
import type { Feed } from '@/domain/records/feed'
import type { FeedDraft } from '@/domain/records/feed-draft'
import type { Result } from '@/domain/result'

type FeedPartError = SupplyError | 'invalid_amount' | 'not_enough_milk'
export type SaveFeedError = FeedPartError | FeedTimeError | 'feed_not_found'

/** Returns the part's feed, and the log without that feed's milk. */
function resolvePart(
  { request, supply }: FeedPart,
  fields: Pick<Feed, 'id' | 'utcOffsetMinutes' | 'sessionId'>,
): Result<{ feed: Feed, log: Log }, FeedPartError> {
  if (request.amountMl === 0) {
    return createFailure('invalid_amount')
  }
  if (!supply.ok) {
    return supply
  }
  const { log, shortfallMl, ...suppliedFields } = supply.value
  // The display tolerance can take a fraction more than the largest amount.
  const amountMl = Math.min(suppliedFields.amountMl, FEED_VOLUME_RANGE.maxMl)
  return shortfallMl > 0
    ? createFailure('not_enough_milk')
    : createSuccess({ feed: { ...fields, ...suppliedFields, amountMl, fedAt: request.fedAt }, log })
}

function applyFeedPlan(plan: FeedPlan, storedFeed: Feed | null, createId: () => string): Result<Log, FeedPartError> {
  const utcOffsetMinutes = resolveFeedOffsetMinutes(storedFeed, plan.fedAt)
  const { id, sessionId } = storedFeed ?? { id: createId(), sessionId: null }
  const main = resolvePart(plan.main, { id, utcOffsetMinutes, sessionId: plan.main.keepsContainers ? sessionId : null })
  if (!main.ok) {
    return main
  }
  if (!plan.topUp) {
    return createSuccess(changeFeeds(main.value.log, { added: [main.value.feed] }))
  }
  const topUp = resolvePart(plan.topUp, { id: createId(), utcOffsetMinutes, sessionId: null })
  return topUp.ok ? createSuccess(changeFeeds(topUp.value.log, { added: [main.value.feed, topUp.value.feed] })) : topUp
}

/** Replaces a draft with its feed, and a second feed for its top-up. */
export function saveFeed(log: Log, draft: FeedDraft, { nowMs, createId }: RuleContext): Result<Log, SaveFeedError> {
  const storedFeed = draft.feedId === null ? null : findFeed(log.feeds, draft.feedId)
  if (draft.feedId !== null && !storedFeed) {
    return createFailure('feed_not_found')
  }
  const plan = planFeed(removeFeedDraft(log, draft.feedId), draft, storedFeed, nowMs)
  const timeError = findFeedTimeError(plan.fedAt, nowMs)
  return timeError ? createFailure(timeError) : applyFeedPlan(plan, storedFeed, createId)
}

export function deleteFeed(log: Log, feedId: string): Result<Log, 'feed_not_found'> {
  const feed = findFeed(log.feeds, feedId)
  return feed ? createSuccess(removeFeed(removeFeedDraft(log, feedId), feed)) : createFailure('feed_not_found')
}

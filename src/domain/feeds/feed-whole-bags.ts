import { changeFeeds } from '@/domain/log/log'
import { createFailure, createSuccess } from '@/domain/result'
import { getUtcOffsetMinutes } from '@/domain/time'

import { applyDraws, findBagDrawError } from './bag-draws'
import { findFeedTimeError } from './feed-time'

import type { BagDrawError } from './bag-draws'
import type { FeedTimeError } from './feed-time'
import type { Log, RuleContext } from '@/domain/log/log'
import type { Feed } from '@/domain/records/feed'
import type { Result } from '@/domain/result'

export type FeedWholeBagsError = BagDrawError | FeedTimeError

/** Logs one feed for each of the active or packed bags, with all that it holds. One refused bag refuses them all. */
export function feedWholeBags(
  log: Log,
  bagIds: readonly string[],
  fedAt: number,
  { nowMs, createId }: RuleContext,
): Result<Log, FeedWholeBagsError> {
  const bags = log.bags.filter(bag => bagIds.includes(bag.id))
  const bagError = bagIds.map(bagId => findBagDrawError(bags.find(bag => bag.id === bagId), fedAt)).find(Boolean)
  const error = findFeedTimeError(fedAt, nowMs) ?? bagError
  if (error) {
    return createFailure(error)
  }
  const feeds = bags.map(({ id: bagId, remainingMl }): Feed => ({
    id: createId(),
    fedAt,
    utcOffsetMinutes: getUtcOffsetMinutes(fedAt),
    amountMl: remainingMl,
    source: 'stash',
    draws: [{ bagId, volumeMl: remainingMl }],
    pitcherId: null,
    sessionId: null,
  }))
  return createSuccess(changeFeeds(applyDraws(log, feeds.flatMap(feed => feed.draws), fedAt), { added: feeds }))
}

import { changeBags } from '@/domain/log/log'
import { createFailure, createSuccess } from '@/domain/result'

import { removeBagDraft } from './bag-drafts'

import type { Log } from '@/domain/log/log'
import type { Bag } from '@/domain/records/bag'
import type { Result } from '@/domain/result'

/** Applies `updateBag` to the active or packed bags in `bagIds`. One refusal refuses them all. */
export function updateBags<Reason = never>(
  log: Log,
  bagIds: readonly string[],
  updateBag: (bag: Bag) => Result<Bag, Reason>,
): Result<Log, Reason | 'bag_not_found'> {
  const uniqueBagIds = new Set(bagIds)
  const bags = log.bags.filter(bag => uniqueBagIds.has(bag.id))
  if (bags.length === 0 || bags.length < uniqueBagIds.size) {
    return createFailure('bag_not_found')
  }
  const updatedBags: Bag[] = []
  for (const bag of bags) {
    const result = updateBag(bag)
    if (!result.ok) {
      return result
    }
    updatedBags.push(result.value)
  }
  return createSuccess(changeBags(log, { removed: bags, added: updatedBags }))
}

/** A discarded bag keeps its `remainingMl`, which records the discarded volume. */
export function discardBags(log: Log, bagIds: readonly string[]): Result<Log, 'bag_not_found'> {
  return updateBags(bagIds.reduce(removeBagDraft, log), bagIds, bag => createSuccess({ ...bag, state: 'discarded' }))
}

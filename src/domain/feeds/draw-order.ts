import { isFrozenBag } from '@/domain/records/bag'
import { findFirstToExpire, isExpired, isExpiringSoon } from '@/domain/stash/expiry'

import type { Log } from '@/domain/log/log'
import type { Bag } from '@/domain/records/bag'

/** Returns the active and packed bags that had been pumped and had not expired at `instantMs`, oldest first. */
export function listFeedableBags(bags: Log['bags'], instantMs: number): Bag[] {
  return bags.filter(bag => bag.pumpedAt <= instantMs && !isExpired(bag, instantMs))
}

/** Returns the bags that an automatic draw at `instantMs` can take, in the order in which it takes them. */
export function listBagsInDrawOrder(bags: Log['bags'], instantMs: number, isFridgeFirst: boolean): Bag[] {
  const activeBags = listFeedableBags(bags, instantMs).filter(bag => bag.state === 'active')
  return isFridgeFirst ? [...activeBags.filter(bag => !isFrozenBag(bag)), ...activeBags.filter(isFrozenBag)] : activeBags
}

/** Returns true if "Fridge first" is a choice for `drawableBags`. */
export function hasFridgeAndFrozenBags(drawableBags: readonly Bag[]): boolean {
  return drawableBags.some(isFrozenBag) && !drawableBags.every(isFrozenBag)
}

/** Returns the first to expire of the `drawableBags` that are not drawn on and expire within 24 hours. */
export function findSkippedExpiringBag(drawableBags: readonly Bag[], drawnBagIds: readonly string[], nowMs: number): Bag | null {
  return findFirstToExpire(drawableBags.filter(bag => isExpiringSoon(bag, nowMs) && !drawnBagIds.includes(bag.id)))
}

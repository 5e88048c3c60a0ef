import { moveBag } from '@/domain/stash/bag-lifecycle'
import { DAY_MS } from '@/domain/time'

import { buildBag, NOW_MS, unwrapResult } from './builders'

import type { Bag } from '@/domain/records/bag'

export function buildFrozenBag(overrides: Partial<Bag> = {}): Bag {
  return buildBag({ location: 'freezer', pumpedAt: NOW_MS - 30 * DAY_MS, ...overrides })
}

/** `overrides` describe the bag while it was frozen. */
export function buildThawedBag(thawedAt: number, overrides: Partial<Bag> = {}): Bag {
  return unwrapResult(moveBag(buildFrozenBag(overrides), 'fridge', thawedAt))
}

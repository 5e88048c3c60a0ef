import { HOUR_MS } from '@/domain/time'

import { NOW_MS } from './builders'

import type { Snapshot } from '@/domain/sharing/snapshot'

export function buildSnapshot({ ageMs = HOUR_MS, ...overrides }: Partial<Snapshot> & { ageMs?: number } = {}): Snapshot {
  return {
    todayMl: 440,
    stash: { fridge: 520, freezer: 1260, deep_freezer: 600 },
    daysLeft: 3.4,
    updatedAt: new Date(NOW_MS - ageMs).toISOString(),
    ...overrides,
  }
}

import { MAX_LABEL_LENGTH } from '@/domain/records/bag'
import { sumRemainingMl } from '@/domain/stash/stash-totals'
import { DAY_MS } from '@/domain/time'

import type { Formatter } from '@/domain/format/formatter'
import type { Bag } from '@/domain/records/bag'

export const BAG_ERROR_MESSAGES = {
  invalid_amount: 'Check the volume.',
  label_too_long: `A label holds up to ${MAX_LABEL_LENGTH} characters.`,
  pumped_in_future: 'The pump time can’t be in the future.',
  pumped_too_early: 'That date is too long ago. Check the year.',
  pumped_after_use: 'This bag was already moved or used by then. Pick an earlier pump time.',
  thaw_in_future: 'The thaw time can’t be in the future.',
  thaw_before_freezing: 'The thaw time is before this milk was frozen. Check both dates.',
  thaw_after_expiry: 'This milk had passed its freezer limit by that thaw time. Check both dates.',
  thaw_postponed: 'A thaw time can only be changed to an earlier one.',
  move_in_future: 'That time is in the future.',
  move_before_previous: 'That time is before this milk was pumped or last moved.',
  refreeze_refused: 'Thawed milk isn’t safe to freeze again.',
  bag_expired: 'This milk had expired by then.',
  bag_not_found: 'That bag is no longer in your stash.',
}

/** "Mon, Jan 11 · 7:05 AM" for milk from the past week, else "Dec 5 · 6:55 AM" */
export function describePumpTime(pumpedAt: number, nowMs: number, formatter: Formatter): string {
  const formatDay = nowMs - pumpedAt < 7 * DAY_MS ? formatter.formatRelativeDate : formatter.formatDate
  return `${formatDay(pumpedAt)} · ${formatter.formatTime(pumpedAt)}`
}

/** "3 bags · 370 ml" */
export function describeBagTotals(bags: readonly Bag[], { formatCount, formatVolume }: Formatter): string {
  return `${formatCount(bags.length, 'bag')} · ${formatVolume(sumRemainingMl(bags))}`
}

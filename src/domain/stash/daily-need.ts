import { getFeedDay, listFeedsInRange } from '@/domain/log/queries'
import { DAILY_VOLUME_RANGE } from '@/domain/records/settings'
import { createFailure, createSuccess } from '@/domain/result'
import { addDays } from '@/domain/time'
import { roundMl, sumMl } from '@/domain/volume'
import { parseVolumeDraft, resolveVolume } from '@/domain/volume-draft'

import type { Log } from '@/domain/log/log'
import type { Settings } from '@/domain/records/settings'
import type { Result } from '@/domain/result'
import type { DayKey } from '@/domain/time'
import type { VolumeDraft } from '@/domain/volume-draft'

const AVERAGE_WINDOW_DAYS = 7
export const MIN_FEED_DAY_COUNT = 3

export interface DailyNeed {
  volumeMl: number
  source: 'feeds' | 'settings'
  /** How many of the 7 days before today have a breast-milk feed. */
  feedDayCount: number
}

export interface DailyNeedForm {
  amount: VolumeDraft
  isFixed: boolean
}

type DailyNeedSettings = Pick<Settings, 'dailyNeedMl' | 'isDailyNeedFixed'>

/** Returns null when there is neither a Settings value nor a feed in the 7 days before `today`. */
export function computeDailyNeed({ feeds, settings }: Pick<Log, 'feeds' | 'settings'>, today: DayKey): DailyNeed | null {
  const range = { firstDay: addDays(today, -AVERAGE_WINDOW_DAYS), lastDay: addDays(today, -1) }
  const milkFeeds = listFeedsInRange(feeds, range, settings.dayStartHour).filter(feed => feed.source !== 'formula')
  const feedDayCount = new Set(milkFeeds.map(feed => getFeedDay(feed, settings.dayStartHour))).size

  if (settings.dailyNeedMl !== null && (settings.isDailyNeedFixed || feedDayCount < MIN_FEED_DAY_COUNT)) {
    return { volumeMl: settings.dailyNeedMl, source: 'settings', feedDayCount }
  }
  if (feedDayCount === 0) {
    return null
  }
  return { volumeMl: roundMl(sumMl(milkFeeds.map(feed => feed.amountMl)) / feedDayCount), source: 'feeds', feedDayCount }
}

/** Returns the days that `availableMl` lasts, to one decimal, or null without a daily need. */
export function computeDaysLeft(availableMl: number, dailyNeed: DailyNeed | null): number | null {
  return dailyNeed && Math.round(availableMl / dailyNeed.volumeMl * 10) / 10
}

/** Validates a daily need or a daycare target. Both are optional: blank text and 0 give null. */
export function resolveDailyVolume(draft: VolumeDraft): Result<number | null, 'invalid_amount'> {
  return parseVolumeDraft(draft) === 0 ? createSuccess(null) : resolveVolume(draft, DAILY_VOLUME_RANGE)
}

export function validateDailyNeedForm({ amount, isFixed }: DailyNeedForm): Result<DailyNeedSettings, 'invalid_amount'> {
  const volume = resolveDailyVolume(amount)
  if (!volume.ok || (isFixed && volume.value === null)) {
    return createFailure('invalid_amount')
  }
  return createSuccess({ dailyNeedMl: volume.value, isDailyNeedFixed: isFixed })
}

import { MIN_FEED_DAY_COUNT } from '@/domain/stash/daily-need'

import type { Formatter } from '@/domain/format/formatter'
import type { DailyNeed } from '@/domain/stash/daily-need'

export function describeDailyNeedSource(dailyNeed: DailyNeed | null, isFixed: boolean, { formatCount }: Formatter): string {
  if (!dailyNeed) {
    return 'Enter how much breast milk your baby drinks in a day, or log feeds and Milkwell works it out.'
  }
  if (dailyNeed.source === 'feeds') {
    return `Based on your average over ${formatCount(dailyNeed.feedDayCount, 'day')} of feeds in the past week. Today and formula don’t count.`
  }
  return isFixed
    ? 'Based on your number, whatever feeds you log.'
    : `Based on your number, until the past week has ${MIN_FEED_DAY_COUNT} days of logged feeds.`
}

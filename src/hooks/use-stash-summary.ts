import { computeDailyNeed, computeDaysLeft } from '@/domain/stash/daily-need'
import { computeStashTotals } from '@/domain/stash/stash-totals'

import { useNowMs, useToday } from './use-clock'
import { useLog } from './use-log'

import type { DailyNeed } from '@/domain/stash/daily-need'
import type { StashTotals } from '@/domain/stash/stash-totals'

interface StashSummary extends StashTotals {
  dailyNeed: DailyNeed | null
  daysLeft: number | null
}

export function useStashSummary(): StashSummary {
  const bags = useLog(log => log.bags)
  const pitcher = useLog(log => log.pitcher)
  const feeds = useLog(log => log.feeds)
  const settings = useLog(log => log.settings)
  const nowMs = useNowMs()
  const today = useToday()
  const totals = computeStashTotals({ bags, pitcher }, nowMs)
  const dailyNeed = computeDailyNeed({ feeds, settings }, today)
  return { ...totals, dailyNeed, daysLeft: computeDaysLeft(totals.totalMl, dailyNeed) }
}

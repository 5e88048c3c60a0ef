import { getFirstVisibleDay } from '@/domain/limits'

import { useToday } from './use-clock'
import { useDevice } from './use-device'
import { useLog } from './use-log'

import type { HistorySource } from '@/domain/history/history'

export function useHistorySource(): HistorySource {
  const sessions = useLog(log => log.sessions)
  const feeds = useLog(log => log.feeds)
  const dayTags = useLog(log => log.dayTags)
  const dayStartHour = useLog(log => log.settings.dayStartHour)
  const today = useToday()
  const { isPremium } = useDevice()
  return { sessions, feeds, dayTags, dayStartHour, today, firstVisibleDay: getFirstVisibleDay(today, isPremium) }
}

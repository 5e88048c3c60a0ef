import { indexTagsByDay } from '@/domain/tags/day-tags'
import { sumMl } from '@/domain/volume'

import type { DayTotal } from './supply-series'
import type { Log } from '@/domain/log/log'

interface DailyAverage {
  dayCount: number
  averageMl: number
}

export interface TagComparison {
  tag: string
  taggedDays: DailyAverage
  /** Null when every day has the tag. */
  otherDays: DailyAverage | null
}

/** Compares, for each tag, those of `pumpDays` that have it with the rest. The most used tag is first. */
export function compareTaggedDays(pumpDays: readonly DayTotal[], dayTags: Log['dayTags']): TagComparison[] {
  const tagsByDay = indexTagsByDay(dayTags)
  const overallMl = sumMl(pumpDays.map(day => day.totalMl))
  const sumsByTag = new Map<string, { dayCount: number, totalMl: number }>()
  for (const { day, totalMl } of pumpDays) {
    for (const tag of tagsByDay.get(day) ?? []) {
      const sum = sumsByTag.get(tag) ?? { dayCount: 0, totalMl: 0 }
      sumsByTag.set(tag, { dayCount: sum.dayCount + 1, totalMl: sumMl([sum.totalMl, totalMl]) })
    }
  }

  return [...sumsByTag]
    .map(([tag, { dayCount, totalMl }]) => {
      const otherDayCount = pumpDays.length - dayCount
      return {
        tag,
        taggedDays: { dayCount, averageMl: totalMl / dayCount },
        otherDays: otherDayCount > 0 ? { dayCount: otherDayCount, averageMl: (overallMl - totalMl) / otherDayCount } : null,
      }
    })
    .sort((first, second) => second.taggedDays.dayCount - first.taggedDays.dayCount)
}

import { tagSchema } from '@/domain/records/day-tag'
import { createFailure, createSuccess } from '@/domain/result'

import type { Log } from '@/domain/log/log'
import type { DayTag } from '@/domain/records/day-tag'
import type { Result } from '@/domain/result'
import type { DayKey } from '@/domain/time'

const PRESET_TAGS = ['little sleep', 'sick', 'stress', 'period', 'work', 'travel', 'power pumping'] as const
export type PresetTag = typeof PRESET_TAGS[number]

export function indexTagsByDay(dayTags: Log['dayTags']): Map<DayKey, readonly string[]> {
  return new Map(dayTags.map(({ date, tags }) => [date, tags]))
}

export function listDayTags(dayTags: Log['dayTags'], day: DayKey): readonly string[] {
  return indexTagsByDay(dayTags).get(day) ?? []
}

/** Returns the presets, then the user's own tags, most recently used first. */
export function listKnownTags(dayTags: Log['dayTags']): string[] {
  return [...new Set([...PRESET_TAGS, ...dayTags.flatMap(dayTag => dayTag.tags).reverse()])]
}

export function normalizeTag(text: string): string {
  return text.trim().replace(/\s+/g, ' ')
}

/** Adds `additions` to `dayTags`. A tag that matches a known one in any letter case takes that tag's spelling. */
export function mergeDayTags(dayTags: Log['dayTags'], additions: readonly DayTag[]): DayTag[] {
  const spellings = new Map(listKnownTags(dayTags).reverse().map(tag => [tag.toLowerCase(), tag]))
  const tagsByDay = new Map(dayTags.map(({ date, tags }) => [date, new Set(tags)]))
  for (const { date, tags } of additions) {
    for (const addedTag of tags) {
      const tag = spellings.get(addedTag.toLowerCase()) ?? addedTag
      spellings.set(tag.toLowerCase(), tag)
      tagsByDay.set(date, (tagsByDay.get(date) ?? new Set<string>()).add(tag))
    }
  }
  return [...tagsByDay]
    .map(([date, tags]) => ({ date, tags: [...tags] }))
    .sort((first, second) => first.date < second.date ? -1 : 1)
}

export function addDayTag(log: Log, day: DayKey, text: string): Result<Log, 'invalid_tag'> {
  const tag = normalizeTag(text)
  return tagSchema.safeParse(tag).success
    ? createSuccess({ ...log, dayTags: mergeDayTags(log.dayTags, [{ date: day, tags: [tag] }]) })
    : createFailure('invalid_tag')
}

export function removeDayTag(log: Log, day: DayKey, removedTag: string): Log {
  const dayTags = log.dayTags
    .map(dayTag => dayTag.date === day ? { date: day, tags: dayTag.tags.filter(tag => tag !== removedTag) } : dayTag)
    .filter(dayTag => dayTag.tags.length > 0)
  return { ...log, dayTags }
}

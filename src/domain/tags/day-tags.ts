import { tagSchema } from '@/domain/records/day-tag'
import { createFailure, createSuccess } from '@/domain/result'

import type { Log } from '@/domain/log/log'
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

function setDayTags(log: Log, day: DayKey, tags: string[]): Log {
  const dayTags = log.dayTags
    .filter(dayTag => dayTag.date !== day)
    .concat(tags.length > 0 ? [{ date: day, tags }] : [])
    .sort((first, second) => first.date < second.date ? -1 : 1)
  return { ...log, dayTags }
}

/** Tags `day` with `text`. A text that matches a known tag in any letter case takes that tag's spelling. */
export function addDayTag(log: Log, day: DayKey, text: string): Result<Log, 'invalid_tag'> {
  const typedTag = text.trim().replace(/\s+/g, ' ')
  if (!tagSchema.safeParse(typedTag).success) {
    return createFailure('invalid_tag')
  }
  const tag = listKnownTags(log.dayTags).find(knownTag => knownTag.toLowerCase() === typedTag.toLowerCase()) ?? typedTag
  return createSuccess(setDayTags(log, day, [...new Set([...listDayTags(log.dayTags, day), tag])]))
}

export function removeDayTag(log: Log, day: DayKey, removedTag: string): Log {
  return setDayTags(log, day, listDayTags(log.dayTags, day).filter(tag => tag !== removedTag))
}

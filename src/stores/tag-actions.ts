import { addDayTag, removeDayTag } from '@/domain/tags/day-tags'

import type { CoreStores } from './core-stores'
import type { DayKey } from '@/domain/time'
import type { WriteResult } from '@/storage/storage'

export interface TagActions {
  addTag: (day: DayKey, text: string) => WriteResult<'invalid_tag'>
  removeTag: (day: DayKey, tag: string) => WriteResult
}

export function createTagActions({ logStore }: CoreStores): TagActions {
  return {
    addTag: (day, text) => logStore.commitRule(log => addDayTag(log, day, text)),
    removeTag: (day, tag) => logStore.commitChange(log => removeDayTag(log, day, tag)),
  }
}

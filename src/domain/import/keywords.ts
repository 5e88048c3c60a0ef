import type { Unit } from '@/domain/volume'

const UNIT_PATTERN = /\b(?:mls?|cc|millilit(?:er|re)s?|(?:fl ?)?oz|(?:fluid )?ounces?)\b/g

/** Returns `text` as lower-case words with single spaces: "[Pump] Left Volume" gives "pump left volume". */
export function normalizeKeyword(text: string): string {
  return text.toLowerCase().replace(/[\s_()（）[\].,:/*-]+/g, ' ').trim()
}

/** Separates the unit from the other words of `text`. `unit` is null unless `text` names exactly one. */
export function extractUnit(text: string): { name: string, unit: Unit | null } {
  const keyword = normalizeKeyword(text)
  const [unitName, secondUnitName] = keyword.match(UNIT_PATTERN) ?? []
  const name = normalizeKeyword(keyword.replace(UNIT_PATTERN, ''))
  if (!unitName || secondUnitName) {
    return { name, unit: null }
  }
  return { name, unit: /oz|ounce/.test(unitName) ? 'oz' : 'ml' }
}

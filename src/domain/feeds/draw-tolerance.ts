import { getDisplayStepMl, roundMl } from '@/domain/volume'

import type { Unit } from '@/domain/volume'

/** Returns `minuendMl - subtrahendMl`, or 0 if that is at most half a display step. */
function computeVisibleDifferenceMl(minuendMl: number, subtrahendMl: number, unit: Unit): number {
  const differenceMl = roundMl(minuendMl - subtrahendMl)
  return differenceMl > roundMl(getDisplayStepMl(unit) / 2) ? differenceMl : 0
}

/** Returns what a container gives towards `requestedMl`: all of `containerMl` if the residue would display as zero. */
export function computeDrawMl(containerMl: number, requestedMl: number, unit: Unit): number {
  return computeVisibleDifferenceMl(containerMl, requestedMl, unit) > 0 ? requestedMl : containerMl
}

/** Returns what `suppliedMl` lacks of `requestedMl`, ignoring a difference that would display as zero. */
export function computeShortfallMl(requestedMl: number, suppliedMl: number, unit: Unit): number {
  return suppliedMl === 0 ? requestedMl : computeVisibleDifferenceMl(requestedMl, suppliedMl, unit)
}

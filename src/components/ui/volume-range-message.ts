import { getDisplayStepMl } from '@/domain/volume'

import type { Formatter } from '@/domain/format/formatter'
import type { VolumeRange } from '@/domain/volume-draft'

/** States the allowed range in the user's unit, rounded inwards so that both stated ends are accepted. */
export function getVolumeRangeMessage({ minMl, maxMl }: VolumeRange, formatter: Formatter): string {
  const stepMl = getDisplayStepMl(formatter.unit)
  const minText = minMl === 0 ? '0' : formatter.formatVolumeValue(Math.ceil(minMl / stepMl) * stepMl)
  return `Enter an amount from ${minText} to ${formatter.formatVolume(Math.floor(maxMl / stepMl) * stepMl)}.`
}

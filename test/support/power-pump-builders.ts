import { togglePowerPump } from '@/domain/pump/timer'
import { MINUTE_MS } from '@/domain/time'

import { buildRunningDraft, NOW_MS } from './builders'

/** Returns the instant `offsetMin` minutes after `NOW_MS`. */
export function getInstantMs(offsetMin: number) {
  return NOW_MS + offsetMin * MINUTE_MS
}

/** Returns a timer whose program has been enabled since `startedAt`. */
export function buildPowerPumpDraft(startedAt = NOW_MS) {
  return togglePowerPump(buildRunningDraft({ startedAt }), startedAt)
}

import { MINUTE_MS } from '@/domain/time'

export const START_LINK = 'milkwell://pump/start'

const START_LINK_PATTERN = /^milkwell:\/{2,3}pump\/start\/?(?:[?#]|$)/i
const CONTROL_REQUEST_TIMEOUT_MS = MINUTE_MS

export function isStartLink(url: string | null): boolean {
  return url !== null && START_LINK_PATTERN.test(url)
}

/** A Control Center request expires, so that a launch that was abandoned does not start a timer hours later. */
export function isControlRequestPending(requestedAt: number | null, nowMs: number): boolean {
  return requestedAt !== null && Math.abs(nowMs - requestedAt) <= CONTROL_REQUEST_TIMEOUT_MS
}

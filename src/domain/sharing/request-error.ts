import { createFailure } from '@/domain/result'
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time'

import type { Result } from '@/domain/result'

const INITIAL_BACKOFF_MS = 5 * SECOND_MS
const MAX_BACKOFF_MS = 5 * MINUTE_MS
const MAX_RETRY_AFTER_MS = HOUR_MS
const REFRESH_INTERVAL_MS = MINUTE_MS

export interface RequestError {
  /** `unreachable` includes a timeout. `storage_failed` means that the phone could not read or store the request's state. */
  kind: 'unreachable' | 'invalid' | 'unauthorized' | 'not_found' | 'rate_limited' | 'server_failed' | 'storage_failed'
  /** The response's Retry-After header. */
  retryAfterMs?: number
}

export type RequestResult<Value = null> = Result<Value, RequestError>

/** Makes a failure to store a response a failure of its request. */
export function convertWriteResult(result: Result<null, 'write_failed'>): RequestResult {
  return result.ok ? result : createFailure({ kind: 'storage_failed' })
}

function applyRetryAfter(delayMs: number, error: RequestError | null): number {
  return Math.max(delayMs, Math.min(error?.retryAfterMs ?? 0, MAX_RETRY_AFTER_MS))
}

/** Returns the parent's delay before the next attempt, after `failureCount` consecutive failures. */
export function computeRetryDelayMs(failureCount: number, error: RequestError): number {
  return applyRetryAfter(Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS), error)
}

/** Returns the partner's delay before the next refresh. `error` is that of the latest one. */
export function computeRefreshDelayMs(error: RequestError | null): number {
  return applyRetryAfter(REFRESH_INTERVAL_MS, error)
}

import { createStore } from 'zustand/vanilla'

import { computeRetryDelayMs } from '@/domain/sharing/request-error'

import { createSharingRequests } from './sharing-requests'

import type { DocumentStore } from './document-store'
import type { RequestError, RequestResult } from '@/domain/sharing/request-error'
import type { SharingState } from '@/domain/sharing/sharing-state'
import type { Services } from '@/services/services'
import type { StoreApi } from 'zustand/vanilla'

export interface QueueState {
  isSending: boolean
  /** Why the latest attempt failed, or null if it succeeded. */
  error: RequestError | null
}

/** Sends the pending DELETEs and then the pending snapshot, one request at a time, and retries with backoff. */
export interface SharingQueue extends Omit<StoreApi<QueueState>, 'setState'> {
  /** Starts sending now. It skips a backoff delay, but not the delay after a 429. */
  flushRequests: () => void
  cancelRetry: () => void
}

export function createSharingQueue(sharingStore: DocumentStore<SharingState>, services: Services): SharingQueue {
  const { setState, ...store } = createStore<QueueState>(() => ({ isSending: false, error: null }))
  const { sendDeletion, sendUpload } = createSharingRequests(sharingStore, services)
  let retryTimeout: ReturnType<typeof setTimeout> | undefined
  let failureCount = 0
  // Keeps a snapshot that is queued during an upload from skipping its debounce.
  let isUploadDue = false

  function cancelRetry(): void {
    clearTimeout(retryTimeout)
    retryTimeout = undefined
  }

  function sendNextRequest(): Promise<RequestResult> | null {
    const { code, pendingSnapshot, revokedCodes: [revokedCode] } = sharingStore.getState()
    if (revokedCode) {
      return sendDeletion(revokedCode)
    }
    const snapshot = isUploadDue ? pendingSnapshot : null
    isUploadDue = false
    return code && snapshot ? sendUpload(code, snapshot) : null
  }

  function scheduleRetry(error: RequestError): void {
    failureCount += 1
    retryTimeout = setTimeout(() => {
      retryTimeout = undefined
      flushRequests()
    }, computeRetryDelayMs(failureCount, error))
  }

  async function drainQueue(): Promise<void> {
    setState({ isSending: true })
    for (let request = sendNextRequest(); request; request = sendNextRequest()) {
      const result = await request
      if (!result.ok) {
        scheduleRetry(result.error)
        setState({ isSending: false, error: result.error })
        return
      }
    }
    failureCount = 0
    setState({ isSending: false, error: null })
  }

  function flushRequests(): void {
    const { isSending, error } = store.getState()
    const isRateLimited = error?.kind === 'rate_limited' && retryTimeout !== undefined
    isUploadDue = true
    if (!isSending && !isRateLimited) {
      cancelRetry()
      void drainQueue()
    }
  }

  return { ...store, flushRequests, cancelRetry }
}

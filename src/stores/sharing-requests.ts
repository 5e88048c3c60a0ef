import { createFailure, createSuccess } from '@/domain/result'
import { convertWriteResult } from '@/domain/sharing/request-error'
import { recordUnauthorized, recordUpload } from '@/domain/sharing/sharing-state'
import { getSecretKey } from '@/storage/sharing-documents'

import type { DocumentStore } from './document-store'
import type { Credentials } from '@/domain/sharing/credentials'
import type { RequestResult } from '@/domain/sharing/request-error'
import type { SharingState } from '@/domain/sharing/sharing-state'
import type { Snapshot } from '@/domain/sharing/snapshot'
import type { Services } from '@/services/services'

type SendRequest = (credentials: Credentials) => Promise<RequestResult>

/** Each method sends one request and stores its outcome. It returns a failure only if the request must be retried. */
interface SharingRequests {
  sendUpload: (code: string, snapshot: Snapshot) => Promise<RequestResult>
  sendDeletion: (code: string) => Promise<RequestResult>
}

function isRetryable(result: RequestResult): boolean {
  return !result.ok && result.error.kind !== 'unauthorized'
}

export function createSharingRequests(store: DocumentStore<SharingState>, services: Services): SharingRequests {
  const { secureStore, sharingApi } = services

  async function sendWithSecret(code: string, sendRequest: SendRequest): Promise<RequestResult> {
    let secret: string | null
    try {
      secret = secureStore.getSecret(getSecretKey(code))
    }
    catch {
      return createFailure({ kind: 'storage_failed' })
    }
    // A transfer to a new phone brings the code but not its secret.
    return secret === null ? createFailure({ kind: 'unauthorized' }) : sendRequest({ code, secret })
  }

  function storeOutcome(changes: Partial<SharingState>): RequestResult {
    return convertWriteResult(store.updateDocument(changes))
  }

  async function sendUpload(code: string, snapshot: Snapshot): Promise<RequestResult> {
    const result = await sendWithSecret(code, credentials => sharingApi.putSnapshot(credentials, snapshot))
    const state = store.getState()
    // If the code was revoked meanwhile, its DELETE supersedes any outcome.
    if (state.code !== code) {
      return createSuccess(null)
    }
    return isRetryable(result) ? result : storeOutcome(result.ok ? recordUpload(state, snapshot) : recordUnauthorized(state))
  }

  async function sendDeletion(code: string): Promise<RequestResult> {
    const result = await sendWithSecret(code, sharingApi.deleteSnapshot)
    if (isRetryable(result)) {
      return result
    }
    // A secret that cannot be removed is harmless: the server no longer accepts it.
    await secureStore.removeSecret(getSecretKey(code)).catch(() => {})
    return storeOutcome({ revokedCodes: store.getState().revokedCodes.filter(revokedCode => revokedCode !== code) })
  }

  return { sendUpload, sendDeletion }
}

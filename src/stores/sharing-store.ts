import { createFailure } from '@/domain/result'
import { createCredentials } from '@/domain/sharing/credentials'
import { replaceCode, revokeCode } from '@/domain/sharing/sharing-state'
import { areSnapshotsEquivalent, computeSnapshot } from '@/domain/sharing/snapshot'
import { getSecretKey, sharingDocument } from '@/storage/sharing-documents'

import { createDocumentStore } from './document-store'
import { createSharingQueue } from './sharing-queue'

import type { CoreStores } from './core-stores'
import type { DocumentStore } from './document-store'
import type { SharingQueue } from './sharing-queue'
import type { SharingState } from '@/domain/sharing/sharing-state'
import type { Services } from '@/services/services'
import type { WriteResult } from '@/storage/storage'

/** The parent's side of sharing. A method whose write fails shows a toast and changes nothing. */
export interface SharingStore extends Omit<DocumentStore<SharingState>, 'updateDocument'> {
  queue: SharingQueue
  /** Uploads at once under a new code, after revoking the current one if there is one. */
  startSharing: () => WriteResult
  /** Switches sharing off. The DELETE of the snapshot is retried until it succeeds, also after a restart. */
  stopSharing: () => WriteResult
  /** Makes the current figures the pending snapshot if they have changed, and returns whether it did. */
  queueSnapshot: () => boolean
}

export function createSharingStore(core: CoreStores, services: Services): SharingStore {
  const { clockStore, logStore, toastStore } = core
  const documentStore = createDocumentStore(core, sharingDocument)
  const { updateDocument, ...store } = documentStore
  const queue = createSharingQueue(documentStore, services)

  function commitAndFlush(state: SharingState): WriteResult {
    const result = updateDocument(state)
    queue.flushRequests()
    return result
  }

  function startSharing(): WriteResult {
    const { code, secret } = createCredentials(services.random.createBytes)
    // The secret is stored first, so that a kill between the two writes leaves no code without one.
    try {
      services.secureStore.setSecret(getSecretKey(code), secret)
    }
    catch {
      toastStore.showErrorToast('Couldn’t save a new code securely. Restart your phone, then try again.')
      return createFailure('write_failed')
    }
    const snapshot = computeSnapshot(logStore.getState().log, clockStore.refreshClock())
    return commitAndFlush(replaceCode(store.getState(), code, snapshot))
  }

  function queueSnapshot(): boolean {
    const { code, isUnauthorized, pendingSnapshot, uploadedSnapshot } = store.getState()
    if (code === null || isUnauthorized) {
      return false
    }
    const { log } = logStore.getState()
    const snapshot = computeSnapshot(log, clockStore.getState().nowMs)
    // A pending snapshot may have reached the server, so a return to the uploaded figures is a change too.
    const previousSnapshot = pendingSnapshot ?? uploadedSnapshot
    const hasChanged = !previousSnapshot || !areSnapshotsEquivalent(previousSnapshot, snapshot, log.settings.dayStartHour)
    return hasChanged && updateDocument({ pendingSnapshot: snapshot }).ok
  }

  return { ...store, queue, startSharing, stopSharing: () => commitAndFlush(revokeCode(store.getState())), queueSnapshot }
}

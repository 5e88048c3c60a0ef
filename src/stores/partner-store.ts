import { QueryClient } from '@tanstack/react-query'

import { createSuccess } from '@/domain/result'
import { DEFAULT_PARTNER_STATE } from '@/domain/sharing/partner-state'
import { convertWriteResult } from '@/domain/sharing/request-error'
import { partnerDocument } from '@/storage/sharing-documents'

import { createDocumentStore } from './document-store'

import type { CoreStores } from './core-stores'
import type { DocumentStore } from './document-store'
import type { PartnerState } from '@/domain/sharing/partner-state'
import type { RequestResult } from '@/domain/sharing/request-error'
import type { Services } from '@/services/services'
import type { WriteResult } from '@/storage/storage'

/** The viewer's side of sharing. */
export interface PartnerStore extends Omit<DocumentStore<PartnerState>, 'updateDocument'> {
  /** Schedules the refreshes while Partner View is open. */
  queryClient: QueryClient
  /** Switches to `code` if it works. After a failure, the current code and its figures remain. */
  connectPartner: (code: string) => Promise<RequestResult>
  /** Replaces the cached figures, or erases them if sharing has stopped. */
  refreshSnapshot: (code: string) => Promise<RequestResult>
  /** Erases the code and the cached figures. */
  forgetPartner: () => WriteResult
}

export function createPartnerStore(core: CoreStores, { sharingApi }: Services): PartnerStore {
  const { updateDocument, ...store } = createDocumentStore(core, partnerDocument)

  async function connectPartner(code: string): Promise<RequestResult> {
    const result = await sharingApi.getSnapshot(code)
    return result.ok ? convertWriteResult(updateDocument({ code, snapshot: result.value })) : result
  }

  async function refreshSnapshot(code: string): Promise<RequestResult> {
    const result = await sharingApi.getSnapshot(code)
    if (!result.ok && result.error.kind !== 'not_found') {
      return result
    }
    // The code can be changed or forgotten while the request is in flight.
    if (store.getState().code !== code) {
      return createSuccess(null)
    }
    return convertWriteResult(updateDocument({ snapshot: result.ok ? result.value : null }))
  }

  return {
    ...store,
    queryClient: new QueryClient(),
    connectPartner,
    refreshSnapshot,
    forgetPartner: () => updateDocument(DEFAULT_PARTNER_STATE),
  }
}

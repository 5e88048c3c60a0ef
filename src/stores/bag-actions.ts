import { packBags, unpackBags } from '@/domain/daycare/pack-bags'
import { addBags } from '@/domain/stash/add-bags'
import { putBagDraft, removeBagDraft } from '@/domain/stash/bag-drafts'
import { editBag } from '@/domain/stash/edit-bag'
import { moveBags } from '@/domain/stash/move-bags'
import { discardBags } from '@/domain/stash/update-bags'

import type { CoreStores } from './core-stores'
import type { PackBagsError, PackRequest, UnpackBagsError, UnpackRequest } from '@/domain/daycare/pack-bags'
import type { BagDraft } from '@/domain/records/bag-draft'
import type { AddBagsError, AddBagsRequest } from '@/domain/stash/add-bags'
import type { EditBagError, EditBagRequest } from '@/domain/stash/edit-bag'
import type { MoveBagsError, MoveRequest } from '@/domain/stash/move-bags'
import type { WriteResult } from '@/storage/storage'

/** An action on several bags is one transaction: one refused bag refuses them all. */
export interface BagActions {
  putDraft: (draft: BagDraft) => void
  discardDraft: (bagId: BagDraft['bagId']) => void
  addBags: (request: AddBagsRequest) => WriteResult<AddBagsError>
  editBag: (request: EditBagRequest) => WriteResult<EditBagError>
  moveBags: (request: MoveRequest) => WriteResult<MoveBagsError>
  discardBags: (bagIds: readonly string[]) => WriteResult<'bag_not_found'>
  packBags: (request: PackRequest) => WriteResult<PackBagsError>
  unpackBags: (request: UnpackRequest) => WriteResult<UnpackBagsError>
}

export function createBagActions({ logStore }: CoreStores): BagActions {
  return {
    putDraft: draft => logStore.writeDraft(log => putBagDraft(log, draft)),
    discardDraft: bagId => logStore.writeDraft(log => removeBagDraft(log, bagId)),
    addBags: request => logStore.commitRule((log, context) => addBags(log, request, context)),
    editBag: request => logStore.commitRule((log, { nowMs }) => editBag(log, request, nowMs)),
    moveBags: request => logStore.commitRule((log, { nowMs }) => moveBags(log, request, nowMs)),
    discardBags: bagIds => logStore.commitRule(log => discardBags(log, bagIds)),
    packBags: request => logStore.commitRule((log, { nowMs }) => packBags(log, request, nowMs)),
    unpackBags: request => logStore.commitRule((log, { nowMs }) => unpackBags(log, request, nowMs)),
  }
}

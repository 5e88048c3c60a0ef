import type { Log } from '@/domain/log/log'
import type { BagDraft } from '@/domain/records/bag-draft'

export function removeBagDraft(log: Log, bagId: BagDraft['bagId']): Log {
  const bagDrafts = log.bagDrafts.filter(draft => draft.bagId !== bagId)
  return bagDrafts.length === log.bagDrafts.length ? log : { ...log, bagDrafts }
}

export function putBagDraft(log: Log, draft: BagDraft): Log {
  return { ...log, bagDrafts: [...removeBagDraft(log, draft.bagId).bagDrafts, draft] }
}

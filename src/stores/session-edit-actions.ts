import { deleteSession, putSessionEditDraft, removeSessionEditDraft, saveSessionEdit } from '@/domain/pump/edit-session'

import type { CoreStores } from './core-stores'
import type { EditSessionError } from '@/domain/pump/edit-session'
import type { SessionForm } from '@/domain/records/session-draft'
import type { WriteResult } from '@/storage/storage'

export interface SessionEditActions {
  putDraft: (form: SessionForm) => void
  discardDraft: (sessionId: string) => void
  saveSession: (form: SessionForm) => WriteResult<EditSessionError>
  deleteSession: (sessionId: string, removesMilk: boolean) => WriteResult<'session_not_found'>
}

export function createSessionEditActions({ logStore }: CoreStores): SessionEditActions {
  return {
    putDraft: form => logStore.writeDraft(log => putSessionEditDraft(log, form)),
    discardDraft: sessionId => logStore.writeDraft(log => removeSessionEditDraft(log, sessionId)),
    saveSession: form => logStore.commitRule((log, context) => saveSessionEdit(log, form, context)),
    deleteSession: (sessionId, removesMilk) => logStore.commitRule(log => deleteSession(log, sessionId, removesMilk)),
  }
}

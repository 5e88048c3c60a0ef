import { z } from 'zod'

import { shareCodeSchema } from './credentials'
import { snapshotSchema } from './snapshot'

import type { Snapshot } from './snapshot'

/** The parent's side of sharing. The secret of each code is in secure storage. */
export const sharingStateSchema = z.object({
  /** Null while sharing is off. */
  code: shareCodeSchema.nullable(),
  /** The server refused the secret of `code`, or the phone lost it. Nothing uploads until the code is replaced. */
  isUnauthorized: z.boolean(),
  pendingSnapshot: snapshotSchema.nullable(),
  uploadedSnapshot: snapshotSchema.nullable(),
  /** Former codes whose DELETE is pending, oldest first. */
  revokedCodes: z.array(shareCodeSchema),
})
export type SharingState = z.infer<typeof sharingStateSchema>

export const DEFAULT_SHARING_STATE: SharingState = {
  code: null,
  isUnauthorized: false,
  pendingSnapshot: null,
  uploadedSnapshot: null,
  revokedCodes: [],
}

/** Switches sharing off: discards the pending snapshot and queues the code's DELETE. */
export function revokeCode({ code, revokedCodes }: SharingState): SharingState {
  return { ...DEFAULT_SHARING_STATE, revokedCodes: code === null ? revokedCodes : [...revokedCodes, code] }
}

export function replaceCode(state: SharingState, code: string, firstSnapshot: Snapshot): SharingState {
  return { ...revokeCode(state), code, pendingSnapshot: firstSnapshot }
}

/** A snapshot that was queued during the upload stays pending. */
export function recordUpload(state: SharingState, uploadedSnapshot: Snapshot): SharingState {
  const pendingSnapshot = state.pendingSnapshot === uploadedSnapshot ? null : state.pendingSnapshot
  return { ...state, uploadedSnapshot, pendingSnapshot }
}

export function recordUnauthorized(state: SharingState): SharingState {
  return { ...state, isUnauthorized: true, pendingSnapshot: null }
}

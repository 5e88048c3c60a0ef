import { z } from 'zod'

import { shareCodeSchema } from './credentials'
import { snapshotSchema } from './snapshot'

/** The viewer's side of sharing. */
export const partnerStateSchema = z.object({
  /** A code is stored only once it has worked. */
  code: shareCodeSchema.nullable(),
  /** The cached figures. Null with a `code` means that sharing has stopped. */
  snapshot: snapshotSchema.nullable(),
})
export type PartnerState = z.infer<typeof partnerStateSchema>

export const DEFAULT_PARTNER_STATE: PartnerState = { code: null, snapshot: null }

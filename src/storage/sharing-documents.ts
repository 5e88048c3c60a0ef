import { DEFAULT_PARTNER_STATE, partnerStateSchema } from '@/domain/sharing/partner-state'
import { DEFAULT_SHARING_STATE, sharingStateSchema } from '@/domain/sharing/sharing-state'

import { defineObjectDocument } from './document'

export const sharingDocument = defineObjectDocument('sharing', sharingStateSchema, DEFAULT_SHARING_STATE)

export const partnerDocument = defineObjectDocument('partner', partnerStateSchema, DEFAULT_PARTNER_STATE)

/** Returns the key of the code's secret in secure storage. */
export function getSecretKey(code: string): string {
  return `shareSecret.${code}`
}

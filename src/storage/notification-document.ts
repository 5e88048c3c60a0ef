import { z } from 'zod'

import { defineObjectDocument } from './document'

const notificationHistorySchema = z.object({
  /** A timer's start prompts for permission once only, although Android would allow a second prompt. */
  hasRequestedPermission: z.boolean(),
  /** The latest notifications whose response was handled, oldest first. */
  handledIds: z.array(z.string()),
})

export const notificationDocument = defineObjectDocument<z.infer<typeof notificationHistorySchema>>(
  'notifications',
  notificationHistorySchema,
  { hasRequestedPermission: false, handledIds: [] },
)

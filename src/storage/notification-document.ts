import { z } from 'zod'

import { bagAlertSchema } from '@/domain/notifications/bag-alerts'

import { defineObjectDocument } from './document'

const notificationHistorySchema = z.object({
  /** A timer's start prompts for permission once only, although Android would allow a second prompt. */
  hasRequestedPermission: z.boolean(),
  /** The latest notifications whose response was handled, oldest first. */
  handledIds: z.array(z.string()),
  scheduledBagAlerts: z.array(bagAlertSchema).default([]),
})
export type NotificationHistory = z.infer<typeof notificationHistorySchema>

export const notificationDocument = defineObjectDocument<NotificationHistory>(
  'notifications',
  notificationHistorySchema,
  { hasRequestedPermission: false, handledIds: [], scheduledBagAlerts: [] },
)

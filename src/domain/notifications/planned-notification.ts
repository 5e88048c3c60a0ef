import { z } from 'zod'

import type { Reminder } from '@/domain/records/reminder'

/** `renewal` asks the user to open the app before the scheduled notifications run out. */
export const notificationKindSchema = z.enum(['reminder', 'timer', 'bag_expiry', 'pitcher_expiry', 'renewal'])
export type NotificationKind = z.infer<typeof notificationKindSchema>

/** A local notification. Its text never holds an amount, a note or a share code. */
export interface PlannedNotification {
  /** Unique to one occurrence, and stable while the plan for it does not change. */
  id: string
  kind: NotificationKind
  dueAt: number
  title: string
  body: string
  style: Reminder['style']
  fullScreen: boolean
  /** Passes an iOS Focus, though not the Silent switch. */
  isTimeSensitive: boolean
}

/** A tap on a notification, or on its Start Pump button. */
export interface NotificationResponse {
  notificationId: string
  kind: NotificationKind
  action: 'open' | 'start_pump'
}

type NotificationFields = Pick<PlannedNotification, 'kind' | 'dueAt' | 'title' | 'body'> & Partial<PlannedNotification>

export function createNotification(idPrefix: string, fields: NotificationFields): PlannedNotification {
  return { id: `${idPrefix}-${fields.dueAt}`, style: 'notification', fullScreen: false, isTimeSensitive: false, ...fields }
}

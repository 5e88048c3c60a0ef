import type { Reminder } from '@/domain/records/reminder'

/** A local notification. Its text never holds an amount, a note or a share code. */
export interface PlannedNotification {
  /** Unique to one occurrence, and stable while the plan for it does not change. */
  id: string
  kind: 'timer'
  dueAt: number
  title: string
  body: string
  style: Reminder['style']
  fullScreen: boolean
}

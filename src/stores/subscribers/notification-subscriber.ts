import { shallow } from 'zustand/vanilla/shallow'

import { createFormatter } from '@/domain/format/formatter'
import { listPastExpiryAlerts, listScheduledBagAlerts } from '@/domain/notifications/expiry-alerts'
import { planNotifications } from '@/domain/notifications/plan-notifications'
import { planOngoingNotification } from '@/domain/notifications/timer-notifications'
import { getLocalDayKey } from '@/domain/time'
import { createNotificationScheduler } from '@/stores/notification-scheduler'

import { combineSubscriptions, subscribeToForeground } from './subscription'

import type { Unsubscribe } from './subscription'
import type { PermissionState } from '@/domain/notifications/permission-state'
import type { Services } from '@/services/services'
import type { NotificationScheduler } from '@/stores/notification-scheduler'
import type { Stores } from '@/stores/stores'

/** Returns the state on which the plan depends. A draft's typed fields and the clock are not part of it. */
function listPlanInputs({ deviceStore, logStore, reminderStore }: Stores): unknown[] {
  const { reminder, sessions, bags, pitcher, settings, sessionDraft: draft } = logStore.getState().log
  const { permissionState, testDueAt } = reminderStore.getState()
  const { isPremium } = deviceStore.getState()
  const timerInputs = draft
    ? [draft.state, draft.startedAt, draft.pauses, draft.goalMin, draft.keptRunningAt, draft.powerPump]
    : []
  return [reminder, sessions, bags, pitcher, settings, permissionState, testDueAt, isPremium, ...timerInputs]
}

async function updateSchedule(stores: Stores, scheduler: NotificationScheduler, permissionState: PermissionState): Promise<void> {
  const { deviceStore, logStore, reminderStore } = stores
  const { log } = logStore.getState()
  const context = {
    nowMs: Date.now(),
    isPremium: deviceStore.getState().isPremium,
    permissionState,
    testDueAt: reminderStore.getState().testDueAt,
    scheduledBagAlerts: reminderStore.historyStore.getState().scheduledBagAlerts,
  }
  const pastAlerts = listPastExpiryAlerts(log, context)
  const notifications = [...pastAlerts, ...planNotifications(log, context)]
  const isApplied = await scheduler.applyPlan(notifications)
  reminderStore.setState({ hasSchedulingFailed: !isApplied })

  // An alert that may not arrive is not stored, so that the later bags of its day still get one.
  const isDeliverable = isApplied && permissionState.notifications === 'granted'
  const scheduledBagAlerts = listScheduledBagAlerts(log, context, isDeliverable ? notifications : pastAlerts)
  if (JSON.stringify(scheduledBagAlerts) !== JSON.stringify(context.scheduledBagAlerts)) {
    reminderStore.historyStore.updateDocument({ scheduledBagAlerts })
  }
}

/** Applies the whole plan at launch and on foreground, and its changed entries when its inputs change. */
export function startNotificationSubscriber(stores: Stores, { appLifecycle, notifier }: Services): Unsubscribe {
  const { deviceStore, localeStore, logStore, reminderStore } = stores
  const scheduler = createNotificationScheduler(notifier)
  let planInputs = listPlanInputs(stores)
  let appliedPermissionState: PermissionState | null = null
  let pendingSync = Promise.resolve()

  async function syncNotifications(): Promise<void> {
    const { permissionState } = reminderStore.getState()
    if (!permissionState) {
      return
    }
    // The system can drop or delay scheduled entries without notice while the app is in the background.
    if (permissionState !== appliedPermissionState) {
      scheduler.clearCache()
      appliedPermissionState = permissionState
    }
    await updateSchedule(stores, scheduler, permissionState)
    const { sessionDraft, settings } = logStore.getState().log
    const nowMs = Date.now()
    const formatter = createFormatter(localeStore.getState(), settings.unit, getLocalDayKey(nowMs, 0))
    await notifier.setOngoingNotification(planOngoingNotification(sessionDraft, nowMs, formatter))
  }

  function handleStateChange(): void {
    const nextInputs = listPlanInputs(stores)
    if (!shallow(nextInputs, planInputs)) {
      planInputs = nextInputs
      pendingSync = pendingSync.then(syncNotifications).catch(() => reminderStore.setState({ hasSchedulingFailed: true }))
    }
  }

  void reminderStore.refreshPermissions()
  return combineSubscriptions([
    logStore.subscribe(handleStateChange),
    deviceStore.subscribe(handleStateChange),
    reminderStore.subscribe(handleStateChange),
    subscribeToForeground(appLifecycle, () => void reminderStore.refreshPermissions()),
  ])
}

import { createStore } from 'zustand/vanilla'

import { hasTimerStarted, listNewlyNeededPermissions, shouldDismissReminders } from '@/domain/notifications/log-transitions'
import { SECOND_MS } from '@/domain/time'
import { notificationDocument } from '@/storage/notification-document'

import { createDocumentStore } from './document-store'
import { createReminderActions } from './reminder-actions'

import type { CoreStores } from './core-stores'
import type { DocumentStore } from './document-store'
import type { ReminderActions } from './reminder-actions'
import type { Log } from '@/domain/log/log'
import type { PermissionName, PermissionState } from '@/domain/notifications/permission-state'
import type { Services } from '@/services/services'
import type { NotificationHistory } from '@/storage/notification-document'
import type { StoreApi } from 'zustand/vanilla'

export const TEST_REMINDER_DELAY_SECONDS = 5
const MAX_HANDLED_ID_COUNT = 50

interface ReminderState {
  /** Null until the first read. Each read stores a new object, which reschedules the whole plan. */
  permissionState: PermissionState | null
  testDueAt: number | null
  hasSchedulingFailed: boolean
}

export interface ReminderStore extends StoreApi<ReminderState>, ReminderActions {
  historyStore: DocumentStore<NotificationHistory>
  refreshPermissions: () => Promise<void>
  /** Shows the system's prompt if it is still available, and otherwise opens system settings. */
  obtainPermission: (name: PermissionName) => Promise<void>
  sendTestReminder: () => void
  /** Records the response to a notification. Returns false if one was already handled. */
  claimResponse: (notificationId: string) => boolean
}

export function createReminderStore(core: CoreStores, { notifier }: Pick<Services, 'notifier'>): ReminderStore {
  const { clockStore, logStore, toastStore } = core
  const historyStore = createDocumentStore(core, notificationDocument)
  const store = createStore<ReminderState>(() => ({ permissionState: null, testDueAt: null, hasSchedulingFailed: false }))

  function reportFailure(): void {
    store.setState({ hasSchedulingFailed: true })
  }

  function refreshPermissions(): Promise<void> {
    return notifier.getPermissionState().then(permissionState => store.setState({ permissionState }), reportFailure)
  }

  async function requestPermissions(names: readonly PermissionName[]): Promise<void> {
    for (const name of names) {
      const permissionState = await notifier.getPermissionState()
      if (permissionState[name] === 'requestable') {
        historyStore.updateDocument({ hasRequestedPermission: true })
        await notifier.requestPermission(name)
        await refreshPermissions()
      }
    }
  }

  function obtainPermission(name: PermissionName): Promise<void> {
    const isRequestable = store.getState().permissionState?.[name] === 'requestable'
    const request = isRequestable ? requestPermissions([name]) : notifier.openSystemSettings(name)
    return request.catch(() => toastStore.showErrorToast('That didn’t open. Look for Milkwell in your phone’s settings.'))
  }

  function claimResponse(notificationId: string): boolean {
    const { handledIds } = historyStore.getState()
    if (handledIds.includes(notificationId)) {
      return false
    }
    historyStore.updateDocument({ handledIds: [...handledIds, notificationId].slice(-MAX_HANDLED_ID_COUNT) })
    return true
  }

  function handleLogChange(previousLog: Log, log: Log): void {
    const isFirstTimer = hasTimerStarted(previousLog, log) && !historyStore.getState().hasRequestedPermission
    requestPermissions(isFirstTimer ? ['notifications'] : listNewlyNeededPermissions(previousLog, log)).catch(reportFailure)
    if (shouldDismissReminders(previousLog, log)) {
      notifier.dismissReminders().catch(reportFailure)
    }
  }

  // A link or a notification that launches the app can start the timer before any subscriber runs.
  logStore.subscribe((state, previousState) => handleLogChange(previousState.log, state.log))

  return {
    ...store,
    ...createReminderActions(core),
    historyStore,
    refreshPermissions,
    obtainPermission,
    sendTestReminder: () => store.setState({ testDueAt: clockStore.refreshClock() + TEST_REMINDER_DELAY_SECONDS * SECOND_MS }),
    claimResponse,
  }
}

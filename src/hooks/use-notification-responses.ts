import { router } from 'expo-router'
import { useEffect, useEffectEvent } from 'react'

import { findNextExpiryLocation } from '@/domain/notifications/expiry-alerts'

import { usePumpLauncher } from './use-pump-launcher'
import { useServices } from './use-services'
import { useStores } from './use-stores'

import type { Log } from '@/domain/log/log'
import type { NotificationKind, NotificationResponse } from '@/domain/notifications/planned-notification'
import type { Href } from 'expo-router'

/** A notification can arrive over any screen, and `dismissTo` does not switch between tabs. */
function openTab(href: Href): void {
  router.dismissTo(href)
  router.navigate(href)
}

const SCREEN_OPENERS: Record<NotificationKind, (log: Log, nowMs: number) => void> = {
  reminder: () => openTab('/'),
  timer: () => router.navigate('/pump'),
  bag_expiry: (log, nowMs) => openTab(`/stash?tab=${findNextExpiryLocation(log.bags, nowMs) ?? 'expired'}`),
  pitcher_expiry: () => router.navigate('/pitcher'),
  renewal: () => router.navigate('/reminders'),
}

/** Handles each tap on a notification once, including the tap that launched the app. */
export function useNotificationResponses(): void {
  const { notifier } = useServices()
  const { clockStore, logStore, reminderStore } = useStores()
  const { startPump } = usePumpLauncher()

  const handleResponse = useEffectEvent(({ notificationId, kind, action }: NotificationResponse) => {
    if (!reminderStore.claimResponse(notificationId)) {
      return
    }
    if (action === 'start_pump') {
      startPump()
    }
    else {
      SCREEN_OPENERS[kind](logStore.getState().log, clockStore.refreshClock())
    }
  })
  useEffect(() => notifier.subscribeToResponses(response => handleResponse(response)), [notifier])
}

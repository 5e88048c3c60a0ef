import { router } from 'expo-router'
import { useEffect, useEffectEvent } from 'react'

import { usePumpLauncher } from './use-pump-launcher'
import { useServices } from './use-services'
import { useStores } from './use-stores'

import type { NotificationKind, NotificationResponse } from '@/domain/notifications/planned-notification'
import type { Href } from 'expo-router'

/** A notification can arrive over any screen, and `dismissTo` does not switch between tabs. */
function openTab(href: Href): void {
  router.dismissTo(href)
  router.navigate(href)
}

const SCREEN_OPENERS: Record<NotificationKind, () => void> = {
  reminder: () => openTab('/'),
  timer: () => router.navigate('/pump'),
  bag_expiry: () => openTab('/stash'),
  pitcher_expiry: () => router.navigate('/pitcher'),
  renewal: () => router.navigate('/reminders'),
}

/** Handles each tap on a notification once, including the tap that launched the app. */
export function useNotificationResponses(): void {
  const { notifier } = useServices()
  const { reminderStore } = useStores()
  const { startPump } = usePumpLauncher()

  const handleResponse = useEffectEvent(({ notificationId, kind, action }: NotificationResponse) => {
    if (!reminderStore.claimResponse(notificationId)) {
      return
    }
    if (action === 'start_pump') {
      startPump()
    }
    else {
      SCREEN_OPENERS[kind]()
    }
  })
  useEffect(() => notifier.subscribeToResponses(response => handleResponse(response)), [notifier])
}

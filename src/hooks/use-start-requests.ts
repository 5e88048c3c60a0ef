import { useEffect, useEffectEvent } from 'react'

import { combineSubscriptions, subscribeToForeground } from '@/stores/subscribers/subscription'

import { usePumpLauncher } from './use-pump-launcher'
import { useServices } from './use-services'

/** Starts a pump, or opens the existing one, for each request from outside the app. */
export function useStartRequests(): void {
  const { appLifecycle, shortcuts } = useServices()
  const { startPump } = usePumpLauncher()

  const handlePendingRequest = useEffectEvent(() => {
    if (shortcuts.consumeStartRequest()) {
      startPump()
    }
  })

  useEffect(() => {
    const unsubscribe = combineSubscriptions([
      shortcuts.subscribeToStartRequests(() => handlePendingRequest()),
      // A request that the iOS extension stored from its own process raises no event in the app.
      subscribeToForeground(appLifecycle, () => handlePendingRequest()),
    ])
    handlePendingRequest()
    return unsubscribe
  }, [appLifecycle, shortcuts])
}

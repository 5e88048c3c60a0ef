import { AppLockGate } from '@/components/lock/app-lock-gate'
import { RootStack } from '@/components/navigation/root-stack'
import { ForgottenTimerPrompt } from '@/components/pump/forgotten-timer-prompt'
import { SheetHost } from '@/components/ui/sheet-host'
import { ToastHost } from '@/components/ui/toast-host'
import { useIsLocked } from '@/hooks/use-is-locked'
import { useNotificationResponses } from '@/hooks/use-notification-responses'
import { useStartRequests } from '@/hooks/use-start-requests'

import type { ReactNode } from 'react'

// Puts Home below a screen that a link opens, so that Back has a destination.
export const unstable_settings = { anchor: '(tabs)' }

export default function RootLayout(): ReactNode {
  const isLocked = useIsLocked()
  useStartRequests()
  useNotificationResponses()

  return (
    <SheetHost isSuspended={isLocked}>
      <AppLockGate>
        <RootStack />
        <ForgottenTimerPrompt />
        <ToastHost />
      </AppLockGate>
    </SheetHost>
  )
}

import { SafeAreaProvider } from 'react-native-safe-area-context'

import { AppLockGate } from '@/components/lock/app-lock-gate'
import { canSendCrashReports } from '@/domain/crash-reports'
import { useServices } from '@/hooks/use-services'
import { useStores } from '@/hooks/use-stores'

import { CrashScreen } from './crash-screen'
import { ErrorBoundary } from './error-boundary'

import type { ReactNode } from 'react'

// The fallback replaces the router, and with it the router's safe area provider and lock. Its backup needs the lock too.
function renderFallback(resetError: () => void): ReactNode {
  return (
    <SafeAreaProvider>
      <AppLockGate><CrashScreen onRetry={resetError} /></AppLockGate>
    </SafeAreaProvider>
  )
}

export function AppErrorBoundary({ children }: { children: ReactNode }): ReactNode {
  const { crashReporter } = useServices()
  const { deviceStore } = useStores()

  function handleError(error: unknown): void {
    // An error in the first render arrives before the privacy subscriber has applied the setting.
    crashReporter.setEnabled(canSendCrashReports(deviceStore.getState()))
    crashReporter.reportError(error)
  }

  return <ErrorBoundary onError={handleError} renderFallback={renderFallback}>{children}</ErrorBoundary>
}

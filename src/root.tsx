import { useFonts } from 'expo-font'
import { ExpoRoot } from 'expo-router'
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen'
import { useEffect, useState } from 'react'

import { AppErrorBoundary } from '@/components/privacy/app-error-boundary'
import { UpdateRequiredScreen } from '@/components/storage/update-required-screen'
import { AppProviders } from '@/providers/app-providers'
import { ThemeProvider } from '@/providers/theme-provider'
import { createStores } from '@/stores/stores'
import { FONT_ASSETS } from '@/theme/fonts'

import { routeContext } from './route-context'

import type { Services } from '@/services/services'
import type { ReactNode } from 'react'

void preventAutoHideAsync()

export function Root({ services }: { services: Services }): ReactNode {
  const [stores] = useState(() => createStores(services))
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS)
  // If Inter fails to load, the system font keeps the log usable.
  const isReady = areFontsLoaded || fontError !== null

  useEffect(() => {
    if (isReady) {
      hideSplashScreen()
    }
  }, [isReady])

  if (!isReady) {
    return null
  }
  if (!stores.ok) {
    return <ThemeProvider preference="system" appearance={services.appearance}><UpdateRequiredScreen /></ThemeProvider>
  }
  return (
    <AppProviders services={services} stores={stores.value}>
      <AppErrorBoundary>
        <ExpoRoot context={routeContext} />
      </AppErrorBoundary>
    </AppProviders>
  )
}

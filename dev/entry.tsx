import { registerRootComponent } from 'expo'
import { Suspense, use } from 'react'
import { Platform } from 'react-native'

import { Root } from '@/root'

import type { Services } from '@/services/services'
import type { ReactNode } from 'react'

// Each side imports packages that throw on the other, so only the needed one is loaded.
async function loadServices(): Promise<Services> {
  const { createServices } = Platform.OS === 'web' ? await import('./browser/services') : await import('./phone/services')
  return createServices()
}

const servicesPromise = loadServices()

function DevRoot(): ReactNode {
  return <Root services={use(servicesPromise)} />
}

function App(): ReactNode {
  return <Suspense><DevRoot /></Suspense>
}

registerRootComponent(App)

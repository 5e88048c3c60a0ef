import { Redirect } from 'expo-router'

import { useDevice } from '@/hooks/use-device'

import type { ReactNode } from 'react'

const LANDING_PATHS = { parent: '/', partner: '/partner' } as const

/** Opens the first screen of the current role. The router ignores a navigation to `/` in any role but the parent's. */
export function LandingRedirect(): ReactNode {
  const { role } = useDevice()
  return <Redirect href={role ? LANDING_PATHS[role] : '/welcome'} />
}

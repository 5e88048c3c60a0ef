import Constants from 'expo-constants'
import { Platform } from 'react-native'

import { createSharingApi, createSharingClient } from '@/api/sharing-api'

import { DEFAULT_API_PORT } from '../api-port'
import { createExampleSnapshots, EXAMPLE_SECRET, SERVER_FAULTS } from '../scenarios/sharing-scenarios'
import { createFakeSharingServer } from './sharing-server'

import type { FlagStore } from '../scenarios/flag-store'
import type { SharingApi } from '@/api/sharing-api'

/** The development server runs on the computer that serves the bundle. In a browser, `?apiPort=` selects another port. */
function getDevServerUrl(): string {
  const port = process.env.EXPO_PUBLIC_DEV_API_PORT ?? DEFAULT_API_PORT
  if (Platform.OS === 'web') {
    const { hostname, searchParams } = new URL(window.location.href)
    return `http://${hostname}:${Number(searchParams.get('apiPort') ?? port)}`
  }
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`)
  return `http://${hostname}:${port}`
}

/** Returns a client of the real server, or of the in-memory one if a scenario has selected it. */
export function createDevSharingApi(flags: FlagStore): SharingApi {
  if (flags.hasFlag('server-unconfigured')) {
    return createSharingApi(undefined)
  }
  const faults = Object.entries(SERVER_FAULTS).find(([name]) => flags.hasFlag(name))?.[1]
  if (!faults) {
    return createSharingApi(process.env.EXPO_PUBLIC_API_URL || getDevServerUrl())
  }
  const server = createFakeSharingServer()
  server.setFaults(faults)
  createExampleSnapshots(Date.now()).forEach((snapshot, code) => server.shares.set(code, { secret: EXAMPLE_SECRET, snapshot }))
  return createSharingClient({ adapter: server.adapter })
}

import { createFlagScenarios } from './scenario'

import type { Scenario } from './scenario'

export const PREMIUM_SCENARIOS: Record<string, Scenario> = {
  ...createFlagScenarios([
    'store-unresponsive',
    'store-unavailable',
    'purchase-pending',
    'purchase-cancelled',
    'purchase-failed',
    'release-banner',
    'render-error',
    'no-biometrics',
    'no-screen-lock',
    'unlock-cancelled',
    'unlock-failed',
  ]),
  'restorable-purchase': ({ flags }) => {
    flags.setFlag('premium-purchased')
    flags.setFlag('store-signed-out')
  },
  // The first prompt is cancelled, so that the lock screen stays until Unlock is pressed.
  'locked': ({ flags, updateDevice }) => {
    flags.setFlag('unlock-cancelled')
    updateDevice({ isLockEnabled: true })
  },
}

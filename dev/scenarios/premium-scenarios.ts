import { FREE_HISTORY_DAYS } from '@/domain/limits'
import { createLog } from '@/domain/log/log'
import { listSessionsInRange } from '@/domain/log/queries'
import { addDays, getLocalDayKey } from '@/domain/time'

import { createDemoLog } from './demo-log'
import { createFlagScenarios } from './scenario'

import type { Scenario } from './scenario'
import type { Log } from '@/domain/log/log'

/** Returns a log with one pump on the last day that the free version shows, and one on the first day that it hides. */
function createHistoryLimitLog(nowMs: number): Log {
  const demoLog = createDemoLog(nowMs, FREE_HISTORY_DAYS + 1)
  const sessions = [FREE_HISTORY_DAYS, FREE_HISTORY_DAYS + 1].flatMap((dayNumber) => {
    const day = addDays(getLocalDayKey(nowMs, 0), 1 - dayNumber)
    const [session] = listSessionsInRange(demoLog.sessions, { firstDay: day, lastDay: day }, 0)
    return session ? { ...session, note: `Pumped on day ${dayNumber}` } : []
  })
  return createLog({ sessions })
}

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
  'day-31': ({ nowMs, updateLog }) => updateLog(() => createHistoryLimitLog(nowMs)),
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

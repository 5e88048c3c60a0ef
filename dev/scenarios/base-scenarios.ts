import { changeSettings } from '@/domain/log/log'

import { createDemoLog } from './demo-log'

import type { Scenario } from './scenario'

export const BASE_SCENARIOS: Record<string, Scenario> = {
  'first-run': ({ keyValueStore }) => keyValueStore.listKeys().forEach(key => keyValueStore.removeValue(key)),
  'empty': ({ updateDevice }) => updateDevice({ role: 'parent' }),
  'demo': ({ nowMs, updateDevice, updateLog }) => {
    updateDevice({ role: 'parent' })
    updateLog(() => createDemoLog(nowMs))
  },
  'oz': ({ updateLog }) => updateLog(log => changeSettings(log, { unit: 'oz' })),
  'premium': ({ flags, updateDevice }) => {
    flags.setFlag('premium-purchased')
    updateDevice({ isPremium: true })
  },
  'newer-format': ({ keyValueStore }) => keyValueStore.setValue('formatVersion', '999'),
}

import { BACKUP_SCENARIOS } from './backup-scenarios'
import { BASE_SCENARIOS } from './base-scenarios'
import { FEED_SCENARIOS } from './feed-scenarios'
import { PREMIUM_SCENARIOS } from './premium-scenarios'
import { PUMP_SCENARIOS } from './pump-scenarios'
import { REMINDER_SCENARIOS } from './reminder-scenarios'
import { createScenarioContext } from './scenario'
import { SHARING_SCENARIOS } from './sharing-scenarios'
import { SHORTCUT_SCENARIOS } from './shortcut-scenarios'
import { STASH_SCENARIOS } from './stash-scenarios'
import { STATS_SCENARIOS } from './stats-scenarios'

import type { Scenario } from './scenario'
import type { KeyValueStore } from '@/storage/key-value-store'

const SCENARIOS: Record<string, Scenario> = {
  ...BASE_SCENARIOS,
  ...PUMP_SCENARIOS,
  ...STASH_SCENARIOS,
  ...FEED_SCENARIOS,
  ...STATS_SCENARIOS,
  ...BACKUP_SCENARIOS,
  ...REMINDER_SCENARIOS,
  ...SHARING_SCENARIOS,
  ...PREMIUM_SCENARIOS,
  ...SHORTCUT_SCENARIOS,
}

export const SCENARIO_NAMES = Object.keys(SCENARIOS)

export function applyScenarios(scenarioNames: readonly string[], keyValueStore: KeyValueStore): void {
  const scenarios = scenarioNames.map((scenarioName) => {
    const scenario = SCENARIOS[scenarioName]
    if (!scenario) {
      throw new Error(`Unknown scenario "${scenarioName}"; expected one of ${SCENARIO_NAMES.join(', ')}`)
    }
    return scenario
  })
  const context = createScenarioContext(keyValueStore)
  scenarios.forEach(applyScenario => applyScenario(context))
}

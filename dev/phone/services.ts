import { registerDevMenuItems } from 'expo-dev-client'

import { createPhoneServices } from '@/services/phone-services'

import { createVendorServices } from '../fakes/vendor-services'
import { applyScenarios, SCENARIO_NAMES } from '../scenarios/apply-scenarios'
import { createFlagStore } from '../scenarios/flag-store'

import type { Services } from '@/services/services'

/** The phone's real services, with a development menu item for each scenario. */
export function createServices(): Services {
  const phoneServices = createPhoneServices()
  const { appLifecycle, keyValueStore } = phoneServices

  void registerDevMenuItems(SCENARIO_NAMES.map(scenarioName => ({
    name: `Scenario: ${scenarioName}`,
    callback: () => {
      applyScenarios([scenarioName], keyValueStore)
      appLifecycle.reloadApp()
    },
  })))
  return { ...phoneServices, ...createVendorServices(createFlagStore(keyValueStore)) }
}

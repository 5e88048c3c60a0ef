import { createLog } from '@/domain/log/log'
import { listAllRecords } from '@/domain/log/monthly-collection'
import { readLog } from '@/storage/log-storage'
import { createStores } from '@/stores/stores'
import { createScenarioContext, requireStorage } from '@dev/scenarios/scenario'

import { NOW_MS, unwrapResult, US_LOCALE } from './builders'
import { createTestBilling } from './fakes/billing'
import { createTestServices } from './fakes/services'

import type { TestServices } from './fakes/services'
import type { Locale } from '@/domain/format/locale'
import type { Log, LogContent } from '@/domain/log/log'
import type { Device } from '@/domain/records/device'
import type { KeyValueStore } from '@/storage/key-value-store'

export interface InstallationOptions {
  log?: LogContent
  /** Defaults to a free parent who has finished first run. */
  device?: Partial<Device>
  nowMs?: number
  locale?: Locale
  services?: Partial<TestServices>
}

/** Starts the fake clock, and returns fake services whose storage holds the given data. */
export function createInstallation(options: InstallationOptions = {}) {
  const { log = {}, device = {}, nowMs = NOW_MS, locale = US_LOCALE } = options
  jest.useFakeTimers({ now: nowMs })
  const services = { ...createTestServices(), billing: createTestBilling(device.isPremium), ...options.services }
  services.localization.getLocale.mockReturnValue(locale)
  const { updateDevice, updateLog } = createScenarioContext(services.keyValueStore)
  updateDevice({ role: 'parent', ...device })
  updateLog(() => createLog(log))
  return services
}

/** Creates the stores without any screen or subscriber. */
export function createTestStores(options: InstallationOptions = {}) {
  const services = createInstallation(options)
  return { services, stores: unwrapResult(createStores(services)) }
}

/** Returns the log with its collections as arrays, for assertions. */
export function flattenLog(log: Log) {
  return {
    ...log,
    sessions: listAllRecords(log.sessions),
    feeds: listAllRecords(log.feeds),
    archivedBags: listAllRecords(log.archivedBags),
  }
}

/** Reads the log as the next launch would. */
export function readStoredLog(keyValueStore: KeyValueStore) {
  return flattenLog(readLog(requireStorage(keyValueStore)))
}

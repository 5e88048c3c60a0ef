import { createStore } from 'zustand/vanilla'

import { deviceDocument } from '@/storage/device-document'

import { createClockStore } from './clock-store'
import { createDocumentStore } from './document-store'
import { createLogStore } from './log-store'
import { createToastStore } from './toast-store'

import type { ClockStore } from './clock-store'
import type { DocumentStore } from './document-store'
import type { LogStore } from './log-store'
import type { ToastStore } from './toast-store'
import type { Locale } from '@/domain/format/locale'
import type { Device } from '@/domain/records/device'
import type { Services } from '@/services/services'
import type { Storage } from '@/storage/storage'
import type { StoreApi } from 'zustand/vanilla'

/** The stores that every feature builds on. */
export interface CoreStores {
  storage: Storage
  clockStore: ClockStore
  localeStore: StoreApi<Locale>
  toastStore: ToastStore
  deviceStore: DocumentStore<Device>
  logStore: LogStore
}

export function createCoreStores(storage: Storage, services: Pick<Services, 'localization' | 'random'>): CoreStores {
  const clockStore = createClockStore()
  const localeStore = createStore<Locale>(() => services.localization.getLocale())
  const toastStore = createToastStore()
  const deviceStore = createDocumentStore({ storage, toastStore }, deviceDocument)
  const logStore = createLogStore({
    storage,
    toastStore,
    createRuleContext: () => ({
      nowMs: clockStore.refreshClock(),
      isPremium: deviceStore.getState().isPremium,
      createId: services.random.createId,
    }),
  })
  return { storage, clockStore, localeStore, toastStore, deviceStore, logStore }
}

import { changeBags } from '@/domain/log/log'
import { createStores } from '@/stores/stores'
import { startClockSubscriber } from '@/stores/subscribers/clock-subscriber'
import { startSharingSubscriber } from '@/stores/subscribers/sharing-subscriber'
import { combineSubscriptions } from '@/stores/subscribers/subscription'

import { buildBag, unwrapResult } from './builders'
import { createInstallation } from './installation'

import type { InstallationOptions } from './installation'

function startStores(services) {
  const stores = unwrapResult(createStores(services))
  const subscriptions = [startClockSubscriber(stores, services), startSharingSubscriber(stores, services)]
  return { stores, stopSubscribers: combineSubscriptions(subscriptions) }
}

/** Runs a parent's stores and the subscribers that sharing depends on, without any screen. */
export function createSharingHarness(options: InstallationOptions = {}) {
  const services = createInstallation(options)
  const { server } = services.sharingApi
  let instance = startStores(services)

  async function runAction(action: () => unknown) {
    action()
    await jest.advanceTimersByTimeAsync(0)
  }

  return {
    services,
    server,
    getStores: () => instance.stores,
    getState: () => instance.stores.sharingStore.getState(),
    listMethods: () => server.requests.map(request => request.method),
    listUploadedFridgeMl: () => server.requests.map(request => request.body?.stash.fridge),
    startSharing: () => runAction(instance.stores.sharingStore.startSharing),
    stopSharing: () => runAction(instance.stores.sharingStore.stopSharing),
    setAppState: (state: string) => runAction(() => services.appLifecycle.emitState(state)),
    addFridgeBag: (volumeMl: number) =>
      instance.stores.logStore.commitChange(log => changeBags(log, { added: [buildBag({ volumeMl })] })),
    restartApp: (afterMs = 0) => runAction(() => {
      instance.stopSubscribers()
      jest.setSystemTime(Date.now() + afterMs)
      instance = startStores(services)
    }),
  }
}

/** Returns a harness whose first upload has succeeded, with an empty list of requests. */
export async function createActiveSharingHarness(options: InstallationOptions = {}) {
  const harness = createSharingHarness(options)
  await harness.startSharing()
  const [{ code, secret }] = harness.server.requests.splice(0)
  return { ...harness, code, secret }
}

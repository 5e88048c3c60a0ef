import debounce from 'lodash.debounce'
import { shallow } from 'zustand/vanilla/shallow'

import { selectSnapshotInputs } from '@/domain/sharing/snapshot'
import { SECOND_MS } from '@/domain/time'

import { combineSubscriptions } from './subscription'

import type { Unsubscribe } from './subscription'
import type { Services } from '@/services/services'
import type { Stores } from '@/stores/stores'

const DEBOUNCE_MS = 30 * SECOND_MS
const MAX_WAIT_MS = 60 * SECOND_MS

/** Uploads the snapshot when the log changes it, and when the clock does: milk expires and days end. */
export function startSharingSubscriber({ clockStore, logStore, sharingStore }: Stores, { appLifecycle }: Services): Unsubscribe {
  const { queue } = sharingStore
  const scheduleFlush = debounce(queue.flushRequests, DEBOUNCE_MS, { maxWait: MAX_WAIT_MS })

  function handleChange(): void {
    if (sharingStore.queueSnapshot()) {
      scheduleFlush()
    }
  }

  function flushChanges(): void {
    scheduleFlush.cancel()
    sharingStore.queueSnapshot()
    queue.flushRequests()
  }

  flushChanges()
  return combineSubscriptions([
    logStore.subscribe(({ log }, { log: previousLog }) => {
      if (!shallow(selectSnapshotInputs(log), selectSnapshotInputs(previousLog))) {
        handleChange()
      }
    }),
    clockStore.subscribe(({ nowMs }, { nowMs: previousNowMs }) => {
      if (nowMs !== previousNowMs) {
        handleChange()
      }
    }),
    // Timers stop outside the foreground, so neither leaving it nor returning waits for one.
    appLifecycle.subscribeToState(flushChanges),
    scheduleFlush.cancel,
    queue.cancelRetry,
  ])
}

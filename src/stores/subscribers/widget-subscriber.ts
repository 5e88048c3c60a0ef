import { shallow } from 'zustand/vanilla/shallow'

import { createWidgetSnapshot, selectWidgetInput } from '@/domain/shortcuts/widget-snapshot'

import { combineSubscriptions, subscribeToForeground } from './subscription'

import type { Unsubscribe } from './subscription'
import type { WidgetInput } from '@/domain/shortcuts/widget-snapshot'
import type { Services } from '@/services/services'
import type { Stores } from '@/stores/stores'

/** Keeps the widget and the tile current. A snapshot holds its own future, so the clock needs no subscription. */
export function startWidgetSubscriber(
  { clockStore, deviceStore, localeStore, logStore }: Stores,
  { appLifecycle, shortcuts }: Services,
): Unsubscribe {
  let writtenInput: WidgetInput

  function getInput(): WidgetInput {
    return selectWidgetInput(logStore.getState().log, deviceStore.getState(), localeStore.getState())
  }

  function writeSnapshot(): void {
    writtenInput = getInput()
    shortcuts.writeWidgetSnapshot(createWidgetSnapshot(writtenInput, clockStore.getState().nowMs))
  }

  function handleStoreChange(): void {
    if (!shallow(getInput(), writtenInput)) {
      writeSnapshot()
    }
  }

  writeSnapshot()
  return combineSubscriptions([
    logStore.subscribe(handleStoreChange),
    deviceStore.subscribe(handleStoreChange),
    localeStore.subscribe(handleStoreChange),
    // The phone's clock can have been corrected in the meantime.
    subscribeToForeground(appLifecycle, writeSnapshot),
  ])
}

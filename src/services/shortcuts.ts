import { requireNativeModule } from 'expo'

import { isControlRequestPending } from '@/domain/shortcuts/start-request'

import { consumeStartLink, subscribeToLinks } from './start-link'

import type { WidgetSnapshot } from '@/domain/shortcuts/widget-snapshot'

export interface ShortcutCapabilities {
  platform: 'android' | 'ios'
  /** The system has Quick Settings tiles (Android) or Control Center buttons (iOS 18 and later). */
  hasQuickStart: boolean
  canRequestTile: boolean
  canRequestWidget: boolean
}

type TileRequestResult = 'added' | 'already_added' | 'declined' | 'failed'

/** The ways to start a pump from outside the app: the link, the widget, the tile and the Control Center button. */
export interface Shortcuts {
  getCapabilities: () => ShortcutCapabilities
  /** Returns true once for each request to start a pump. */
  consumeStartRequest: () => boolean
  /** Calls `listener` when a request may have arrived. Returns a function that removes the listener. */
  subscribeToStartRequests: (listener: () => void) => () => void
  writeWidgetSnapshot: (snapshot: WidgetSnapshot) => void
  /** Shows the system's dialog that adds the tile. */
  requestTile: () => Promise<TileRequestResult>
  /** Shows the launcher's dialog that adds the widget. Resolves to false if the launcher refuses. */
  requestWidget: () => Promise<boolean>
}

/** modules/shortcuts. Only Android defines `requestTile` and `requestWidget`, as its capabilities report. */
interface ShortcutsModule extends Pick<Shortcuts, 'getCapabilities' | 'requestTile' | 'requestWidget'> {
  writeWidgetSnapshot: (snapshotJson: string) => void
  /** iOS only. Removes the stored Control Center request and returns its time. */
  consumeControlRequest?: () => number | null
  addListener: (eventName: 'onControlRequest', listener: () => void) => { remove: () => void }
}

export function createPhoneShortcuts(): Shortcuts {
  const nativeModule = requireNativeModule<ShortcutsModule>('MilkwellShortcuts')

  function consumeStartRequest(): boolean {
    const controlRequestedAt = nativeModule.consumeControlRequest?.() ?? null
    return consumeStartLink() || isControlRequestPending(controlRequestedAt, Date.now())
  }

  function subscribeToStartRequests(listener: () => void): () => void {
    const unsubscribeFromLinks = subscribeToLinks(listener)
    const controlSubscription = nativeModule.addListener('onControlRequest', listener)
    return () => {
      unsubscribeFromLinks()
      controlSubscription.remove()
    }
  }

  return {
    getCapabilities: () => nativeModule.getCapabilities(),
    consumeStartRequest,
    subscribeToStartRequests,
    writeWidgetSnapshot: snapshot => nativeModule.writeWidgetSnapshot(JSON.stringify(snapshot)),
    requestTile: () => nativeModule.requestTile(),
    requestWidget: () => nativeModule.requestWidget(),
  }
}

import type { FlagStore } from '../scenarios/flag-store'
import type { ShortcutCapabilities, Shortcuts } from '@/services/shortcuts'

const START_PATH = '/pump/start'

/** Stands in for a recent Android phone, unless a scenario selects another. Opening /pump/start is the start link. */
export function createBrowserShortcuts(flags: FlagStore): Shortcuts {
  let hasStartRequest = window.location.pathname === START_PATH
  if (hasStartRequest) {
    window.history.replaceState(null, '', '/')
  }

  function getCapabilities(): ShortcutCapabilities {
    const isRecentSystem = !flags.hasFlag('shortcuts-old-system')
    return flags.hasFlag('shortcuts-ios')
      ? { platform: 'ios', hasQuickStart: isRecentSystem, canRequestTile: false, canRequestWidget: false }
      : { platform: 'android', hasQuickStart: true, canRequestTile: isRecentSystem, canRequestWidget: isRecentSystem }
  }

  function consumeStartRequest(): boolean {
    const hadStartRequest = hasStartRequest
    hasStartRequest = false
    return hadStartRequest
  }

  return {
    getCapabilities,
    consumeStartRequest,
    subscribeToStartRequests: () => () => {},
    writeWidgetSnapshot: () => {},
    requestTile: async () => flags.hasFlag('shortcuts-refused') ? 'failed' : 'added',
    requestWidget: async () => !flags.hasFlag('shortcuts-refused'),
  }
}

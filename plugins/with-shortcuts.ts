import { CodeGenerator, withEntitlementsPlist, withMainActivity, withPlugins } from 'expo/config-plugins'

import type { ExpoConfig } from 'expo/config'

const APP_GROUP = 'group.app.milkwell'

/** Throws if `mainActivitySource` has no `super.onCreate` call, since a replayed link would then start a timer. */
export function addReplayGuard(mainActivitySource: string): string {
  return CodeGenerator.mergeContents({
    src: mainActivitySource,
    newSrc: '    app.milkwell.shortcuts.LaunchIntents.removeReplayedLink(intent, savedInstanceState)',
    anchor: /super\.onCreate\(/,
    offset: 0,
    tag: 'milkwell-shortcuts',
    comment: '    //',
  }).contents
}

function withReplayGuard(config: ExpoConfig): ExpoConfig {
  return withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = addReplayGuard(modConfig.modResults.contents)
    return modConfig
  })
}

function withAppGroup(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (modConfig) => {
    modConfig.modResults['com.apple.security.application-groups'] = [APP_GROUP]
    return modConfig
  })
}

/** Wires in what modules/shortcuts cannot declare itself, and the iOS extension in targets/widget. */
export default function withShortcuts(config: ExpoConfig): ExpoConfig {
  return withPlugins(config, [withReplayGuard, withAppGroup, '@bacons/apple-targets'])
}

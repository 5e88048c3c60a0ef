import { router } from 'expo-router'

import type { PremiumFeature } from '@/domain/limits'

/** Goes back, or to the role's first screen if a link opened this screen directly. */
export function closeScreen(): void {
  if (router.canGoBack()) {
    router.back()
  }
  else {
    router.replace('/landing')
  }
}

/** Opens the upgrade prompt above the current screen, so that closing it returns to the task. */
export function openUpgradePrompt(reason: PremiumFeature): void {
  router.navigate({ pathname: '/premium', params: { reason } })
}

import { router } from 'expo-router'

import { canAddBags } from '@/domain/limits'

import { openUpgradePrompt } from './navigation'
import { useNowMs } from './use-clock'
import { useDevice } from './use-device'
import { useLog } from './use-log'

/** Returns the function that opens Add Bag, or the upgrade prompt at the free limit. */
export function useAddBag(): () => void {
  const bags = useLog(log => log.bags)
  const nowMs = useNowMs()
  const { isPremium } = useDevice()
  return () => canAddBags(bags, 1, { nowMs, isPremium }) ? router.navigate('/bag') : openUpgradePrompt('bags')
}

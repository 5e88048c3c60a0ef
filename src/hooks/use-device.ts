import { useStore } from 'zustand'

import { getEntitlements } from '@/domain/limits'

import { useStores } from './use-stores'

import type { PremiumFeature } from '@/domain/limits'
import type { Device } from '@/domain/records/device'

export function useDevice(): Device {
  return useStore(useStores().deviceStore)
}

export function useEntitlement(feature: PremiumFeature): boolean {
  return getEntitlements(useDevice().isPremium)[feature]
}

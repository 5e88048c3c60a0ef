import { router } from 'expo-router'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useStore } from 'zustand'

import { Banner } from '@/components/ui/banner'
import { useStores } from '@/hooks/use-stores'

import type { ReactNode } from 'react'

export function SharingBanner(): ReactNode {
  const isUnauthorized = useStore(useStores().sharingStore, state => state.isUnauthorized)
  const action = { label: 'Review', onPress: () => router.navigate('/sharing') }
  return isUnauthorized && <Banner icon={TriangleAlert} tone="warning" message="Sharing needs re-enabling" action={action} />
}

import { useLocalSearchParams } from 'expo-router'

import { PremiumBenefits } from '@/components/premium/premium-benefits'
import { PremiumHero } from '@/components/premium/premium-hero'
import { PurchaseActions } from '@/components/premium/purchase-actions'
import { Button } from '@/components/ui/button'
import { Screen } from '@/components/ui/screen'
import { PREMIUM_FEATURES } from '@/domain/limits'
import { closeScreen } from '@/hooks/navigation'
import { useCloseOnUpgrade } from '@/hooks/use-close-on-upgrade'
import { useDevice } from '@/hooks/use-device'

import type { ReactNode } from 'react'

export default function PremiumRoute(): ReactNode {
  const params = useLocalSearchParams()
  const reason = PREMIUM_FEATURES.find(feature => feature === params.reason)
  const { isPremium } = useDevice()
  useCloseOnUpgrade(reason !== undefined)

  return (
    <Screen title="" navigation="close" footer={isPremium ? <Button label="Done" onPress={closeScreen} /> : <PurchaseActions />}>
      <PremiumHero reason={reason} isPremium={isPremium} />
      <PremiumBenefits isPremium={isPremium} />
    </Screen>
  )
}

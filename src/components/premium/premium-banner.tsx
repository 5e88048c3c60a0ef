import Sparkles from 'lucide-react-native/icons/sparkles'

import { Banner } from '@/components/ui/banner'
import { openUpgradePrompt } from '@/hooks/navigation'

import type { ReactNode } from 'react'

/** The release build's `AdBanner`. It advertises Premium, so no ad network learns about the user. */
export function PremiumBanner(): ReactNode {
  return (
    <Banner
      icon={Sparkles}
      message="No limits, no ads"
      action={{ label: 'See Premium', onPress: () => openUpgradePrompt('no_ads') }}
    />
  )
}

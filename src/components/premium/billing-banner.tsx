import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import Hourglass from 'lucide-react-native/icons/hourglass'
import Info from 'lucide-react-native/icons/info'
import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

import { Banner } from '@/components/ui/banner'

import type { BillingNotice } from '@/stores/premium-store'
import type { ComponentProps, ReactNode } from 'react'

type BannerKind = BillingNotice | 'store_unavailable'

const BANNERS: Record<BannerKind, ComponentProps<typeof Banner>> = {
  pending: { icon: Hourglass, tone: 'freezer', message: 'Your payment is pending. Premium turns on as soon as it goes through.' },
  purchase_cancelled: { icon: Info, message: 'Purchase cancelled. You weren’t charged.' },
  purchase_failed: { icon: CircleAlert, tone: 'danger', message: 'The purchase didn’t go through. Check your connection and payment method.' },
  nothing_to_restore: { icon: Info, message: 'No purchase found. Check that this is the store account you bought it with.' },
  restore_failed: { icon: CircleAlert, tone: 'danger', message: 'Couldn’t look up your purchase. Check your connection, then try again.' },
  store_unavailable: { icon: CloudOff, tone: 'warning', message: 'The store isn’t available. Check that you’re online and signed in.' },
}

export function BillingBanner({ kind }: { kind: BannerKind }): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(BANNERS[kind].message)
  }, [kind])

  return <Banner {...BANNERS[kind]} />
}

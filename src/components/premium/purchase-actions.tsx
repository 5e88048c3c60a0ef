import { useEffect } from 'react'
import { useStore } from 'zustand'

import { Button } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { useStores } from '@/hooks/use-stores'

import { BillingBanner } from './billing-banner'

import type { ReactNode } from 'react'

function PurchaseButton(): ReactNode {
  const { premiumStore } = useStores()
  const { product, activeRequest } = useStore(premiumStore)

  if (product === 'unavailable') {
    return <Button label="Try again" onPress={premiumStore.loadProduct} />
  }
  return (
    <Button
      label={product === 'loading' ? 'Getting the price…' : `Get Premium · ${product.price}`}
      isLoading={product === 'loading' || activeRequest === 'purchase'}
      isDisabled={activeRequest !== null}
      onPress={premiumStore.purchasePremium}
    />
  )
}

export function PurchaseActions(): ReactNode {
  const { premiumStore } = useStores()
  const { product, activeRequest, notice } = useStore(premiumStore)
  const bannerKind = notice ?? (product === 'unavailable' ? 'store_unavailable' : null)

  useEffect(() => {
    void premiumStore.loadProduct()
  }, [premiumStore])

  return (
    <>
      {bannerKind
        ? <BillingBanner kind={bannerKind} />
        : <Text variant="bodySmall" color="textSecondary" align="center">Pay once. No subscription.</Text>}
      <PurchaseButton />
      <Button
        variant="text"
        size="small"
        label="Restore purchase"
        isLoading={activeRequest === 'restore'}
        isDisabled={activeRequest !== null}
        onPress={premiumStore.restorePurchases}
      />
    </>
  )
}

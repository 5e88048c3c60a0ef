import { registerRootComponent } from 'expo'

import { createSharingApi } from '@/api/sharing-api'
import { PremiumBanner } from '@/components/premium/premium-banner'
import { createPhoneBilling } from '@/services/billing'
import { createPhoneServices } from '@/services/phone-services'

import { Root } from './root'

import type { Services } from '@/services/services'
import type { ReactNode } from 'react'

const services: Services = {
  ...createPhoneServices(),
  AdBanner: PremiumBanner,
  billing: createPhoneBilling(),
  sharingApi: createSharingApi(process.env.EXPO_PUBLIC_API_URL),
}

function App(): ReactNode {
  return <Root services={services} />
}

registerRootComponent(App)

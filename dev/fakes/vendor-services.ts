import { createFakeAdBanner } from './ad-banner'
import { createFakeBilling } from './billing'
import { createDevSharingApi } from './sharing-api'

import type { FlagStore } from '../scenarios/flag-store'
import type { PlatformServices } from '@/services/phone-services'
import type { Services } from '@/services/services'

/** The store, the ads and the server as every development build uses them, on a phone or in a browser. */
export function createVendorServices(flags: FlagStore): Omit<Services, keyof PlatformServices> {
  return { AdBanner: createFakeAdBanner(flags), billing: createFakeBilling(flags), sharingApi: createDevSharingApi(flags) }
}

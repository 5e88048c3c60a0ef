import { PremiumBanner } from '@/components/premium/premium-banner'

import type { FlagStore } from '../scenarios/flag-store'
import type { Services } from '@/services/services'

/** An empty banner. `release-banner` shows the real one, and `render-error` makes it throw into the error boundary. */
export function createFakeAdBanner(flags: FlagStore): Services['AdBanner'] {
  function renderEmptyBanner(): null {
    if (flags.hasFlag('render-error')) {
      throw new Error('The render-error flag is set')
    }
    return null
  }

  return flags.hasFlag('release-banner') ? PremiumBanner : renderEmptyBanner
}

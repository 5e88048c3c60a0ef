import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'

import { Banner } from '@/components/ui/banner'
import { getValidAmountMl } from '@/domain/feeds/feed-drafts'
import { hasAvailableMilk } from '@/domain/feeds/feed-plan'
import { useFormatter } from '@/hooks/use-formatter'

import { BagDraws } from './bag-draws'
import { FEED_ERROR_MESSAGES } from './feed-messages'
import { PitcherDraw } from './pitcher-draw'

import type { FeedPart } from '@/domain/feeds/feed-plan'
import type { ReactNode } from 'react'

interface SupplyPreviewProps {
  part: FeedPart
  onAmountChange: (amountMl: number) => void
  /** Follows the shortfall warning. */
  children?: ReactNode
}

const UNTRACKED_SOURCE_MESSAGES = {
  fresh: 'Just pumped, so your stash stays as it is.',
  formula: 'Formula doesn’t change your stash.',
}

/** Says what saving will take from the part's source, or why it cannot. */
export function SupplyPreview({ part, onAmountChange, children }: SupplyPreviewProps): ReactNode {
  const { formatVolume } = useFormatter()
  const { source } = part.request

  if (source === 'fresh' || source === 'formula') {
    return <Banner icon={Info} message={UNTRACKED_SOURCE_MESSAGES[source]} />
  }
  if (!part.supply.ok) {
    return <Banner icon={TriangleAlert} tone="danger" message={FEED_ERROR_MESSAGES[part.supply.error]} />
  }
  if (!part.keepsContainers && !hasAvailableMilk(part.log, part.request)) {
    return <Banner icon={TriangleAlert} tone="warning" message={`No milk available in your ${source}. Choose another source.`} />
  }
  const supply = part.supply.value
  return (
    <>
      {supply.shortfallMl > 0 && (
        <>
          <Banner
            icon={TriangleAlert}
            tone="warning"
            message={`Only ${formatVolume(supply.amountMl)} available`}
            action={{ label: 'Use that', onPress: () => onAmountChange(getValidAmountMl(supply.amountMl)) }}
          />
          {children}
        </>
      )}
      {source === 'stash' ? <BagDraws part={part} supply={supply} /> : <PitcherDraw part={part} supply={supply} />}
    </>
  )
}

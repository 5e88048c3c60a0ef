import Info from 'lucide-react-native/icons/info'

import { Banner } from '@/components/ui/banner'
import { ListGroup } from '@/components/ui/list-group'
import { findFeedPitcher } from '@/domain/feeds/supply'

import { DrawRow } from './draw-row'

import type { FeedPart } from '@/domain/feeds/feed-plan'
import type { Supply } from '@/domain/feeds/supply'
import type { ReactNode } from 'react'

export function PitcherDraw({ part, supply }: { part: FeedPart, supply: Supply }): ReactNode {
  if (!findFeedPitcher(part.log, supply)) {
    return <Banner icon={Info} message="That pitcher has been emptied, so your stash stays as it is." />
  }
  return (
    <ListGroup>
      <DrawRow
        container="jar"
        tone="fridge"
        title="Your pitcher"
        locationLabel="Fridge"
        drawMl={supply.amountMl}
        remainingMl={supply.log.pitcher?.volumeMl ?? 0}
      />
    </ListGroup>
  )
}

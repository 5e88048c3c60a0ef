import Info from 'lucide-react-native/icons/info'
import Snowflake from 'lucide-react-native/icons/snowflake'

import { LOCATIONS } from '@/components/stash/locations'
import { Banner } from '@/components/ui/banner'
import { ListGroup } from '@/components/ui/list-group'
import { previewBagDraws } from '@/domain/feeds/feed-preview'
import { isExpired } from '@/domain/stash/expiry'
import { useNowMs } from '@/hooks/use-clock'
import { useFormatter } from '@/hooks/use-formatter'

import { DrawRow } from './draw-row'

import type { FeedPart } from '@/domain/feeds/feed-plan'
import type { Supply } from '@/domain/feeds/supply'
import type { Bag } from '@/domain/records/bag'
import type { ReactNode } from 'react'

function ThawBanner({ bag }: { bag: Bag }): ReactNode {
  const { formatInlineDateTime, formatVolume } = useFormatter()
  const hasExpired = isExpired(bag, useNowMs())
  const expiryText = `${hasExpired ? 'It expired' : 'Use it by'} ${formatInlineDateTime(bag.expiresAt)}.`
  const message = `The other ${formatVolume(bag.remainingMl)} becomes thawed fridge milk. ${expiryText}`
  return <Banner icon={Snowflake} tone={hasExpired ? 'warning' : 'freezer'} message={message} />
}

export function BagDraws({ part, supply }: { part: FeedPart, supply: Supply }): ReactNode {
  const { formatRelativeDate, formatVolume } = useFormatter()
  const { draws, thawedBag, untrackedMl } = previewBagDraws(part, supply)

  return (
    <>
      {draws.length > 0 && (
        <ListGroup>
          {draws.map(({ bag, drawMl, remainingMl }) => (
            <DrawRow
              key={bag.id}
              container="bag"
              tone={LOCATIONS[bag.location].tone}
              title={formatRelativeDate(bag.pumpedAt)}
              locationLabel={bag.thawedAt === null ? LOCATIONS[bag.location].label : 'Thawed'}
              bagLabel={bag.label}
              drawMl={drawMl}
              remainingMl={remainingMl}
            />
          ))}
        </ListGroup>
      )}
      {thawedBag && <ThawBanner bag={thawedBag} />}
      {untrackedMl > 0 && <Banner icon={Info} message={`${formatVolume(untrackedMl)} of this feed isn’t taken from any bag.`} />}
    </>
  )
}

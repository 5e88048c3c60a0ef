import { Badge } from '@/components/ui/badge'
import { Checkmark } from '@/components/ui/checkmark'
import { ListRow } from '@/components/ui/list-row'
import { MilkDrawing } from '@/components/ui/milk-drawing'
import { useNowMs } from '@/hooks/use-clock'
import { useCompactLayout } from '@/hooks/use-compact-layout'
import { useFormatter } from '@/hooks/use-formatter'

import { describePumpTime } from './bag-messages'
import { CountdownBadge } from './countdown-badge'
import { getExpiryTone } from './expiry-tone'
import { LOCATIONS } from './locations'

import type { ListRowProps } from '@/components/ui/list-row'
import type { Bag } from '@/domain/records/bag'
import type { ReactNode } from 'react'

interface BagRowProps extends Pick<ListRowProps, 'onPress' | 'onLongPress'> {
  bag: Bag
  /** Set it in a list that mixes locations. A thawed bag is always in the fridge, so it shows only its badge. */
  showsLocation?: boolean
  /** Turn it off in a list of packed bags. */
  showsPackedBadge?: boolean
  /** Makes the row a choice with a checkmark. It then shows the countdown only as a warning. */
  selection?: { role: 'checkbox' | 'radio', isChecked: boolean }
}

/** One badge for both states, because two wrap beside the volume. */
function StateBadge({ isPacked, isThawed }: { isPacked: boolean, isThawed: boolean }): ReactNode {
  if (isPacked) {
    return <Badge tone="accent" label={isThawed ? 'Packed, thawed' : 'Packed'} />
  }
  return isThawed && <Badge tone="freezer" label="Thawed" />
}

/** A `ListGroup` row with a bag's volume, pump time, label and countdown. */
export function BagRow({ bag, showsLocation, showsPackedBadge = true, selection, ...pressProps }: BagRowProps): ReactNode {
  const formatter = useFormatter()
  const nowMs = useNowMs()
  const isCompact = useCompactLayout()
  const isCountdownInline = selection ? getExpiryTone(bag.expiresAt, nowMs) !== 'neutral' : isCompact
  const isThawed = bag.thawedAt !== null
  const location = LOCATIONS[bag.location]
  const countdown = <CountdownBadge expiresAt={bag.expiresAt} />

  return (
    <ListRow
      {...pressProps}
      role={selection?.role ?? 'button'}
      aria-checked={selection?.isChecked}
      leading={<MilkDrawing container="bag" tone={location.tone} volumeMl={bag.remainingMl} height={44} />}
      title={formatter.formatVolume(bag.remainingMl) + (showsLocation && !isThawed ? ` · ${location.label}` : '')}
      titleAccessory={(
        <>
          <StateBadge isPacked={showsPackedBadge && bag.state === 'packed'} isThawed={isThawed} />
          {isCountdownInline && countdown}
        </>
      )}
      subtitle={describePumpTime(bag.pumpedAt, nowMs, formatter)}
      excerpt={bag.label}
      trailing={selection ? <Checkmark isChecked={selection.isChecked} /> : !isCountdownInline && countdown}
    />
  )
}

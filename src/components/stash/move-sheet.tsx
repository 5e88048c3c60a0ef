import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { useState } from 'react'

import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { ListGroup } from '@/components/ui/list-group'
import { OptionTiles } from '@/components/ui/option-tiles'
import { Sheet } from '@/components/ui/sheet'
import { findFirstToExpire } from '@/domain/stash/expiry'
import { previewMove } from '@/domain/stash/move-bags'
import { useNowMs } from '@/hooks/use-clock'
import { useFormatter } from '@/hooks/use-formatter'
import { useStores } from '@/hooks/use-stores'
import { useSubmit } from '@/hooks/use-submit'

import { BAG_ERROR_MESSAGES, describeBagTotals } from './bag-messages'
import { EventTimeRow } from './event-time-row'
import { ExpiryBanner } from './expiry-banner'
import { ExpiryWarningSheet } from './expiry-warning-sheet'
import { LOCATION_OPTIONS, LOCATIONS } from './locations'

import type { Bag } from '@/domain/records/bag'
import type { Move } from '@/domain/stash/move-bags'
import type { ReactNode } from 'react'

interface MoveSheetProps {
  bags: readonly Bag[]
  onDone: () => void
  onClose: () => void
}

/** Moves those of `bags` that can move, and says why the others stay. */
export function MoveSheet({ bags, onDone, onClose }: MoveSheetProps): ReactNode {
  const { bagActions } = useStores()
  const formatter = useFormatter()
  const nowMs = useNowMs()
  const submitForm = useSubmit()
  const options = LOCATION_OPTIONS.filter(option => bags.some(bag => bag.location !== option.value))
  const [move, setMove] = useState<Move>({ location: options[0]?.value ?? 'fridge', movedAt: null })
  const [isConfirming, setIsConfirming] = useState(false)

  const { movedBags, errors, expiredCount } = previewMove(bags, move, nowMs)
  const firstBagToExpire = findFirstToExpire(movedBags)
  const locationLabel = LOCATIONS[move.location].label
  const movedCountText = formatter.formatCount(movedBags.length, 'bag')
  const isPartial = movedBags.length > 0 && errors.length > 0
  const refusalPrefix = isPartial ? `${formatter.formatCount(bags.length - movedBags.length, 'bag')} can’t move. ` : ''

  function handleMove(isConfirmed: boolean): void {
    const request = { ...move, bagIds: movedBags.map(bag => bag.id), isConfirmed }
    const error = submitForm(() => bagActions.moveBags(request), `${movedCountText} moved to ${locationLabel}`, onDone)
    setIsConfirming(error === 'expires_immediately')
  }

  return (
    <Sheet title="Move" message={describeBagTotals(bags, formatter)} onClose={onClose}>
      <OptionTiles label="Move to" options={options} value={move.location} onChange={location => setMove({ ...move, location })} />
      <ListGroup>
        <EventTimeRow title="Time" valueMs={move.movedAt} onPick={movedAt => setMove({ ...move, movedAt })} />
      </ListGroup>
      {errors.length > 0 && (
        <Banner icon={CircleAlert} tone="danger" message={refusalPrefix + errors.map(error => BAG_ERROR_MESSAGES[error]).join(' ')} />
      )}
      {expiredCount > 0 && (
        <Banner icon={CircleAlert} tone="danger" message={`${formatter.formatCount(expiredCount, 'bag')} would be expired after this move.`} />
      )}
      {expiredCount === 0 && firstBagToExpire && <ExpiryBanner bag={firstBagToExpire} />}
      <Button
        label={isPartial ? `Move ${movedCountText} to ${locationLabel}` : `Move to ${locationLabel}`}
        isDisabled={movedBags.length === 0}
        onPress={() => handleMove(false)}
      />
      {isConfirming && (
        <ExpiryWarningSheet
          warning="expires_immediately"
          confirmLabel="Move anyway"
          onConfirm={() => handleMove(true)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Sheet>
  )
}

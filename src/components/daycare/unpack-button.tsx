import Snowflake from 'lucide-react-native/icons/snowflake'
import { useState } from 'react'

import { BAG_ERROR_MESSAGES } from '@/components/stash/bag-messages'
import { EventTimeRow } from '@/components/stash/event-time-row'
import { Button } from '@/components/ui/button'
import { FieldError } from '@/components/ui/field-error'
import { ListGroup } from '@/components/ui/list-group'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { Sheet } from '@/components/ui/sheet'
import { isFrozenBag } from '@/domain/records/bag'
import { useFormatter } from '@/hooks/use-formatter'
import { useStores } from '@/hooks/use-stores'
import { useSubmit } from '@/hooks/use-submit'

import type { UnpackRequest } from '@/domain/daycare/pack-bags'
import type { Bag } from '@/domain/records/bag'
import type { ReactNode } from 'react'

interface ThawQuestionSheetProps {
  /** Returns an error message, or null on success. */
  onUnpack: (thaw: UnpackRequest['thaw']) => string | null
  onClose: () => void
}

const THAW_OPTIONS = [{ value: false, label: 'Still frozen' }, { value: true, label: 'It thawed' }]

function ThawQuestionSheet({ onUnpack, onClose }: ThawQuestionSheetProps): ReactNode {
  const [hasThawed, setHasThawed] = useState<boolean | null>(null)
  const [movedAt, setMovedAt] = useState<number | null>(null)
  const [errorMessage, setErrorMessage] = useState<string | null>(null)

  return (
    <Sheet
      icon={Snowflake}
      tone="freezer"
      title="Did it stay frozen?"
      message="If it thawed, it keeps 24 hours in the fridge."
      onClose={onClose}
    >
      <SegmentedControl label="State of the milk" options={THAW_OPTIONS} value={hasThawed} onChange={setHasThawed} />
      {hasThawed && <ListGroup><EventTimeRow title="Thawed" valueMs={movedAt} onPick={setMovedAt} /></ListGroup>}
      <FieldError message={errorMessage} />
      <Button
        label="Unpack"
        isDisabled={hasThawed === null}
        onPress={() => setErrorMessage(onUnpack(hasThawed ? { movedAt } : undefined))}
      />
    </Sheet>
  )
}

/** Unpacks `bags`. For one that was packed as "stays frozen", it first asks whether it did. */
export function UnpackButton({ bags, onDone }: { bags: readonly Bag[], onDone: () => void }): ReactNode {
  const { bagActions } = useStores()
  const { formatCount } = useFormatter()
  const submitForm = useSubmit()
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  function unpackBags(thaw?: UnpackRequest['thaw']): string | null {
    const request = { bagIds: bags.map(bag => bag.id), thaw }
    const error = submitForm(() => bagActions.unpackBags(request), `${formatCount(bags.length, 'bag')} unpacked`, onDone)
    return error && error !== 'write_failed' ? BAG_ERROR_MESSAGES[error] : null
  }

  return (
    <>
      <Button
        variant="secondary"
        label="Unpack"
        grow={1}
        isDisabled={bags.length === 0}
        onPress={() => bags.some(isFrozenBag) ? setIsSheetOpen(true) : unpackBags()}
      />
      {isSheetOpen && <ThawQuestionSheet onUnpack={unpackBags} onClose={() => setIsSheetOpen(false)} />}
    </>
  )
}

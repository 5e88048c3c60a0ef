import { useEffect, useState } from 'react'

import { MissingRecordScreen } from '@/components/ui/missing-record-screen'
import { getFedMl, getRemainingVolumeRange } from '@/domain/stash/bag-form'
import { applyBagStorage, createBagForm } from '@/domain/stash/edit-bag'
import { useNowMs } from '@/hooks/use-clock'
import { useLog } from '@/hooks/use-log'
import { useStores } from '@/hooks/use-stores'
import { useSubmit } from '@/hooks/use-submit'

import { BagFormScreen } from './bag-form-screen'
import { BAG_ERROR_MESSAGES } from './bag-messages'
import { EventTimeRow } from './event-time-row'
import { ExpiryWarningSheet } from './expiry-warning-sheet'

import type { Bag } from '@/domain/records/bag'
import type { BagForm } from '@/domain/records/bag-draft'
import type { EditBagError } from '@/domain/stash/edit-bag'
import type { ReactNode } from 'react'

function BagEditor({ bag }: { bag: Bag }): ReactNode {
  const { bagActions } = useStores()
  const nowMs = useNowMs()
  const submitForm = useSubmit(BAG_ERROR_MESSAGES)
  const feeds = useLog(log => log.feeds)
  const draft = useLog(log => log.bagDrafts.find(({ bagId }) => bagId === bag.id))
  const [error, setError] = useState<EditBagError | 'write_failed' | null>(null)
  const form = createBagForm(bag, draft)

  function handleChange(changes: Partial<BagForm>): void {
    bagActions.putDraft({ ...draft, ...changes, bagId: bag.id })
  }

  function saveBag(isConfirmed: boolean): void {
    setError(submitForm(() => bagActions.editBag({ bagId: bag.id, changes: draft ?? {}, isConfirmed }), 'Bag saved'))
  }

  return (
    <BagFormScreen
      title="Edit Bag"
      form={form}
      draft={draft}
      preview={applyBagStorage(bag, form, { feeds, nowMs })}
      volumeCaption={getFedMl(bag) > 0 ? 'Volume left' : 'Volume'}
      volumeRange={getRemainingVolumeRange(bag)}
      wasRefused={error !== null}
      rows={(
        <>
          {bag.thawedAt !== null && (
            <EventTimeRow title="Thawed" valueMs={form.thawedAt} onPick={thawedAt => handleChange({ thawedAt })} />
          )}
          {bag.thawedAt === null && form.location !== bag.location && (
            <EventTimeRow title="Moved" valueMs={form.movedAt} onPick={movedAt => handleChange({ movedAt })} />
          )}
        </>
      )}
      onChange={handleChange}
      onSave={() => saveBag(false)}
    >
      {(error === 'expires_immediately' || error === 'expiry_extended') && (
        <ExpiryWarningSheet
          warning={error}
          confirmLabel={error === 'expiry_extended' ? 'Yes, save it' : 'Save anyway'}
          onConfirm={() => saveBag(true)}
          onClose={() => setError(null)}
        />
      )}
    </BagFormScreen>
  )
}

function MissingBag({ bagId }: { bagId: string }): ReactNode {
  const { bagActions } = useStores()
  // Launch would otherwise reopen the draft of a bag that was used up.
  useEffect(() => bagActions.discardDraft(bagId), [bagActions, bagId])

  return (
    <MissingRecordScreen
      screenTitle="Edit Bag"
      container="bag"
      title="This bag is no longer in your stash"
      message="It may have been used or discarded."
    />
  )
}

export function EditBagForm({ bagId }: { bagId: string }): ReactNode {
  const bag = useLog(log => log.bags.find(({ id }) => id === bagId))
  return bag ? <BagEditor key={bag.id} bag={bag} /> : <MissingBag bagId={bagId} />
}

import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'

import { Button } from '@/components/ui/button'
import { ListRow } from '@/components/ui/list-row'
import { Stepper } from '@/components/ui/stepper'
import { SwitchRow } from '@/components/ui/switch-row'
import { BAG_VOLUME_RANGE } from '@/domain/records/bag'
import { MAX_BAG_COUNT } from '@/domain/records/bag-draft'
import { createBagTemplate, createNewBagForm } from '@/domain/stash/add-bags'
import { closeScreen, openUpgradePrompt } from '@/hooks/navigation'
import { useNowMs } from '@/hooks/use-clock'
import { useFormatter } from '@/hooks/use-formatter'
import { useLog } from '@/hooks/use-log'
import { useRetainedValue } from '@/hooks/use-retained-value'
import { useStores } from '@/hooks/use-stores'
import { useSubmit } from '@/hooks/use-submit'

import { BagFormScreen } from './bag-form-screen'
import { BAG_ERROR_MESSAGES } from './bag-messages'
import { EventTimeRow } from './event-time-row'
import { ExpiryWarningSheet } from './expiry-warning-sheet'
import { LOCATIONS } from './locations'

import type { BagForm } from '@/domain/records/bag-draft'
import type { AddBagsError } from '@/domain/stash/add-bags'
import type { ReactNode } from 'react'

interface BagEntryProps {
  presets: Partial<BagForm>
  onAddAnother: (savedForm: BagForm) => void
}

/** A failed save. A confirmed retry calls the same `onSuccess`. */
interface SaveFailure {
  error: AddBagsError | 'write_failed'
  onSuccess: () => void
}

function NewBagRows({ form, onChange }: { form: BagForm, onChange: (changes: Partial<BagForm>) => void }): ReactNode {
  const nowMs = useNowMs()
  const isInFridge = form.location === 'fridge'
  const wasFrozen = form.thawedAt !== null
  return (
    <>
      {isInFridge && <SwitchRow title="Was frozen" isOn={wasFrozen} onChange={isOn => onChange({ thawedAt: isOn ? nowMs : null })} />}
      {isInFridge && wasFrozen && <EventTimeRow title="Thawed" valueMs={form.thawedAt} onPick={thawedAt => onChange({ thawedAt })} />}
      <ListRow
        title="Bags"
        trailing={<Stepper label="bag count" value={form.count} min={1} max={MAX_BAG_COUNT} onChange={count => onChange({ count })} />}
      />
    </>
  )
}

function BagEntry({ presets, onAddAnother }: BagEntryProps): ReactNode {
  const { bagActions } = useStores()
  const { formatCount } = useFormatter()
  const nowMs = useNowMs()
  const submitForm = useSubmit(BAG_ERROR_MESSAGES)
  const draft = useLog(log => log.bagDrafts.find(({ bagId }) => bagId === null))
  const retainedDraft = useRetainedValue(draft ?? null)
  const [saveFailure, setSaveFailure] = useState<SaveFailure | null>(null)
  const form = { ...createNewBagForm(nowMs), ...presets, ...retainedDraft }

  // The draft holds the whole form, so the default `pumpedAt` stops following the clock at the first change.
  function handleChange(changes: Partial<BagForm>): void {
    bagActions.putDraft({ ...form, ...changes, bagId: null })
  }

  function saveBags(onSuccess: () => void, isConfirmed = false): void {
    const message = `${formatCount(form.count, 'bag')} added to ${LOCATIONS[form.location].label}`
    const error = submitForm(() => bagActions.addBags({ form, isConfirmed }), message, onSuccess)
    setSaveFailure(error && { error, onSuccess })
    if (error === 'bag_limit') {
      openUpgradePrompt('bags')
    }
  }

  return (
    <BagFormScreen
      title="Add Bag"
      form={form}
      draft={draft}
      preview={createBagTemplate(form, nowMs)}
      volumeCaption={form.count > 1 ? 'Volume of each bag' : 'Volume'}
      volumeRange={BAG_VOLUME_RANGE}
      wasRefused={saveFailure !== null}
      rows={<NewBagRows form={form} onChange={handleChange} />}
      onChange={handleChange}
      onSave={() => saveBags(closeScreen)}
    >
      <Button
        variant="text"
        icon={Plus}
        label="Save and add another"
        onPress={() => saveBags(() => onAddAnother(form))}
      />
      {saveFailure?.error === 'expires_immediately' && (
        <ExpiryWarningSheet
          warning={saveFailure.error}
          confirmLabel="Save anyway"
          onConfirm={() => saveBags(saveFailure.onSuccess, true)}
          onClose={() => setSaveFailure(null)}
        />
      )}
    </BagFormScreen>
  )
}

/** "Save and add another" starts a new entry with the previous one's dates and location. */
export function AddBagForm(): ReactNode {
  const [entry, setEntry] = useState<{ index: number, presets: Partial<BagForm> }>({ index: 0, presets: {} })

  function startNextEntry({ pumpedAt, location, thawedAt }: BagForm): void {
    setEntry({ index: entry.index + 1, presets: { pumpedAt, location, thawedAt } })
  }

  return <BagEntry key={entry.index} presets={entry.presets} onAddAnother={startNextEntry} />
}

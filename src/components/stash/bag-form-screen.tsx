import Check from 'lucide-react-native/icons/check'
import { useState } from 'react'

import { Button } from '@/components/ui/button'
import { DiscardChangesSheet } from '@/components/ui/discard-changes-sheet'
import { FieldError } from '@/components/ui/field-error'
import { ListGroup } from '@/components/ui/list-group'
import { OptionTiles } from '@/components/ui/option-tiles'
import { Screen } from '@/components/ui/screen'
import { Section } from '@/components/ui/section'
import { TextField } from '@/components/ui/text-field'
import { VolumeInput } from '@/components/ui/volume-input'
import { getVolumeRangeMessage } from '@/components/ui/volume-range-message'
import { isLabelTooLong } from '@/domain/stash/bag-form'
import { parseVolumeDraft, resolveVolume } from '@/domain/volume-draft'
import { closeScreen } from '@/hooks/navigation'
import { useFormatter } from '@/hooks/use-formatter'
import { useStores } from '@/hooks/use-stores'

import { BAG_ERROR_MESSAGES } from './bag-messages'
import { EventTimeRow } from './event-time-row'
import { ExpiryBanner } from './expiry-banner'
import { LOCATION_OPTIONS } from './locations'

import type { Bag } from '@/domain/records/bag'
import type { BagDraft, BagForm } from '@/domain/records/bag-draft'
import type { Result } from '@/domain/result'
import type { BagStorageError } from '@/domain/stash/edit-bag'
import type { VolumeRange } from '@/domain/volume-draft'
import type { ReactNode } from 'react'

interface BagFormScreenProps {
  title: string
  form: BagForm
  draft: BagDraft | undefined
  /** The bag with the form's times and location, for its expiry. */
  preview: Result<Bag, BagStorageError>
  volumeCaption: string
  volumeRange: VolumeRange
  /** A blank volume is an error only after a refused save. */
  wasRefused: boolean
  /** `ListRow`s that follow the pump time. */
  rows: ReactNode
  onChange: (changes: Partial<BagForm>) => void
  onSave: () => void
  children: ReactNode
}

/** The layout and the fields that Add Bag and Edit Bag share. */
export function BagFormScreen(props: BagFormScreenProps): ReactNode {
  const { title, form, draft, preview, volumeCaption, volumeRange, wasRefused, rows, onChange, onSave, children } = props
  const { bagActions } = useStores()
  const formatter = useFormatter()
  const [isDiscarding, setIsDiscarding] = useState(false)
  const isVolumeInvalid = !resolveVolume(form.volume, volumeRange).ok && (wasRefused || parseVolumeDraft(form.volume) !== 0)

  return (
    <Screen
      title={title}
      navigation="close"
      onNavigate={draft ? () => setIsDiscarding(true) : closeScreen}
      footer={<Button size="large" icon={Check} label="Save" onPress={onSave} />}
    >
      <VolumeInput
        label="Volume"
        caption={volumeCaption}
        value={form.volume}
        maxMl={volumeRange.maxMl}
        isInvalid={isVolumeInvalid}
        onChange={volume => onChange({ volume })}
      />
      <FieldError message={isVolumeInvalid ? getVolumeRangeMessage(volumeRange, formatter) : null} />
      <OptionTiles label="Location" options={LOCATION_OPTIONS} value={form.location} onChange={location => onChange({ location })} />
      <ListGroup>
        <EventTimeRow title="Pumped" valueMs={form.pumpedAt} onPick={pumpedAt => onChange({ pumpedAt })} />
        {rows}
      </ListGroup>
      {preview.ok ? <ExpiryBanner bag={preview.value} /> : <FieldError message={BAG_ERROR_MESSAGES[preview.error]} />}
      <Section title="Label">
        <TextField
          label="Label"
          placeholder="Optional, such as “dairy-free”"
          enterKeyHint="done"
          value={form.label}
          errorMessage={isLabelTooLong(form.label) ? BAG_ERROR_MESSAGES.label_too_long : null}
          onChangeText={label => onChange({ label })}
        />
      </Section>
      {children}
      {isDiscarding && draft && (
        <DiscardChangesSheet onDiscard={() => bagActions.discardDraft(draft.bagId)} onClose={() => setIsDiscarding(false)} />
      )}
    </Screen>
  )
}

import { router } from 'expo-router'
import Check from 'lucide-react-native/icons/check'
import Play from 'lucide-react-native/icons/play'
import { useState } from 'react'

import { Button } from '@/components/ui/button'
import { Row } from '@/components/ui/row'
import { Screen } from '@/components/ui/screen'
import { closeScreen } from '@/hooks/navigation'
import { useCompactLayout } from '@/hooks/use-compact-layout'
import { useStores } from '@/hooks/use-stores'
import { useSubmit } from '@/hooks/use-submit'

import { AmountFields } from './amount-fields'
import { BagLimitSheet } from './bag-limit-sheet'
import { DestinationFields } from './destination-fields'
import { DetailFields } from './detail-fields'
import { DiscardDraftButton } from './discard-draft-button'
import { SESSION_ERROR_MESSAGES } from './session-messages'
import { SessionTotal } from './session-total'

import type { SaveSessionOptions } from '@/domain/pump/save-session'
import type { SessionDraft } from '@/domain/records/session-draft'
import type { ReactNode } from 'react'

interface SessionEntryProps {
  draft: SessionDraft
  /** A start request opened this draft, so it also offers "Save and start new". */
  offersNextTimer: boolean
}

export function SessionEntry({ draft, offersNextTimer }: SessionEntryProps): ReactNode {
  const { pumpActions } = useStores()
  const submitForm = useSubmit(SESSION_ERROR_MESSAGES)
  const isCompact = useCompactLayout()
  const [refusedSaveOptions, setRefusedSaveOptions] = useState<SaveSessionOptions | null>(null)

  function handleSave(options: SaveSessionOptions = {}): void {
    const onSuccess = options.startsNextTimer ? () => router.setParams({ intent: undefined }) : closeScreen
    const error = submitForm(() => pumpActions.saveDraft(options), 'Pump saved', onSuccess)
    setRefusedSaveOptions(error === 'bag_limit' ? options : null)
  }

  const footer = offersNextTimer
    ? (
        <Row gap="sm">
          <Button size="large" variant="secondary" label="Save" onPress={handleSave} />
          <Button
            size="large"
            grow={1}
            icon={isCompact ? undefined : Play}
            isIconFilled
            label="Save and start new"
            onPress={() => handleSave({ startsNextTimer: true })}
          />
        </Row>
      )
    : <Button size="large" icon={Check} label="Save" onPress={handleSave} />

  return (
    <Screen title="How much?" navigation="minimize" actions={<DiscardDraftButton />} footer={footer}>
      <SessionTotal form={draft} isDraft />
      <AmountFields form={draft} onChange={pumpActions.updateDraft} />
      <DestinationFields form={draft} milk={{ kind: 'none' }} onChange={pumpActions.updateDraft} />
      <DetailFields form={draft} onChange={pumpActions.updateDraft} />
      {refusedSaveOptions && (
        <BagLimitSheet
          onSaveWithoutBags={() => handleSave({ ...refusedSaveOptions, isWithoutBags: true })}
          onClose={() => setRefusedSaveOptions(null)}
        />
      )}
    </Screen>
  )
}

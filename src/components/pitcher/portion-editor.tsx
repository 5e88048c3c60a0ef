import Check from 'lucide-react-native/icons/check'
import Sparkles from 'lucide-react-native/icons/sparkles'
import { useState } from 'react'
import { useController, useForm, useFormState } from 'react-hook-form'

import { DestinationSummary } from '@/components/pump/destination-summary'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { DiscardChangesSheet } from '@/components/ui/discard-changes-sheet'
import { FieldError } from '@/components/ui/field-error'
import { Screen } from '@/components/ui/screen'
import { Section } from '@/components/ui/section'
import { canAddBags, FREE_BAG_LIMIT } from '@/domain/limits'
import { createPortionForm, planPortions } from '@/domain/pitcher/portion'
import { closeScreen, openUpgradePrompt } from '@/hooks/navigation'
import { useNowMs } from '@/hooks/use-clock'
import { useDevice } from '@/hooks/use-device'
import { useFormatter } from '@/hooks/use-formatter'
import { useStores } from '@/hooks/use-stores'
import { useSubmit } from '@/hooks/use-submit'

import { BatchList } from './batch-list'
import { PORTION_ERROR_MESSAGES } from './portion-messages'
import { PortionSummary } from './portion-summary'
import { RemainderField } from './remainder-field'

import type { Log } from '@/domain/log/log'
import type { Pitcher } from '@/domain/records/pitcher'
import type { ReactNode } from 'react'

interface PortionEditorProps {
  pitcher: Pitcher
  bags: Log['bags']
  /** "Start new pitcher" opened the form, so no remainder can stay. */
  emptiesPitcher: boolean
  onFinish: () => void
}

const BAG_LIMIT_MESSAGE = `This goes over the free version’s ${FREE_BAG_LIMIT} bags.`

export function PortionEditor({ pitcher, bags, emptiesPitcher, onFinish }: PortionEditorProps): ReactNode {
  const { pitcherActions } = useStores()
  const { unit, formatCount, formatInlineDateTime, formatVolume } = useFormatter()
  const { isPremium } = useDevice()
  const nowMs = useNowMs()
  const submitForm = useSubmit(PORTION_ERROR_MESSAGES)
  const [isDiscarding, setIsDiscarding] = useState(false)
  const { control, reset } = useForm({ defaultValues: createPortionForm(pitcher.volumeMl, unit) })
  const { isDirty } = useFormState({ control })
  const batches = useController({ control, name: 'batches' }).field
  const remainderAction = useController({ control, name: 'remainderAction' }).field
  const location = useController({ control, name: 'location' }).field

  const form = { batches: batches.value, remainderAction: remainderAction.value, location: location.value }
  const plan = planPortions(pitcher.volumeMl, form, unit)
  const { bagVolumesMl, remainderMl } = plan.ok ? plan.value : { bagVolumesMl: [], remainderMl: 0 }
  const bagsText = plan.ok ? formatCount(bagVolumesMl.length, 'bag') : 'bags'

  function handleSave(): void {
    if (submitForm(() => pitcherActions.portionPitcher(form), `${bagsText} added to your stash`, onFinish) === 'bag_limit') {
      openUpgradePrompt('bags')
    }
  }

  return (
    <Screen
      title="Portion into bags"
      navigation="close"
      onNavigate={isDirty ? () => setIsDiscarding(true) : closeScreen}
      footer={<Button size="large" icon={Check} label={`Create ${bagsText}`} onPress={handleSave} />}
    >
      <Card>
        <DestinationSummary
          container="jar"
          tone="fridge"
          volumeMl={pitcher.volumeMl}
          title={`${formatVolume(pitcher.volumeMl)} in your pitcher`}
          detail={`Bags are dated ${formatInlineDateTime(pitcher.startedAt)}`}
        />
      </Card>
      <BatchList pitcherMl={pitcher.volumeMl} batches={form.batches} remainderMl={remainderMl} onChange={batches.onChange} />
      <FieldError message={plan.ok || plan.error === 'invalid_amount' ? null : PORTION_ERROR_MESSAGES[plan.error]} />
      {!canAddBags(bags, bagVolumesMl.length, { nowMs, isPremium }) && (
        <Banner
          icon={Sparkles}
          tone="accent"
          message={BAG_LIMIT_MESSAGE}
          action={{ label: 'See Premium', onPress: () => openUpgradePrompt('bags') }}
        />
      )}
      {remainderMl > 0 && (
        <RemainderField
          remainderMl={remainderMl}
          expiresAt={pitcher.expiresAt}
          canKeep={!emptiesPitcher}
          value={form.remainderAction}
          onChange={remainderAction.onChange}
        />
      )}
      <Section title="Where do they go?">
        <PortionSummary
          bagVolumesMl={bagVolumesMl}
          pumpedAt={pitcher.startedAt}
          location={form.location}
          onLocationChange={location.onChange}
        />
      </Section>
      {isDiscarding && <DiscardChangesSheet onDiscard={reset} onClose={() => setIsDiscarding(false)} />}
    </Screen>
  )
}

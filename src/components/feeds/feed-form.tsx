import Check from 'lucide-react-native/icons/check'
import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'

import { Button } from '@/components/ui/button'
import { DiscardChangesSheet } from '@/components/ui/discard-changes-sheet'
import { IconButton } from '@/components/ui/icon-button'
import { OptionTiles } from '@/components/ui/option-tiles'
import { Screen } from '@/components/ui/screen'
import { Section } from '@/components/ui/section'
import { createEditFeedDraft, createNewFeedDraft } from '@/domain/feeds/feed-drafts'
import { planFeed } from '@/domain/feeds/feed-plan'
import { closeScreen } from '@/hooks/navigation'
import { useNowMs } from '@/hooks/use-clock'
import { useStores } from '@/hooks/use-stores'
import { useSubmit } from '@/hooks/use-submit'

import { BagChoice } from './bag-choice'
import { FeedAmountField } from './feed-amount-field'
import { FeedDetails } from './feed-details'
import { FEED_ERROR_MESSAGES } from './feed-messages'
import { FEED_SOURCE_OPTIONS } from './feed-sources'
import { ShortfallSources } from './shortfall-sources'
import { SupplyPreview } from './supply-preview'
import { TopUpFields } from './top-up-fields'

import type { FeedPreset } from '@/domain/feeds/feed-drafts'
import type { Log } from '@/domain/log/log'
import type { Feed } from '@/domain/records/feed'
import type { FeedDraft } from '@/domain/records/feed-draft'
import type { ReactNode } from 'react'

interface FeedFormProps {
  log: Log
  /** Null for a new feed. */
  storedFeed: Feed | null
  preset: FeedPreset | null
  onFinish: () => void
}

export function FeedForm({ log, storedFeed, preset, onFinish }: FeedFormProps): ReactNode {
  const { feedActions } = useStores()
  const submitForm = useSubmit(FEED_ERROR_MESSAGES)
  const nowMs = useNowMs()
  // Until the first change is stored, the preset overrides the source of an earlier draft.
  const [pendingPreset, setPendingPreset] = useState(preset)
  const [isSaveAttempted, setIsSaveAttempted] = useState(false)
  const [isDiscarding, setIsDiscarding] = useState(false)

  const feedId = storedFeed?.id ?? null
  const storedDraft = log.feedDrafts.find(draft => draft.feedId === feedId)
  const baseDraft = storedDraft ?? (storedFeed ? createEditFeedDraft(storedFeed) : createNewFeedDraft(log, preset, nowMs))
  const draft = { ...baseDraft, ...pendingPreset }
  const plan = planFeed(log, draft, storedFeed, nowMs)

  function handleChange(changes: Partial<FeedDraft>): void {
    setPendingPreset(null)
    feedActions.putDraft({ ...draft, ...changes })
  }

  function handleSave(): void {
    setIsSaveAttempted(true)
    submitForm(() => feedActions.saveFeed(draft), 'Feed saved', onFinish)
  }

  function handleDelete(feed: Feed): void {
    submitForm(() => feedActions.deleteFeed(feed.id), 'Feed deleted', onFinish)
  }

  return (
    <Screen
      title={storedFeed ? 'Edit feed' : 'Log Feed'}
      navigation="close"
      onNavigate={storedDraft ? () => setIsDiscarding(true) : closeScreen}
      actions={storedFeed && <IconButton icon={Trash} label="Delete feed" onPress={() => handleDelete(storedFeed)} />}
      footer={<Button size="large" icon={Check} label="Save" onPress={handleSave} />}
    >
      <FeedAmountField label="Amount" value={draft.amount} isRequired={isSaveAttempted} onChange={amount => handleChange({ amount })} />
      <Section title="From">
        <OptionTiles label="Source" options={FEED_SOURCE_OPTIONS} value={draft.source} onChange={source => handleChange({ source })} />
      </Section>
      {draft.source === 'stash' && (
        <BagChoice plan={plan} hasOwnBags={storedFeed?.source === 'stash'} onChange={bagId => handleChange({ bagId })} />
      )}
      <SupplyPreview part={plan.main} onAmountChange={amount => handleChange({ amount })}>
        {!draft.topUp && <ShortfallSources part={plan.main} onChange={handleChange} />}
      </SupplyPreview>
      <TopUpFields topUp={draft.topUp} plan={plan} isRequired={isSaveAttempted} onChange={topUp => handleChange({ topUp })} />
      <FeedDetails draft={draft} plan={plan} storedFeed={storedFeed} onChange={handleChange} />
      {isDiscarding && (
        <DiscardChangesSheet onDiscard={() => feedActions.discardDraft(feedId)} onClose={() => setIsDiscarding(false)} />
      )}
    </Screen>
  )
}

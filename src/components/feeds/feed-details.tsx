import { DateTimeRow } from '@/components/ui/date-time-row'
import { FieldError } from '@/components/ui/field-error'
import { ListGroup } from '@/components/ui/list-group'
import { ListRow } from '@/components/ui/list-row'
import { createTopUp } from '@/domain/feeds/feed-drafts'
import { offersFridgeFirst } from '@/domain/feeds/feed-preview'
import { findFeedTimeError, getFeedZoneShiftMs, resolvePickedFedAt } from '@/domain/feeds/feed-time'
import { useNowMs } from '@/hooks/use-clock'
import { useFormatter } from '@/hooks/use-formatter'

import { FEED_ERROR_MESSAGES } from './feed-messages'
import { FridgeFirstRow } from './fridge-first-row'

import type { FeedPlan } from '@/domain/feeds/feed-plan'
import type { Feed } from '@/domain/records/feed'
import type { FeedDraft } from '@/domain/records/feed-draft'
import type { ReactNode } from 'react'

interface FeedDetailsProps {
  draft: FeedDraft
  plan: FeedPlan
  storedFeed: Feed | null
  onChange: (changes: Partial<FeedDraft>) => void
}

export function FeedDetails({ draft, plan, storedFeed, onChange }: FeedDetailsProps): ReactNode {
  const { formatDateTime } = useFormatter()
  const nowMs = useNowMs()
  const displayedMs = plan.fedAt + getFeedZoneShiftMs(storedFeed)
  const timeError = findFeedTimeError(plan.fedAt, nowMs)

  return (
    <>
      <ListGroup>
        {offersFridgeFirst(plan) && <FridgeFirstRow />}
        {!draft.topUp && (
          <ListRow title="Top up" value="Add a source" onPress={() => onChange({ topUp: createTopUp(draft.source) })} />
        )}
        <DateTimeRow
          title="Time"
          mode="datetime"
          value={draft.fedAt === null ? 'Now' : formatDateTime(displayedMs)}
          valueMs={displayedMs}
          onPick={pickedMs => onChange({ fedAt: resolvePickedFedAt(pickedMs, storedFeed, nowMs) })}
        />
      </ListGroup>
      <FieldError message={timeError && FEED_ERROR_MESSAGES[timeError]} />
    </>
  )
}

import Check from 'lucide-react-native/icons/check'
import { useState } from 'react'

import { FEED_ERROR_MESSAGES } from '@/components/feeds/feed-messages'
import { Button } from '@/components/ui/button'
import { FieldError } from '@/components/ui/field-error'
import { ListGroup } from '@/components/ui/list-group'
import { Row } from '@/components/ui/row'
import { findFirstToExpire } from '@/domain/stash/expiry'
import { useFeedBags } from '@/hooks/use-feed-bags'
import { useFormatter } from '@/hooks/use-formatter'

import { EventTimeRow } from './event-time-row'

import type { FeedWholeBagsError } from '@/domain/feeds/feed-whole-bags'
import type { Formatter } from '@/domain/format/formatter'
import type { Bag } from '@/domain/records/bag'
import type { ReactNode } from 'react'

interface FedControlsProps {
  bags: readonly Bag[]
  onDone: () => void
  /** A button to the left of "Fed". */
  children?: ReactNode
}

function describeFeedError(error: FeedWholeBagsError, bags: readonly Bag[], { formatInlineDateTime }: Formatter): string {
  const expiredBag = error === 'bag_expired' ? findFirstToExpire(bags) : null
  if (!expiredBag) {
    return `${FEED_ERROR_MESSAGES[error]} Check the time above.`
  }
  const subject = bags.length === 1 ? 'This bag' : 'A bag'
  return `${subject} expired ${formatInlineDateTime(expiredBag.expiresAt)}. If it was fed before then, change the time above.`
}

/** Logs whole bags as fed, now or at an earlier time. */
export function FedControls({ bags, onDone, children }: FedControlsProps): ReactNode {
  const formatter = useFormatter()
  const feedBags = useFeedBags(onDone)
  const [fedAt, setFedAt] = useState<number | null>(null)
  const [errorMessage, setErrorMessage] = useState<string | null>(null)

  function handlePick(pickedMs: number): void {
    setFedAt(pickedMs)
    setErrorMessage(null)
  }

  function handleFed(): void {
    const error = feedBags(bags, fedAt ?? undefined)
    setErrorMessage(error && error !== 'write_failed' ? describeFeedError(error, bags, formatter) : null)
  }

  return (
    <>
      <ListGroup><EventTimeRow title="Time fed" valueMs={fedAt} onPick={handlePick} /></ListGroup>
      <FieldError message={errorMessage} />
      <Row gap="sm">
        {children}
        <Button icon={Check} label="Fed" grow={1} isDisabled={bags.length === 0} onPress={handleFed} />
      </Row>
    </>
  )
}

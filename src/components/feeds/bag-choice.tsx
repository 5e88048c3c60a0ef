import { useState } from 'react'

import { SegmentedControl } from '@/components/ui/segmented-control'
import { listFeedableBags } from '@/domain/feeds/draw-order'
import { findSkippedBag } from '@/domain/feeds/feed-preview'
import { useNowMs } from '@/hooks/use-clock'

import { BagPickerSheet } from './bag-picker-sheet'
import { SkippedBagBanner } from './skipped-bag-banner'

import type { FeedPlan } from '@/domain/feeds/feed-plan'
import type { ReactNode } from 'react'

interface BagChoiceProps {
  plan: FeedPlan
  /** True when a stored `stash` feed is edited: without a chosen bag, it keeps its own. */
  hasOwnBags: boolean
  onChange: (bagId: string | null) => void
}

export function BagChoice({ plan, hasOwnBags, onChange }: BagChoiceProps): ReactNode {
  const nowMs = useNowMs()
  const [isPicking, setIsPicking] = useState(false)
  const { log, request: { bagId } } = plan.main
  const bags = listFeedableBags(log.bags, plan.fedAt)
  const skippedBag = findSkippedBag(plan, nowMs)
  const options = [
    { value: 'automatic', label: hasOwnBags ? 'Same bags' : 'Oldest first' },
    { value: 'chosen', label: bagId === null ? 'Choose a bag' : 'Change bag' },
  ]

  if (bags.length === 0 && bagId === null) {
    return null
  }
  return (
    <>
      <SegmentedControl
        label="Bags"
        options={options}
        value={bagId === null ? 'automatic' : 'chosen'}
        onChange={mode => mode === 'chosen' ? setIsPicking(true) : onChange(null)}
      />
      {skippedBag && <SkippedBagBanner bag={skippedBag} actionLabel="Use it" onSelect={() => onChange(skippedBag.id)} />}
      {isPicking && <BagPickerSheet bags={bags} selectedBagId={bagId} onSelect={onChange} onClose={() => setIsPicking(false)} />}
    </>
  )
}

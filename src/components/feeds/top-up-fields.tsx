import Minus from 'lucide-react-native/icons/minus'

import { Icon } from '@/components/ui/icon'
import { ListGroup } from '@/components/ui/list-group'
import { ListRow } from '@/components/ui/list-row'
import { MilkDrawing } from '@/components/ui/milk-drawing'
import { Section } from '@/components/ui/section'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { useFormatter } from '@/hooks/use-formatter'

import { FeedAmountField } from './feed-amount-field'
import { FEED_SOURCE_OPTIONS } from './feed-sources'
import { SupplyPreview } from './supply-preview'

import type { FeedPlan } from '@/domain/feeds/feed-plan'
import type { TopUp } from '@/domain/records/feed-draft'
import type { ReactNode } from 'react'

interface TopUpFieldsProps {
  topUp: TopUp | null
  plan: FeedPlan
  /** Makes a blank amount an error. */
  isRequired: boolean
  onChange: (topUp: TopUp | null) => void
}

export function TopUpFields({ topUp, plan, isRequired, onChange }: TopUpFieldsProps): ReactNode {
  const { formatVolume } = useFormatter()
  if (!topUp || !plan.topUp) {
    return null
  }
  return (
    <>
      <Section title="Topped up with">
        <SegmentedControl
          label="Top-up source"
          options={FEED_SOURCE_OPTIONS}
          value={topUp.source}
          onChange={source => onChange({ ...topUp, source })}
        />
      </Section>
      <FeedAmountField
        label="Top-up amount"
        value={topUp.amount}
        isRequired={isRequired}
        onChange={amount => onChange({ ...topUp, amount })}
      />
      {(topUp.source === 'stash' || topUp.source === 'pitcher') && (
        <SupplyPreview part={plan.topUp} onAmountChange={amount => onChange({ ...topUp, amount })} />
      )}
      <ListGroup>
        <ListRow
          leading={<MilkDrawing container="bottle" tone="accent" volumeMl={plan.totalMl} height={44} isAnimated />}
          title={`${formatVolume(plan.totalMl)} in all`}
          subtitle="Saved as two feeds"
        />
        <ListRow title="Remove top-up" trailing={<Icon icon={Minus} color="accent" />} onPress={() => onChange(null)} />
      </ListGroup>
    </>
  )
}

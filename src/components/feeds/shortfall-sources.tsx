import { StyleSheet } from 'react-native'

import { Chip } from '@/components/ui/chip'
import { Row } from '@/components/ui/row'
import { Section } from '@/components/ui/section'
import { getValidAmountMl } from '@/domain/feeds/feed-drafts'
import { listTopUpSources } from '@/domain/feeds/feed-plan'
import { useFormatter } from '@/hooks/use-formatter'
import { spacing } from '@/theme/layout'

import { FEED_SOURCES } from './feed-sources'

import type { FeedPart } from '@/domain/feeds/feed-plan'
import type { FeedSource } from '@/domain/records/feed'
import type { FeedDraft } from '@/domain/records/feed-draft'
import type { ReactNode } from 'react'

interface ShortfallSourcesProps {
  part: FeedPart
  onChange: (changes: Partial<FeedDraft>) => void
}

const styles = StyleSheet.create({
  chips: { rowGap: spacing.sm },
})

/** Offers the sources that can supply the rest. Choosing one turns the shortfall into a top-up. */
export function ShortfallSources({ part, onChange }: ShortfallSourcesProps): ReactNode {
  const { formatVolume } = useFormatter()
  if (!part.supply.ok) {
    return null
  }
  const { amountMl, shortfallMl } = part.supply.value

  function handleSelect(source: FeedSource): void {
    onChange({ amount: getValidAmountMl(amountMl), topUp: { source, amount: getValidAmountMl(shortfallMl) } })
  }

  return (
    <Section title={`Log the other ${formatVolume(shortfallMl)} from`}>
      <Row gap="sm" isWrapping style={styles.chips}>
        {listTopUpSources(part).map(source => (
          <Chip
            key={source}
            icon={FEED_SOURCES[source].icon}
            label={source === part.request.source ? 'Other bags' : FEED_SOURCES[source].label}
            onPress={() => handleSelect(source)}
          />
        ))}
      </Row>
    </Section>
  )
}

import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { StyleSheet, View } from 'react-native'

import { PackedBanner } from '@/components/daycare/packed-banner'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Row } from '@/components/ui/row'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { Text } from '@/components/ui/text'
import { countContainers } from '@/domain/stash/stash-list'
import { useCompactLayout } from '@/hooks/use-compact-layout'
import { useFormatter } from '@/hooks/use-formatter'
import { CARD_GAP, spacing } from '@/theme/layout'

import { describeBagTotals } from './bag-messages'
import { LOCATION_OPTIONS } from './locations'
import { StashSummaryCard } from './stash-summary-card'

import type { Option } from '@/components/ui/segmented-control'
import type { Formatter } from '@/domain/format/formatter'
import type { StashTab, TabContent } from '@/domain/stash/stash-list'
import type { StashView } from '@/hooks/use-stash-view'
import type { ReactNode } from 'react'

const TAB_OPTIONS: Option<StashTab>[] = [...LOCATION_OPTIONS, { value: 'expired', label: 'Expired' }]

const styles = StyleSheet.create({
  header: { gap: CARD_GAP, paddingBottom: CARD_GAP },
  // The button's touch area provides the space around the caption.
  captionRow: { marginTop: -spacing.sm, marginBottom: -CARD_GAP },
  caption: { flex: 1, paddingLeft: spacing.xs },
})

function describeExpiredMilk({ bags, pitcher }: TabContent, { formatCount }: Formatter): string {
  if (bags.length === 0) {
    return 'Your pitcher expired'
  }
  return `${formatCount(bags.length, 'bag')}${pitcher ? ' and your pitcher' : ''} expired`
}

function ListCaption({ view: { bags, selection, startSelection } }: { view: StashView }): ReactNode {
  const formatter = useFormatter()
  // The compact summary card has no legend, so the caption states the tab's volume.
  const caption = useCompactLayout() ? describeBagTotals(bags, formatter) : `${formatter.formatCount(bags.length, 'bag')} · oldest first`
  const toggleLabel = selection?.selectedBags.length === bags.length ? 'Select none' : 'Select all'
  return (
    <Row style={styles.captionRow}>
      <Text role="heading" variant="bodySmall" weight="medium" color="textSecondary" style={styles.caption}>{caption}</Text>
      {selection
        ? <Button variant="text" size="small" label={toggleLabel} onPress={() => selection.toggleBags(bags)} />
        : <Button variant="text" size="small" label="Select" onPress={() => startSelection([])} />}
    </Row>
  )
}

/** Everything above the bags. It scrolls with them, so that a small phone has room for the list. */
export function StashHeader({ view }: { view: StashView }): ReactNode {
  const formatter = useFormatter()
  const isExpiredTab = view.tab === 'expired'
  return (
    <View style={styles.header}>
      {!view.isStashEmpty && <StashSummaryCard />}
      <SegmentedControl label="Show" options={TAB_OPTIONS} value={view.tab} onChange={view.showTab} />
      {!isExpiredTab && countContainers(view.expiredContent) > 0 && (
        <Banner
          icon={TriangleAlert}
          tone="danger"
          message={describeExpiredMilk(view.expiredContent, formatter)}
          action={{ label: 'Show', onPress: () => view.showTab('expired') }}
        />
      )}
      <PackedBanner />
      {view.bags.length > 0 && <ListCaption view={view} />}
    </View>
  )
}

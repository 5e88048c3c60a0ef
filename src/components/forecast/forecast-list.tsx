import { FlashList } from '@shopify/flash-list'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { BagRow } from '@/components/stash/bag-row'
import { BagSheet } from '@/components/stash/bag-sheet'
import { PitcherRow } from '@/components/stash/pitcher-row'
import { ListGroup } from '@/components/ui/list-group'
import { ListNote } from '@/components/ui/list-note'
import { Section } from '@/components/ui/section'
import { useFormatter } from '@/hooks/use-formatter'
import { useLog } from '@/hooks/use-log'
import { CARD_GAP, SCREEN_GUTTER, spacing } from '@/theme/layout'

import { ForecastCard } from './forecast-card'
import { ForecastOptions } from './forecast-options'

import type { BagLoss } from '@/domain/forecast/simulate-feeding'
import type { StashForecast } from '@/domain/forecast/stash-forecast'
import type { ReactNode } from 'react'

interface LossItem {
  loss: BagLoss
  sectionTitle: string
  isFirst: boolean
  isLast: boolean
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: spacing.lg },
  header: { gap: CARD_GAP },
  section: { paddingTop: CARD_GAP },
})

function buildSectionItems(sectionTitle: string, losses: readonly BagLoss[]): LossItem[] {
  return losses.map((loss, index) => ({ loss, sectionTitle, isFirst: index === 0, isLast: index === losses.length - 1 }))
}

function LossRow({ item, onOpenBag }: { item: LossItem, onOpenBag: (bagId: string) => void }): ReactNode {
  const { loss: { bag, volumeMl }, sectionTitle, isFirst, isLast } = item
  const { formatVolume } = useFormatter()
  const pitcher = useLog(log => log.pitcher)
  const note = volumeMl > 0
    ? `About ${formatVolume(volumeMl)} of this would be left.`
    : 'Freezing the others makes its turn come too late.'
  const group = (
    <ListGroup isFirst={isFirst} isLast={isLast}>
      {pitcher?.id === bag.id
        ? <PitcherRow pitcher={pitcher} />
        : <BagRow bag={bag} showsLocation onPress={() => onOpenBag(bag.id)} />}
      {volumeMl < bag.remainingMl && <ListNote>{note}</ListNote>}
    </ListGroup>
  )
  return isFirst ? <View style={styles.section}><Section title={sectionTitle}>{group}</Section></View> : group
}

/** The forecast, followed by the milk that expires before it is fed. */
export function ForecastList({ forecast }: { forecast: StashForecast }): ReactNode {
  const [openBagId, setOpenBagId] = useState<string | null>(null)
  const openBag = useLog(log => log.bags.find(bag => bag.id === openBagId))
  const items = [
    ...buildSectionItems('Would expire unless frozen', forecast.freezableLosses),
    ...buildSectionItems('Would expire unless used sooner', forecast.otherLosses),
  ]
  const header = (
    <View style={styles.header}>
      <ForecastCard forecast={forecast} />
      <ForecastOptions />
    </View>
  )

  return (
    <>
      <FlashList
        data={items}
        keyExtractor={item => item.loss.bag.id}
        renderItem={({ item }) => <LossRow item={item} onOpenBag={setOpenBagId} />}
        ListHeaderComponent={header}
        // Anchoring the first row would scroll the header away when Undo restores the rows above it.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
      {openBag && <BagSheet bag={openBag} onClose={() => setOpenBagId(null)} />}
    </>
  )
}

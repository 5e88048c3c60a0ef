import { FlashList } from '@shopify/flash-list'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { ListGroup } from '@/components/ui/list-group'
import { buildStashItems } from '@/domain/stash/stash-list'
import { CARD_GAP, SCREEN_GUTTER } from '@/theme/layout'

import { BagRow } from './bag-row'
import { MonthRow } from './month-row'
import { StashHeader } from './stash-header'

import type { Bag } from '@/domain/records/bag'
import type { StashItem } from '@/domain/stash/stash-list'
import type { StashView } from '@/hooks/use-stash-view'
import type { ReactElement, ReactNode } from 'react'

interface StashListProps {
  view: StashView
  onOpenBag: (bagId: string) => void
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER },
  lastItem: { paddingBottom: CARD_GAP },
})

function StashBagRow({ bag, view, onOpenBag }: StashListProps & { bag: Bag }): ReactNode {
  const { selection, startSelection } = view
  return (
    <BagRow
      bag={bag}
      showsLocation={view.tab === 'expired'}
      selection={selection ? { role: 'checkbox', isChecked: selection.isSelected(bag) } : undefined}
      onPress={() => selection ? selection.toggleBags([bag]) : onOpenBag(bag.id)}
      onLongPress={() => selection ? selection.toggleBags([bag]) : startSelection([bag])}
    />
  )
}

export function StashList({ view, onOpenBag }: StashListProps): ReactNode {
  const [expandedByMonth, setExpandedByMonth] = useState<ReadonlyMap<number, boolean>>(() => new Map())

  function renderItem({ item }: { item: StashItem }): ReactElement {
    return (
      <View style={item.isLast && styles.lastItem}>
        <ListGroup isFirst={item.isFirst} isLast={item.isLast}>
          {item.kind === 'bag' && <StashBagRow bag={item.bag} view={view} onOpenBag={onOpenBag} />}
          {item.kind === 'month' && (
            <MonthRow
              month={item.month}
              isExpanded={item.isExpanded}
              selection={view.selection}
              onPress={() => setExpandedByMonth(new Map(expandedByMonth).set(item.month.startMs, !item.isExpanded))}
            />
          )}
        </ListGroup>
      </View>
    )
  }

  return (
    <FlashList
      data={buildStashItems(view.bags, view.tab, expandedByMonth)}
      keyExtractor={item => item.key}
      getItemType={item => item.kind}
      renderItem={renderItem}
      ListHeaderComponent={<StashHeader view={view} />}
      // Anchoring the first row would scroll the header away when Undo restores an older bag.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  )
}

import { FlashList } from '@shopify/flash-list'
import { createContext, use, useEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { SlideOutLeft } from 'react-native-reanimated'

import { ListGroup } from '@/components/ui/list-group'
import { buildStashItems } from '@/domain/stash/stash-list'
import { useStores } from '@/hooks/use-stores'
import { CARD_GAP, SCREEN_GUTTER, spacing } from '@/theme/layout'

import { BagRow } from './bag-row'
import { MonthRow } from './month-row'
import { PitcherRow } from './pitcher-row'
import { StashEmptyState } from './stash-empty-state'
import { StashHeader } from './stash-header'

import type { Bag } from '@/domain/records/bag'
import type { StashItem } from '@/domain/stash/stash-list'
import type { StashView } from '@/hooks/use-stash-view'
import type { FlashListRef } from '@shopify/flash-list'
import type { ReactElement, ReactNode } from 'react'
import type { ViewProps } from 'react-native'

/** Whether the cell at each index has an exit animation. FlashList passes a cell its index but not its item. */
const ExitAnimationContext = createContext<readonly boolean[]>([])

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_GUTTER, paddingBottom: spacing.xs },
  lastItem: { paddingBottom: CARD_GAP },
})

function StashCell({ index, ...viewProps }: ViewProps & { index: number }): ReactNode {
  const hasExitAnimation = use(ExitAnimationContext)[index]
  return <Animated.View {...viewProps} exiting={hasExitAnimation ? SlideOutLeft : undefined} />
}

function StashBagRow({ bag, view: { tab, selection, startSelection, openSheet } }: { bag: Bag, view: StashView }): ReactNode {
  return (
    <BagRow
      bag={bag}
      showsLocation={tab === 'expired'}
      selection={selection ? { role: 'checkbox', isChecked: selection.isSelected(bag) } : undefined}
      onPress={() => selection ? selection.toggleBags([bag]) : openSheet('bag', [bag])}
      onLongPress={() => selection ? selection.toggleBags([bag]) : startSelection([bag])}
    />
  )
}

export function StashList({ view }: { view: StashView }): ReactNode {
  const { logStore } = useStores()
  const listRef = useRef<FlashListRef<StashItem>>(null)
  const [expandedByMonth, setExpandedByMonth] = useState<ReadonlyMap<number, boolean>>(() => new Map())
  const items = buildStashItems(view.bags, view.tab, expandedByMonth)
  // Cells also unmount when the tab changes or a month collapses, which must not look like a removal.
  const exitAnimationFlags = items.map(item => item.kind === 'bag' && view.sheetBags.includes(item.bag))

  // `exiting` runs on unmount, so FlashList must not recycle a removed bag's cell in the next render.
  useEffect(() => logStore.subscribe(({ log }, previousState) => {
    if (log.bags !== previousState.log.bags) {
      listRef.current?.prepareForLayoutAnimationRender()
    }
  }), [logStore])

  function renderItem({ item }: { item: StashItem }): ReactElement {
    return (
      <View style={item.isLast && styles.lastItem}>
        <ListGroup isFirst={item.isFirst} isLast={item.isLast}>
          {item.kind === 'bag' && <StashBagRow bag={item.bag} view={view} />}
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
    <ExitAnimationContext value={exitAnimationFlags}>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={item => item.key}
        getItemType={item => item.kind}
        renderItem={renderItem}
        CellRendererComponent={StashCell}
        ListHeaderComponent={<StashHeader view={view} />}
        ListFooterComponent={view.pitcher && <ListGroup><PitcherRow pitcher={view.pitcher} /></ListGroup>}
        ListEmptyComponent={view.pitcher ? null : <StashEmptyState view={view} />}
        // Anchoring the first row would scroll the header away when Undo restores an older bag.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </ExitAnimationContext>
  )
}

import { FlashList } from '@shopify/flash-list'
import { useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { DayTagsSheet } from '@/components/tags/day-tags-sheet'
import { ListGroup } from '@/components/ui/list-group'
import { buildHistory, HISTORY_PAGE_SIZE, isFeed } from '@/domain/history/history'
import { useHistorySource } from '@/hooks/use-history-source'
import { SCREEN_GUTTER, spacing } from '@/theme/layout'

import { DayHeader } from './day-header'
import { FeedRow } from './feed-row'
import { HistoryLimitCard } from './history-limit-card'
import { SessionRow } from './session-row'

import type { HistoryItem, HistoryKind } from '@/domain/history/history'
import type { DayKey } from '@/domain/time'
import type { ReactElement, ReactNode } from 'react'

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  emptyContent: { flexGrow: 1 },
  lastRecord: { paddingBottom: spacing.lg },
})

export function HistoryList({ kind, emptyState }: { kind: HistoryKind, emptyState: ReactNode }): ReactNode {
  const source = useHistorySource()
  const [minRecordCount, setMinRecordCount] = useState(HISTORY_PAGE_SIZE)
  const [editedDay, setEditedDay] = useState<DayKey | null>(null)
  const { items, recordCount, olderRecords } = buildHistory(source, kind, minRecordCount)

  function loadOlderRecords(): void {
    if (olderRecords === 'available') {
      setMinRecordCount(recordCount + HISTORY_PAGE_SIZE)
    }
  }

  function renderItem({ item }: { item: HistoryItem }): ReactElement {
    if (item.type === 'day') {
      return <DayHeader item={item} kind={kind} onEditTags={() => setEditedDay(item.day)} />
    }
    return (
      <View style={item.isLast && styles.lastRecord}>
        <ListGroup isFirst={item.isFirst} isLast={item.isLast}>
          {isFeed(item.record) ? <FeedRow feed={item.record} /> : <SessionRow session={item.record} />}
        </ListGroup>
      </View>
    )
  }

  if (recordCount === 0 && olderRecords === 'none') {
    return <ScrollView contentContainerStyle={styles.emptyContent}>{emptyState}</ScrollView>
  }
  return (
    <>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={item => item.type === 'day' ? item.day : item.record.id}
        getItemType={item => item.type}
        // The default would keep a day that is inserted at the top scrolled out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={loadOlderRecords}
        onEndReachedThreshold={2}
        ListFooterComponent={olderRecords === 'hidden' ? HistoryLimitCard : null}
        contentContainerStyle={styles.content}
      />
      {editedDay !== null && <DayTagsSheet day={editedDay} onClose={() => setEditedDay(null)} />}
    </>
  )
}

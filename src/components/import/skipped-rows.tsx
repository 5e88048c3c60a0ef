import { FlashList } from '@shopify/flash-list'
import { StyleSheet } from 'react-native'

import { ListGroup } from '@/components/ui/list-group'
import { ListRow } from '@/components/ui/list-row'
import { Screen } from '@/components/ui/screen'
import { Section } from '@/components/ui/section'
import { useFormatter } from '@/hooks/use-formatter'
import { SCREEN_GUTTER, spacing } from '@/theme/layout'

import { describeSkipReason } from './import-messages'

import type { ImportPreview, SkipCategory, SkippedRow } from '@/domain/import/import-preview'
import type { ReactNode } from 'react'

interface SkippedRowsSectionProps extends Pick<ImportPreview, 'skippedRows'> {
  onOpenCategory: (category: SkipCategory) => void
}

interface SkippedRowsScreenProps extends Pick<ImportPreview, 'skippedRows'> {
  category: SkipCategory
  onClose: () => void
}

const INLINE_ROW_COUNT = 3
const CATEGORIES: SkipCategory[] = ['invalid', 'duplicate', 'otherActivity']

const CATEGORY_TITLES: Record<SkipCategory, string> = {
  invalid: 'All problem rows',
  duplicate: 'Already in your log',
  otherActivity: 'Not pumps',
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: spacing.lg },
})

function SkippedListRow({ row }: { row: SkippedRow }): ReactNode {
  return <ListRow title={`Line ${row.lineNumber}`} subtitle={describeSkipReason(row)} />
}

/** Shows the first invalid rows, and links to the full list of each category that has more. */
export function SkippedRowsSection({ skippedRows, onOpenCategory }: SkippedRowsSectionProps): ReactNode {
  const { formatCount, formatNumber } = useFormatter()
  const rowCount = CATEGORIES.reduce((count, category) => count + skippedRows[category].length, 0)
  const linkedCategories = CATEGORIES
    .filter(category => skippedRows[category].length > (category === 'invalid' ? INLINE_ROW_COUNT : 0))

  return rowCount > 0 && (
    <Section title={`${formatCount(rowCount, 'row')} skipped`}>
      <ListGroup>
        {skippedRows.invalid.slice(0, INLINE_ROW_COUNT).map(row => <SkippedListRow key={row.lineNumber} row={row} />)}
        {linkedCategories.map(category => (
          <ListRow
            key={category}
            title={CATEGORY_TITLES[category]}
            value={formatNumber(skippedRows[category].length)}
            onPress={() => onOpenCategory(category)}
          />
        ))}
      </ListGroup>
    </Section>
  )
}

export function SkippedRowsScreen({ skippedRows, category, onClose }: SkippedRowsScreenProps): ReactNode {
  const rows = skippedRows[category]
  return (
    <Screen hasList title={CATEGORY_TITLES[category]} navigation="back" onNavigate={onClose}>
      <FlashList
        data={rows}
        keyExtractor={row => String(row.lineNumber)}
        renderItem={({ item, index }) => (
          <ListGroup isFirst={index === 0} isLast={index === rows.length - 1}><SkippedListRow row={item} /></ListGroup>
        )}
        contentContainerStyle={styles.list}
      />
    </Screen>
  )
}

import { View } from 'react-native'

import { useCompactLayout } from '@/hooks/use-compact-layout'
import { createThemedStyles } from '@/hooks/use-theme'
import { spacing } from '@/theme/layout'
import { COMPACT_FONT_SCALE } from '@/theme/typography'

import { Row } from './row'
import { Text } from './text'

import type { ReactNode } from 'react'

export interface TableColumn {
  title: string
  /** The column's share of the width. */
  flex: number
  isNumeric?: boolean
  /** Cuts long text off after one line. */
  isTruncated?: boolean
}

interface DataTableProps {
  /** Names the table for screen readers. */
  label: string
  columns: readonly TableColumn[]
  rows: readonly { id: string, cells: readonly string[] }[]
}

const MAX_REGULAR_COLUMN_COUNT = 3

const useStyles = createThemedStyles(colors => ({
  header: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  row: { paddingVertical: 9, borderTopWidth: 1, borderColor: colors.border },
  afterNumeric: { marginLeft: spacing.sm },
}))

/** A few rows of figures. A screen reader reads each row as one sentence. */
export function DataTable({ label, columns, rows }: DataTableProps): ReactNode {
  const styles = useStyles()
  const variant = useCompactLayout() || columns.length > MAX_REGULAR_COLUMN_COUNT ? 'caption' : 'bodySmall'

  function renderCells(cells: readonly string[], isHeader: boolean): ReactNode {
    return columns.map(({ title, flex, isNumeric, isTruncated }, index) => (
      <Text
        key={title}
        role={isHeader ? 'columnheader' : 'cell'}
        variant={variant}
        weight={isHeader ? 'semibold' : undefined}
        color={isHeader ? 'textSecondary' : 'text'}
        align={isNumeric ? 'right' : undefined}
        isTabular={isNumeric}
        numberOfLines={isHeader || isNumeric || isTruncated ? 1 : undefined}
        adjustsFontSizeToFit={isHeader || isNumeric}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={[{ flex }, !isNumeric && columns[index - 1]?.isNumeric && styles.afterNumeric]}
      >
        {cells[index]}
      </Text>
    ))
  }

  function describeRow(cells: readonly string[]): string {
    return columns.flatMap(({ title }, index) => cells[index] ? `${title}: ${cells[index]}` : []).join(', ')
  }

  return (
    <View role="table" aria-label={label}>
      <Row accessible role="row" gap="xs" style={styles.header}>{renderCells(columns.map(column => column.title), true)}</Row>
      {rows.map(({ id, cells }) => (
        <Row key={id} accessible role="row" aria-label={describeRow(cells)} gap="xs" style={styles.row}>
          {renderCells(cells, false)}
        </Row>
      ))}
    </View>
  )
}

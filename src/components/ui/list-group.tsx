import { View } from 'react-native'

import { createThemedStyles } from '@/hooks/use-theme'
import { radius, spacing } from '@/theme/layout'

import type { ReactNode } from 'react'
import type { ViewProps } from 'react-native'

interface ListGroupProps extends Pick<ViewProps, 'role' | 'aria-label' | 'children'> {
  /** A virtualized list renders one group for each row, and joins them into a card with these two. */
  isFirst?: boolean
  isLast?: boolean
}

const useStyles = createThemedStyles(colors => ({
  group: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  // Every row draws the divider above itself; this lays the first one onto the card's border.
  firstRows: { marginTop: -1 },
}))

/** A card of `ListRow`s with dividers between them. */
export function ListGroup({ isFirst = true, isLast = true, children, ...props }: ListGroupProps): ReactNode {
  const styles = useStyles()
  return (
    <View {...props} style={[styles.group, isFirst && styles.first, isLast && styles.last]}>
      <View style={isFirst && styles.firstRows}>{children}</View>
    </View>
  )
}

import dayjs from 'dayjs'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import { StyleSheet, View } from 'react-native'

import { Checkmark } from '@/components/ui/checkmark'
import { Icon } from '@/components/ui/icon'
import { Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { useFormatter } from '@/hooks/use-formatter'
import { MIN_TOUCH_SIZE, spacing } from '@/theme/layout'

import { describeBagTotals } from './bag-messages'

import type { BagMonth } from '@/domain/stash/stash-list'
import type { BagSelection } from '@/hooks/use-bag-selection'
import type { ReactNode } from 'react'

interface MonthRowProps {
  month: BagMonth
  isExpanded: boolean
  /** Adds a checkbox for the whole month. */
  selection: BagSelection | null
  onPress: () => void
}

const styles = StyleSheet.create({
  toggle: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 14 },
  labels: { flex: 1 },
  checkbox: { width: MIN_TOUCH_SIZE, alignItems: 'flex-end', justifyContent: 'center' },
})

export function MonthRow({ month, isExpanded, selection, onPress }: MonthRowProps): ReactNode {
  const formatter = useFormatter()
  const title = dayjs(month.startMs).format('MMMM YYYY')
  const isChecked = selection !== null && month.bags.every(selection.isSelected)

  return (
    <Row gap="xs" align="stretch">
      <Touchable aria-expanded={isExpanded} onPress={onPress} style={styles.toggle}>
        <View style={styles.labels}>
          <Text weight="semibold">{title}</Text>
          <Text variant="bodySmall" color="textSecondary">{describeBagTotals(month.bags, formatter)}</Text>
        </View>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" />
      </Touchable>
      {selection && (
        <Touchable
          role="checkbox"
          aria-label={`All of ${title}`}
          aria-checked={isChecked}
          onPress={() => selection.toggleBags(month.bags)}
          style={styles.checkbox}
        >
          <Checkmark isChecked={isChecked} />
        </Touchable>
      )}
    </Row>
  )
}

import { StyleSheet } from 'react-native'

import { Card } from './card'
import { Icon } from './icon'
import { Row } from './row'
import { Text } from './text'

import type { ColorName } from '@/theme/colors'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'

interface MetricCardProps {
  icon: LucideIcon
  iconColor?: ColorName
  title: string
  caption: string
  onPress?: () => void
  /** A `Metric`, or a heading where there is no figure yet. */
  children: ReactNode
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 3, padding: 14 },
  title: { flexShrink: 1 },
})

/** Half of a `Row`: a titled figure with one line of detail. */
export function MetricCard({ icon, iconColor = 'accent', title, caption, onPress, children }: MetricCardProps): ReactNode {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap="sm">
        <Icon icon={icon} size={16} color={iconColor} />
        <Text variant="bodySmall" weight="medium" color="textSecondary" style={styles.title}>{title}</Text>
      </Row>
      {children}
      <Text variant="caption" color="textSecondary">{caption}</Text>
    </Card>
  )
}

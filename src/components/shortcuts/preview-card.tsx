import { View } from 'react-native'

import { Card } from '@/components/ui/card'
import { Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import { createThemedStyles } from '@/hooks/use-theme'
import { spacing } from '@/theme/layout'

import type { ReactNode } from 'react'

interface PreviewCardProps {
  title: string
  badge: ReactNode
  description: string
  children: ReactNode
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  previews: {
    rowGap: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xl,
    paddingBottom: spacing.lg,
    backgroundColor: colors.accentMuted,
  },
  text: { gap: spacing.xs, padding: spacing.lg },
}))

export function PreviewCard({ title, badge, description, children }: PreviewCardProps): ReactNode {
  const styles = useStyles()
  return (
    <Card style={styles.card}>
      <Row justify="center" isWrapping style={styles.previews}>{children}</Row>
      <View style={styles.text}>
        <Row gap="sm" justify="space-between" isWrapping>
          <Text role="heading" variant="heading">{title}</Text>
          {badge}
        </Row>
        <Text variant="bodySmall" color="textSecondary">{description}</Text>
      </View>
    </Card>
  )
}

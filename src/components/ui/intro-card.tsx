import { StyleSheet } from 'react-native'

import { useCompactLayout } from '@/hooks/use-compact-layout'
import { spacing } from '@/theme/layout'

import { BrandIllustration } from './brand-illustration'
import { Card } from './card'
import { Text } from './text'

import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.xl },
  title: { paddingTop: spacing.sm },
})

/** Introduces a feature that is not in use yet. */
export function IntroCard({ title, message }: { title: string, message: string }): ReactNode {
  const isCompact = useCompactLayout()
  return (
    <Card style={styles.card}>
      <BrandIllustration height={isCompact ? 64 : 96} />
      <Text role="heading" variant="heading" align="center" style={styles.title}>{title}</Text>
      <Text variant="bodySmall" color="textSecondary" align="center">{message}</Text>
    </Card>
  )
}

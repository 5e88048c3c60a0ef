import { StyleSheet } from 'react-native'

import { BrandIllustration } from '@/components/ui/brand-illustration'
import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { useCompactLayout } from '@/hooks/use-compact-layout'
import { spacing } from '@/theme/layout'

import type { ReactNode } from 'react'

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.xl },
  title: { paddingTop: spacing.sm },
})

/** Explains sharing on either side before there is a code. */
export function SharingIntro({ title, message }: { title: string, message: string }): ReactNode {
  const isCompact = useCompactLayout()
  return (
    <Card style={styles.card}>
      <BrandIllustration height={isCompact ? 64 : 96} />
      <Text role="heading" variant="heading" align="center" style={styles.title}>{title}</Text>
      <Text variant="bodySmall" color="textSecondary" align="center">{message}</Text>
    </Card>
  )
}

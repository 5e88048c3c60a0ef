import { View } from 'react-native'

import { BrandIllustration } from '@/components/ui/brand-illustration'
import { Text } from '@/components/ui/text'
import { useCompactLayout } from '@/hooks/use-compact-layout'
import { createThemedStyles } from '@/hooks/use-theme'
import { radius, spacing } from '@/theme/layout'

import type { ReactNode } from 'react'

const useStyles = createThemedStyles(colors => ({
  hero: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
  panel: {
    flexGrow: 1,
    justifyContent: 'center',
    maxHeight: 232,
    marginBottom: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.accentMuted,
  },
}))

export function WelcomeHero(): ReactNode {
  const styles = useStyles()
  const isCompact = useCompactLayout()
  return (
    <View style={styles.hero}>
      <View style={styles.panel}><BrandIllustration height={isCompact ? 84 : 140} /></View>
      <Text role="heading" variant={isCompact ? 'metricValue' : 'title'} align="center">Welcome to Milkwell</Text>
      <Text variant={isCompact ? 'bodySmall' : 'body'} color="textSecondary" align="center">
        {'Your pumps and your stash, in one place.\nNo account. Your log stays on this phone.'}
      </Text>
    </View>
  )
}

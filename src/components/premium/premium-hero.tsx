import { StyleSheet, View } from 'react-native'

import { BrandIllustration } from '@/components/ui/brand-illustration'
import { Text } from '@/components/ui/text'
import { FREE_BAG_LIMIT, FREE_HISTORY_DAYS } from '@/domain/limits'
import { useCompactLayout } from '@/hooks/use-compact-layout'
import { spacing } from '@/theme/layout'

import type { PremiumFeature } from '@/domain/limits'
import type { ReactNode } from 'react'

interface PremiumHeroProps {
  /** The limit that opened the prompt, if any. */
  reason: PremiumFeature | undefined
  isPremium: boolean
}

const REASON_MESSAGES: Record<PremiumFeature, string> = {
  history: `The free version shows the last ${FREE_HISTORY_DAYS} days.\nYour older entries are safe.`,
  bags: `The free version holds ${FREE_BAG_LIMIT} bags.`,
  expiry_alerts: 'Expiry alerts are part of Premium.',
  trends: 'Supply trends are part of Premium.',
  weaning: '“When can I stop?” is part of Premium.',
  widget: 'The widget is part of Premium.',
  app_lock: 'App lock is part of Premium.',
  sharing: 'Partner sharing is part of Premium.\nViewing is free for your partner.',
  no_ads: 'Premium removes the banner from Home.',
}

const styles = StyleSheet.create({
  hero: { gap: spacing.md },
})

export function PremiumHero({ reason, isPremium }: PremiumHeroProps): ReactNode {
  const isCompact = useCompactLayout()
  const offerMessage = reason ? REASON_MESSAGES[reason] : 'Room for every pump and every bag.'
  return (
    <View style={styles.hero}>
      <BrandIllustration height={isCompact ? 64 : 112} />
      <View>
        <Text role="heading" variant={isCompact ? 'metricValue' : 'title'} align="center">Milkwell Premium</Text>
        <Text variant="bodySmall" color="textSecondary" align="center">
          {isPremium ? 'It’s all yours. Thank you for your support.' : offerMessage}
        </Text>
      </View>
    </View>
  )
}

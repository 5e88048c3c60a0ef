import { router } from 'expo-router'
import BadgeCheck from 'lucide-react-native/icons/badge-check'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Sparkles from 'lucide-react-native/icons/sparkles'
import { View } from 'react-native'

import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { useDevice } from '@/hooks/use-device'
import { createThemedStyles } from '@/hooks/use-theme'

import type { ReactNode } from 'react'

const useStyles = createThemedStyles(colors => ({
  card: { flexDirection: 'row', alignItems: 'center', borderColor: colors.accentMuted, backgroundColor: colors.accentMuted },
  labels: { flex: 1 },
}))

export function PremiumCard(): ReactNode {
  const styles = useStyles()
  const { isPremium } = useDevice()
  return (
    <Card style={styles.card} onPress={() => router.navigate('/premium')}>
      <Icon icon={isPremium ? BadgeCheck : Sparkles} size={26} color="accent" />
      <View style={styles.labels}>
        <Text weight="semibold">Milkwell Premium</Text>
        <Text variant="bodySmall" color="textSecondary">
          {isPremium ? 'Purchased. Thank you!' : 'All your history, unlimited bags'}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} color="textSecondary" />
    </Card>
  )
}

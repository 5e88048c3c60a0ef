import ChartColumn from 'lucide-react-native/icons/chart-column'
import House from 'lucide-react-native/icons/house'
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock'
import Settings from 'lucide-react-native/icons/settings'
import Snowflake from 'lucide-react-native/icons/snowflake'
import { View } from 'react-native'

import { DoubleTapGuard } from '@/components/ui/double-tap-guard'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { createThemedStyles } from '@/hooks/use-theme'
import { radius, spacing } from '@/theme/layout'
import { COMPACT_FONT_SCALE } from '@/theme/typography'

import type { BottomTabBarProps } from 'expo-router/js-tabs'
import type { ReactNode } from 'react'

const TABS = [
  { routeName: 'index', label: 'Home', icon: House },
  { routeName: 'stash', label: 'Stash', icon: Snowflake },
  { routeName: 'history', label: 'History', icon: RotateCcwClock },
  { routeName: 'stats', label: 'Stats', icon: ChartColumn },
  { routeName: 'settings', label: 'Settings', icon: Settings },
]

const useStyles = createThemedStyles(colors => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm, paddingBottom: 6 },
  indicator: { width: 54, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill, overflow: 'hidden' },
  selectedIndicator: { backgroundColor: colors.accentMuted },
}))

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles()
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, label, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName
        const color = isSelected ? 'accent' : 'textSecondary'
        const weight = isSelected ? 'semibold' : 'medium'
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}><Icon icon={icon} color={color} /></View>
            <Text variant="caption" weight={weight} color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>{label}</Text>
          </Touchable>
        )
      })}
      <DoubleTapGuard />
    </View>
  )
}

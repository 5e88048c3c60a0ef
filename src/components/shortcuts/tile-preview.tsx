import Droplet from 'lucide-react-native/icons/droplet'
import Flashlight from 'lucide-react-native/icons/flashlight'
import Moon from 'lucide-react-native/icons/moon'
import Plane from 'lucide-react-native/icons/plane'
import Sun from 'lucide-react-native/icons/sun'
import Wifi from 'lucide-react-native/icons/wifi'
import { View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import { createThemedStyles } from '@/hooks/use-theme'
import { radius, spacing } from '@/theme/layout'

import type { WidgetSnapshot } from '@/domain/shortcuts/widget-snapshot'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'

const TILE_SIZE = 58

const useStyles = createThemedStyles(colors => ({
  panel: { gap: spacing.sm, paddingVertical: spacing.md },
  tile: { height: TILE_SIZE, borderRadius: radius.pill, backgroundColor: colors.surface },
  systemTile: { width: TILE_SIZE, opacity: 0.5 },
  pumpTile: { flexGrow: 1, paddingLeft: spacing.xl },
  activeTile: { backgroundColor: colors.primary },
}))

function SystemTile({ icon }: { icon: LucideIcon }): ReactNode {
  const styles = useStyles()
  return <Row justify="center" style={[styles.tile, styles.systemTile]}><Icon icon={icon} color="textSecondary" /></Row>
}

/** The tile, or the Control Center button, among the system's own. */
export function TilePreview({ label, isActive }: WidgetSnapshot['tile']): ReactNode {
  const styles = useStyles()
  return (
    <View accessible role="img" aria-label={`Preview: ${label}`} style={styles.panel}>
      <Row gap="sm">
        <SystemTile icon={Wifi} />
        <SystemTile icon={Plane} />
        <SystemTile icon={Moon} />
        <SystemTile icon={Sun} />
      </Row>
      <Row gap="sm">
        <Row style={[styles.tile, styles.pumpTile, isActive && styles.activeTile]}>
          <Icon icon={Droplet} color={isActive ? 'onPrimary' : 'accent'} isFilled />
          <View>
            <Text variant="bodySmall" weight="semibold" color={isActive ? 'onPrimary' : 'text'} maxFontSizeMultiplier={1}>
              {label}
            </Text>
            <Text variant="caption" color={isActive ? 'onPrimary' : 'textSecondary'} maxFontSizeMultiplier={1}>Milkwell</Text>
          </View>
        </Row>
        <SystemTile icon={Flashlight} />
      </Row>
    </View>
  )
}

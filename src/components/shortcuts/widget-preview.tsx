import Droplet from 'lucide-react-native/icons/droplet'
import Play from 'lucide-react-native/icons/play'
import { View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { Row } from '@/components/ui/row'
import { Text } from '@/components/ui/text'
import { createThemedStyles } from '@/hooks/use-theme'
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/layout'

import type { WidgetSnapshot } from '@/domain/shortcuts/widget-snapshot'
import type { ReactNode } from 'react'

interface WidgetPreviewProps {
  snapshot: WidgetSnapshot
  /** Stands below the widget, where the home screen writes the app's name. */
  label: string
}

const WIDGET_SIZE = 160
const MIN_WIDGET_WIDTH = 140

// A widget has a fixed size, so its text shrinks instead of wrapping.
const FITTED_TEXT_PROPS = { adjustsFontSizeToFit: true, maxFontSizeMultiplier: 1, numberOfLines: 1 }

const useStyles = createThemedStyles(colors => ({
  preview: { flexGrow: 1, flexBasis: MIN_WIDGET_WIDTH, maxWidth: WIDGET_SIZE, gap: spacing.sm },
  widget: { height: WIDGET_SIZE, padding: spacing.md, borderRadius: 22, backgroundColor: colors.surface },
  value: { marginTop: 'auto' },
  unit: { letterSpacing: 0 },
  button: { height: MIN_TOUCH_SIZE, marginTop: spacing.sm, borderRadius: radius.pill, backgroundColor: colors.primary },
}))

/** Draws a snapshot as shortcuts_widget.xml and TodayWidgetView.swift do. */
export function WidgetPreview({ snapshot: { entries, button }, label }: WidgetPreviewProps): ReactNode {
  const styles = useStyles()
  const [{ title, value, unit, caption }] = entries
  const summary = [title, `${value} ${unit}`.trim(), caption, button.label].join(', ')

  return (
    <View accessible role="img" aria-label={`${label}: ${summary}`} style={styles.preview}>
      <View style={styles.widget}>
        <Row gap="xs">
          <Icon icon={Droplet} size={14} color="accent" isFilled />
          <Text {...FITTED_TEXT_PROPS} variant="bodySmall" weight="semibold" color="accent">{title}</Text>
        </Row>
        <Text {...FITTED_TEXT_PROPS} variant={unit ? 'title' : 'metricValue'} style={styles.value}>
          {value}
          <Text {...FITTED_TEXT_PROPS} variant="bodySmall" weight="bold" style={styles.unit}>{unit && ` ${unit}`}</Text>
        </Text>
        <Text {...FITTED_TEXT_PROPS} variant="caption" color="textSecondary">{caption}</Text>
        <Row gap="sm" justify="center" style={styles.button}>
          {button.hasPlayIcon && <Icon icon={Play} size={14} color="onPrimary" isFilled />}
          <Text {...FITTED_TEXT_PROPS} variant="bodySmall" weight="semibold" color="onPrimary">{button.label}</Text>
        </Row>
      </View>
      <Text variant="caption" weight="medium" color="accent" align="center">{label}</Text>
    </View>
  )
}

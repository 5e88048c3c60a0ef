import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import X from 'lucide-react-native/icons/x'
import { StyleSheet, View } from 'react-native'

import { closeScreen } from '@/hooks/navigation'
import { useBackPress } from '@/hooks/use-back-press'
import { MIN_TOUCH_SIZE } from '@/theme/layout'

import { IconButton } from './icon-button'
import { Row } from './row'
import { Text } from './text'

import type { ReactNode } from 'react'

export interface ScreenHeaderProps {
  title: string
  /** A line above a large title. */
  overline?: string
  /** The leading button. Without one the title is large, as on a tab. */
  navigation?: 'back' | 'close' | 'minimize'
  /** Replaces the default of going back, for the leading button and for Android's Back. */
  onNavigate?: () => void
  /** Trailing `IconButton`s. */
  actions?: ReactNode
}

const NAVIGATION_BUTTONS = {
  back: { icon: ChevronLeft, label: 'Back' },
  close: { icon: X, label: 'Close' },
  minimize: { icon: ChevronDown, label: 'Minimize' },
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE },
  title: { flex: 1 },
  actions: { minWidth: MIN_TOUCH_SIZE },
})

export function ScreenHeader({ title, overline, navigation, onNavigate, actions }: ScreenHeaderProps): ReactNode {
  const handleNavigate = onNavigate ?? closeScreen
  useBackPress(onNavigate !== undefined, handleNavigate)

  return (
    <Row gap="sm" style={styles.header}>
      {navigation && <IconButton {...NAVIGATION_BUTTONS[navigation]} onPress={handleNavigate} />}
      <View style={styles.title}>
        {overline ? <Text variant="bodySmall" color="textSecondary">{overline}</Text> : null}
        {title !== '' && (
          <Text role="heading" variant={navigation ? 'heading' : 'title'} align={navigation && 'center'}>{title}</Text>
        )}
      </View>
      <Row gap="sm" style={styles.actions}>{actions}</Row>
    </Row>
  )
}

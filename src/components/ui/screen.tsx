import { KeyboardAvoidingView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { createThemedStyles } from '@/hooks/use-theme'
import { CARD_GAP, SCREEN_GUTTER, spacing } from '@/theme/layout'

import { DoubleTapGuard } from './double-tap-guard'
import { FormScrollView } from './form-scroll-view'
import { ScreenHeader } from './screen-header'

import type { ScreenHeaderProps } from './screen-header'
import type { ReactNode } from 'react'
import type { ScrollViewProps } from 'react-native'

interface ScreenProps extends ScreenHeaderProps, Pick<ScrollViewProps, 'refreshControl'> {
  /** Controls that stay below the header while the content scrolls. */
  toolbar?: ReactNode
  /** The main action. It stays in thumb reach, above the keyboard. */
  footer?: ReactNode
  /** The tab bar covers the bottom safe area. */
  isTab?: boolean
  /** The child is a virtualized list, which scrolls by itself and adds its own `SCREEN_GUTTER`. */
  hasList?: boolean
  children: ReactNode
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  header: { gap: CARD_GAP, paddingHorizontal: SCREEN_GUTTER, paddingTop: spacing.sm, paddingBottom: CARD_GAP },
  content: { flexGrow: 1, gap: CARD_GAP, paddingHorizontal: SCREEN_GUTTER, paddingBottom: spacing.lg },
  footer: { gap: spacing.sm, paddingHorizontal: SCREEN_GUTTER, paddingTop: spacing.sm, paddingBottom: spacing.md },
  contentAboveFooter: { paddingBottom: spacing.xs },
}))

/** The one screen wrapper: safe areas, header, scrolling content, keyboard avoidance and footer. */
export function Screen({ toolbar, footer, isTab, hasList, refreshControl, children, ...headerProps }: ScreenProps): ReactNode {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  return (
    <View style={[styles.screen, { paddingBottom: isTab ? 0 : insets.bottom }]}>
      {/* Edge-to-edge disables Android's own resizing, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: insets.top }]}>
        <View style={styles.header}>
          <ScreenHeader {...headerProps} />
          {toolbar}
        </View>
        {hasList && <View style={styles.fill}>{children}</View>}
        {!hasList && (
          <FormScrollView
            refreshControl={refreshControl}
            contentContainerStyle={[styles.content, Boolean(footer) && styles.contentAboveFooter]}
          >
            {children}
          </FormScrollView>
        )}
        {Boolean(footer) && (
          <View style={styles.footer}>
            {footer}
            <DoubleTapGuard />
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  )
}

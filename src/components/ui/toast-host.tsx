import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'
import Animated, { FadeInDown } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'

import { useStores } from '@/hooks/use-stores'
import { createThemedStyles } from '@/hooks/use-theme'
import { radius, SCREEN_GUTTER, spacing } from '@/theme/layout'

import { Icon } from './icon'
import { Row } from './row'
import { Text } from './text'
import { Touchable } from './touchable'

import type { Toast } from '@/stores/toast-store'
import type { ReactNode } from 'react'

const DURATIONS_MS: Record<Toast['kind'], number> = { info: 4000, undo: 8000, error: 8000 }
// Clears the tab bar and a footer, so that a toast never covers the main action.
const BOTTOM_OFFSET = 148

const useStyles = createThemedStyles(colors => ({
  toast: {
    position: 'absolute',
    left: SCREEN_GUTTER,
    right: SCREEN_GUTTER,
    flexDirection: 'row',
    minHeight: 52,
    borderRadius: radius.card,
    backgroundColor: colors.toast,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.22)',
    pointerEvents: 'box-none',
  },
  content: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md, pointerEvents: 'none' },
  message: { flex: 1 },
  undo: { justifyContent: 'center', paddingHorizontal: spacing.xl },
}))

export function ToastHost(): ReactNode {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const { logStore, toastStore } = useStores()
  const toast = useStore(toastStore, state => state.toast)

  useEffect(() => {
    if (!toast) {
      return undefined
    }
    AccessibilityInfo.announceForAccessibility(toast.message)
    const timeout = setTimeout(toastStore.dismissToast, DURATIONS_MS[toast.kind])
    return () => clearTimeout(timeout)
  }, [toast, toastStore])

  return toast && (
    <Animated.View entering={FadeInDown.duration(180)} style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <Row style={styles.content}>
        <Icon icon={toast.kind === 'error' ? CircleAlert : CircleCheck} color="toastAccent" />
        <Text role="status" variant="bodySmall" weight="medium" color="onToast" style={styles.message}>{toast.message}</Text>
      </Row>
      {toast.kind === 'undo' && (
        <Touchable onPress={logStore.undoTransaction} style={styles.undo}>
          <Text weight="semibold" color="toastAccent">Undo</Text>
        </Touchable>
      )}
    </Animated.View>
  )
}

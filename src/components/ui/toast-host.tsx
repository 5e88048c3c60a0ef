import { use, useEffect } from 'react'
import { AccessibilityInfo, StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'

import { useKeyboardHeight } from '@/hooks/use-keyboard-height'
import { useStores } from '@/hooks/use-stores'
import { SCREEN_GUTTER, spacing } from '@/theme/layout'

import { IsSheetOpenContext } from './sheet-context'
import { ToastView } from './toast-view'

import type { Toast } from '@/stores/toast-store'
import type { ReactNode } from 'react'

const DURATIONS_MS: Record<Toast['kind'], number> = { info: 4000, undo: 8000, error: 8000 }
// Clears the tab bar and a footer, so that a toast never covers the main action.
const BOTTOM_OFFSET = 148

const styles = StyleSheet.create({
  toast: { position: 'absolute', left: SCREEN_GUTTER, right: SCREEN_GUTTER, boxShadow: '0 6px 20px rgba(0, 0, 0, 0.22)' },
})

/** Announces and dismisses each toast. It shows above the footer, or at the top while the keyboard is open. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets()
  const isKeyboardOpen = useKeyboardHeight() > 0
  const isSheetOpen = use(IsSheetOpenContext)
  const { toastStore } = useStores()
  const toast = useStore(toastStore, state => state.toast)
  const position = isKeyboardOpen ? { top: insets.top + spacing.sm } : { bottom: insets.bottom + BOTTOM_OFFSET }

  useEffect(() => {
    if (!toast) {
      return undefined
    }
    AccessibilityInfo.announceForAccessibility(toast.message)
    const timeout = setTimeout(toastStore.dismissToast, DURATIONS_MS[toast.kind])
    return () => clearTimeout(timeout)
  }, [toast, toastStore])

  return toast && !isSheetOpen && <ToastView toast={toast} style={[styles.toast, position]} />
}

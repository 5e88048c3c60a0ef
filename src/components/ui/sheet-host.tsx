import { BottomSheet } from '@expo/ui/community/bottom-sheet'
import { useState } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useKeyboardHeight } from '@/hooks/use-keyboard-height'
import { useSheetPresentation } from '@/hooks/use-sheet-presentation'
import { createThemedStyles } from '@/hooks/use-theme'
import { CARD_GAP, radius, spacing } from '@/theme/layout'

import { FormScrollView } from './form-scroll-view'
import { IsSheetOpenContext, SheetContext } from './sheet-context'
import { SheetToast } from './sheet-toast'

import type { SheetEntries } from './sheet-context'
import type { ReactNode } from 'react'

interface SheetHostProps {
  /** Hides the open sheets without closing them. A native sheet would otherwise cover the lock screen. */
  isSuspended?: boolean
  children: ReactNode
}

const MAX_HEIGHT = 700
// The drag handle, which is 48 high on Android, and a strip of the backdrop.
const TOP_MARGIN = 72

const useStyles = createThemedStyles(colors => ({
  background: {
    padding: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: CARD_GAP, paddingHorizontal: spacing.xl, paddingTop: spacing.md, paddingBottom: spacing.xl },
  visible: { flexGrow: 0 },
  hidden: { display: 'none' },
}))

/** The native sheet avoids the keyboard and the safe areas, but clips content that is taller than the rest. */
function useMaxContentHeight(): number {
  const { height } = useWindowDimensions()
  const insets = useSafeAreaInsets()
  const keyboardHeight = useKeyboardHeight()
  return Math.min(height - insets.top - insets.bottom - keyboardHeight - TOP_MARGIN, MAX_HEIGHT)
}

/**
 * Presents every `Sheet` in one native bottom sheet that stays mounted. iOS refuses to present a
 * sheet while another is closing, so a sheet that follows or covers another only swaps the content.
 */
export function SheetHost({ isSuspended = false, children }: SheetHostProps): ReactNode {
  const styles = useStyles()
  const maxHeight = useMaxContentHeight()
  const [entries, setEntries] = useState<SheetEntries>(() => new Map())
  const [contentHeight, setContentHeight] = useState(0)
  const [topSheetId, topEntry] = (isSuspended ? undefined : [...entries].at(-1)) ?? []
  const isOpen = topEntry !== undefined
  const { sheetRef, handleClose } = useSheetPresentation(topSheetId, () => topEntry?.onClose())

  return (
    <SheetContext value={setEntries}>
      <IsSheetOpenContext value={isOpen}>{children}</IsSheetOpenContext>
      <BottomSheet
        ref={sheetRef}
        index={isOpen ? 0 : -1}
        enablePanDownToClose
        backgroundStyle={styles.background}
        onClose={handleClose}
      >
        {/* An emptied sheet keeps its height while it slides out. */}
        <View
          style={isOpen ? { maxHeight } : { height: contentHeight }}
          onLayout={event => setContentHeight(event.nativeEvent.layout.height)}
        >
          {isOpen && <SheetToast />}
          {[...entries].map(([id, entry]) => (
            <FormScrollView
              key={id}
              style={id === topSheetId ? styles.visible : styles.hidden}
              contentContainerStyle={styles.content}
            >
              {entry.content}
            </FormScrollView>
          ))}
        </View>
      </BottomSheet>
    </SheetContext>
  )
}

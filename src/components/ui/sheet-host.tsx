import { BottomSheet } from '@expo/ui/community/bottom-sheet'
import { useRef, useState } from 'react'
import { ScrollView, useWindowDimensions, View } from 'react-native'

import { createThemedStyles } from '@/hooks/use-theme'
import { CARD_GAP, radius, spacing } from '@/theme/layout'

import { SheetContext } from './sheet-context'

import type { SheetEntries } from './sheet-context'
import type { BottomSheetMethods } from '@expo/ui/community/bottom-sheet'
import type { ReactNode } from 'react'

interface SheetHostProps {
  /** Hides the open sheets without closing them. A native sheet would otherwise cover the lock screen. */
  isSuspended?: boolean
  children: ReactNode
}

const MAX_HEIGHT = 700
const MAX_HEIGHT_RATIO = 0.86

const useStyles = createThemedStyles(colors => ({
  background: {
    padding: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: CARD_GAP, paddingHorizontal: spacing.xl, paddingTop: spacing.md, paddingBottom: spacing.xl },
  hidden: { display: 'none' },
}))

/**
 * Presents every `Sheet` in one native bottom sheet that stays mounted. iOS refuses to present a
 * sheet while another is closing, so a sheet that follows or covers another only swaps the content.
 */
export function SheetHost({ isSuspended = false, children }: SheetHostProps): ReactNode {
  const styles = useStyles()
  const maxHeight = Math.min(useWindowDimensions().height * MAX_HEIGHT_RATIO, MAX_HEIGHT)
  const sheetRef = useRef<BottomSheetMethods>(null)
  const [entries, setEntries] = useState<SheetEntries>(() => new Map())
  const [contentHeight, setContentHeight] = useState(0)
  const topEntry = isSuspended ? undefined : [...entries.values()].at(-1)

  function handleClose(): void {
    topEntry?.onClose()
    if (topEntry && entries.size > 1) {
      sheetRef.current?.present()
    }
  }

  return (
    <SheetContext value={setEntries}>
      {children}
      <BottomSheet
        ref={sheetRef}
        index={topEntry ? 0 : -1}
        enablePanDownToClose
        backgroundStyle={styles.background}
        onClose={handleClose}
      >
        {[...entries].map(([id, entry]) => (
          <ScrollView
            key={id}
            keyboardShouldPersistTaps="handled"
            style={[{ maxHeight }, entry !== topEntry && styles.hidden]}
            contentContainerStyle={styles.content}
            onLayout={event => entry === topEntry && setContentHeight(event.nativeEvent.layout.height)}
          >
            {entry.content}
          </ScrollView>
        ))}
        {/* Keeps the height while the emptied sheet slides out. */}
        {!topEntry && <View style={{ height: contentHeight }} />}
      </BottomSheet>
    </SheetContext>
  )
}

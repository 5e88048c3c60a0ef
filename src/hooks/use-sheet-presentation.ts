import { useEffectEvent, useLayoutEffect, useRef } from 'react'

import type { BottomSheetMethods } from '@expo/ui/community/bottom-sheet'
import type { RefObject } from 'react'

interface SheetPresentation {
  sheetRef: RefObject<BottomSheetMethods | null>
  handleClose: () => void
}

/**
 * Keeps the native sheet presented while `topSheetId` is defined, and calls `onDismiss` when the user
 * closes it. `BottomSheet` calls `onClose` also for a close that the app requested, on iOS only after
 * the animation, when the next sheet can already be open.
 */
export function useSheetPresentation(topSheetId: string | undefined, onDismiss: () => void): SheetPresentation {
  const sheetRef = useRef<BottomSheetMethods>(null)
  const stateRef = useRef<'closed' | 'open' | 'closing'>('closed')

  function presentSheet(): void {
    stateRef.current = 'open'
    sheetRef.current?.present()
  }

  function handleClose(): void {
    const wasRequested = stateRef.current === 'closing'
    stateRef.current = 'closed'
    if (!wasRequested) {
      onDismiss()
    }
    else if (topSheetId !== undefined) {
      presentSheet()
    }
  }

  // Android ignores `present` until a dismissal has rendered, so the sheet below is presented from an effect.
  const syncPresentation = useEffectEvent(() => {
    if (topSheetId !== undefined && stateRef.current === 'closed') {
      presentSheet()
    }
    if (topSheetId === undefined && stateRef.current === 'open') {
      stateRef.current = 'closing'
    }
  })
  useLayoutEffect(() => syncPresentation(), [topSheetId])

  return { sheetRef, handleClose }
}

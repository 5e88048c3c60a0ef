import PencilOff from 'lucide-react-native/icons/pencil-off'

import { closeScreen } from '@/hooks/navigation'

import { ConfirmSheet } from './confirm-sheet'

import type { ReactNode } from 'react'

interface DiscardChangesSheetProps {
  onDiscard: () => void
  onClose: () => void
}

/** Asks before a form with a draft is closed, then discards the draft and closes the screen. */
export function DiscardChangesSheet({ onDiscard, onClose }: DiscardChangesSheetProps): ReactNode {
  function handleConfirm(): void {
    onDiscard()
    closeScreen()
  }

  return (
    <ConfirmSheet
      icon={PencilOff}
      tone="danger"
      title="Discard changes?"
      message="What you entered isn’t saved yet."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  )
}

import { Button } from './button'
import { Sheet } from './sheet'

import type { SheetProps } from './sheet'
import type { ReactNode } from 'react'

interface ConfirmSheetProps extends SheetProps {
  confirmLabel: string
  cancelLabel?: string
  onConfirm: () => void
}

/** Asks before an action. The `danger` tone marks the action as destructive. */
export function ConfirmSheet(props: ConfirmSheetProps): ReactNode {
  const { confirmLabel, cancelLabel = 'Cancel', onConfirm, children, ...sheetProps } = props

  function handleConfirm(): void {
    sheetProps.onClose()
    onConfirm()
  }

  return (
    <Sheet {...sheetProps}>
      {children}
      <Button label={confirmLabel} variant={sheetProps.tone === 'danger' ? 'danger' : 'primary'} onPress={handleConfirm} />
      <Button label={cancelLabel} variant="secondary" onPress={sheetProps.onClose} />
    </Sheet>
  )
}

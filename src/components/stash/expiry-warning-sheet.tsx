import TriangleAlert from 'lucide-react-native/icons/triangle-alert'

import { ConfirmSheet } from '@/components/ui/confirm-sheet'

import type { SheetProps } from '@/components/ui/sheet'
import type { ExpiryWarning } from '@/domain/stash/edit-bag'
import type { ReactNode } from 'react'

interface ExpiryWarningSheetProps {
  warning: ExpiryWarning
  confirmLabel: string
  onConfirm: () => void
  onClose: () => void
}

const WARNINGS: Record<ExpiryWarning, Pick<SheetProps, 'tone' | 'title' | 'message'>> = {
  expires_immediately: {
    tone: 'danger',
    title: 'This milk will count as expired',
    message: 'From pumping, milk keeps 4 days in the fridge, 6 months in a freezer and 12 in a deep freezer. Once thawed, it keeps 24 hours.',
  },
  expiry_extended: {
    tone: 'warning',
    title: 'Is the later date right?',
    message: 'A later pump time gives this milk a later use-by date. Check it against what is written on the bag.',
  },
}

export function ExpiryWarningSheet({ warning, ...confirmProps }: ExpiryWarningSheetProps): ReactNode {
  return <ConfirmSheet {...WARNINGS[warning]} {...confirmProps} icon={TriangleAlert} cancelLabel="Go back" />
}

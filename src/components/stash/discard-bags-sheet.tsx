import Trash from 'lucide-react-native/icons/trash'

import { ConfirmSheet } from '@/components/ui/confirm-sheet'
import { sumRemainingMl } from '@/domain/stash/stash-totals'
import { useDiscardBags } from '@/hooks/use-discard-bags'
import { useFormatter } from '@/hooks/use-formatter'

import type { Bag } from '@/domain/records/bag'
import type { ReactNode } from 'react'

interface DiscardBagsSheetProps {
  bags: readonly Bag[]
  onDone: () => void
  onClose: () => void
}

export function DiscardBagsSheet({ bags, onDone, onClose }: DiscardBagsSheetProps): ReactNode {
  const { formatCount, formatVolume } = useFormatter()
  const discardBags = useDiscardBags(onDone)
  const actionText = `Discard ${formatCount(bags.length, 'bag')}`

  return (
    <ConfirmSheet
      icon={Trash}
      tone="danger"
      title={`${actionText}?`}
      message={`This takes ${formatVolume(sumRemainingMl(bags))} off your list. Your pumping history stays as it is.`}
      confirmLabel={actionText}
      onConfirm={() => discardBags(bags)}
      onClose={onClose}
    />
  )
}

import Sparkles from 'lucide-react-native/icons/sparkles'

import { Button } from '@/components/ui/button'
import { Sheet } from '@/components/ui/sheet'
import { FREE_BAG_LIMIT } from '@/domain/limits'
import { openUpgradePrompt } from '@/hooks/navigation'

import type { ReactNode } from 'react'

interface BagLimitSheetProps {
  onSaveWithoutBags: () => void
  onClose: () => void
}

export function BagLimitSheet({ onSaveWithoutBags, onClose }: BagLimitSheetProps): ReactNode {
  function handleUpgrade(): void {
    onClose()
    openUpgradePrompt('bags')
  }

  return (
    <Sheet
      icon={Sparkles}
      tone="accent"
      title="Your stash is full"
      message={`The free version holds ${FREE_BAG_LIMIT} bags. You can still save this pump: it counts in your totals, but not in your stash.`}
      onClose={onClose}
    >
      <Button label="See Premium" onPress={handleUpgrade} />
      <Button variant="secondary" label="Save without adding bags" onPress={onSaveWithoutBags} />
    </Sheet>
  )
}

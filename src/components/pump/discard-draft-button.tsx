import Trash from 'lucide-react-native/icons/trash'

import { IconButton } from '@/components/ui/icon-button'
import { closeScreen } from '@/hooks/navigation'
import { useStores } from '@/hooks/use-stores'

import type { ReactNode } from 'react'

export function DiscardDraftButton(): ReactNode {
  const { pumpActions, toastStore } = useStores()

  function handleDiscard(): void {
    if (pumpActions.discardDraft().ok) {
      toastStore.showUndoToast('Pump discarded')
      closeScreen()
    }
  }

  return <IconButton icon={Trash} label="Discard pump" onPress={handleDiscard} />
}

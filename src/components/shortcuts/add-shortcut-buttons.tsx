import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'

import { Button } from '@/components/ui/button'
import { useServices } from '@/hooks/use-services'
import { useStores } from '@/hooks/use-stores'

import type { ReactNode } from 'react'

const TILE_MESSAGES = {
  added: 'Tile added to Quick Settings',
  already_added: 'The tile is already in Quick Settings',
  // After a few refusals Android declines without showing its dialog.
  declined: 'Tile not added. You can still add it with the steps.',
}

export function AddWidgetButton(): ReactNode {
  const { shortcuts } = useServices()
  const { toastStore } = useStores()

  async function handlePress(): Promise<void> {
    const isDialogShown = await shortcuts.requestWidget().catch(() => false)
    if (isDialogShown) {
      toastStore.showToast('Confirm to add it to your home screen')
    }
    else {
      toastStore.showErrorToast('Couldn’t add the widget from here. Follow the steps instead.')
    }
  }

  return <Button size="large" icon={Plus} label="Add widget" onPress={handlePress} />
}

export function AddTileButton(): ReactNode {
  const { shortcuts } = useServices()
  const { toastStore } = useStores()
  const [isRequestPending, setIsRequestPending] = useState(false)

  async function handlePress(): Promise<void> {
    setIsRequestPending(true)
    const result = await shortcuts.requestTile().catch(() => 'failed' as const)
    setIsRequestPending(false)
    if (result === 'failed') {
      toastStore.showErrorToast('Couldn’t add the tile from here. Follow the steps instead.')
    }
    else {
      toastStore.showToast(TILE_MESSAGES[result])
    }
  }

  return <Button size="large" icon={Plus} label="Add tile" isLoading={isRequestPending} onPress={handlePress} />
}

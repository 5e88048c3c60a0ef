import { router } from 'expo-router'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'

import { Button } from '@/components/ui/button'
import { Sheet } from '@/components/ui/sheet'
import { useFormatter } from '@/hooks/use-formatter'

import type { ReactNode } from 'react'

interface NewPitcherSheetProps {
  volumeMl: number
  onDiscard: () => void
  onClose: () => void
}

export function NewPitcherSheet({ volumeMl, onDiscard, onClose }: NewPitcherSheetProps): ReactNode {
  const volumeText = useFormatter().formatVolume(volumeMl)

  function handleBag(): void {
    onClose()
    router.navigate('/portion?intent=empty')
  }

  return (
    <Sheet
      icon={RefreshCw}
      tone="fridge"
      title="Start a new pitcher"
      message="Empty this one first, so that older milk doesn’t shorten how long your next pumps keep."
      onClose={onClose}
    >
      <Button label={`Bag ${volumeText}`} onPress={handleBag} />
      <Button variant="danger" label={`Discard ${volumeText}`} onPress={onDiscard} />
      <Button variant="text" label="Cancel" onPress={onClose} />
    </Sheet>
  )
}

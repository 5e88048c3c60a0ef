import FolderOpen from 'lucide-react-native/icons/folder-open'
import { useStore } from 'zustand'

import { Button } from '@/components/ui/button'
import { useStores } from '@/hooks/use-stores'

import type { ReactNode } from 'react'

export function ChooseFileButton({ label }: { label: string }): ReactNode {
  const { importStore } = useStores()
  const isPicking = useStore(importStore, state => state.step.name === 'picking')
  return (
    <Button size="large" icon={FolderOpen} label={label} isLoading={isPicking} onPress={() => void importStore.pickImportFile()} />
  )
}

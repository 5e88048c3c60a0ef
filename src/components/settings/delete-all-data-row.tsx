import { router } from 'expo-router'
import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'

import { Button } from '@/components/ui/button'
import { ConfirmSheet } from '@/components/ui/confirm-sheet'
import { ListRow } from '@/components/ui/list-row'
import { useStores } from '@/hooks/use-stores'
import { deleteAllData } from '@/stores/delete-all-data'

import type { ReactNode } from 'react'

const CONFIRMATION_MESSAGE = 'This erases every pump, feed, bag, setting and automatic backup on this phone, and stops partner '
  + 'sharing. It can’t be undone. A Premium purchase stays yours.'

export function DeleteAllDataRow(): ReactNode {
  const stores = useStores()
  const [isConfirming, setIsConfirming] = useState(false)

  async function handleConfirm(): Promise<void> {
    const result = await deleteAllData(stores)
    if (result.ok) {
      stores.toastStore.showToast('All data deleted')
    }
    else {
      stores.toastStore.showErrorToast('Not everything could be deleted. Restart the app, then try again.')
    }
  }

  function handleBackUp(): void {
    setIsConfirming(false)
    router.navigate('/backup')
  }

  return (
    <>
      <ListRow icon={Trash} tone="danger" title="Delete all data" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          icon={Trash}
          tone="danger"
          title="Delete all data?"
          message={CONFIRMATION_MESSAGE}
          confirmLabel="Delete everything"
          onConfirm={() => void handleConfirm()}
          onClose={() => setIsConfirming(false)}
        >
          <Button variant="text" label="Make a backup first" onPress={handleBackUp} />
        </ConfirmSheet>
      )}
    </>
  )
}

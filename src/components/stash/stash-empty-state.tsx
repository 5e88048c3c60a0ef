import { router } from 'expo-router'
import Plus from 'lucide-react-native/icons/plus'

import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { useAddBag } from '@/hooks/use-add-bag'

import { LOCATIONS } from './locations'

import type { StashView } from '@/hooks/use-stash-view'
import type { ReactNode } from 'react'

export function StashEmptyState({ view: { tab, isStashEmpty } }: { view: StashView }): ReactNode {
  const addBag = useAddBag()

  if (tab === 'expired') {
    return (
      <EmptyState container="bag" tone="neutral" title="Nothing has expired" message="Milk that passes its storage limit moves here, and no longer counts in your stash.">
        <Button variant="secondary" label="Storage guide" onPress={() => router.navigate('/storage-guide')} />
      </EmptyState>
    )
  }
  return (
    <EmptyState
      container="bag"
      tone={LOCATIONS[tab].tone}
      title={isStashEmpty ? 'No bags yet — add one after a session' : `No bags in the ${LOCATIONS[tab].label.toLowerCase()}`}
      message="Already have milk stored? Add it with the date you pumped it."
    >
      <Button variant={isStashEmpty ? 'primary' : 'secondary'} icon={Plus} label="Add Bag" onPress={addBag} />
    </EmptyState>
  )
}

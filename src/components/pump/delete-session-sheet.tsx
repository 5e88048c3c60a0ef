import Trash from 'lucide-react-native/icons/trash'

import { Button } from '@/components/ui/button'
import { Sheet } from '@/components/ui/sheet'

import type { SessionMilk } from '@/domain/pump/session-milk'
import type { ReactNode } from 'react'

interface DeleteSessionSheetProps {
  milk: SessionMilk
  onDelete: (removesMilk: boolean) => void
  onClose: () => void
}

export function DeleteSessionSheet({ milk, onDelete, onClose }: DeleteSessionSheetProps): ReactNode {
  const noun = milk.kind === 'fresh' ? 'feed' : 'milk'
  const message = milk.kind === 'fresh'
    ? 'This pump also logged a feed. Should that go too?'
    : `Its milk is still in your ${milk.kind === 'pitcher' ? 'pitcher' : 'stash'}. Should that go too?`

  return (
    <Sheet icon={Trash} tone="danger" title="Delete this pump?" message={message} onClose={onClose}>
      <Button variant="danger" label={`Delete pump and ${noun}`} onPress={() => onDelete(true)} />
      <Button variant="secondary" label={`Delete pump, keep ${noun}`} onPress={() => onDelete(false)} />
      <Button variant="text" label="Cancel" onPress={onClose} />
    </Sheet>
  )
}

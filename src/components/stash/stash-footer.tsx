import { router } from 'expo-router'
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import Backpack from 'lucide-react-native/icons/backpack'
import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'

import { Button } from '@/components/ui/button'
import { Row } from '@/components/ui/row'

import { DiscardBagsSheet } from './discard-bags-sheet'
import { MoveSheet } from './move-sheet'

import type { StashView } from '@/hooks/use-stash-view'
import type { ReactNode } from 'react'

type BulkAction = 'move' | 'discard'

function FooterButtons({ view, onAction }: { view: StashView, onAction: (action: BulkAction) => void }): ReactNode {
  if (view.selection) {
    const isDisabled = view.selection.selectedBags.length === 0
    return (
      <Row gap="sm">
        <Button variant="danger" icon={Trash} label="Discard" grow={1} isDisabled={isDisabled} onPress={() => onAction('discard')} />
        <Button icon={ArrowLeftRight} label="Move" grow={1} isDisabled={isDisabled} onPress={() => onAction('move')} />
      </Row>
    )
  }
  return view.tab === 'expired' && view.bags.length > 0
    ? <Button variant="danger" icon={Trash} label="Discard expired bags" onPress={() => onAction('discard')} />
    : <Button icon={Backpack} label="Pack for daycare" onPress={() => router.navigate('/daycare')} />
}

export function StashFooter({ view }: { view: StashView }): ReactNode {
  const [action, setAction] = useState<BulkAction | null>(null)
  const bags = view.selection?.selectedBags ?? view.bags

  function handleDone(): void {
    setAction(null)
    view.endSelection()
  }

  return (
    <>
      <FooterButtons view={view} onAction={setAction} />
      {action === 'move' && <MoveSheet bags={bags} onDone={handleDone} onClose={() => setAction(null)} />}
      {action === 'discard' && <DiscardBagsSheet bags={bags} onDone={handleDone} onClose={() => setAction(null)} />}
    </>
  )
}

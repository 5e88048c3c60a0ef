import { router } from 'expo-router'
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import Backpack from 'lucide-react-native/icons/backpack'
import Trash from 'lucide-react-native/icons/trash'

import { Button } from '@/components/ui/button'
import { Row } from '@/components/ui/row'

import type { StashView } from '@/hooks/use-stash-view'
import type { ReactNode } from 'react'

export function StashFooter({ view: { tab, bags, selection, openSheet } }: { view: StashView }): ReactNode {
  if (selection) {
    const { selectedBags } = selection
    const buttonProps = { grow: 1, isDisabled: selectedBags.length === 0 }
    return (
      <Row gap="sm">
        <Button {...buttonProps} variant="danger" icon={Trash} label="Discard" onPress={() => openSheet('discard', selectedBags)} />
        <Button {...buttonProps} icon={ArrowLeftRight} label="Move" onPress={() => openSheet('move', selectedBags)} />
      </Row>
    )
  }
  return tab === 'expired' && bags.length > 0
    ? <Button variant="danger" icon={Trash} label="Discard expired bags" onPress={() => openSheet('discard', bags)} />
    : <Button icon={Backpack} label="Pack for daycare" onPress={() => router.navigate('/daycare')} />
}

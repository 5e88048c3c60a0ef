import Plus from 'lucide-react-native/icons/plus'

import { StashFooter } from '@/components/stash/stash-footer'
import { StashList } from '@/components/stash/stash-list'
import { StashSheet } from '@/components/stash/stash-sheet'
import { IconButton } from '@/components/ui/icon-button'
import { Screen } from '@/components/ui/screen'
import { useAddBag } from '@/hooks/use-add-bag'
import { useStashView } from '@/hooks/use-stash-view'

import type { ScreenHeaderProps } from '@/components/ui/screen-header'
import type { ReactNode } from 'react'

export default function StashRoute(): ReactNode {
  const view = useStashView()
  const addBag = useAddBag()
  const headerProps: ScreenHeaderProps = view.selection
    ? { title: `${view.selection.selectedBags.length} selected`, navigation: 'close', onNavigate: view.endSelection }
    : { title: 'Stash', actions: <IconButton icon={Plus} label="Add Bag" onPress={addBag} /> }

  return (
    <Screen {...headerProps} isTab hasList footer={!view.isStashEmpty && <StashFooter view={view} />}>
      <StashList view={view} />
      <StashSheet view={view} />
    </Screen>
  )
}

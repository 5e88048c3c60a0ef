import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'

import { BagSheet } from '@/components/stash/bag-sheet'
import { StashEmptyState } from '@/components/stash/stash-empty-state'
import { StashFooter } from '@/components/stash/stash-footer'
import { StashHeader } from '@/components/stash/stash-header'
import { StashList } from '@/components/stash/stash-list'
import { IconButton } from '@/components/ui/icon-button'
import { Screen } from '@/components/ui/screen'
import { countContainers } from '@/domain/stash/stash-list'
import { useAddBag } from '@/hooks/use-add-bag'
import { useLog } from '@/hooks/use-log'
import { useStashView } from '@/hooks/use-stash-view'

import type { ScreenHeaderProps } from '@/components/ui/screen-header'
import type { ReactNode } from 'react'

export default function StashRoute(): ReactNode {
  const view = useStashView()
  const addBag = useAddBag()
  const [openBagId, setOpenBagId] = useState<string | null>(null)
  const openBag = useLog(log => log.bags.find(bag => bag.id === openBagId))
  const hasList = countContainers(view) > 0
  const headerProps: ScreenHeaderProps = view.selection
    ? { title: `${view.selection.selectedBags.length} selected`, navigation: 'close', onNavigate: view.endSelection }
    : { title: 'Stash', actions: <IconButton icon={Plus} label="Add Bag" onPress={addBag} /> }

  return (
    <Screen {...headerProps} isTab hasList={hasList} footer={!view.isStashEmpty && <StashFooter view={view} />}>
      {hasList && <StashList view={view} onOpenBag={setOpenBagId} />}
      {!hasList && (
        <>
          <StashHeader view={view} />
          <StashEmptyState view={view} />
        </>
      )}
      {openBag && <BagSheet bag={openBag} onClose={() => setOpenBagId(null)} />}
    </Screen>
  )
}

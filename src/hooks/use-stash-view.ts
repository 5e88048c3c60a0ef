import { router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'

import { countContainers, findInitialTab, getTabContent, stashTabSchema } from '@/domain/stash/stash-list'

import { useBackPress } from './use-back-press'
import { useBagSelection } from './use-bag-selection'
import { useNowMs } from './use-clock'
import { useLog } from './use-log'

import type { BagSelection } from './use-bag-selection'
import type { Bag } from '@/domain/records/bag'
import type { StashTab, TabContent } from '@/domain/stash/stash-list'

export interface StashView extends TabContent {
  tab: StashTab
  /** True if no tab holds anything. */
  isStashEmpty: boolean
  expiredContent: TabContent
  /** Null outside selection mode. */
  selection: BagSelection | null
  showTab: (tab: StashTab) => void
  startSelection: (selectedBags: readonly Bag[]) => void
  endSelection: () => void
}

/** The Stash screen's current tab, its content and its selection. The tab is a route parameter, so that a link can set it. */
export function useStashView(): StashView {
  const bags = useLog(log => log.bags)
  const pitcher = useLog(log => log.pitcher)
  const nowMs = useNowMs()
  const stash = { bags, pitcher }
  const params = useLocalSearchParams()
  const [initialTab] = useState(() => findInitialTab(stash, nowMs))
  const tab = stashTabSchema.safeParse(params.tab).data ?? initialTab
  const [isSelecting, setIsSelecting] = useState(false)
  const content = getTabContent(stash, tab, nowMs)
  const selection = useBagSelection(content.bags, () => false)

  function startSelection(selectedBags: readonly Bag[]): void {
    selection.toggleBags(selectedBags)
    setIsSelecting(true)
  }

  function endSelection(): void {
    selection.resetSelection()
    setIsSelecting(false)
  }

  function showTab(nextTab: StashTab): void {
    endSelection()
    router.setParams({ tab: nextTab })
  }

  useBackPress(isSelecting, endSelection)

  return {
    ...content,
    tab,
    isStashEmpty: countContainers(stash) === 0,
    expiredContent: getTabContent(stash, 'expired', nowMs),
    selection: isSelecting ? selection : null,
    showTab,
    startSelection,
    endSelection,
  }
}

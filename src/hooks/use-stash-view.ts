import { router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'

import { countContainers, findInitialTab, getTabContent, stashTabSchema } from '@/domain/stash/stash-list'

import { useBagSelection } from './use-bag-selection'
import { useNowMs } from './use-clock'
import { useLog } from './use-log'

import type { BagSelection } from './use-bag-selection'
import type { Bag } from '@/domain/records/bag'
import type { StashTab, TabContent } from '@/domain/stash/stash-list'

type StashSheetName = 'bag' | 'move' | 'discard'

export interface StashView extends TabContent {
  tab: StashTab
  /** True if no tab holds anything. */
  isStashEmpty: boolean
  expiredContent: TabContent
  /** Null outside selection mode. */
  selection: BagSelection | null
  sheetName: StashSheetName | null
  /** The bags that the open sheet acts on. */
  sheetBags: Bag[]
  showTab: (tab: StashTab) => void
  startSelection: (selectedBags: readonly Bag[]) => void
  endSelection: () => void
  openSheet: (name: StashSheetName, sheetBags: readonly Bag[]) => void
  closeSheet: () => void
}

/** The tab is a route parameter, so that a link can set it. Its default is the first non-null `initialTab`. */
function useStashTab(initialTab: StashTab | null): StashTab {
  const params = useLocalSearchParams()
  const [defaultTab, setDefaultTab] = useState(initialTab)
  if (defaultTab === null && initialTab !== null) {
    setDefaultTab(initialTab)
  }
  return stashTabSchema.safeParse(params.tab).data ?? defaultTab ?? 'fridge'
}

/** The Stash screen's current tab, its content, its selection and its open sheet. */
export function useStashView(): StashView {
  const bags = useLog(log => log.bags)
  const pitcher = useLog(log => log.pitcher)
  const nowMs = useNowMs()
  const stash = { bags, pitcher }
  const isStashEmpty = countContainers(stash) === 0
  const tab = useStashTab(isStashEmpty ? null : findInitialTab(stash, nowMs))
  const [isSelecting, setIsSelecting] = useState(false)
  const [sheet, setSheet] = useState<{ name: StashSheetName, bagIds: ReadonlySet<string> } | null>(null)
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

  return {
    ...content,
    tab,
    isStashEmpty,
    expiredContent: getTabContent(stash, 'expired', nowMs),
    selection: isSelecting ? selection : null,
    sheetName: sheet?.name ?? null,
    sheetBags: sheet ? bags.filter(bag => sheet.bagIds.has(bag.id)) : [],
    showTab,
    startSelection,
    endSelection,
    openSheet: (name, sheetBags) => setSheet({ name, bagIds: new Set(sheetBags.map(bag => bag.id)) }),
    closeSheet: () => setSheet(null),
  }
}

import { useState } from 'react'

import { getDefaultTargetMl, prioritizeBags, proposeBagIds, summarizePacking } from '@/domain/daycare/proposal'
import { findSkippedExpiringBag, listBagsInDrawOrder } from '@/domain/feeds/draw-order'
import { resolveDailyVolume } from '@/domain/stash/daily-need'

import { useBagSelection } from './use-bag-selection'
import { useNowMs } from './use-clock'
import { useLog } from './use-log'
import { useStashSummary } from './use-stash-summary'

import type { BagSelection } from './use-bag-selection'
import type { PackRequest } from '@/domain/daycare/pack-bags'
import type { PackingSummary } from '@/domain/daycare/proposal'
import type { Bag } from '@/domain/records/bag'
import type { VolumeDraft } from '@/domain/volume-draft'

export interface DaycareProposal {
  /** The bags that can be packed, in draw order. */
  bags: Bag[]
  selection: BagSelection
  summary: PackingSummary
  skippedExpiringBag: Bag | null
  target: VolumeDraft
  isTargetValid: boolean
  request: PackRequest
  setTarget: (target: VolumeDraft) => void
  setStaysFrozen: (staysFrozen: boolean) => void
  /** Selects a skipped bag ahead of the others, so that the proposal drops the bags that it no longer needs. */
  packBagFirst: (bag: Bag) => void
}

export function useDaycareProposal(): DaycareProposal {
  const allBags = useLog(log => log.bags)
  const settings = useLog(log => log.settings)
  const nowMs = useNowMs()
  const { dailyNeed } = useStashSummary()
  const [editedTarget, setEditedTarget] = useState<VolumeDraft | null>(null)
  const [staysFrozen, setStaysFrozen] = useState(false)
  const [priorityBagIds, setPriorityBagIds] = useState<string[]>([])

  const target = editedTarget ?? getDefaultTargetMl(settings, dailyNeed)
  const targetResult = resolveDailyVolume(target)
  const targetMl = targetResult.ok ? targetResult.value ?? 0 : 0
  const bags = prioritizeBags(listBagsInDrawOrder(allBags, nowMs, settings.isFridgeFirst), priorityBagIds)
  const proposedBagIds = proposeBagIds(bags, targetMl, settings.unit)
  const selection = useBagSelection(bags, bag => proposedBagIds.has(bag.id))
  const bagIds = selection.selectedBags.map(bag => bag.id)

  function packBagFirst(bag: Bag): void {
    setPriorityBagIds([...priorityBagIds, bag.id])
    selection.toggleBags([bag])
  }

  return {
    bags,
    selection,
    summary: summarizePacking(selection.selectedBags, { targetMl, staysFrozen, unit: settings.unit }, nowMs),
    skippedExpiringBag: findSkippedExpiringBag(bags, bagIds, nowMs),
    target,
    isTargetValid: targetResult.ok,
    request: { bagIds, staysFrozen, targetMl: editedTarget !== null && targetMl > 0 ? targetMl : undefined },
    setTarget: setEditedTarget,
    setStaysFrozen,
    packBagFirst,
  }
}

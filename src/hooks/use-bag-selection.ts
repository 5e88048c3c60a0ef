import { useState } from 'react'

import type { Bag } from '@/domain/records/bag'

export interface BagSelection {
  selectedBags: Bag[]
  isSelected: (bag: Bag) => boolean
  /** Deselects the bags if all of them are selected, and selects them otherwise. */
  toggleBags: (bags: readonly Bag[]) => void
  resetSelection: () => void
}

/** Tracks the user's choices among `bags`. A bag without a choice follows `isSelectedByDefault`. */
export function useBagSelection(bags: readonly Bag[], isSelectedByDefault: (bag: Bag) => boolean): BagSelection {
  const [choicesByBagId, setChoicesByBagId] = useState<ReadonlyMap<string, boolean>>(() => new Map())

  function isSelected(bag: Bag): boolean {
    return choicesByBagId.get(bag.id) ?? isSelectedByDefault(bag)
  }

  function toggleBags(toggledBags: readonly Bag[]): void {
    const nextChoice = !toggledBags.every(isSelected)
    setChoicesByBagId(new Map([...choicesByBagId, ...toggledBags.map(bag => [bag.id, nextChoice] as const)]))
  }

  return { selectedBags: bags.filter(isSelected), isSelected, toggleBags, resetSelection: () => setChoicesByBagId(new Map()) }
}

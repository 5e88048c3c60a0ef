import { useState } from 'react'

import { DailyNeedSheet } from '@/components/stash/daily-need-sheet'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { useAddBag } from '@/hooks/use-add-bag'

import type { ReactNode } from 'react'

/** Asks for what the forecast lacks: the daily need, or else milk. */
export function ForecastEmptyState({ hasDailyNeed }: { hasDailyNeed: boolean }): ReactNode {
  const openAddBag = useAddBag()
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  if (hasDailyNeed) {
    return (
      <EmptyState container="bag" tone="freezer" title="No milk to forecast yet" message="Once there’s milk in your stash, you’ll see the date it lasts until.">
        <Button label="Add Bag" onPress={openAddBag} />
      </EmptyState>
    )
  }
  return (
    <EmptyState container="bottle" title="How much does your baby drink?" message="With a daily need, you’ll see the date your stash lasts until, and which bags would expire first.">
      <Button label="Set daily need" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <DailyNeedSheet onClose={() => setIsSheetOpen(false)} />}
    </EmptyState>
  )
}

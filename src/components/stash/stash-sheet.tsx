import { BagSheet } from './bag-sheet'
import { DiscardBagsSheet } from './discard-bags-sheet'
import { MoveSheet } from './move-sheet'

import type { StashView } from '@/hooks/use-stash-view'
import type { ReactNode } from 'react'

export function StashSheet({ view: { sheetName, sheetBags, closeSheet, endSelection } }: { view: StashView }): ReactNode {
  function handleDone(): void {
    closeSheet()
    endSelection()
  }

  switch (sheetName) {
    case 'bag':
      return sheetBags[0] && <BagSheet bag={sheetBags[0]} onClose={closeSheet} />
    case 'move':
      return <MoveSheet bags={sheetBags} onDone={handleDone} onClose={closeSheet} />
    case 'discard':
      return <DiscardBagsSheet bags={sheetBags} onDone={handleDone} onClose={closeSheet} />
    case null:
      return null
  }
}

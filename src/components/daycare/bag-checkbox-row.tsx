import { BagRow } from '@/components/stash/bag-row'

import type { Bag } from '@/domain/records/bag'
import type { BagSelection } from '@/hooks/use-bag-selection'
import type { ReactNode } from 'react'

export function BagCheckboxRow({ bag, selection }: { bag: Bag, selection: BagSelection }): ReactNode {
  return (
    <BagRow
      bag={bag}
      showsLocation
      showsPackedBadge={false}
      selection={{ role: 'checkbox', isChecked: selection.isSelected(bag) }}
      onPress={() => selection.toggleBags([bag])}
    />
  )
}

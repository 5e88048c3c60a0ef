import Backpack from 'lucide-react-native/icons/backpack'
import { useState } from 'react'

import { describeBagTotals } from '@/components/stash/bag-messages'
import { FedControls } from '@/components/stash/fed-controls'
import { Banner } from '@/components/ui/banner'
import { ListGroup } from '@/components/ui/list-group'
import { Sheet } from '@/components/ui/sheet'
import { listPackedBags } from '@/domain/daycare/pack-bags'
import { useBagSelection } from '@/hooks/use-bag-selection'
import { useFormatter } from '@/hooks/use-formatter'
import { useLog } from '@/hooks/use-log'

import { BagCheckboxRow } from './bag-checkbox-row'
import { UnpackButton } from './unpack-button'

import type { Bag } from '@/domain/records/bag'
import type { ReactNode } from 'react'

function PackedSheet({ bags, onClose }: { bags: readonly Bag[], onClose: () => void }): ReactNode {
  const formatter = useFormatter()
  const selection = useBagSelection(bags, () => true)
  const { selectedBags } = selection

  return (
    <Sheet title="Packed for daycare" message={`${describeBagTotals(selectedBags, formatter)} selected`} onClose={onClose}>
      <ListGroup>{bags.map(bag => <BagCheckboxRow key={bag.id} bag={bag} selection={selection} />)}</ListGroup>
      <FedControls bags={selectedBags} onDone={onClose}><UnpackButton bags={selectedBags} onDone={onClose} /></FedControls>
    </Sheet>
  )
}

/** Leads to "Fed" and "Unpack" for the packed bags. Renders nothing if there are none. */
export function PackedBanner(): ReactNode {
  const { formatCount } = useFormatter()
  const packedBags = listPackedBags(useLog(log => log.bags))
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  return packedBags.length > 0 && (
    <>
      <Banner
        icon={Backpack}
        tone="accent"
        message={`${formatCount(packedBags.length, 'bag')} packed`}
        action={{ label: 'Review', onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && <PackedSheet bags={packedBags} onClose={() => setIsSheetOpen(false)} />}
    </>
  )
}

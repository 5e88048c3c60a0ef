import { useState } from 'react'

import { BagRow } from '@/components/stash/bag-row'
import { LOCATION_OPTIONS } from '@/components/stash/locations'
import { Button } from '@/components/ui/button'
import { ListGroup } from '@/components/ui/list-group'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { Sheet } from '@/components/ui/sheet'

import type { Bag } from '@/domain/records/bag'
import type { ReactNode } from 'react'

interface BagPickerSheetProps {
  /** Oldest first. */
  bags: readonly Bag[]
  selectedBagId: string | null
  onSelect: (bagId: string) => void
  onClose: () => void
}

// A sheet cannot host a virtualized list, so a large stash is shown in pages.
const PAGE_SIZE = 20

export function BagPickerSheet({ bags, selectedBagId, onSelect, onClose }: BagPickerSheetProps): ReactNode {
  const locationOptions = LOCATION_OPTIONS.filter(option => bags.some(bag => bag.location === option.value))
  const initialLocation = bags.find(bag => bag.id === selectedBagId)?.location ?? locationOptions[0]?.value ?? null
  const [location, setLocation] = useState(initialLocation)
  const [rowCount, setRowCount] = useState(PAGE_SIZE)
  const locationBags = bags.filter(bag => bag.location === location)

  function handleSelect(bagId: string): void {
    onClose()
    onSelect(bagId)
  }

  return (
    <Sheet title="Choose a bag" message={bags.length === 0 ? 'No bag is available at this time.' : undefined} onClose={onClose}>
      {locationOptions.length > 1 && (
        <SegmentedControl label="Location" options={locationOptions} value={location} onChange={setLocation} />
      )}
      {locationBags.length > 0 && (
        <ListGroup role="radiogroup" aria-label="Bag">
          {locationBags.slice(0, rowCount).map(bag => (
            <BagRow
              key={bag.id}
              bag={bag}
              showsLocation={locationOptions.length === 1}
              selection={{ role: 'radio', isChecked: bag.id === selectedBagId }}
              onPress={() => handleSelect(bag.id)}
            />
          ))}
        </ListGroup>
      )}
      {locationBags.length > rowCount && (
        <Button variant="secondary" label="Show newer bags" onPress={() => setRowCount(rowCount + PAGE_SIZE)} />
      )}
    </Sheet>
  )
}

import { LOCATIONS } from '@/components/stash/locations'
import { Button } from '@/components/ui/button'
import { FieldError } from '@/components/ui/field-error'
import { ListGroup } from '@/components/ui/list-group'
import { ListRow } from '@/components/ui/list-row'
import { MilkDrawing } from '@/components/ui/milk-drawing'
import { Sheet } from '@/components/ui/sheet'
import { Stepper } from '@/components/ui/stepper'
import { Text } from '@/components/ui/text'
import { VolumeInput } from '@/components/ui/volume-input'
import { computeBagVolumes, MAX_SPLIT_BAG_COUNT, resolveBagSplit } from '@/domain/pump/bag-split'
import { useFormatter } from '@/hooks/use-formatter'

import type { SessionFormProps } from './session-form-props'
import type { VolumeDraft } from '@/domain/volume-draft'
import type { ReactNode } from 'react'

interface SplitSheetProps extends SessionFormProps {
  totalMl: number
  onClose: () => void
}

export function SplitSheet({ form: { bagAmounts, location }, totalMl, onChange, onClose }: SplitSheetProps): ReactNode {
  const { unit, formatVolume } = useFormatter()
  const volumesMl = computeBagVolumes(totalMl, bagAmounts, unit)
  const remainderMl = Math.max(volumesMl.at(-1) ?? 0, 0)
  const editableBags = volumesMl.slice(0, -1).map((volumeMl, index) => ({ index, amount: bagAmounts[index] ?? volumeMl }))
  const isValid = resolveBagSplit(totalMl, bagAmounts, unit).ok

  function handleCountChange(bagCount: number): void {
    onChange({ bagAmounts: Array.from({ length: bagCount }, () => null) })
  }

  function handleAmountChange(bagIndex: number, amount: VolumeDraft): void {
    onChange({ bagAmounts: bagAmounts.map((other, index) => index === bagIndex ? amount : other) })
  }

  const countStepper = (
    <Stepper label="bag count" value={bagAmounts.length} min={1} max={MAX_SPLIT_BAG_COUNT} onChange={handleCountChange} />
  )

  return (
    <Sheet title={`Split ${formatVolume(totalMl)}`} onClose={onClose}>
      <ListGroup><ListRow title="Bags" trailing={countStepper} /></ListGroup>
      {editableBags.map(bag => (
        <VolumeInput
          key={bag.index}
          label={`Bag ${bag.index + 1} volume`}
          caption={`Bag ${bag.index + 1}`}
          value={bag.amount}
          maxMl={totalMl}
          onChange={amount => handleAmountChange(bag.index, amount)}
        />
      ))}
      <ListGroup>
        <ListRow
          leading={<MilkDrawing container="bag" tone={LOCATIONS[location].tone} volumeMl={remainderMl} height={44} isAnimated />}
          title={`Bag ${bagAmounts.length}`}
          subtitle={editableBags.length > 0 ? 'Takes the rest' : 'Takes it all'}
          trailing={<Text variant="heading">{formatVolume(remainderMl)}</Text>}
        />
      </ListGroup>
      <FieldError message={isValid ? null : `Each bag needs some milk, and together they hold ${formatVolume(totalMl)}.`} />
      <Button label="Done" onPress={onClose} />
    </Sheet>
  )
}

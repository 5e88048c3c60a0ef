import { FieldError } from '@/components/ui/field-error'
import { ListGroup } from '@/components/ui/list-group'
import { ListRow } from '@/components/ui/list-row'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { Stepper } from '@/components/ui/stepper'
import { VolumeInput } from '@/components/ui/volume-input'
import { getVolumeRangeMessage } from '@/components/ui/volume-range-message'
import { listSuggestedSizesMl, MAX_BATCH_BAG_COUNT } from '@/domain/pitcher/portion'
import { BAG_VOLUME_RANGE } from '@/domain/records/bag'
import { useFormatter } from '@/hooks/use-formatter'

import type { Batch, ResolvedBatch } from '@/domain/pitcher/portion'
import type { ReactNode } from 'react'

interface BatchFieldsProps {
  batch: ResolvedBatch
  onChange: (batch: Batch) => void
  /** Further rows below the count. */
  children?: ReactNode
}

/** A bag size and its count. A new size returns the count to as many bags as the milk fills. */
export function BatchFields({ batch: { index, amount, sizeMl, bagCount }, onChange, children }: BatchFieldsProps): ReactNode {
  const formatter = useFormatter()
  const labelSuffix = index === 0 ? '' : ` ${index + 1}`
  const sizeOptions = listSuggestedSizesMl(formatter.unit).map(value => ({ value, label: formatter.formatVolume(value) }))
  const countStepper = (
    <Stepper
      label={`bag count${labelSuffix}`}
      value={bagCount}
      min={1}
      max={MAX_BATCH_BAG_COUNT}
      onChange={nextCount => onChange({ amount, bagCount: nextCount })}
    />
  )

  return (
    <>
      <VolumeInput
        label={`Volume${labelSuffix}`}
        caption={index === 0 ? 'Volume of each bag' : `Volume${labelSuffix}`}
        value={amount}
        maxMl={BAG_VOLUME_RANGE.maxMl}
        isInvalid={sizeMl === 0}
        onChange={nextAmount => onChange({ amount: nextAmount, bagCount: null })}
      />
      <FieldError message={sizeMl === 0 ? getVolumeRangeMessage(BAG_VOLUME_RANGE, formatter) : null} />
      <SegmentedControl
        label={`Suggested sizes${labelSuffix}`}
        options={sizeOptions}
        value={sizeMl}
        onChange={nextAmount => onChange({ amount: nextAmount, bagCount: null })}
      />
      <ListGroup>
        <ListRow title="Bags" trailing={countStepper} />
        {children}
      </ListGroup>
    </>
  )
}

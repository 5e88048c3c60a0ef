import { FieldError } from '@/components/ui/field-error'
import { Row } from '@/components/ui/row'
import { VolumeInput } from '@/components/ui/volume-input'
import { getVolumeRangeMessage } from '@/components/ui/volume-range-message'
import { getFormTotalMl } from '@/domain/pump/session-form'
import { COMBINED_VOLUME_RANGE, SIDE_VOLUME_RANGE } from '@/domain/records/session'
import { resolveVolume } from '@/domain/volume-draft'
import { useFormatter } from '@/hooks/use-formatter'

import type { SessionFormProps } from './session-form-props'
import type { ReactNode } from 'react'

const SIDE_FIELDS = [
  { name: 'leftAmount', caption: 'Left', dotColor: 'leftSideFill' },
  { name: 'rightAmount', caption: 'Right', dotColor: 'rightSideFill' },
] as const

export function AmountFields({ form, onChange }: SessionFormProps): ReactNode {
  const formatter = useFormatter()
  const isInvalid = getFormTotalMl(form) === null
  const range = form.combinedAmount === null ? SIDE_VOLUME_RANGE : COMBINED_VOLUME_RANGE

  return (
    <>
      {form.combinedAmount === null && (
        <Row align="stretch">
          {SIDE_FIELDS.map(({ name, caption, dotColor }) => (
            <VolumeInput
              key={name}
              size="half"
              label={`${caption} amount`}
              caption={caption}
              dotColor={dotColor}
              value={form[name]}
              maxMl={range.maxMl}
              isInvalid={!resolveVolume(form[name], range).ok}
              onChange={amount => onChange({ [name]: amount })}
            />
          ))}
        </Row>
      )}
      {form.combinedAmount !== null && (
        <VolumeInput
          label="Amount"
          value={form.combinedAmount}
          maxMl={range.maxMl}
          isInvalid={isInvalid}
          onChange={combinedAmount => onChange({ combinedAmount })}
        />
      )}
      <FieldError message={isInvalid ? getVolumeRangeMessage(range, formatter) : null} />
    </>
  )
}

import { FieldError } from '@/components/ui/field-error'
import { VolumeInput } from '@/components/ui/volume-input'
import { getVolumeRangeMessage } from '@/components/ui/volume-range-message'
import { FEED_VOLUME_RANGE } from '@/domain/records/feed'
import { parseVolumeDraft, resolveVolume } from '@/domain/volume-draft'
import { useFormatter } from '@/hooks/use-formatter'

import type { VolumeDraft } from '@/domain/volume-draft'
import type { ReactNode } from 'react'

interface FeedAmountFieldProps {
  label: string
  value: VolumeDraft
  /** Makes a blank amount an error. */
  isRequired: boolean
  onChange: (value: VolumeDraft) => void
}

export function FeedAmountField({ isRequired, ...inputProps }: FeedAmountFieldProps): ReactNode {
  const formatter = useFormatter()
  const isBlank = parseVolumeDraft(inputProps.value) === 0
  const isInvalid = isBlank ? isRequired : !resolveVolume(inputProps.value, FEED_VOLUME_RANGE).ok
  return (
    <>
      <VolumeInput {...inputProps} maxMl={FEED_VOLUME_RANGE.maxMl} isInvalid={isInvalid} />
      <FieldError message={isInvalid ? getVolumeRangeMessage(FEED_VOLUME_RANGE, formatter) : null} />
    </>
  )
}

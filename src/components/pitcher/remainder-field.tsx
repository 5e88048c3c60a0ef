import { Section } from '@/components/ui/section'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { Text } from '@/components/ui/text'
import { useFormatter } from '@/hooks/use-formatter'

import type { Option } from '@/components/ui/segmented-control'
import type { RemainderAction } from '@/domain/pitcher/portion'
import type { ReactNode } from 'react'

interface RemainderFieldProps {
  remainderMl: number
  expiresAt: number
  canKeep: boolean
  value: RemainderAction
  onChange: (value: RemainderAction) => void
}

const EMPTYING_OPTIONS: Option<RemainderAction>[] = [{ value: 'bag', label: 'Extra bag' }, { value: 'discard', label: 'Discard' }]
const ALL_OPTIONS: Option<RemainderAction>[] = [{ value: 'keep', label: 'Keep in pitcher' }, ...EMPTYING_OPTIONS]

export function RemainderField({ remainderMl, expiresAt, canKeep, value, onChange }: RemainderFieldProps): ReactNode {
  const { formatInlineDateTime, formatVolume } = useFormatter()
  return (
    <Section title={`${formatVolume(remainderMl)} left over`}>
      <SegmentedControl label="Leftover milk" options={canKeep ? ALL_OPTIONS : EMPTYING_OPTIONS} value={value} onChange={onChange} />
      {value === 'keep' && (
        <Text variant="caption" color="textSecondary" align="center">
          {`Milk you add to it will also expire ${formatInlineDateTime(expiresAt)}.`}
        </Text>
      )}
    </Section>
  )
}

import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'

import { Icon } from '@/components/ui/icon'
import { ListRow } from '@/components/ui/list-row'
import { appendBatch, resolveBatches } from '@/domain/pitcher/portion'
import { useFormatter } from '@/hooks/use-formatter'

import { BatchFields } from './batch-fields'

import type { Batch } from '@/domain/pitcher/portion'
import type { ReactNode } from 'react'

interface BatchListProps {
  pitcherMl: number
  batches: readonly Batch[]
  /** What is left for another size. */
  remainderMl: number
  onChange: (batches: Batch[]) => void
}

export function BatchList({ pitcherMl, batches, remainderMl, onChange }: BatchListProps): ReactNode {
  const { unit } = useFormatter()
  const resolvedBatches = resolveBatches(pitcherMl, batches, unit)

  return resolvedBatches.map(batch => (
    <BatchFields
      key={batch.index}
      batch={batch}
      onChange={changedBatch => onChange(batches.map((other, index) => index === batch.index ? changedBatch : other))}
    >
      {batch.index > 0 && (
        <ListRow
          title="Remove this size"
          trailing={<Icon icon={Minus} color="accent" />}
          onPress={() => onChange(batches.filter((_, index) => index !== batch.index))}
        />
      )}
      {batch === resolvedBatches.at(-1) && remainderMl > 0 && (
        <ListRow
          title="Add another size"
          trailing={<Icon icon={Plus} color="accent" />}
          onPress={() => onChange(appendBatch(resolvedBatches, remainderMl, unit))}
        />
      )}
    </BatchFields>
  ))
}

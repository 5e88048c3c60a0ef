import type { Option } from '@/components/ui/segmented-control'
import type { Side } from '@/domain/records/session'

export const SIDE_OPTIONS: Option<Side>[] = [
  { value: 'left', label: 'Left' },
  { value: 'both', label: 'Both' },
  { value: 'right', label: 'Right' },
]

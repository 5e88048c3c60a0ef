import { SegmentedControl } from './segmented-control'

import type { Option } from './segmented-control'
import type { Unit } from '@/domain/volume'
import type { ReactNode } from 'react'

const UNIT_OPTIONS: Option<Unit>[] = [{ value: 'ml', label: 'ml' }, { value: 'oz', label: 'oz' }]

export function UnitControl({ unit, onChange }: { unit: Unit, onChange: (unit: Unit) => void }): ReactNode {
  return <SegmentedControl label="Unit" options={UNIT_OPTIONS} value={unit} onChange={onChange} />
}

import { ListRow } from './list-row'
import { SwitchIndicator } from './switch-indicator'

import type { ListRowProps } from './list-row'
import type { ReactNode } from 'react'

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'titleAccessory' | 'subtitle' | 'icon' | 'tone' | 'isDisabled'> {
  isOn: boolean
  onChange: (isOn: boolean) => void
}

/** A row that is a switch as a whole, so that it is easy to hit with one hand. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const indicator = <SwitchIndicator isOn={isOn} />
  return <ListRow {...rowProps} role="switch" aria-checked={isOn} trailing={indicator} onPress={() => onChange(!isOn)} />
}

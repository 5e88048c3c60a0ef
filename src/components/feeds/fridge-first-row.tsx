import { SwitchRow } from '@/components/ui/switch-row'
import { useLog } from '@/hooks/use-log'
import { useStores } from '@/hooks/use-stores'

import type { ReactNode } from 'react'

/** The remembered draw order, as a row of a `ListGroup`. Show it when `hasFridgeAndFrozenBags` is true. */
export function FridgeFirstRow(): ReactNode {
  const { settingsActions } = useStores()
  const isFridgeFirst = useLog(log => log.settings.isFridgeFirst)
  return (
    <SwitchRow
      title="Fridge first"
      subtitle="Before older frozen milk"
      isOn={isFridgeFirst}
      onChange={isOn => settingsActions.updateSettings({ isFridgeFirst: isOn })}
    />
  )
}

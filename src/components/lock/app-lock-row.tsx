import Lock from 'lucide-react-native/icons/lock'
import { useStore } from 'zustand'

import { PremiumBadge } from '@/components/premium/premium-badge'
import { ListNote } from '@/components/ui/list-note'
import { ListRow } from '@/components/ui/list-row'
import { SwitchRow } from '@/components/ui/switch-row'
import { openUpgradePrompt } from '@/hooks/navigation'
import { useDevice, useEntitlement } from '@/hooks/use-device'
import { useStores } from '@/hooks/use-stores'

import type { ReactNode } from 'react'

const ROW_PROPS = { icon: Lock, tone: 'deepFreezer', title: 'App lock' } as const

export function AppLockRow(): ReactNode {
  const { lockStore } = useStores()
  const { isLockEnabled } = useDevice()
  const isEntitled = useEntitlement('app_lock')
  const enrollment = useStore(lockStore, state => state.enrollment)

  // A lock that is on can always be switched off, without Premium or biometrics.
  if (!isLockEnabled && !isEntitled) {
    return <ListRow {...ROW_PROPS} trailing={<PremiumBadge />} onPress={() => openUpgradePrompt('app_lock')} />
  }
  const isUnavailable = !isLockEnabled && (enrollment === 'passcode' || enrollment === 'none')
  return (
    <>
      <SwitchRow
        {...ROW_PROPS}
        subtitle={isLockEnabled ? 'Locks when you leave' : undefined}
        isOn={isLockEnabled}
        isDisabled={isUnavailable}
        onChange={isLockEnabled ? lockStore.disableLock : lockStore.enableLock}
      />
      {isUnavailable && <ListNote>To use app lock, set up fingerprint or face unlock in your phone’s settings.</ListNote>}
    </>
  )
}

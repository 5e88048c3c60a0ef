import Lock from 'lucide-react-native/icons/lock'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'

import { Badge } from '@/components/ui/badge'
import { ListRow } from '@/components/ui/list-row'
import { SwitchRow } from '@/components/ui/switch-row'
import { Text } from '@/components/ui/text'
import { openUpgradePrompt } from '@/hooks/navigation'
import { useDevice, useEntitlement } from '@/hooks/use-device'
import { useStores } from '@/hooks/use-stores'
import { spacing } from '@/theme/layout'

import type { ReactNode } from 'react'

const ROW_PROPS = { icon: Lock, tone: 'deepFreezer', title: 'App lock' } as const

const styles = StyleSheet.create({
  message: { paddingBottom: spacing.md },
})

export function AppLockRow(): ReactNode {
  const { lockStore } = useStores()
  const { isLockEnabled } = useDevice()
  const isEntitled = useEntitlement('app_lock')
  const enrollment = useStore(lockStore, state => state.enrollment)

  // A lock that is on can always be switched off, without Premium or biometrics.
  if (!isLockEnabled && !isEntitled) {
    const badge = <Badge tone="accent" label="Premium" />
    return <ListRow {...ROW_PROPS} trailing={badge} onPress={() => openUpgradePrompt('app_lock')} />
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
      {/* Outside the row, because a disabled row is too dim to read. */}
      {isUnavailable && (
        <Text variant="bodySmall" color="textSecondary" style={styles.message}>
          To use app lock, set up fingerprint or face unlock in your phone’s settings.
        </Text>
      )}
    </>
  )
}

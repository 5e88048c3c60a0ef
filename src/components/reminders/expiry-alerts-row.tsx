import BellOff from 'lucide-react-native/icons/bell-off'
import Hourglass from 'lucide-react-native/icons/hourglass'
import { StyleSheet, View } from 'react-native'

import { PremiumBadge } from '@/components/premium/premium-badge'
import { ListRow } from '@/components/ui/list-row'
import { SwitchRow } from '@/components/ui/switch-row'
import { openUpgradePrompt } from '@/hooks/navigation'
import { useEntitlement } from '@/hooks/use-device'
import { useLog } from '@/hooks/use-log'
import { usePermissionState } from '@/hooks/use-permission-state'
import { useStores } from '@/hooks/use-stores'
import { spacing } from '@/theme/layout'

import { PermissionBanner } from './permission-banner'

import type { ReactNode } from 'react'

const ROW_PROPS = { icon: Hourglass, title: 'Expiry alerts' }

const styles = StyleSheet.create({
  banner: { paddingBottom: spacing.md },
})

export function ExpiryAlertsRow(): ReactNode {
  const { settingsActions } = useStores()
  const isEntitled = useEntitlement('expiry_alerts')
  const isEnabled = useLog(log => log.settings.areExpiryAlertsEnabled)
  const permissionState = usePermissionState()

  if (!isEntitled) {
    return <ListRow {...ROW_PROPS} trailing={<PremiumBadge />} onPress={() => openUpgradePrompt('expiry_alerts')} />
  }
  return (
    <>
      <SwitchRow
        {...ROW_PROPS}
        subtitle="A day before milk expires"
        isOn={isEnabled}
        onChange={areExpiryAlertsEnabled => settingsActions.updateSettings({ areExpiryAlertsEnabled })}
      />
      {isEnabled && permissionState && permissionState.notifications !== 'granted' && (
        <View style={styles.banner}>
          <PermissionBanner icon={BellOff} permission="notifications" message="Notifications are off, so alerts can’t reach you." />
        </View>
      )}
    </>
  )
}

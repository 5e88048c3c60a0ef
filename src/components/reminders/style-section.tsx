import BellRing from 'lucide-react-native/icons/bell-ring'
import Info from 'lucide-react-native/icons/info'
import { StyleSheet, View } from 'react-native'

import { Banner } from '@/components/ui/banner'
import { Icon } from '@/components/ui/icon'
import { ListGroup } from '@/components/ui/list-group'
import { ListRow } from '@/components/ui/list-row'
import { Section } from '@/components/ui/section'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { SwitchRow } from '@/components/ui/switch-row'
import { Text } from '@/components/ui/text'
import { canSoundAlarms } from '@/domain/notifications/permission-state'
import { usePermissionState } from '@/hooks/use-permission-state'
import { useStores } from '@/hooks/use-stores'
import { TEST_REMINDER_DELAY_SECONDS } from '@/stores/reminder-store'
import { spacing } from '@/theme/layout'

import type { Option } from '@/components/ui/segmented-control'
import type { PermissionState } from '@/domain/notifications/permission-state'
import type { Reminder } from '@/domain/records/reminder'
import type { ReactNode } from 'react'

const STYLE_OPTIONS: Option<Reminder['style']>[] = [
  { value: 'notification', label: 'Notification' },
  { value: 'alarm', label: 'Alarm' },
]

const styles = StyleSheet.create({
  selector: { gap: spacing.md, paddingVertical: spacing.md },
})

function describeAlarm(permissionState: PermissionState): string {
  if (!canSoundAlarms(permissionState)) {
    return 'Won’t sound on Silent until allowed.'
  }
  // Only iOS has alarms without a full-screen option, and only iOS can hide or lock an app.
  return permissionState.fullScreen === 'unsupported'
    ? 'Alarms sound even on Silent, unless you hide or lock Milkwell from the Home Screen.'
    : 'Alarms sound even on Silent. Keep the alarm volume up, and allow alarms in Do Not Disturb.'
}

function AlarmNote({ permissionState }: { permissionState: PermissionState }): ReactNode {
  return permissionState.alarms === 'unsupported'
    ? <Banner icon={Info} tone="warning" message="Alarms need iOS 26. You’ll get a time-sensitive notification, which won’t sound on Silent." />
    : <Text variant="bodySmall" color="textSecondary">{describeAlarm(permissionState)}</Text>
}

export function StyleSection({ reminder }: { reminder: Reminder }): ReactNode {
  const { reminderStore, toastStore } = useStores()
  const permissionState = usePermissionState()
  const showsAlarmOptions = reminder.style === 'alarm' && permissionState !== null

  function handleTest(): void {
    reminderStore.sendTestReminder()
    toastStore.showToast(`Your test arrives in ${TEST_REMINDER_DELAY_SECONDS} seconds`)
  }

  return (
    <Section title="Style">
      <ListGroup>
        <View style={styles.selector}>
          <SegmentedControl
            label="Style"
            options={STYLE_OPTIONS}
            value={reminder.style}
            onChange={style => reminderStore.updateOptions({ style })}
          />
          {showsAlarmOptions && <AlarmNote permissionState={permissionState} />}
        </View>
        {showsAlarmOptions && permissionState.fullScreen !== 'unsupported' && (
          <SwitchRow
            title="Full-screen alarm"
            subtitle={permissionState.fullScreen === 'granted' ? 'Shows over the lock screen' : 'Needs your permission'}
            isOn={reminder.fullScreen}
            onChange={fullScreen => reminderStore.updateOptions({ fullScreen })}
          />
        )}
        {reminder.enabled && permissionState?.notifications === 'granted' && (
          <ListRow title="Send a test reminder" trailing={<Icon icon={BellRing} color="accent" />} onPress={handleTest} />
        )}
      </ListGroup>
    </Section>
  )
}

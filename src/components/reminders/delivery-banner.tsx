import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off'
import BellOff from 'lucide-react-native/icons/bell-off'
import ClockAlert from 'lucide-react-native/icons/clock-alert'
import Maximize from 'lucide-react-native/icons/maximize'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useStore } from 'zustand'

import { Banner } from '@/components/ui/banner'
import { useDeliveryProblem } from '@/hooks/use-permission-state'
import { useStores } from '@/hooks/use-stores'

import { PermissionBanner } from './permission-banner'

import type { PermissionBannerProps } from './permission-banner'
import type { DeliveryProblem } from '@/domain/notifications/delivery-problem'
import type { ReactNode } from 'react'

const BANNERS: Record<DeliveryProblem, PermissionBannerProps> = {
  notifications_refused: {
    permission: 'notifications',
    icon: BellOff,
    message: 'Notifications are off, so reminders can’t reach you.',
  },
  alarms_refused: {
    permission: 'alarms',
    icon: AlarmClockOff,
    message: 'Alarms aren’t allowed. You’ll get a notification.',
  },
  full_screen_refused: {
    permission: 'fullScreen',
    icon: Maximize,
    message: 'Full screen isn’t allowed. Alarms still sound.',
  },
  inexact_timing: {
    permission: 'alarms',
    icon: ClockAlert,
    message: 'Reminders may be late until you allow alarms.',
  },
}

/** Shows what keeps reminders from arriving as they were set up, if anything does. */
export function DeliveryBanner(): ReactNode {
  const { reminderStore } = useStores()
  const problem = useDeliveryProblem()
  const hasSchedulingFailed = useStore(reminderStore, state => state.hasSchedulingFailed)

  if (problem) {
    return <PermissionBanner {...BANNERS[problem]} />
  }
  return hasSchedulingFailed && (
    <Banner
      icon={TriangleAlert}
      tone="warning"
      message="Your phone couldn’t update some reminders."
      action={{ label: 'Try again', onPress: () => void reminderStore.refreshPermissions() }}
    />
  )
}

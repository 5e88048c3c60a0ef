import { router } from 'expo-router'
import Bell from 'lucide-react-native/icons/bell'
import BellOff from 'lucide-react-native/icons/bell-off'
import CirclePause from 'lucide-react-native/icons/circle-pause'

import { ListGroup } from '@/components/ui/list-group'
import { ListRow } from '@/components/ui/list-row'
import { getActivePauseEndMs } from '@/domain/reminders/pause'
import { useNowMs } from '@/hooks/use-clock'
import { useFormatter } from '@/hooks/use-formatter'
import { useLog } from '@/hooks/use-log'
import { useDeliveryProblem } from '@/hooks/use-permission-state'
import { useNextReminderTime } from '@/hooks/use-reminder-times'

import { formatPauseEnd, isSameCalendarDay } from './reminder-text'

import type { ListRowProps } from '@/components/ui/list-row'
import type { ReactNode } from 'react'

function useRowContent(): ListRowProps {
  const formatter = useFormatter()
  const nowMs = useNowMs()
  const reminder = useLog(log => log.reminder)
  const dueAt = useNextReminderTime()
  const problem = useDeliveryProblem()
  const pauseEndMs = getActivePauseEndMs(reminder, nowMs)

  if (!reminder.enabled) {
    return { icon: BellOff, title: 'Reminders are off', value: 'Set up' }
  }
  if (problem === 'notifications_refused') {
    return { icon: BellOff, tone: 'warning', title: 'Reminders are blocked', subtitle: 'Allow notifications' }
  }
  if (pauseEndMs !== null) {
    return { icon: CirclePause, title: 'Reminders are paused', subtitle: `Until ${formatPauseEnd(pauseEndMs, nowMs, formatter)}` }
  }
  if (dueAt === null) {
    return { icon: Bell, title: 'No reminder times', value: 'Add' }
  }
  const value = isSameCalendarDay(dueAt, nowMs) ? formatter.formatTime(dueAt) : formatter.formatDateTime(dueAt)
  return problem === 'alarms_refused'
    ? { icon: Bell, tone: 'warning', title: 'Next reminder', subtitle: `${value} · Won’t sound on Silent` }
    : { icon: Bell, tone: 'accent', title: 'Next reminder', value }
}

export function NextReminderCard(): ReactNode {
  const rowContent = useRowContent()
  return <ListGroup><ListRow {...rowContent} onPress={() => router.navigate('/reminders')} /></ListGroup>
}

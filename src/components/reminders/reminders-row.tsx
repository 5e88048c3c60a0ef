import { router } from 'expo-router'
import Bell from 'lucide-react-native/icons/bell'

import { ListRow } from '@/components/ui/list-row'
import { getActivePauseEndMs } from '@/domain/reminders/pause'
import { useNowMs } from '@/hooks/use-clock'
import { useLog } from '@/hooks/use-log'
import { useDeliveryProblem } from '@/hooks/use-permission-state'

import type { ReactNode } from 'react'

function useStatusLabel(): string {
  const nowMs = useNowMs()
  const reminder = useLog(log => log.reminder)
  const problem = useDeliveryProblem()
  if (!reminder.enabled) {
    return 'Off'
  }
  if (problem === 'notifications_refused') {
    return 'Blocked'
  }
  return getActivePauseEndMs(reminder, nowMs) === null ? 'On' : 'Paused'
}

export function RemindersRow(): ReactNode {
  return <ListRow icon={Bell} title="Reminders" value={useStatusLabel()} onPress={() => router.navigate('/reminders')} />
}

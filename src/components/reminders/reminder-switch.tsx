import Bell from 'lucide-react-native/icons/bell'
import BellOff from 'lucide-react-native/icons/bell-off'

import { ListGroup } from '@/components/ui/list-group'
import { SwitchRow } from '@/components/ui/switch-row'
import { useNowMs } from '@/hooks/use-clock'
import { useCompactLayout } from '@/hooks/use-compact-layout'
import { useFormatter } from '@/hooks/use-formatter'
import { useNextReminderTime } from '@/hooks/use-reminder-times'
import { useStores } from '@/hooks/use-stores'

import { isSameCalendarDay } from './reminder-text'

import type { ReactNode } from 'react'

function useNextReminderText(): string {
  const { formatInlineDateTime, formatTime } = useFormatter()
  const nowMs = useNowMs()
  const dueAt = useNextReminderTime()
  if (dueAt === null) {
    return 'No times set yet'
  }
  return isSameCalendarDay(dueAt, nowMs) ? `Next at ${formatTime(dueAt)}` : `Next: ${formatInlineDateTime(dueAt)}`
}

export function ReminderSwitch({ isEnabled }: { isEnabled: boolean }): ReactNode {
  const { reminderStore } = useStores()
  const nextReminderText = useNextReminderText()
  const isCompact = useCompactLayout()
  const icon = isEnabled ? Bell : BellOff
  return (
    <ListGroup>
      <SwitchRow
        icon={isCompact ? undefined : icon}
        tone={isEnabled ? 'accent' : 'neutral'}
        title="Pump reminders"
        subtitle={isEnabled ? nextReminderText : 'Off'}
        isOn={isEnabled}
        onChange={reminderStore.setEnabled}
      />
    </ListGroup>
  )
}

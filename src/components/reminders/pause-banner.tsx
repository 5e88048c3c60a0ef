import CirclePause from 'lucide-react-native/icons/circle-pause'

import { Banner } from '@/components/ui/banner'
import { getActivePauseEndMs } from '@/domain/reminders/pause'
import { useNowMs } from '@/hooks/use-clock'
import { useFormatter } from '@/hooks/use-formatter'
import { useStores } from '@/hooks/use-stores'

import { formatPauseEnd } from './reminder-text'

import type { Reminder } from '@/domain/records/reminder'
import type { ReactNode } from 'react'

export function PauseBanner({ reminder }: { reminder: Reminder }): ReactNode {
  const { reminderStore } = useStores()
  const formatter = useFormatter()
  const nowMs = useNowMs()
  const pauseEndMs = getActivePauseEndMs(reminder, nowMs)
  return pauseEndMs !== null && (
    <Banner
      icon={CirclePause}
      tone="accent"
      message={`Paused until ${formatPauseEnd(pauseEndMs, nowMs, formatter)}`}
      action={{ label: 'Resume', onPress: reminderStore.resumeReminders }}
    />
  )
}

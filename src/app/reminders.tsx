import { DeliveryBanner } from '@/components/reminders/delivery-banner'
import { IntervalCard } from '@/components/reminders/interval-card'
import { PauseBanner } from '@/components/reminders/pause-banner'
import { PauseSection } from '@/components/reminders/pause-section'
import { ReminderSwitch } from '@/components/reminders/reminder-switch'
import { StyleSection } from '@/components/reminders/style-section'
import { TimesCard } from '@/components/reminders/times-card'
import { WeekdaysRow } from '@/components/reminders/weekdays-row'
import { ListGroup } from '@/components/ui/list-group'
import { Screen } from '@/components/ui/screen'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { useLog } from '@/hooks/use-log'
import { useStores } from '@/hooks/use-stores'

import type { Option } from '@/components/ui/segmented-control'
import type { Reminder } from '@/domain/records/reminder'
import type { ReactNode } from 'react'

const MODE_OPTIONS: Option<Reminder['mode']>[] = [
  { value: 'interval', label: 'Every few hours' },
  { value: 'fixed', label: 'At set times' },
]

export default function RemindersRoute(): ReactNode {
  const { updateOptions } = useStores().reminderStore
  const reminder = useLog(log => log.reminder)

  return (
    <Screen title="Reminders" navigation="back">
      <ReminderSwitch isEnabled={reminder.enabled} />
      <DeliveryBanner />
      <PauseBanner reminder={reminder} />
      <SegmentedControl label="Schedule" options={MODE_OPTIONS} value={reminder.mode} onChange={mode => updateOptions({ mode })} />
      {reminder.mode === 'interval' ? <IntervalCard reminder={reminder} /> : <TimesCard times={reminder.times} />}
      <ListGroup><WeekdaysRow weekdays={reminder.weekdays} /></ListGroup>
      <StyleSection reminder={reminder} />
      {reminder.enabled && <PauseSection />}
    </Screen>
  )
}

import Moon from 'lucide-react-native/icons/moon'
import Ruler from 'lucide-react-native/icons/ruler'
import Sunrise from 'lucide-react-native/icons/sunrise'
import Timer from 'lucide-react-native/icons/timer'

import { ListRow } from '@/components/ui/list-row'
import { OptionRow } from '@/components/ui/option-row'
import { UnitControl } from '@/components/ui/unit-control'
import { MAX_DAY_START_HOUR } from '@/domain/records/settings'
import { useFormatter } from '@/hooks/use-formatter'
import { useLog } from '@/hooks/use-log'
import { useStores } from '@/hooks/use-stores'

import type { Option } from '@/components/ui/segmented-control'
import type { Settings } from '@/domain/records/settings'
import type { ReactNode } from 'react'

const THEME_OPTIONS: Option<Settings['theme']>[] = [
  { value: 'system', label: 'System' },
  { value: 'dark', label: 'On' },
  { value: 'light', label: 'Off' },
]
const TIMER_LIMIT_OPTIONS: Option<number>[] = [30, 45, 60, 90, 120].map(value => ({ value, label: `${value} min` }))

export function UnitRow(): ReactNode {
  const { settingsActions } = useStores()
  const unit = useLog(log => log.settings.unit)
  const control = <UnitControl unit={unit} onChange={nextUnit => settingsActions.updateSettings({ unit: nextUnit })} />
  return <ListRow icon={Ruler} title="Units" trailing={control} />
}

export function DarkModeRow(): ReactNode {
  const { settingsActions } = useStores()
  return (
    <OptionRow
      icon={Moon}
      label="Dark mode"
      options={THEME_OPTIONS}
      value={useLog(log => log.settings.theme)}
      onChange={theme => settingsActions.updateSettings({ theme })}
    />
  )
}

export function TimerLimitRow(): ReactNode {
  const { settingsActions } = useStores()
  return (
    <OptionRow
      icon={Timer}
      label="Timer limit"
      message="When a timer has run this long, Milkwell asks whether you’re still pumping."
      options={TIMER_LIMIT_OPTIONS}
      value={useLog(log => log.settings.timerLimitMin)}
      onChange={timerLimitMin => settingsActions.updateSettings({ timerLimitMin })}
    />
  )
}

export function DayStartRow(): ReactNode {
  const { settingsActions } = useStores()
  const { formatHour } = useFormatter()
  const options = Array.from({ length: MAX_DAY_START_HOUR + 1 }, (_, hour) => ({
    value: hour,
    label: hour === 0 ? 'Midnight' : formatHour(hour),
  }))
  return (
    <OptionRow
      icon={Sunrise}
      label="Day starts at"
      message="Pumps and feeds before this time count towards the day before."
      options={options}
      value={useLog(log => log.settings.dayStartHour)}
      onChange={dayStartHour => settingsActions.updateSettings({ dayStartHour })}
    />
  )
}

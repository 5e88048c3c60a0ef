import type { Unit } from '@/domain/volume'

/** The regional conventions of the phone. The app's text is English in every region. */
export interface Locale {
  decimalSeparator: string
  groupSeparator: string
  uses24HourClock: boolean
  isDayBeforeMonth: boolean
  /** 0 is Sunday. */
  firstWeekday: number
  defaultUnit: Unit
}

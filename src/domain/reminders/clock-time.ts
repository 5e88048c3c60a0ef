import dayjs from 'dayjs'

import type { ClockRange, ClockTime } from '@/domain/records/reminder'
import type { DayKey } from '@/domain/time'

const MINUTES_PER_DAY = 24 * 60
// A day without a daylight-saving change, so that each clock time exists on it.
const PICKER_DAY = '2026-01-15'

export function getMinuteOfDay(time: ClockTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3))
}

function createClockTime(minuteOfDay: number): ClockTime {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60].map(part => String(part).padStart(2, '0')).join(':')
}

export function getClockTime(instantMs: number): ClockTime {
  return dayjs(instantMs).format('HH:mm')
}

/**
 * Returns the instant of `time` on `day` in the phone's time zone. A time that daylight saving
 * skips moves forward by the length of the gap; a repeated time is its first occurrence.
 */
export function getClockInstantMs(day: DayKey, time: ClockTime): number {
  return dayjs(`${day}T${time}`).valueOf()
}

/** Returns an instant that a time picker shows as `time`. */
export function getPickerValueMs(time: ClockTime): number {
  return getClockInstantMs(PICKER_DAY, time)
}

export function isOvernightRange({ startTime, endTime }: ClockRange): boolean {
  return endTime <= startTime
}

/** Returns the times of "Fill my day": `startTime`, then one each `intervalMin` up to and including `endTime`. */
export function listTimesInRange(range: ClockRange, intervalMin: number): ClockTime[] {
  const startMinute = getMinuteOfDay(range.startTime)
  const endMinute = getMinuteOfDay(range.endTime) + (isOvernightRange(range) ? MINUTES_PER_DAY : 0)
  const times = new Set<ClockTime>()
  for (let minute = startMinute; minute <= endMinute; minute += intervalMin) {
    times.add(createClockTime(minute % MINUTES_PER_DAY))
  }
  return [...times]
}

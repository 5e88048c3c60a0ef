import dayjs from 'dayjs'

import { getUtcOffsetMinutes, MINUTE_MS } from '@/domain/time'

import { createSeededRandom } from './seeded-random'

import type { DayTag } from '@/domain/records/day-tag'
import type { Destination, Session } from '@/domain/records/session'
import type { DayKey } from '@/domain/time'

/** A day's routine. Output is highest at night and falls towards the evening. */
const ROUTINE: { time: string, share: number, destination: Destination }[] = [
  { time: '03:10', share: 0.21, destination: 'pitcher' },
  { time: '07:00', share: 0.2, destination: 'bag' },
  { time: '11:20', share: 0.165, destination: 'pitcher' },
  { time: '15:00', share: 0.145, destination: 'fresh' },
  { time: '18:30', share: 0.145, destination: 'fresh' },
  { time: '22:05', share: 0.135, destination: 'fresh' },
]
const NOTES = ['Tried the smaller flange', 'At work, a bit rushed', 'New valves', 'Warm compress first']
const TAG_CYCLE_DAYS = 23
const TAGS_BY_CYCLE_DAY = new Map([[0, 'little sleep'], [8, 'sick'], [9, 'little sleep'], [15, 'stress'], [19, 'little sleep']])

export function createDemoDayTags(days: readonly DayKey[]): DayTag[] {
  return days.flatMap((date, index) => {
    const tag = TAGS_BY_CYCLE_DAY.get((days.length - 1 - index) % TAG_CYCLE_DAYS)
    return tag ? [{ date, tags: [tag] }] : []
  })
}

function roundToFive(value: number): number {
  return Math.round(value / 5) * 5
}

/** Supply rises from 330 to about 770 ml a day over the first weeks, and dips on tagged days. */
export function createDemoSessions(days: readonly DayKey[], nowMs: number): Session[] {
  const getRandom = createSeededRandom(2027)
  const taggedDays = new Set(createDemoDayTags(days).map(dayTag => dayTag.date))

  return days.flatMap((day, dayIndex) => {
    const supplyMl = (770 - 440 * Math.exp(-dayIndex / 18)) * (taggedDays.has(day) ? 0.9 : 1)
    return ROUTINE.map(({ time, share, destination }): Session => {
      const startedAt = dayjs(`${day}T${time}`).add(roundToFive(getRandom() * 20 - 10), 'minute').valueOf()
      const endedAt = startedAt + Math.round(17 + getRandom() * 4) * MINUTE_MS
      return {
        id: `session-${day}-${time}`,
        startedAt,
        endedAt,
        pausedMs: 0,
        utcOffsetMinutes: getUtcOffsetMinutes(startedAt),
        side: 'both',
        leftMl: roundToFive(supplyMl * share * (0.46 + getRandom() * 0.12)),
        rightMl: roundToFive(supplyMl * share * (0.42 + getRandom() * 0.12)),
        combinedMl: null,
        goalMin: 20,
        destination,
        note: NOTES[Math.floor(getRandom() * 80)] ?? '',
        updatedAt: endedAt,
      }
    })
  }).filter(session => session.updatedAt <= nowMs)
}

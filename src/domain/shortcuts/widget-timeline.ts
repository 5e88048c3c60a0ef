import { createFormatter } from '@/domain/format/formatter'
import { findLastSession, getSessionDay, listSessionsInRange } from '@/domain/log/queries'
import { listPhaseChanges } from '@/domain/pump/power-pump'
import { computeTodayTotalMl } from '@/domain/pump/today-total'
import { addDays, DAY_MS, getDayStartMs, getLocalDayKey, listDays } from '@/domain/time'

import type { Formatter } from '@/domain/format/formatter'
import type { Locale } from '@/domain/format/locale'
import type { Log } from '@/domain/log/log'
import type { Session } from '@/domain/records/session'
import type { PowerPump } from '@/domain/records/session-draft'
import type { Settings } from '@/domain/records/settings'

export interface TimelineInput extends Pick<Log, 'sessions'>, Pick<Settings, 'unit' | 'dayStartHour'> {
  locale: Locale
  areAmountsHidden: boolean
  runningProgram: PowerPump | null
}

/** The widget's three lines: "Today", "520 ml", "Last pump 11:30 AM". */
interface WidgetText {
  title: string
  value: string
  unit: string
  caption: string
}

/** The widget shows the last entry whose `startsAt` has passed. */
export interface WidgetEntry extends WidgetText {
  startsAt: number
}

// Reaches past a session that is dated 24 hours ahead in another time zone, so the last entry's total is 0.
const TIMELINE_MARGIN_DAYS = 3

function formatLastPumpTime(session: Session, formatter: Formatter, dayStartHour: number, nowMs: number): string {
  return nowMs - session.startedAt < DAY_MS
    ? formatter.formatTime(session.startedAt, session.utcOffsetMinutes)
    : formatter.formatDate(getSessionDay(session, dayStartHour))
}

export function createWidgetText(input: TimelineInput, nowMs: number): WidgetText {
  const { sessions, unit, dayStartHour } = input
  const formatter = createFormatter(input.locale, unit, getLocalDayKey(nowMs, 0))
  const lastSession = findLastSession(sessions, nowMs)
  const lastPumpTime = lastSession && formatLastPumpTime(lastSession, formatter, dayStartHour, nowMs)

  if (input.areAmountsHidden) {
    return { title: 'Last pump', value: lastPumpTime ?? 'None yet', unit: '', caption: 'Amounts hidden' }
  }
  return {
    title: 'Today',
    value: formatter.formatVolumeValue(computeTodayTotalMl(sessions, dayStartHour, nowMs)),
    unit,
    caption: lastPumpTime ? `Last pump ${lastPumpTime}` : 'No pumps yet',
  }
}

/** Returns, in ascending order, every instant after `nowMs` at which the widget's text can change. */
export function listTextChangeTimes({ sessions, dayStartHour, runningProgram }: TimelineInput, nowMs: number): number[] {
  const today = getLocalDayKey(nowMs, dayStartHour)
  const range = { firstDay: addDays(today, -TIMELINE_MARGIN_DAYS), lastDay: addDays(today, TIMELINE_MARGIN_DAYS) }
  const lastStartedAt = findLastSession(sessions, nowMs)?.startedAt ?? nowMs
  const sessionTimes = listSessionsInRange(sessions, range, dayStartHour)
    .filter(({ startedAt }) => startedAt >= lastStartedAt)
    .flatMap(({ startedAt }) => [startedAt, startedAt + DAY_MS])
  const dayStartTimes = listDays(range).map(day => getDayStartMs(day, dayStartHour))
  const phaseChangeTimes = runningProgram ? listPhaseChanges(runningProgram, nowMs).map(({ dueAt }) => dueAt) : []

  return [...new Set([...sessionTimes, ...dayStartTimes, ...phaseChangeTimes])]
    .filter(instantMs => instantMs > nowMs)
    .sort((first, second) => first - second)
}

import { createFormatter } from '@/domain/format/formatter'
import { getEntitlements } from '@/domain/limits'
import { PHASE_LABELS, PROGRAM_END_TEXT } from '@/domain/pump/phase-text'
import { listPhaseChanges } from '@/domain/pump/power-pump'
import { getRunningProgram, isTimerPaused } from '@/domain/pump/timer'
import { getLocalDayKey } from '@/domain/time'

import { START_LINK } from './start-request'
import { createWidgetText, listTextChangeTimes } from './widget-timeline'

import type { TimelineInput, WidgetEntry } from './widget-timeline'
import type { Locale } from '@/domain/format/locale'
import type { Log } from '@/domain/log/log'
import type { Device } from '@/domain/records/device'
import type { SessionDraft } from '@/domain/records/session-draft'

type TimerStatus = 'idle' | 'running' | 'power_pump' | 'paused' | 'stopped'

/** Everything that a snapshot depends on. A keystroke in a draft changes none of these values. */
export interface WidgetInput extends TimelineInput {
  timerStatus: TimerStatus
  isEntitled: boolean
}

/** What the widget and the tile draw while the app is not running. WidgetSnapshot.kt and .swift decode it. */
export interface WidgetSnapshot {
  /** The first entry is the current one. */
  entries: [WidgetEntry, ...WidgetEntry[]]
  button: { label: string, url: string, hasPlayIcon: boolean }
  tile: { label: string, isActive: boolean }
}

const TIMER_TEXTS: Record<TimerStatus, { buttonLabel: string, tileLabel: string, caption?: string }> = {
  idle: { buttonLabel: 'Start', tileLabel: 'Start Pump' },
  running: { buttonLabel: 'Open timer', tileLabel: 'Pumping', caption: 'Pumping now' },
  power_pump: { buttonLabel: 'Open timer', tileLabel: 'Power pump' },
  paused: { buttonLabel: 'Open timer', tileLabel: 'Paused', caption: 'Timer paused' },
  stopped: { buttonLabel: 'Finish pump', tileLabel: 'Finish pump', caption: 'Pump not saved' },
}

const UPGRADE_CONTENT: Omit<WidgetSnapshot, 'tile'> = {
  entries: [{ startsAt: 0, title: 'Milkwell', value: 'Your day', unit: '', caption: 'Total and last pump' }],
  button: { label: 'Unlock', url: 'milkwell://premium?reason=widget', hasPlayIcon: false },
}

function getTimerStatus(draft: SessionDraft | null): TimerStatus {
  if (!draft) {
    return 'idle'
  }
  if (draft.state === 'draft') {
    return 'stopped'
  }
  if (getRunningProgram(draft)) {
    return 'power_pump'
  }
  return isTimerPaused(draft) ? 'paused' : 'running'
}

export function selectWidgetInput(log: Log, device: Device, locale: Locale): WidgetInput {
  return {
    sessions: log.sessions,
    unit: log.settings.unit,
    dayStartHour: log.settings.dayStartHour,
    timerStatus: getTimerStatus(log.sessionDraft),
    runningProgram: getRunningProgram(log.sessionDraft),
    isEntitled: getEntitlements(device.isPremium).widget,
    areAmountsHidden: device.isLockEnabled,
    locale,
  }
}

export function createTileState(timerStatus: TimerStatus): WidgetSnapshot['tile'] {
  return { label: TIMER_TEXTS[timerStatus].tileLabel, isActive: timerStatus !== 'idle' && timerStatus !== 'stopped' }
}

function createProgramCaption({ runningProgram, locale, unit }: WidgetInput, nowMs: number): string | null {
  if (!runningProgram) {
    return null
  }
  const { formatTime } = createFormatter(locale, unit, getLocalDayKey(nowMs, 0))
  const [change] = listPhaseChanges(runningProgram, nowMs)
  return change ? `${PHASE_LABELS[change.endingPhase.kind]} until ${formatTime(change.dueAt)}` : PROGRAM_END_TEXT
}

export function createWidgetSnapshot(input: WidgetInput, nowMs: number): WidgetSnapshot {
  const { timerStatus } = input
  const { buttonLabel, caption } = TIMER_TEXTS[timerStatus]
  const tile = createTileState(timerStatus)

  function createEntry(startsAt: number): WidgetEntry {
    const text = createWidgetText(input, startsAt)
    return { ...text, startsAt, caption: createProgramCaption(input, startsAt) ?? caption ?? text.caption }
  }

  if (!input.isEntitled) {
    return { ...UPGRADE_CONTENT, tile }
  }
  return {
    // The current entry starts at 0, so that it still applies if the phone's clock is set back.
    entries: [{ ...createEntry(nowMs), startsAt: 0 }, ...listTextChangeTimes(input, nowMs).map(createEntry)],
    button: { label: buttonLabel, url: START_LINK, hasPlayIcon: timerStatus === 'idle' },
    tile,
  }
}

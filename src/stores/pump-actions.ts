import { saveForgottenTimer, saveSessionDraft } from '@/domain/pump/save-session'
import { resolveStartTime } from '@/domain/pump/session-time'
import {
  correctTimerStart,
  createManualDraft,
  createRunningDraft,
  getRunningDraft,
  stopTimer,
  togglePowerPump,
  toggleTimerPause,
} from '@/domain/pump/timer'
import { createFailure, createSuccess } from '@/domain/result'

import type { CoreStores } from './core-stores'
import type { RuleContext } from '@/domain/log/log'
import type { SaveSessionError, SaveSessionOptions } from '@/domain/pump/save-session'
import type { SessionDraft, SessionForm } from '@/domain/records/session-draft'
import type { Settings } from '@/domain/records/settings'
import type { Services } from '@/services/services'
import type { WriteResult } from '@/storage/storage'

/** Actions on the one running or unsaved session. Neither start action replaces an existing one. */
export interface PumpActions {
  startTimer: () => void
  startManualDraft: (presets?: Partial<SessionForm>) => void
  updateDraft: (changes: Partial<SessionDraft>) => void
  togglePause: () => void
  togglePowerPump: () => void
  correctStart: (clockMs: number) => WriteResult<'start_in_future' | 'no_draft'>
  keepTimerRunning: () => void
  stopTimer: () => void
  discardDraft: () => WriteResult<'no_draft'>
  saveDraft: (options?: SaveSessionOptions) => WriteResult<SaveSessionError>
  saveForgottenTimer: (endedAt: number) => WriteResult<SaveSessionError | 'end_in_future'>
}

export function createPumpActions(
  { clockStore, deviceStore, logStore }: CoreStores,
  { random }: Pick<Services, 'random'>,
): PumpActions {
  function startDraft(createDraft: (settings: Settings, context: RuleContext) => SessionDraft): void {
    const context = { nowMs: clockStore.refreshClock(), isPremium: deviceStore.getState().isPremium, createId: random.createId }
    logStore.writeDraft(log => log.sessionDraft ? log : { ...log, sessionDraft: createDraft(log.settings, context) })
  }

  function updateTimer(update: (draft: SessionDraft, nowMs: number) => SessionDraft): void {
    const nowMs = clockStore.refreshClock()
    logStore.writeDraft((log) => {
      const draft = getRunningDraft(log.sessionDraft)
      return draft ? { ...log, sessionDraft: update(draft, nowMs) } : log
    })
  }

  function correctStart(clockMs: number): WriteResult<'start_in_future' | 'no_draft'> {
    return logStore.commitRule<'start_in_future' | 'no_draft'>((log, { nowMs }) => {
      const draft = getRunningDraft(log.sessionDraft)
      const result = draft ? correctTimerStart(draft, resolveStartTime(nowMs, clockMs), nowMs) : createFailure('no_draft')
      return result.ok ? createSuccess({ ...log, sessionDraft: result.value }) : result
    })
  }

  return {
    startTimer: () => startDraft(createRunningDraft),
    startManualDraft: presets => startDraft((settings, context) => ({ ...createManualDraft(settings, context), ...presets })),
    updateDraft: changes =>
      logStore.writeDraft(log => log.sessionDraft ? { ...log, sessionDraft: { ...log.sessionDraft, ...changes } } : log),
    togglePause: () => updateTimer(toggleTimerPause),
    togglePowerPump: () => updateTimer(togglePowerPump),
    correctStart,
    keepTimerRunning: () => updateTimer((draft, nowMs) => ({ ...draft, keptRunningAt: nowMs })),
    stopTimer: () => updateTimer(stopTimer),
    discardDraft: () =>
      logStore.commitRule(log => log.sessionDraft ? createSuccess({ ...log, sessionDraft: null }) : createFailure('no_draft')),
    saveDraft: (options = {}) => logStore.commitRule((log, context) => saveSessionDraft(log, options, context)),
    saveForgottenTimer: endedAt => logStore.commitRule((log, { nowMs }) => saveForgottenTimer(log, endedAt, nowMs)),
  }
}

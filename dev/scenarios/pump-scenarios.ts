import { createRunningDraft, stopTimer, togglePowerPump } from '@/domain/pump/timer'
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/domain/time'

import type { Scenario } from './scenario'
import type { SessionDraft } from '@/domain/records/session-draft'

function createDraftScenario(elapsedMs: number, prepareDraft: (draft: SessionDraft, nowMs: number) => SessionDraft): Scenario {
  return ({ nowMs, updateLog }) => updateLog((log) => {
    const draft = createRunningDraft(log.settings, { nowMs: nowMs - elapsedMs, isPremium: false, createId: () => `draft-${nowMs}` })
    return { ...log, sessionDraft: prepareDraft(draft, nowMs) }
  })
}

function enablePowerPump(draft: SessionDraft): SessionDraft {
  return togglePowerPump({ ...draft, leftAmount: 60, rightAmount: 55 }, draft.startedAt)
}

export const PUMP_SCENARIOS: Record<string, Scenario> = {
  'running-timer': createDraftScenario(12 * MINUTE_MS + 34 * SECOND_MS, draft => ({ ...draft, leftAmount: 60 })),
  'stopped-draft': createDraftScenario(20 * MINUTE_MS, (draft, nowMs) => stopTimer({ ...draft, leftAmount: 60, rightAmount: 70 }, nowMs)),
  'forgotten-timer': createDraftScenario(84 * MINUTE_MS, draft => draft),
  'abandoned-timer': createDraftScenario(3 * DAY_MS, draft => draft),
  'power-pump': createDraftScenario(23 * MINUTE_MS + 30 * SECOND_MS, enablePowerPump),
  'abandoned-power-pump': createDraftScenario(3 * DAY_MS, enablePowerPump),
}

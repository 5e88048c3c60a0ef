import { layOutSlots } from '@/domain/pump/day-timeline'
import { computeElapsedMs, computeGoalAt, computeTimerLimitAt, proposeEndTime, stopTimer } from '@/domain/pump/timer'
import { HOUR_MS, MINUTE_MS } from '@/domain/time'
import { buildRunningDraft, NOW_MS } from '@test/support/builders'
import { createTestStores } from '@test/support/installation'

const FIVE_MINUTE_PAUSE = { startedAt: NOW_MS + 10 * MINUTE_MS, endedAt: NOW_MS + 15 * MINUTE_MS }
const OPEN_PAUSE = { ...FIVE_MINUTE_PAUSE, endedAt: null }

it('moves the goal by the paused time', () => {
  expect(computeGoalAt(buildRunningDraft({ pauses: [FIVE_MINUTE_PAUSE] }))).toBe(NOW_MS + 25 * MINUTE_MS)
})

it('has no goal time while paused', () => {
  expect(computeGoalAt(buildRunningDraft({ pauses: [OPEN_PAUSE] }))).toBeNull()
})

it('counts pauses towards the timer limit', () => {
  expect(computeTimerLimitAt(buildRunningDraft({ pauses: [OPEN_PAUSE] }), 60)).toBe(NOW_MS + HOUR_MS)
})

it('ends a paused timer where its pause began', () => {
  const draft = stopTimer(buildRunningDraft({ pauses: [OPEN_PAUSE] }), NOW_MS + HOUR_MS)

  expect(draft).toMatchObject({ endedAt: OPEN_PAUSE.startedAt, pausedMs: 0 })
})

it('shows no negative time when the clock was set back', () => {
  expect(computeElapsedMs(buildRunningDraft(), NOW_MS - HOUR_MS)).toBe(0)
})

it('proposes 20 minutes for a forgotten timer without a goal', () => {
  expect(proposeEndTime(buildRunningDraft({ goalMin: null }), NOW_MS + 2 * HOUR_MS)).toBe(NOW_MS + 20 * MINUTE_MS)
})

it.each(['startTimer', 'startManualDraft'])('%s keeps the session that already exists', (actionName) => {
  const sessionDraft = buildRunningDraft({ leftAmount: 60 })
  const { stores } = createTestStores({ log: { sessionDraft } })

  stores.pumpActions[actionName]()

  expect(stores.logStore.getState().log.sessionDraft).toEqual(sessionDraft)
})

it.each([
  [[0.5], [0.375]],
  [[0, 0], [0, 0.25]],
  [[1, 1], [0.5, 0.75]],
])('layOutSlots places slots centered at %j at %j', (centers, expectedEdges) => {
  expect(layOutSlots(centers, 0.25)).toEqual(expectedEdges)
})

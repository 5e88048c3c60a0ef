import fc from 'fast-check'

import { formatStopwatch } from '@/domain/format/quantity'
import { formatPhaseName } from '@/domain/pump/phase-text'
import {
  computeElapsedMs,
  computeGoalAt,
  computeTimerLimitAt,
  correctTimerStart,
  findCurrentPhase,
  proposeEndTime,
  stopTimer,
  togglePowerPump,
  toggleTimerPause,
} from '@/domain/pump/timer'
import { computeClockMs, computeTickDelayMs } from '@/domain/pump/timer-display'
import { getSessionDurationMs } from '@/domain/records/session'
import { sessionDraftSchema } from '@/domain/records/session-draft'
import { DAY_MS, MINUTE_MS } from '@/domain/time'
import { buildRunningDraft, NOW_MS, unwrapResult } from '@test/support/builders'
import { buildPowerPumpDraft, getInstantMs } from '@test/support/power-pump-builders'

function describeTimer(draft, nowMin: number) {
  const nowMs = getInstantMs(nowMin)
  const phase = findCurrentPhase(draft, nowMs)
  const clockText = formatStopwatch(computeClockMs(draft, nowMs))
  return [phase && formatPhaseName(phase), clockText, computeElapsedMs(draft, nowMs) / MINUTE_MS]
}

/** Applies `toggle` at each of `timesMin` to a program that started at minute 0. */
function applyToggles(toggle, timesMin: number[]) {
  return timesMin.reduce((draft, timeMin) => toggle(draft, getInstantMs(timeMin)), buildPowerPumpDraft())
}

describe('phase, clock and pumped minutes', () => {
  it.each([
    [-5, ['Pump 1 of 3', '20:00', 0]],
    [0, ['Pump 1 of 3', '20:00', 0]],
    [19.5, ['Pump 1 of 3', '0:30', 19.5]],
    [20, ['Rest 1 of 2', '10:00', 20]],
    [30, ['Pump 2 of 3', '10:00', 20]],
    [44, ['Rest 2 of 2', '6:00', 30]],
    [53, ['Pump 3 of 3', '7:00', 33]],
    [60, [null, '40:00', 40]],
    [63, [null, '43:00', 43]],
  ])('are at minute %d %j', (nowMin, expected) => {
    expect(describeTimer(buildPowerPumpDraft(), nowMin)).toEqual(expected)
  })

  it.each([
    ['stand still during a pause', [12], 50, ['Pump 1 of 3', '8:00', 12]],
    ['move by a pause in a pump phase', [12, 17], 26, ['Rest 1 of 2', '9:00', 20]],
    ['subtract a pause in a rest once', [22, 27], 36, ['Pump 2 of 3', '9:00', 21]],
    ['subtract a pause after the end', [61, 65], 66, [null, '42:00', 42]],
  ])('%s', (_name, pauseTimesMin, nowMin, expected) => {
    expect(describeTimer(applyToggles(toggleTimerPause, pauseTimesMin), nowMin)).toEqual(expected)
  })

  it('tick on the countdown’s second during a rest', () => {
    expect(computeTickDelayMs(buildPowerPumpDraft(), getInstantMs(22) + 300)).toBe(700)
  })
})

describe('togglePowerPump', () => {
  it.each([
    [12, ['Pump 1 of 3', '8:00', 12]],
    [27, ['Rest 1 of 2', '10:00', 27]],
    [75, ['Rest 1 of 2', '10:00', 75]],
  ])('counts %i minutes of an ordinary timer as the first phase', (nowMin, expected) => {
    expect(describeTimer(togglePowerPump(buildRunningDraft(), getInstantMs(nowMin)), nowMin)).toEqual(expected)
  })

  it.each([
    ['keeps the rest taken before switching off', [24], 45, [null, '41:00', 41]],
    ['continues from where it was switched off', [44, 45], 45, ['Rest 2 of 2', '6:00', 31]],
    ['does not restart a program that has ended', [62, 63], 64, [null, '44:00', 44]],
  ])('%s', (_name, toggleTimesMin, nowMin, expected) => {
    expect(describeTimer(applyToggles(togglePowerPump, toggleTimesMin), nowMin)).toEqual(expected)
  })

  it('restores the goal, moved by the rest', () => {
    expect(computeGoalAt({ ...applyToggles(togglePowerPump, [24]), goalMin: 30 })).toBe(getInstantMs(34))
  })

  it('restarts the timer limit when switching off', () => {
    expect(computeTimerLimitAt(applyToggles(togglePowerPump, [45]), 30)).toBe(getInstantMs(75))
  })
})

it.each([
  [-5, 10, ['Pump 1 of 3', '5:00', 15]],
  [4, 10, ['Pump 1 of 3', '14:00', 6]],
  [-15, 10, ['Rest 1 of 2', '10:00', 25]],
  [-7, 35, ['Pump 2 of 3', '5:00', 32]],
  [26, 35, ['Pump 2 of 3', '5:00', 5]],
])('correctTimerStart to minute %i at minute %i gives %j', (startMin, nowMin, expected) => {
  const draft = unwrapResult(correctTimerStart(buildPowerPumpDraft(), getInstantMs(startMin), getInstantMs(nowMin)))

  expect(describeTimer(draft, nowMin)).toEqual(expected)
})

it.each([
  { pauseTimesMin: [], stopMin: 25, endMin: 20, pausedMin: 0 },
  { pauseTimesMin: [], stopMin: 35, endMin: 35, pausedMin: 10 },
  { pauseTimesMin: [], stopMin: 47, endMin: 40, pausedMin: 10 },
  { pauseTimesMin: [], stopMin: 62, endMin: 62, pausedMin: 20 },
  { pauseTimesMin: [23], stopMin: 50, endMin: 20, pausedMin: 0 },
  { pauseTimesMin: [23, 25], stopMin: 27, endMin: 20, pausedMin: 0 },
])('stopTimer at minute $stopMin with pauses $pauseTimesMin ends at minute $endMin', ({ pauseTimesMin, stopMin, endMin, pausedMin }) => {
  const draft = stopTimer(applyToggles(toggleTimerPause, pauseTimesMin), getInstantMs(stopMin))

  expect(draft).toMatchObject({ endedAt: getInstantMs(endMin), pausedMs: pausedMin * MINUTE_MS })
})

describe.each([
  { pauseTimesMin: [], timerLimitMin: 15, promptMin: 70, endMin: 60 },
  { pauseTimesMin: [], timerLimitMin: 120, promptMin: 120, endMin: 60 },
  { pauseTimesMin: [10, 25], timerLimitMin: 60, promptMin: 85, endMin: 75 },
  { pauseTimesMin: [35], timerLimitMin: 60, promptMin: 95, endMin: 35 },
  { pauseTimesMin: [62], timerLimitMin: 60, promptMin: 70, endMin: 60 },
  { pauseTimesMin: [62, 66], timerLimitMin: 60, promptMin: 70, endMin: 60 },
])('a forgotten program with pauses $pauseTimesMin and timerLimitMin $timerLimitMin', (row) => {
  const draft = applyToggles(toggleTimerPause, row.pauseTimesMin)

  it(`prompts at minute ${row.promptMin}`, () => {
    expect(computeTimerLimitAt(draft, row.timerLimitMin)).toBe(getInstantMs(row.promptMin))
  })

  it(`proposes minute ${row.endMin}`, () => {
    expect(proposeEndTime(draft, NOW_MS + 3 * DAY_MS)).toBe(getInstantMs(row.endMin))
  })
})

it('reads a stored draft without powerPump as an ordinary timer', () => {
  const { powerPump, ...storedDraft } = buildPowerPumpDraft()

  expect(sessionDraftSchema.parse(storedDraft).powerPump.isEnabled).toBe(false)
})

describe('after any sequence of pauses and switches', () => {
  const stepArbitrary = fc.tuple(fc.constantFrom(togglePowerPump, toggleTimerPause), fc.nat(25 * MINUTE_MS))
  const timerArbitrary = fc.array(stepArbitrary, { maxLength: 12 }).map(steps => steps.reduce(
    ({ draft, nowMs }, [toggle, delayMs]) => ({ draft: toggle(draft, nowMs), nowMs: nowMs + delayMs }),
    { draft: buildRunningDraft(), nowMs: getInstantMs(1) },
  ))

  it.each([togglePowerPump, toggleTimerPause])('%p keeps the pumping time', (toggle) => {
    fc.assert(fc.property(timerArbitrary, ({ draft, nowMs }) => {
      expect(computeElapsedMs(toggle(draft, nowMs), nowMs)).toBe(computeElapsedMs(draft, nowMs))
    }), { seed: 1, numRuns: 500 })
  })

  it('stopTimer keeps the pumping time', () => {
    fc.assert(fc.property(timerArbitrary, ({ draft, nowMs }) => {
      expect(getSessionDurationMs(stopTimer(draft, nowMs))).toBe(computeElapsedMs(draft, nowMs))
    }), { seed: 1, numRuns: 500 })
  })
})

import { screen } from '@testing-library/react-native'

import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/domain/time'
import { advanceTime, enterText, launchApp, pickDateTime, pressButton, pressControl } from '@test/support/app'
import { buildRunningDraft, NOW_MS } from '@test/support/builders'
import { buildPowerPumpDraft, getInstantMs } from '@test/support/power-pump-builders'
import { buildReminder } from '@test/support/reminder-builders'

function launchProgram(positionMs: number) {
  return launchApp({ log: { sessionDraft: buildPowerPumpDraft(NOW_MS - positionMs) }, device: { isPremium: true } })
}

function listScheduledAlerts({ services }) {
  return services.notifier.listScheduled().map(({ dueAt, title }) => [(dueAt - NOW_MS) / MINUTE_MS, title])
}

describe('pump Timer', () => {
  it('counts down the first phase once Power pump is on', async () => {
    await launchApp({ log: { sessionDraft: buildRunningDraft({ startedAt: getInstantMs(-5) }) } })

    await pressControl('switch', 'Power pump')

    expect(screen.getByRole('switch', { name: 'Power pump' })).toBeChecked()
    expect(screen.getByRole('timer')).toHaveTextContent('15:00')
    expect(screen.getByText('left in pump 1 of 3')).toBeOnTheScreen()
  })

  it('restores the phase after a kill', async () => {
    const app = await launchApp({ log: { sessionDraft: buildRunningDraft() } })
    await pressControl('switch', 'Power pump')

    await app.relaunchApp({ afterMs: 43 * MINUTE_MS })

    expect(screen.getByRole('heading', { name: 'Resting' })).toBeOnTheScreen()
    expect(screen.getByRole('timer')).toHaveTextContent('7:00')
    expect(screen.getByText('30 min pumped')).toBeOnTheScreen()
  })

  it('shows the pumping time once Power pump is off', async () => {
    await launchProgram(35 * MINUTE_MS)

    await pressControl('switch', 'Power pump')

    expect(screen.getByRole('timer')).toHaveTextContent('25:00')
  })

  it.each([
    [20, 'Rest for 10 min'],
    [30, 'Pump for 10 min'],
    [40, 'Rest for 10 min'],
    [50, 'Pump for 10 min'],
    [60, 'Power pump done'],
  ])('alerts once at minute %i with "%s"', async (positionMin, expectedMessage) => {
    const app = await launchProgram(positionMin * MINUTE_MS - SECOND_MS)

    await advanceTime(3 * SECOND_MS)

    expect(screen.getByRole('status')).toHaveTextContent(expectedMessage)
    expect(app.services.haptics.playSuccess).toHaveBeenCalledTimes(1)
  })

  it('saves the rests as paused time', async () => {
    const app = await launchProgram(60 * MINUTE_MS)

    await pressButton('Stop')
    await pressButton('Save')

    expect(app.readStoredLog().sessions).toMatchObject([{ endedAt: NOW_MS, pausedMs: 20 * MINUTE_MS }])
  })

  it('starts the next pump without the program', async () => {
    await launchProgram(60 * MINUTE_MS)
    await pressButton('Stop')
    await pressButton('Save')

    await pressButton('Start Pump')

    expect(screen.getByRole('switch', { name: 'Power pump' })).not.toBeChecked()
    expect(screen.getByText('20:00 to your goal')).toBeOnTheScreen()
  })

  it('shows the phase and its countdown on Home', async () => {
    await launchProgram(24 * MINUTE_MS)

    await pressButton('Minimize')

    expect(screen.getByRole('button', { name: /Resting/ })).toHaveTextContent(/Rest 1 of 2.*6:00 left/)
  })
})

describe('forgotten program', () => {
  it.each([[69, 0], [70, 1]])('at minute %i shows %i prompts', async (positionMin, expectedCount) => {
    await launchProgram(positionMin * MINUTE_MS)

    expect(screen.queryAllByText('Still pumping?')).toHaveLength(expectedCount)
  })

  it.each([[69, 0], [70, 1]])('at minute %i has released the wake lock %i times', async (positionMin, expectedCount) => {
    const app = await launchProgram(0)

    await app.suspendApp(positionMin * MINUTE_MS)

    expect(app.services.keepAwake.releaseWakeLock).toHaveBeenCalledTimes(expectedCount)
  })

  it('saves with the program’s end after days', async () => {
    const app = await launchProgram(3 * DAY_MS)

    await pressButton('Set end time')

    expect(app.readStoredLog().sessions).toMatchObject([{ endedAt: getInstantMs(60) - 3 * DAY_MS, pausedMs: 20 * MINUTE_MS }])
  })

  it('subtracts only the rest before a chosen end', async () => {
    const app = await launchProgram(120 * MINUTE_MS)

    await pressButton('Ended at')
    await pickDateTime('13:05')
    await pressButton('Set end time')

    expect(app.readStoredLog().sessions).toMatchObject([{ endedAt: getInstantMs(-95), pausedMs: 5 * MINUTE_MS }])
  })
})

describe('notifications', () => {
  it('replaces the goal with each phase change, in six slots', async () => {
    const app = await launchApp({ log: { sessionDraft: buildRunningDraft() } })

    await pressControl('switch', 'Power pump')

    expect(listScheduledAlerts(app)).toEqual([
      [20, 'Rest for 10 min'],
      [30, 'Pump for 10 min'],
      [40, 'Rest for 10 min'],
      [50, 'Pump for 10 min'],
      [60, 'Power pump done'],
      [70, 'Still pumping?'],
    ])
  })

  it('cancels the phase changes during a pause', async () => {
    const app = await launchProgram(45 * MINUTE_MS)

    await pressButton('Pause')

    expect(listScheduledAlerts(app)).toEqual([[60, 'Still pumping?']])
  })

  it('moves the remaining phase changes by a pause', async () => {
    const app = await launchProgram(45 * MINUTE_MS)
    await pressButton('Pause')
    await app.suspendApp(3 * MINUTE_MS)

    await pressButton('Resume')

    expect(listScheduledAlerts(app)).toEqual([[8, 'Pump for 10 min'], [18, 'Power pump done'], [28, 'Still pumping?']])
  })

  it('suppresses reminders during a program that outlasts the timer limit', async () => {
    const reminder = buildReminder({ times: ['15:25', '16:00'] })

    const app = await launchApp({ log: { sessionDraft: buildPowerPumpDraft(), reminder, settings: { timerLimitMin: 30 } } })

    expect(app.services.notifier.listScheduled().find(({ kind }) => kind === 'reminder').dueAt).toBe(getInstantMs(80))
  })

  it('states the remaining schedule in the ongoing notification', async () => {
    const app = await launchProgram(35 * MINUTE_MS)

    expect(app.services.notifier.setOngoingNotification).toHaveBeenLastCalledWith({
      title: 'Power pump',
      body: expect.stringMatching(/^Rest 2:45\sPM · Pump 2:55\sPM · Done 3:05\sPM$/),
      chronometerStartMs: getInstantMs(-35),
    })
  })

  it('names the paused phase in the ongoing notification', async () => {
    const app = await launchProgram(36 * MINUTE_MS)

    await pressButton('Pause')

    expect(app.services.notifier.setOngoingNotification)
      .toHaveBeenLastCalledWith(expect.objectContaining({ title: 'Pump 2 of 3 paused, 4:00 left', chronometerStartMs: null }))
  })
})

describe('widget', () => {
  it('holds an entry for each remaining phase', async () => {
    const app = await launchProgram(45 * MINUTE_MS)

    expect(app.services.shortcuts.getWidgetSnapshot().entries.slice(0, 3)).toMatchObject([
      { startsAt: 0, caption: 'Rest until 2:45\u00A0PM' },
      { startsAt: getInstantMs(5), caption: 'Pump until 2:55\u00A0PM' },
      { startsAt: getInstantMs(15), caption: 'Power pump done' },
    ])
  })

  it('keeps the tile active during a rest', async () => {
    const app = await launchProgram(45 * MINUTE_MS)

    expect(app.services.shortcuts.getWidgetSnapshot().tile).toEqual({ label: 'Power pump', isActive: true })
  })

  it('is not written for a keystroke', async () => {
    const { services } = await launchProgram(0)
    services.shortcuts.writeWidgetSnapshot.mockClear()

    await enterText('Left amount', '60')

    expect(services.shortcuts.writeWidgetSnapshot).not.toHaveBeenCalled()
  })
})

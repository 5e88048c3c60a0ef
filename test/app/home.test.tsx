import { screen } from '@testing-library/react-native'

import { HOUR_MS, MINUTE_MS } from '@/domain/time'
import { convertToMl } from '@/domain/volume'
import { advanceTime, launchApp, pickDateTime, pressButton } from '@test/support/app'
import { buildSession, buildStoppedDraft, NOW_MS } from '@test/support/builders'

it('adds 5.5, 3.3 and 4.4 oz to 13.2 oz', async () => {
  const sessions = [5.5, 3.3, 4.4].map(amount => buildSession({ leftMl: convertToMl(amount, 'oz'), rightMl: 0 }))

  await launchApp({ log: { sessions, settings: { unit: 'oz' } } })

  expect(screen.getByText('13.2 oz')).toBeOnTheScreen()
})

it('draws all of ten pumps of 45 ml', async () => {
  const sessions = Array.from({ length: 10 }, (_, index) =>
    buildSession({ startedAt: NOW_MS - index * HOUR_MS, leftMl: 45, rightMl: 0 }))

  await launchApp({ log: { sessions } })

  expect(screen.getByText('450 ml')).toBeOnTheScreen()
  expect(screen.getByRole('img', { name: /^Today’s timeline:(?: 45\sml at [^,]+,?){10}$/ })).toBeOnTheScreen()
})

it('counts an evening pump in Los Angeles on its local day', async () => {
  setTimeZone('America/Los_Angeles')
  const startedAt = Date.parse('2027-06-10T21:00-07:00')

  await launchApp({ nowMs: startedAt + HOUR_MS, log: { sessions: [buildSession({ startedAt })] } })

  expect(screen.getByText('Thursday, June 10')).toBeOnTheScreen()
  expect(screen.getByText('100 ml')).toBeOnTheScreen()
})

it('counts a pump at 00:30 on Monday when the day starts at 03:00', async () => {
  const startedAt = Date.parse('2027-01-12T00:30-05:00')

  await launchApp({ nowMs: startedAt + HOUR_MS, log: { sessions: [buildSession({ startedAt })], settings: { dayStartHour: 3 } } })

  expect(screen.getByText('Monday, January 11')).toBeOnTheScreen()
  expect(screen.getByText('100 ml')).toBeOnTheScreen()
})

it('starts a new total at midnight while it is open', async () => {
  await launchApp({ nowMs: Date.parse('2027-01-14T23:59-05:00'), log: { sessions: [buildSession()] } })

  await advanceTime(MINUTE_MS)

  expect(screen.getByText('No pumps yet today')).toBeOnTheScreen()
})

it('saves 20 minutes for a timer that runs across the end of daylight saving', async () => {
  const app = await launchApp({ nowMs: Date.parse('2026-11-01T01:50-04:00') })

  await pressButton('Start Pump')
  await app.suspendApp(20 * MINUTE_MS)
  await pressButton('Stop')
  await pressButton('Save')

  expect(screen.getByText('1 pump · 20 min')).toBeOnTheScreen()
})

it('takes an end of 00:10 after a start of 23:50 as the next day', async () => {
  const startedAt = Date.parse('2027-01-13T23:50-05:00')
  await launchApp({ log: { sessionDraft: buildStoppedDraft({ startedAt, endedAt: startedAt + MINUTE_MS }) } })

  await pressButton('Time')
  await pressButton('End')
  await pickDateTime('00:10')

  expect(screen.getByText('20 min of pumping')).toBeOnTheScreen()
})

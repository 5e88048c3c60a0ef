import { act, screen } from '@testing-library/react-native'

import { DAY_MS, MINUTE_MS } from '@/domain/time'
import { advanceTime, launchApp, pressButton } from '@test/support/app'
import { buildBag, buildRunningDraft, buildStoppedDraft, NOW_MS } from '@test/support/builders'
import { createTestNotifier } from '@test/support/fakes/notifier'

const START_RESPONSE = { notificationId: 'reminder-1', kind: 'reminder', action: 'start_pump' }

const SCREEN_CASES = [
  ['reminder', 'Today'],
  ['bag_expiry', 'Stash'],
  ['pitcher_expiry', 'Pitcher'],
  ['renewal', 'Reminders'],
]

function buildOpenResponse(kind) {
  return { notificationId: `${kind}-1`, kind, action: 'open' }
}

async function emitResponse({ services }, response) {
  await act(async () => services.notifier.emitResponse(response))
  await advanceTime(0)
}

function launchFromResponse(response, log = {}) {
  const notifier = createTestNotifier()
  notifier.emitResponse(response)
  return launchApp({ log, services: { notifier } })
}

describe('a tap on a notification', () => {
  it.each(SCREEN_CASES)('opens %s on %s from a cold start', async (kind, expectedHeading) => {
    await launchFromResponse(buildOpenResponse(kind))

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen()
  })

  it.each(SCREEN_CASES)('opens %s on %s from another tab', async (kind, expectedHeading) => {
    const app = await launchApp({ path: '/settings' })

    await emitResponse(app, buildOpenResponse(kind))

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen()
  })

  it('opens a tab from a stacked screen', async () => {
    const app = await launchApp({ path: '/storage-guide' })

    await emitResponse(app, buildOpenResponse('bag_expiry'))

    expect(screen.getByRole('heading', { name: 'Stash' })).toBeOnTheScreen()
  })

  it('takes precedence over the draft that a cold start reopens', async () => {
    await launchFromResponse(buildOpenResponse('bag_expiry'), { sessionDraft: buildStoppedDraft() })

    expect(screen.getByRole('heading', { name: 'Stash' })).toBeOnTheScreen()
  })

  it('opens Stash on the location of the bag that expires next', async () => {
    const bags = [buildBag(), buildBag({ location: 'freezer', expiresAt: NOW_MS + DAY_MS })]
    const app = await launchApp({ path: '/stash', log: { bags } })

    await emitResponse(app, buildOpenResponse('bag_expiry'))

    expect(screen.getByRole('radio', { name: /^Freezer/ })).toBeChecked()
  })

  it('opens a minimized timer', async () => {
    const app = await launchApp({ log: { sessionDraft: buildRunningDraft() } })
    await pressButton('Minimize')

    await emitResponse(app, buildOpenResponse('timer'))

    expect(screen.getByRole('heading', { name: 'Pumping' })).toBeOnTheScreen()
  })

  it('opens Home for a timer that has since been saved', async () => {
    const app = await launchApp({ path: '/settings' })

    await emitResponse(app, buildOpenResponse('timer'))

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen()
  })

  it('shows the forgotten-timer prompt from a cold start', async () => {
    const sessionDraft = buildRunningDraft({ startedAt: NOW_MS - 61 * MINUTE_MS })

    await launchFromResponse(buildOpenResponse('timer'), { sessionDraft })

    expect(screen.getByRole('heading', { name: 'Still pumping?' })).toBeOnTheScreen()
  })
})

describe('the Start Pump action', () => {
  it('starts the timer from a cold start', async () => {
    await launchFromResponse(START_RESPONSE)

    expect(screen.getByRole('heading', { name: 'Pumping' })).toBeOnTheScreen()
  })

  it('keeps an unsaved session', async () => {
    const sessionDraft = buildStoppedDraft({ leftAmount: 60 })

    const app = await launchFromResponse(START_RESPONSE, { sessionDraft })

    expect(app.readStoredLog().sessionDraft).toEqual(sessionDraft)
  })

  it('starts no second timer when the response is replayed at the next launch', async () => {
    const app = await launchFromResponse(START_RESPONSE)
    await pressButton('Stop')
    await pressButton('Save')
    await app.relaunchApp()

    await emitResponse(app, START_RESPONSE)

    expect(app.readStoredLog().sessionDraft).toBeNull()
  })
})

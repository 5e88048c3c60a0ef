import { act, render, screen } from '@testing-library/react-native'

import { START_LINK } from '@/domain/shortcuts/start-request'
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time'
import { Root } from '@/root'
import { advanceTime, launchApp, pressButton } from '@test/support/app'
import { buildRunningDraft, buildStoppedDraft, NOW_MS } from '@test/support/builders'
import { createTestBiometrics } from '@test/support/fakes/biometrics'

const START_PATH = '/pump/start'

async function openLink(app, url = START_LINK) {
  await act(async () => app.services.shortcuts.emitLink(url))
  await advanceTime(0)
}

function launchWithLink(options = {}) {
  return launchApp({ ...options, path: START_PATH })
}

async function launchThenOpenLink(options = {}) {
  const app = await launchApp(options)
  await openLink(app)
  return app
}

/** Restarts JavaScript and keeps the native state, including Android's launch intent. */
async function reloadApp(app) {
  screen.unmount()
  render(<Root services={app.services} />)
  await advanceTime(0)
}

function createLockedOptions() {
  return { device: { isPremium: true, isLockEnabled: true }, services: { biometrics: createTestBiometrics('cancelled') } }
}

async function savePump(app) {
  await app.suspendApp(10 * MINUTE_MS)
  await pressButton('Stop')
  await pressButton('Save')
}

describe.each([
  ['cold start', launchWithLink],
  ['running app', launchThenOpenLink],
])('start link, %s', (_name, deliverLink) => {
  it.each(['parent', 'partner', null])('starts the timer when role is %s', async (role) => {
    const app = await deliverLink({ device: { role } })

    expect(screen.getByRole('timer')).toHaveTextContent('0:00')
    expect(app.readStoredLog().sessionDraft).toMatchObject({ state: 'running', startedAt: NOW_MS })
  })

  it('starts the timer and keeps it hidden under app lock', async () => {
    const app = await deliverLink(createLockedOptions())

    expect(screen.queryByRole('timer')).toBeNull()
    expect(app.readStoredLog().sessionDraft).toMatchObject({ state: 'running', startedAt: NOW_MS })
  })

  it('shows the timer after unlocking', async () => {
    const app = await deliverLink(createLockedOptions())
    await advanceTime(5 * SECOND_MS)
    app.services.biometrics.authenticateUser.mockResolvedValue('authenticated')

    await pressButton('Unlock')

    expect(screen.getByRole('timer')).toHaveTextContent('0:05')
  })

  it('opens a running timer without changing it', async () => {
    const sessionDraft = buildRunningDraft({ startedAt: NOW_MS - 5 * MINUTE_MS, leftAmount: 60 })

    const app = await deliverLink({ log: { sessionDraft } })

    expect(screen.getByRole('timer')).toHaveTextContent('5:00')
    expect(app.readStoredLog().sessionDraft).toEqual(sessionDraft)
  })

  it('opens a stopped draft with Save and start new', async () => {
    const sessionDraft = buildStoppedDraft({ leftAmount: 60 })

    const app = await deliverLink({ log: { sessionDraft } })

    expect(screen.getByRole('button', { name: 'Save and start new' })).toBeOnTheScreen()
    expect(app.readStoredLog().sessionDraft).toEqual(sessionDraft)
  })

  it('returns to Home after saving a draft that launch had already reopened', async () => {
    await deliverLink({ log: { sessionDraft: buildStoppedDraft() } })

    await pressButton('Save')

    expect(screen.getByRole('button', { name: 'Start Pump' })).toBeOnTheScreen()
  })

  it('keeps the pump and returns to first run if that is unfinished', async () => {
    const app = await deliverLink({ device: { role: null } })

    await savePump(app)

    expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen()
    expect(app.readStoredLog().sessions).toHaveLength(1)
  })

  it('keeps the first timer when the link arrives twice', async () => {
    const app = await deliverLink()
    await app.suspendApp(MINUTE_MS)

    await openLink(app)

    expect(screen.getByRole('timer')).toHaveTextContent('1:00')
  })

  it('starts no timer on a reload after the pump was saved', async () => {
    const app = await deliverLink()
    await savePump(app)

    await reloadApp(app)

    expect(screen.getByRole('button', { name: 'Start Pump' })).toBeOnTheScreen()
    expect(app.readStoredLog().sessionDraft).toBeNull()
  })

  it('starts no timer on foreground after the pump was saved', async () => {
    const app = await deliverLink()
    await savePump(app)

    await app.suspendApp(HOUR_MS)

    expect(app.readStoredLog().sessionDraft).toBeNull()
  })

  it('starts the next pump when the link is opened again', async () => {
    const app = await deliverLink()
    await savePump(app)

    await openLink(app)

    expect(screen.getByRole('timer')).toHaveTextContent('0:00')
  })
})

describe('start link', () => {
  it('returns to the screen that it interrupted', async () => {
    const app = await launchThenOpenLink({ path: '/storage-guide' })

    await savePump(app)

    expect(screen.getByRole('heading', { name: 'Storage guide' })).toBeOnTheScreen()
  })

  it('leaves other links to the router', async () => {
    const app = await launchApp()

    await openLink(app, 'milkwell://storage-guide')

    expect(screen.getByRole('heading', { name: 'Storage guide' })).toBeOnTheScreen()
    expect(app.readStoredLog().sessionDraft).toBeNull()
  })

  it('leaves no second timer screen below a screen that covered the timer', async () => {
    const app = await launchWithLink()
    await openLink(app, 'milkwell://storage-guide')

    await openLink(app)

    expect(screen.getAllByRole('timer', { includeHiddenElements: true })).toHaveLength(1)
  })

  it('hides a sheet that the previous screen left open', async () => {
    const app = await launchApp({ path: '/settings' })
    await pressButton('Disclaimer')

    await openLink(app)

    expect(screen.queryByRole('button', { name: 'Done' })).toBeNull()
  })

  it('handles a request that was stored while the app was in the background', async () => {
    const app = await launchApp()
    app.services.shortcuts.consumeStartRequest.mockReturnValueOnce(true)

    await app.suspendApp(HOUR_MS)

    expect(screen.getByRole('timer')).toHaveTextContent('0:00')
  })
})

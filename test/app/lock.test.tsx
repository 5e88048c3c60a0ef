import { screen } from '@testing-library/react-native'

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time'
import { enterText, launchApp, pressButton, pressControl } from '@test/support/app'
import { buildRunningDraft, buildStoppedDraft, NOW_MS } from '@test/support/builders'
import { createTestBiometrics } from '@test/support/fakes/biometrics'

const LOCK_ENABLED = { isPremium: true, isLockEnabled: true }

function queryLockScreen() {
  return screen.queryByRole('heading', { name: 'Milkwell is locked' })
}

function getLockSwitch() {
  return screen.getByRole('switch', { name: /^App lock/ })
}

/** Launches with the lock on. The user cancels every prompt, except in `unlockApp`. */
async function launchLockedApp(options = {}) {
  const biometrics = createTestBiometrics('cancelled')
  const app = await launchApp({ device: LOCK_ENABLED, services: { biometrics }, ...options })

  async function unlockApp() {
    biometrics.authenticateUser.mockResolvedValueOnce('authenticated')
    await pressButton('Unlock')
  }

  return { ...app, unlockApp }
}

describe('app lock setting', () => {
  it('opens the upgrade prompt on the free version', async () => {
    await launchApp({ path: '/settings' })

    await pressButton(/^App lock/)

    expect(screen.getByText('App lock is part of Premium.')).toBeOnTheScreen()
  })

  it('switches on after authentication without locking', async () => {
    await launchApp({ path: '/settings', device: { isPremium: true } })

    await pressControl('switch', 'App lock')

    expect(getLockSwitch()).toBeChecked()
  })

  it.each(['cancelled', 'failed'])('stays off after a %s authentication', async (outcome) => {
    await launchApp({ path: '/settings', device: { isPremium: true }, services: { biometrics: createTestBiometrics(outcome) } })

    await pressControl('switch', 'App lock')

    expect(getLockSwitch()).not.toBeChecked()
  })

  it.each(['passcode', 'none'])('is disabled with a message when enrollment is "%s"', async (enrollment) => {
    const biometrics = createTestBiometrics('authenticated', enrollment)

    await launchApp({ path: '/settings', device: { isPremium: true }, services: { biometrics } })

    expect(getLockSwitch()).toBeDisabled()
    expect(screen.getByText(/set up fingerprint or face unlock/)).toBeOnTheScreen()
  })

  it('switches off without Premium or biometrics', async () => {
    const biometrics = createTestBiometrics('authenticated', 'passcode')
    const app = await launchApp({ path: '/settings', device: { isLockEnabled: true }, services: { biometrics } })

    await pressControl('switch', /^App lock/)
    await app.setAppState('background')

    expect(queryLockScreen()).toBeNull()
  })

  it('hides the app in the app switcher only while it is on', async () => {
    const { services } = await launchApp({ path: '/settings', device: LOCK_ENABLED })

    await pressControl('switch', /^App lock/)

    expect(services.devicePrivacy.setHiddenInAppSwitcher.mock.calls).toEqual([[true], [false]])
  })
})

describe('lock screen', () => {
  it('prompts at launch without a tap', async () => {
    await launchApp({ device: LOCK_ENABLED })

    expect(screen.getByRole('button', { name: 'Start Pump' })).toBeOnTheScreen()
  })

  it('exposes no other control', async () => {
    await launchLockedApp()

    expect(screen.getByRole('button')).toHaveAccessibleName('Unlock')
  })

  it('stays on after Premium is lost', async () => {
    await launchLockedApp({ device: { isPremium: false, isLockEnabled: true } })

    expect(queryLockScreen()).toBeOnTheScreen()
  })

  it('shows the target of a link only after unlocking', async () => {
    const app = await launchLockedApp({ path: '/storage-guide' })
    expect(screen.getByText('Storage guide', { includeHiddenElements: true })).not.toBeVisible()

    await app.unlockApp()

    expect(screen.getByRole('heading', { name: 'Storage guide' })).toBeVisible()
  })

  it('shows a sheet only after unlocking', async () => {
    const app = await launchLockedApp({ log: { sessionDraft: buildRunningDraft({ startedAt: NOW_MS - 2 * HOUR_MS }) } })
    expect(screen.queryByText('Still pumping?')).toBeNull()

    await app.unlockApp()

    expect(screen.getByText('Still pumping?')).toBeOnTheScreen()
  })

  it('resumes the open form after unlocking', async () => {
    const app = await launchLockedApp({ log: { sessionDraft: buildStoppedDraft() } })
    await app.unlockApp()
    await enterText('Left amount', '60')
    await app.suspendApp(MINUTE_MS)

    await app.unlockApp()

    expect(screen.getByLabelText('Left amount')).toHaveDisplayValue('60')
  })

  it('explains a failed authentication', async () => {
    await launchApp({ device: LOCK_ENABLED, services: { biometrics: createTestBiometrics('failed') } })

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t confirm it’s you/)
  })

  it('opens with a notice when the phone has no screen lock', async () => {
    await launchApp({ path: '/settings', device: LOCK_ENABLED, services: { biometrics: createTestBiometrics('failed', 'none') } })

    expect(screen.getByText(/no longer has a screen lock/)).toBeOnTheScreen()
    expect(getLockSwitch()).not.toBeChecked()
  })
})

describe('relocking', () => {
  it('locks on entering the background', async () => {
    const app = await launchApp({ device: LOCK_ENABLED })

    await app.setAppState('background')

    expect(queryLockScreen()).toBeOnTheScreen()
  })

  it('prompts on return without a tap', async () => {
    const app = await launchApp({ device: LOCK_ENABLED })

    await app.suspendApp(SECOND_MS)

    expect(app.services.biometrics.authenticateUser).toHaveBeenCalledTimes(2)
  })

  it('does not repeat a cancelled prompt after the inactive state', async () => {
    const app = await launchLockedApp()

    await app.setAppState('inactive')
    await app.setAppState('active')

    expect(app.services.biometrics.authenticateUser).toHaveBeenCalledTimes(1)
  })

  it('does not repeat a prompt whose passcode screen caused the background state', async () => {
    const { services, setAppState } = await launchLockedApp()
    services.biometrics.authenticateUser.mockClear().mockImplementation(async () => {
      services.appLifecycle.emitState('background')
      return 'cancelled'
    })

    await pressButton('Unlock')
    await setAppState('active')

    expect(services.biometrics.authenticateUser).toHaveBeenCalledTimes(1)
  })

  it.each([
    { durationMin: 5, isLocked: false },
    { durationMin: 6, isLocked: true },
    { durationMin: -60, isLocked: true },
  ])('sets isLocked to $isLocked after $durationMin min in a share sheet or file picker', async ({ durationMin, isLocked }) => {
    const app = await launchLockedApp()
    await app.unlockApp()
    app.services.devicePrivacy.isSystemDialogOpen.mockReturnValue(true)

    await app.suspendApp(durationMin * MINUTE_MS)

    expect(queryLockScreen() !== null).toBe(isLocked)
  })
})

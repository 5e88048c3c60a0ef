import { screen } from '@testing-library/react-native'

import { SECOND_MS } from '@/domain/time'
import { advanceTime, launchApp, pressButton, pressControl } from '@test/support/app'
import { buildSession } from '@test/support/builders'
import { createTestBiometrics } from '@test/support/fakes/biometrics'

describe('crash report setting', () => {
  it('stays disabled until first run is complete', async () => {
    const { services } = await launchApp({ device: { role: null } })
    await pressButton('Continue')
    expect(services.crashReporter.isEnabled).toBe(false)

    await pressButton('I understand')

    expect(services.crashReporter.isEnabled).toBe(true)
  })

  it('stays disabled when it is declined at first run', async () => {
    const { services } = await launchApp({ device: { role: null } })
    await pressButton('Continue')

    await pressControl('switch', /^Send crash reports/)
    await pressButton('I understand')

    expect(services.crashReporter.isEnabled).toBe(false)
  })

  it('takes effect at once', async () => {
    const { services } = await launchApp({ path: '/privacy' })

    await pressControl('switch', 'Send crash reports')

    expect(services.crashReporter.isEnabled).toBe(false)
  })

  it('survives a relaunch', async () => {
    const app = await launchApp({ path: '/privacy' })
    await pressControl('switch', 'Send crash reports')

    await app.relaunchApp({ path: '/privacy' })

    expect(screen.getByRole('switch', { name: 'Send crash reports' })).not.toBeChecked()
  })
})

describe('privacy screen', () => {
  it.each([['parent', 1], ['partner', 0]])('shows role %s the backup advice %i times', async (role, expectedCount) => {
    await launchApp({ path: '/privacy', device: { role } })

    expect(screen.queryAllByText(/Save a backup/)).toHaveLength(expectedCount)
  })
})

describe('error boundary', () => {
  const renderError = new Error('AdBanner failed to render')

  /** Launches with a Home screen that throws until `clearFault` is called. The user cancels every unlock prompt. */
  async function launchFaultyApp(options = {}) {
    let hasFault = true
    function renderBanner() {
      if (hasFault) {
        throw renderError
      }
      return null
    }
    function clearFault() {
      hasFault = false
    }
    const services = { AdBanner: renderBanner, biometrics: createTestBiometrics('cancelled') }
    return { ...await launchApp({ ...options, services }), clearFault }
  }

  beforeEach(() => {
    // React logs every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {})
  })

  afterEach(() => {
    jest.mocked(console.error).mockRestore()
  })

  it('reports an error in the first render', async () => {
    const { services } = await launchFaultyApp()

    expect(services.crashReporter.sentErrors).toEqual([renderError])
  })

  it('reports nothing when crash reports are off', async () => {
    const { services } = await launchFaultyApp({ device: { areCrashReportsEnabled: false } })

    expect(services.crashReporter.sentErrors).toEqual([])
  })

  it('returns to Home on a retry', async () => {
    const app = await launchFaultyApp()
    app.clearFault()

    await pressButton('Try again')

    expect(screen.getByRole('button', { name: 'Start Pump' })).toBeOnTheScreen()
  })

  it('shares a backup of the log', async () => {
    const session = buildSession()
    const { services } = await launchFaultyApp({ log: { sessions: [session] } })

    await pressButton('Back up your log')
    await pressButton('Share backup')
    await advanceTime(SECOND_MS)

    expect(services.files.shareFile).toHaveBeenCalledWith(expect.objectContaining({ text: expect.stringContaining(session.id) }))
  })

  it('offers no backup while the app is locked', async () => {
    await launchFaultyApp({ device: { isLockEnabled: true } })

    expect(screen.getByRole('button')).toHaveAccessibleName('Unlock')
  })
})

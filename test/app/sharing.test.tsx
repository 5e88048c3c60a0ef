import { screen } from '@testing-library/react-native'

import { createSharingApi } from '@/api/sharing-api'
import { formatShareCode } from '@/domain/sharing/credentials'
import { MINUTE_MS } from '@/domain/time'
import { createScenarioContext } from '@dev/scenarios/scenario'
import { launchApp, pressButton, pressControl } from '@test/support/app'
import { createTestBilling } from '@test/support/fakes/billing'

const SWITCH_NAME = /^Share with a partner/

async function launchWithSharingOn(faults = {}) {
  const app = await launchApp({ path: '/sharing', device: { isPremium: true } })
  const { server } = app.services.sharingApi
  server.setFaults(faults)
  await pressControl('switch', SWITCH_NAME)
  return { ...app, server, code: server.requests[0].code }
}

describe('partner sharing', () => {
  it('opens the upgrade prompt on the free version, without a request', async () => {
    const { services } = await launchApp({ path: '/settings' })
    await pressButton(/^Partner sharing/)

    await pressControl('switch', SWITCH_NAME)

    expect(screen.getByRole('button', { name: /^Restore/ })).toBeOnTheScreen()
    expect(services.sharingApi.server.requests).toEqual([])
  })

  it('shows the code and the age of the upload', async () => {
    const { code, suspendApp } = await launchWithSharingOn()

    await suspendApp(2 * MINUTE_MS)

    expect(screen.getByText(formatShareCode(code))).toBeOnTheScreen()
    expect(screen.getByText('Up to date · 2m ago')).toBeOnTheScreen()
  })

  it('copies the code', async () => {
    const { services, code } = await launchWithSharingOn()

    await pressButton('Copy')

    expect(services.textSharing.copyText).toHaveBeenCalledWith(formatShareCode(code))
    expect(screen.getByText('Code copied')).toBeOnTheScreen()
  })

  it('sends the code through the share sheet', async () => {
    const { services, code } = await launchWithSharingOn()

    await pressButton('Send')

    expect(services.textSharing.shareText).toHaveBeenCalledWith(expect.stringContaining(formatShareCode(code)))
  })

  it('reports a share sheet that fails to open', async () => {
    const { services } = await launchWithSharingOn()
    services.textSharing.shareText.mockRejectedValue(new Error('No activity found'))

    await pressButton('Send')

    expect(screen.getByText(/^Couldn’t open the share sheet/)).toBeOnTheScreen()
  })

  it('replaces the code after a confirmation', async () => {
    const { server, code } = await launchWithSharingOn()

    await pressButton(/^Regenerate code/)
    await pressButton('Get a new code')

    expect(server.shares.get(code)).toBeNull()
    expect(screen.getByText(formatShareCode(server.requests.at(-1).code))).toBeOnTheScreen()
  })

  it('keeps sharing when the confirmation to stop is cancelled', async () => {
    await launchWithSharingOn()

    await pressControl('switch', SWITCH_NAME)
    await pressButton('Keep sharing')

    expect(screen.getByRole('switch', { name: SWITCH_NAME })).toBeChecked()
  })

  it('can be stopped after Premium is lost', async () => {
    const { services, server, code, relaunchApp } = await launchWithSharingOn()
    services.billing = createTestBilling(false)
    createScenarioContext(services.keyValueStore).updateDevice({ isPremium: false })
    await relaunchApp({ path: '/sharing' })

    await pressButton('Stop sharing')
    await pressButton('Yes, stop sharing')

    expect(server.shares.get(code)).toBeNull()
  })

  it('says that stopping is pending while offline', async () => {
    const { server } = await launchWithSharingOn()
    server.setFaults({ isOffline: true })

    await pressButton('Stop sharing')
    await pressButton('Yes, stop sharing')

    expect(screen.getByText(/Stopping is pending/)).toBeOnTheScreen()
  })

  it('uploads on Retry', async () => {
    const { server } = await launchWithSharingOn({ isOffline: true })
    server.setFaults({})

    await pressButton('Retry')

    expect(screen.getByText(/^Up to date/)).toBeOnTheScreen()
  })

  it('shows a banner on Home after a 403', async () => {
    await launchWithSharingOn({ response: { status: 403 } })

    await pressButton('Back')

    expect(screen.getByText('Sharing needs re-enabling')).toBeOnTheScreen()
  })

  it('re-enables under a new code', async () => {
    const { server, code } = await launchWithSharingOn({ response: { status: 403 } })
    server.setFaults({})

    await pressButton('Re-enable sharing')

    expect(screen.getByText(/^Up to date/)).toBeOnTheScreen()
    expect(screen.queryByText(formatShareCode(code))).toBeNull()
  })

  it.each(['/sharing', '/partner'])('says at %s that a build without a server address cannot share', async (path) => {
    await launchApp({ path, services: { sharingApi: createSharingApi(undefined) } })

    expect(screen.getByText('Sharing is unavailable')).toBeOnTheScreen()
  })
})

import { screen } from '@testing-library/react-native'

import { launchApp, pressButton, pressControl } from '@test/support/app'
import { buildRunningDraft, buildSession } from '@test/support/builders'
import { ANDROID_CAPABILITIES, createTestShortcuts, IOS_CAPABILITIES } from '@test/support/fakes/shortcuts'

async function openShortcuts({ capabilities = ANDROID_CAPABILITIES, isPremium = true, isLockEnabled = false, log = {} } = {}) {
  const shortcuts = createTestShortcuts(capabilities)
  await launchApp({ path: '/shortcuts', log, device: { isPremium, isLockEnabled }, services: { shortcuts } })
  return shortcuts
}

describe('widget guide', () => {
  it('previews the widget with the current log', async () => {
    await openShortcuts({ log: { sessions: [buildSession({ leftMl: 60, rightMl: 40 })] } })

    expect(screen.getByRole('img', { name: 'Preview: Today, 100 ml, Last pump 1:40 PM, Start' })).toBeOnTheScreen()
  })

  it('explains why the widget has no amounts while app lock is on', async () => {
    await openShortcuts({ isLockEnabled: true })

    expect(screen.getByRole('img', { name: /Amounts hidden/ })).toBeOnTheScreen()
    expect(screen.getByText(/^App lock is on/)).toBeOnTheScreen()
  })

  it('shows a free user both versions of the widget', async () => {
    await openShortcuts({ isPremium: false })

    expect(screen.getByRole('img', { name: /^With Premium: Today, 0 ml/ })).toBeOnTheScreen()
    expect(screen.getByRole('img', { name: /^Free version: Milkwell/ })).toBeOnTheScreen()
  })

  it('leads a free user to the upgrade prompt', async () => {
    await openShortcuts({ isPremium: false })

    await pressButton('Unlock the widget')

    expect(screen.getByRole('heading', { name: /Premium/ })).toBeOnTheScreen()
  })

  it('asks the launcher to add the widget', async () => {
    const shortcuts = await openShortcuts()

    await pressButton('Add widget')

    expect(shortcuts.requestWidget).toHaveBeenCalledTimes(1)
  })

  it('points to the steps if the launcher refuses', async () => {
    const shortcuts = await openShortcuts()
    shortcuts.requestWidget.mockResolvedValue(false)

    await pressButton('Add widget')

    expect(screen.getByText(/^Couldn’t add the widget/)).toBeOnTheScreen()
  })

  it('shows only the steps on iOS', async () => {
    await openShortcuts({ capabilities: IOS_CAPABILITIES })

    expect(screen.getByText('Search for Milkwell and add it.')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Add widget' })).toBeNull()
  })
})

describe('quick start guide', () => {
  it.each([
    ['added', /^Tile added/],
    ['already_added', /^The tile is already/],
    ['declined', /^Tile not added/],
    ['failed', /^Couldn’t add the tile/],
  ])('reports the result "%s" of Add tile to a free user', async (result, expectedMessage) => {
    const shortcuts = await openShortcuts({ isPremium: false })
    shortcuts.requestTile.mockResolvedValue(result)
    await pressControl('radio', 'Quick Settings')

    await pressButton('Add tile')

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
  })

  it('allows another attempt after requestTile rejects', async () => {
    const shortcuts = await openShortcuts()
    shortcuts.requestTile.mockRejectedValue(new Error('The react context has been lost'))
    await pressControl('radio', 'Quick Settings')

    await pressButton('Add tile')

    expect(screen.getByRole('button', { name: 'Add tile' })).toBeEnabled()
  })

  it('previews the tile of a running timer', async () => {
    await openShortcuts({ log: { sessionDraft: buildRunningDraft() } })

    await pressControl('radio', 'Quick Settings')

    expect(screen.getByRole('img', { name: 'Preview: Pumping' })).toBeOnTheScreen()
  })

  it('shows only the steps if the system has no dialog for adding a tile', async () => {
    await openShortcuts({ capabilities: { ...ANDROID_CAPABILITIES, canRequestTile: false } })

    await pressControl('radio', 'Quick Settings')

    expect(screen.getByRole('heading', { name: 'How to add it' })).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Add tile' })).toBeNull()
  })

  it.each([
    [true, 'Tap +, then Add a Control.'],
    [false, /needs iOS 18/],
  ])('explains the Control Center button when hasQuickStart is %s', async (hasQuickStart, expectedText) => {
    await openShortcuts({ capabilities: { ...IOS_CAPABILITIES, hasQuickStart } })

    await pressControl('radio', 'Control Center')

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })
})

import { screen } from '@testing-library/react-native'

import { MINUTE_MS } from '@/domain/time'
import { launchApp, pressButton, pressControl } from '@test/support/app'
import { buildSession, GERMAN_LOCALE } from '@test/support/builders'

it.each([
  ['Timer limit', '90 min', { timerLimitMin: 90 }],
  ['Day starts at', '3 AM', { dayStartHour: 3 }],
  ['Dark mode', 'On', { theme: 'dark' }],
])('stores %s as %s', async (rowTitle, optionLabel, expectedSettings) => {
  const app = await launchApp({ path: '/settings' })

  await pressButton(rowTitle)
  await pressControl('radio', optionLabel)

  expect(app.readStoredLog().settings).toMatchObject(expectedSettings)
})

it('makes the window black in dark mode', async () => {
  const { services } = await launchApp({ log: { settings: { theme: 'dark' } } })

  expect(services.appearance.setBackgroundColor.mock.calls).toEqual([['#000000']])
})

it('lists the limits that the app does not track in the storage guide', async () => {
  await launchApp({ path: '/settings' })

  await pressButton('Storage guide')

  expect(screen.getByText('Room temperature')).toBeOnTheScreen()
})

it('follows a region that changed in the background', async () => {
  const app = await launchApp({ log: { sessions: [buildSession()] } })
  app.services.localization.getLocale.mockReturnValue(GERMAN_LOCALE)

  await app.suspendApp(MINUTE_MS)

  expect(screen.getByText('13:40 · 100 ml')).toBeOnTheScreen()
})

it('reloads after the time zone changed in the background', async () => {
  const app = await launchApp()
  app.services.localization.getTimeZone.mockReturnValue('Europe/Berlin')

  await app.suspendApp(MINUTE_MS)

  expect(app.services.appLifecycle.reloadApp).toHaveBeenCalledTimes(1)
})

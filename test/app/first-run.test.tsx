import { screen } from '@testing-library/react-native'

import { launchApp, pressButton, pressControl } from '@test/support/app'
import { GERMAN_LOCALE, US_LOCALE } from '@test/support/builders'

it.each([[US_LOCALE, 'oz'], [GERMAN_LOCALE, 'ml']])('defaults the unit from the region (%#)', async (locale, expectedUnit) => {
  const app = await launchApp({ device: { role: null }, locale })

  await pressButton('Continue')
  await pressButton('I understand')

  expect(app.readStoredLog().settings.unit).toBe(expectedUnit)
})

it('shows the disclaimer before Home', async () => {
  await launchApp({ device: { role: null } })

  await pressButton('Continue')

  expect(screen.getByText(/not a medical device/)).toBeOnTheScreen()
})

it.each([['I pump', 1], ['View a partner', 0]])('for "%s" mentions backups %i times', async (roleLabel, expectedCount) => {
  await launchApp({ device: { role: null } })

  await pressControl('radio', roleLabel)
  await pressButton('Continue')

  expect(screen.queryAllByText(/save a backup/)).toHaveLength(expectedCount)
})

it('opens on Home at the next launch', async () => {
  const app = await launchApp({ device: { role: null } })
  await pressButton('Continue')
  await pressButton('I understand')

  await app.relaunchApp()

  expect(screen.getByRole('button', { name: 'Start Pump' })).toBeOnTheScreen()
})

it('leads a partner to Partner View', async () => {
  await launchApp({ device: { role: null } })

  await pressControl('radio', 'View a partner')
  await pressButton('Continue')
  await pressButton('I understand')

  expect(screen.getByRole('heading', { name: /^Partner/ })).toBeOnTheScreen()
})

it('asks for an update when the stored format is newer', async () => {
  const app = await launchApp()
  app.services.keyValueStore.setValue('formatVersion', '2')

  await app.relaunchApp()

  expect(screen.getByText('Update Milkwell to open your log')).toBeOnTheScreen()
})

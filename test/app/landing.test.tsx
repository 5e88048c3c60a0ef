import { screen } from '@testing-library/react-native'

import { launchApp, pressButton } from '@test/support/app'

describe.each([
  ['parent', 'Start Pump'],
  ['partner', 'Connect'],
  [null, 'Continue'],
])('the first screen of role %s', (role, expectedButtonName) => {
  it('follows the upgrade prompt that the widget opened from a cold start', async () => {
    await launchApp({ path: '/premium?reason=widget', device: { role } })

    await pressButton('Close')

    expect(screen.getByRole('button', { name: expectedButtonName })).toBeOnTheScreen()
  })

  it.each(['/unknown', '/pump'])('replaces %s, which has nothing to show', async (path) => {
    await launchApp({ path, device: { role } })

    expect(screen.getByRole('button', { name: expectedButtonName })).toBeOnTheScreen()
  })
})

import { createAppDriver } from '../support/app'
import { expect } from '../support/fixtures'
import { test as serverTest } from '../support/sharing-server'

import type { AppDriver } from '../support/app'
import type { Page } from '@playwright/test'

const test = serverTest.extend<{ partnerPage: Page, partner: AppDriver }>({
  partnerPage: async ({ browser }, use) => {
    const context = await browser.newContext()
    await use(await context.newPage())
    await context.close()
  },
  /** A second phone that has entered the code of `app`. */
  partner: async ({ app, apiPort, partnerPage }, use) => {
    await app.openApp('demo,premium', `/sharing?apiPort=${apiPort}`)
    await app.pressControl('switch', /^Share with a partner/)
    await app.getText(/^Up to date/).waitFor()

    const partner = createAppDriver(partnerPage)
    await partner.openApp('first-run', `/?apiPort=${apiPort}`)
    await partner.pressControl('radio', /^View a partner/)
    await partner.pressButton('Continue')
    await partner.pressControl('radio', 'ml')
    await partner.pressButton('I understand')
    await partner.enterText('Share code', await app.getText(/^\w{4}-\w{4}-\w{4}$/).textContent())
    await partner.pressButton('Connect')
    await partner.getText('Pumped today').waitFor()
    await use(partner)
  },
})

test('acceptance check 11: the partner sees the total and the stash, without edit controls or history', async ({ partner, partnerPage }) => {
  await expect(partner.getText('400 ml')).toBeVisible()
  await expect(partner.getText('870 ml')).toBeVisible()
  await expect(partner.getText('1,320 ml')).toBeVisible()
  await expect(partner.getText('510 ml')).toBeVisible()
  await expect(partnerPage.getByRole('button')).toHaveAccessibleName('Partner settings')
  await expect(partnerPage.getByRole('textbox').or(partnerPage.getByRole('tab'))).toHaveCount(0)
})

test('a new pump reaches the partner', async ({ app, page, partner, partnerPage }) => {
  await app.pressButton('Back')
  await app.pressButton('Start Pump')
  await app.pressButton('Stop')
  await app.enterText('Left amount', '65')
  await app.pressButton('Save')

  await Promise.all([page.waitForResponse(response => response.request().method() === 'PUT'), page.clock.fastForward('00:30')])
  await partnerPage.clock.fastForward('01:00')

  await expect(partner.getText('465 ml')).toBeVisible()
})

test('sharing that is stopped offline ends for the partner after a restart', async ({ app, apiPort, context, partner }) => {
  await context.setOffline(true)
  await app.pressButton('Stop sharing')
  await app.pressButton('Yes, stop sharing')
  await app.getText(/Stopping is pending/).waitFor()

  await context.setOffline(false)
  await app.relaunchApp(`/sharing?apiPort=${apiPort}`)
  await app.getText('Off · nothing is shared').waitFor()
  await partner.relaunchApp(`/?apiPort=${apiPort}`)

  await expect(partner.getText('Sharing has stopped')).toBeVisible()
})

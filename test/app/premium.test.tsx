import { act, screen } from '@testing-library/react-native'

import { PremiumBanner } from '@/components/premium/premium-banner'
import { MINUTE_MS } from '@/domain/time'
import { advanceTime, launchApp, pressButton } from '@test/support/app'
import { buildBags, buildStoppedDraft } from '@test/support/builders'
import { createTestBilling } from '@test/support/fakes/billing'

const PURCHASE_LABEL = 'Get Premium · $9.99'
const PURCHASED_CARD_TEXT = 'Purchased. Thank you!'

describe('upgrade prompt', () => {
  it.each([
    ['bags', 'The free version holds 20 bags.'],
    ['history', /The free version shows the last 30 days/],
    ['expiry_alerts', 'Expiry alerts are part of Premium.'],
    ['trends', 'Supply trends are part of Premium.'],
    ['widget', 'The widget is part of Premium.'],
    ['app_lock', 'App lock is part of Premium.'],
    ['sharing', /Partner sharing is part of Premium/],
    ['no_ads', 'Premium removes the banner from Home.'],
    ['constructor', 'Room for every pump and every bag.'],
  ])('explains reason "%s"', async (reason, expectedMessage) => {
    await launchApp({ path: `/premium?reason=${reason}` })

    expect(screen.getByRole('heading', { name: 'Milkwell Premium' })).toBeOnTheScreen()
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
  })

  it('disables the purchase until the store returns the price', async () => {
    const billing = createTestBilling()
    billing.getProduct.mockReturnValue(new Promise(() => {}))

    await launchApp({ path: '/premium', services: { billing } })

    expect(screen.getByRole('button', { name: 'Getting the price…' })).toBeDisabled()
  })

  it('offers a retry when the store is unavailable', async () => {
    const billing = createTestBilling()
    billing.getProduct.mockResolvedValueOnce(null)
    await launchApp({ path: '/premium', services: { billing } })
    expect(screen.getByRole('alert')).toHaveTextContent(/The store isn’t available/)

    await pressButton('Try again')

    expect(screen.getByRole('button', { name: PURCHASE_LABEL })).toBeEnabled()
  })

  it('returns to the interrupted save after a purchase', async () => {
    const app = await launchApp({ log: { bags: buildBags(20), sessionDraft: buildStoppedDraft({ leftAmount: 60 }) } })
    await pressButton('Save')
    await pressButton('See Premium')

    await pressButton(PURCHASE_LABEL)
    await pressButton('Save')

    expect(app.readStoredLog().bags).toHaveLength(21)
  })

  it('shows the purchased state when opened from Settings', async () => {
    await launchApp({ path: '/settings' })
    await pressButton(/^Milkwell Premium/)

    await pressButton(PURCHASE_LABEL)

    expect(screen.getByText(/It’s all yours/)).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: PURCHASE_LABEL })).toBeNull()
  })

  it.each([
    ['pending', /Your payment is pending/],
    ['cancelled', /Purchase cancelled/],
    ['failed', /The purchase didn’t go through/],
  ])('reports a %s purchase without granting Premium', async (outcome, expectedMessage) => {
    const app = await launchApp({ path: '/premium' })
    app.services.billing.purchasePremium.mockResolvedValue(outcome)

    await pressButton(PURCHASE_LABEL)

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: PURCHASE_LABEL })).toBeEnabled()
  })

  it('grants Premium when a pending payment is approved', async () => {
    const { services } = await launchApp({ path: '/premium' })
    services.billing.purchasePremium.mockResolvedValue('pending')
    await pressButton(PURCHASE_LABEL)

    await act(async () => services.billing.setPurchased(true))

    expect(screen.getByText('Premium is on. Thank you!')).toBeOnTheScreen()
  })

  it.each([
    ['purchased', /Premium is restored/],
    ['not_purchased', /No purchase found/],
    ['pending', /Your payment is pending/],
    ['failed', /Couldn’t look up your purchase/],
  ])('reports restore outcome "%s"', async (outcome, expectedMessage) => {
    const app = await launchApp({ path: '/premium' })
    app.services.billing.restorePurchases.mockResolvedValue(outcome)

    await pressButton('Restore purchase')

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
  })
})

describe('entitlement', () => {
  it('picks up an earlier purchase at launch without a sign-in prompt', async () => {
    const { services } = await launchApp({ path: '/settings', services: { billing: createTestBilling(true) } })

    expect(screen.getByText(PURCHASED_CARD_TEXT)).toBeOnTheScreen()
    expect(services.billing.restorePurchases).not.toHaveBeenCalled()
  })

  it('keeps Premium when the store query fails', async () => {
    const app = await launchApp({ path: '/settings', device: { isPremium: true } })
    app.services.billing.isPremium.mockResolvedValue(null)

    await app.relaunchApp({ path: '/settings' })

    expect(screen.getByText(PURCHASED_CARD_TEXT)).toBeOnTheScreen()
  })

  it('ignores a query that started before the purchase', async () => {
    const app = await launchApp({ path: '/premium' })
    app.services.billing.isPremium.mockReturnValueOnce(new Promise(resolve => setTimeout(resolve, MINUTE_MS, false)))
    await app.setAppState('active')
    await pressButton(PURCHASE_LABEL)

    await advanceTime(MINUTE_MS)

    expect(screen.getByText(/It’s all yours/)).toBeOnTheScreen()
  })

  it('removes Premium but no data after a refund', async () => {
    const app = await launchApp({ path: '/settings', device: { isPremium: true }, log: { bags: buildBags(25) } })

    await act(async () => app.services.billing.setPurchased(false))

    expect(screen.queryByText(PURCHASED_CARD_TEXT)).toBeNull()
    expect(app.readStoredLog().bags).toHaveLength(25)
  })
})

describe('release banner', () => {
  it('leaves Home after a purchase', async () => {
    await launchApp({ services: { AdBanner: PremiumBanner } })
    await pressButton('See Premium')

    await pressButton(PURCHASE_LABEL)

    expect(screen.getByRole('button', { name: 'Start Pump' })).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'See Premium' })).toBeNull()
  })
})

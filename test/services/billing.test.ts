import { requireNativeModule } from 'expo'

import { createPhoneBilling } from '@/services/billing'

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }))

describe('createPhoneBilling', () => {
  it('returns the price as the store formats it', async () => {
    jest.mocked(requireNativeModule).mockReturnValue({ getPrice: async () => '8,99 €' })

    expect(await createPhoneBilling().getProduct()).toEqual({ price: '8,99 €' })
  })

  it.each([
    ['getProduct', null, 'getPrice'],
    ['purchasePremium', 'failed', 'purchaseProduct'],
    ['restorePurchases', 'failed', 'restoreProduct'],
    ['isPremium', null, 'isProductOwned'],
  ])('resolves %s to %p when %s rejects', async (method, expected, nativeMethod) => {
    jest.mocked(requireNativeModule).mockReturnValue({ [nativeMethod]: () => Promise.reject(new Error('responseCode 2')) })

    expect(await createPhoneBilling()[method]()).toBe(expected)
  })
})

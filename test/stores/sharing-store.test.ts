import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time'
import { buildBag, buildSession, NOW_MS } from '@test/support/builders'
import { createActiveSharingHarness, createSharingHarness } from '@test/support/sharing-harness'

describe('startSharing', () => {
  it('uploads at once, and only the fields of the snapshot', async () => {
    const sessions = [buildSession({ leftMl: 60, rightMl: 40, note: 'private' }), buildSession({ startedAt: NOW_MS - DAY_MS })]
    const bags = [buildBag({ volumeMl: 100, label: 'private' }), buildBag({ volumeMl: 250, location: 'freezer' })]
    const harness = createSharingHarness({ log: { sessions, bags, settings: { dailyNeedMl: 700 } } })

    await harness.startSharing()

    expect(harness.server.requests.map(request => request.body)).toEqual([
      { todayMl: 100, stash: { fridge: 100, freezer: 250, deep_freezer: 0 }, daysLeft: 0.5, updatedAt: '2027-01-14T19:40:00.000Z' },
    ])
  })

  it('keeps the secret in secure storage only', async () => {
    const { services: { keyValueStore, secureStore }, secret } = await createActiveSharingHarness()

    expect([...secureStore.secrets.values()]).toEqual([secret])
    expect(keyValueStore.listKeys().map(keyValueStore.getValue).join()).not.toContain(secret)
  })

  it('leaves sharing off and shows an error if the secret cannot be stored', async () => {
    const harness = createSharingHarness()
    harness.services.secureStore.setSecret.mockImplementation(() => {
      throw new Error('Keystore is unavailable')
    })

    await harness.startSharing()

    expect(harness.getState().code).toBeNull()
    expect(harness.getStores().toastStore.getState().toast.kind).toBe('error')
  })

  it('deletes the previous code, with its own secret, before it uploads under the new one', async () => {
    const harness = await createActiveSharingHarness()

    await harness.startSharing()

    expect(harness.server.requests).toMatchObject([
      { method: 'DELETE', code: harness.code, secret: harness.secret },
      { method: 'PUT', code: harness.getState().code, secret: expect.not.stringContaining(harness.secret) },
    ])
  })

  it('completes several offline regenerations after a restart', async () => {
    const harness = await createActiveSharingHarness()
    harness.server.setFaults({ isOffline: true })
    await harness.startSharing()
    await harness.startSharing()
    harness.server.setFaults({})

    await harness.restartApp()

    expect(harness.listMethods().slice(-3)).toEqual(['DELETE', 'DELETE', 'PUT'])
    expect([...harness.server.shares.values()]).toEqual([null, null, expect.anything()])
  })
})

describe('stopSharing', () => {
  it('discards the pending snapshot and sends nothing after the DELETE', async () => {
    const harness = await createActiveSharingHarness()
    harness.addFridgeBag(100)

    await harness.stopSharing()
    harness.addFridgeBag(100)
    await jest.advanceTimersByTimeAsync(HOUR_MS)

    expect(harness.listMethods()).toEqual(['DELETE'])
  })

  it('removes the secret once the snapshot is deleted', async () => {
    const harness = await createActiveSharingHarness()

    await harness.stopSharing()

    expect(harness.services.secureStore.secrets.size).toBe(0)
  })

  it('completes after a restart if the phone was offline', async () => {
    const harness = await createActiveSharingHarness()
    harness.server.setFaults({ isOffline: true })
    await harness.stopSharing()
    harness.server.setFaults({})

    await harness.restartApp()

    expect(harness.server.shares.get(harness.code)).toBeNull()
  })

  it('keeps a pending DELETE when called again', async () => {
    const harness = await createActiveSharingHarness()
    harness.server.setFaults({ isOffline: true })
    await harness.stopSharing()

    await harness.stopSharing()

    expect(harness.getState().revokedCodes).toEqual([harness.code])
  })

  it('deletes a snapshot whose upload was in flight', async () => {
    const harness = createSharingHarness()
    harness.server.setFaults({ delayMs: 5 * SECOND_MS })
    await harness.startSharing()

    await harness.stopSharing()
    await jest.advanceTimersByTimeAsync(MINUTE_MS)

    expect(harness.listMethods()).toEqual(['PUT', 'DELETE'])
    expect(harness.getState()).toMatchObject({ code: null, uploadedSnapshot: null, revokedCodes: [] })
  })
})

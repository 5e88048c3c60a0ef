import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time'
import { createFaultyStore } from '@test/support/fakes/faulty-store'
import { createActiveSharingHarness } from '@test/support/sharing-harness'

/** Returns a harness that has just sent an upload of 100 ml to a server with `faults`. */
async function sendUploadWithFaults(faults) {
  const harness = await createActiveSharingHarness()
  harness.server.setFaults(faults)
  harness.addFridgeBag(100)
  await harness.setAppState('active')
  return harness
}

describe('sharing queue', () => {
  it.each([
    { isOffline: true },
    { response: { status: 400 } },
    { response: { status: 404 } },
    { response: { status: 503 } },
  ])('retries after 5, 10 and 20 s with %j', async (faults) => {
    const harness = await sendUploadWithFaults(faults)

    await jest.advanceTimersByTimeAsync(35 * SECOND_MS)

    expect(harness.listUploadedFridgeMl()).toEqual([100, 100, 100, 100])
  })

  it.each([[10 * SECOND_MS - 1, null], [10 * SECOND_MS, { kind: 'unreachable' }]])('after %i ms without a response has the error %j', async (durationMs, expectedError) => {
    const harness = await sendUploadWithFaults({ delayMs: Infinity })

    await jest.advanceTimersByTimeAsync(durationMs)

    expect(harness.getStores().sharingStore.queue.getState().error).toEqual(expectedError)
  })

  it('resets the backoff after a success', async () => {
    const harness = await sendUploadWithFaults({ isOffline: true })
    await jest.advanceTimersByTimeAsync(HOUR_MS)
    harness.server.setFaults({})
    await harness.setAppState('active')
    harness.server.setFaults({ isOffline: true })

    await harness.stopSharing()
    await jest.advanceTimersByTimeAsync(5 * SECOND_MS)

    expect(harness.listMethods().slice(-2)).toEqual(['DELETE', 'DELETE'])
  })

  it('uploads only the latest of the snapshots queued offline', async () => {
    const harness = await sendUploadWithFaults({ isOffline: true })
    harness.addFridgeBag(50)
    await jest.advanceTimersByTimeAsync(MINUTE_MS)
    harness.server.requests.splice(0)

    harness.server.setFaults({})
    await jest.advanceTimersByTimeAsync(HOUR_MS)

    expect(harness.listUploadedFridgeMl()).toEqual([150])
  })

  it('overwrites an upload that timed out after reaching the server, when the change is undone', async () => {
    const harness = await sendUploadWithFaults({ delayMs: Infinity })
    harness.server.setFaults({})

    harness.getStores().logStore.undoTransaction()
    await jest.advanceTimersByTimeAsync(MINUTE_MS)

    expect(harness.server.shares.get(harness.code).snapshot.stash.fridge).toBe(0)
  })

  it.each([[5 * SECOND_MS - 1, [100]], [5 * SECOND_MS, [100, 150]]])('%i ms into a 5 s upload has sent %j', async (durationMs, expectedMl) => {
    const harness = await sendUploadWithFaults({ delayMs: 5 * SECOND_MS })
    harness.addFridgeBag(50)
    await harness.setAppState('background')

    await jest.advanceTimersByTimeAsync(durationMs)

    expect(harness.listUploadedFridgeMl()).toEqual(expectedMl)
  })

  it('debounces a change made during an upload', async () => {
    const harness = await sendUploadWithFaults({ delayMs: 5 * SECOND_MS })
    harness.addFridgeBag(50)

    await jest.advanceTimersByTimeAsync(29 * SECOND_MS)

    expect(harness.listUploadedFridgeMl()).toEqual([100])
  })

  it.each([[2 * MINUTE_MS - 1, [100]], [2 * MINUTE_MS, [100, 150]]])('%i ms after a 429 with Retry-After 120 has sent %j', async (durationMs, expectedMl) => {
    const harness = await sendUploadWithFaults({ response: { status: 429, headers: { 'retry-after': '120' } } })
    harness.addFridgeBag(50)
    await harness.setAppState('active')

    await jest.advanceTimersByTimeAsync(durationMs)

    expect(harness.listUploadedFridgeMl()).toEqual(expectedMl)
  })

  it.each([401, 403])('stops after a %i, also across a restart', async (status) => {
    const harness = await sendUploadWithFaults({ response: { status } })

    harness.addFridgeBag(50)
    await jest.advanceTimersByTimeAsync(HOUR_MS)
    await harness.restartApp()

    expect(harness.listUploadedFridgeMl()).toEqual([100])
    expect(harness.getState().isUnauthorized).toBe(true)
  })

  it('stops without a request when the secret is lost', async () => {
    const harness = await createActiveSharingHarness()
    harness.services.secureStore.secrets.clear()

    harness.addFridgeBag(100)
    await jest.advanceTimersByTimeAsync(MINUTE_MS)

    expect(harness.server.requests).toEqual([])
    expect(harness.getState().isUnauthorized).toBe(true)
  })

  it('retries when the secret is temporarily unreadable', async () => {
    const harness = await createActiveSharingHarness()
    harness.services.secureStore.getSecret.mockImplementationOnce(() => {
      throw new Error('Keychain is locked')
    })

    harness.addFridgeBag(100)
    await jest.advanceTimersByTimeAsync(MINUTE_MS)

    expect(harness.listUploadedFridgeMl()).toEqual([100])
  })

  it('drops a DELETE that the server refuses, so that it cannot block the new code', async () => {
    const harness = await createActiveSharingHarness()
    harness.server.shares.get(harness.code).secret = 'another secret'

    await harness.startSharing()

    expect(harness.listMethods()).toEqual(['DELETE', 'PUT'])
  })

  it('backs off when the outcome of a request cannot be stored', async () => {
    const keyValueStore = createFaultyStore()
    const harness = await createActiveSharingHarness({ services: { keyValueStore } })

    harness.getStores().sharingStore.stopSharing()
    keyValueStore.failWritesAfter(0)
    await jest.advanceTimersByTimeAsync(MINUTE_MS)

    expect(harness.getStores().sharingStore.queue.getState()).toEqual({ isSending: false, error: { kind: 'storage_failed' } })
  })
})

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time'
import { buildBag, buildRunningDraft, NOW_MS } from '@test/support/builders'
import { createActiveSharingHarness, createSharingHarness } from '@test/support/sharing-harness'

const expiringBag = buildBag({ volumeMl: 100, pumpedAt: NOW_MS - 4 * DAY_MS + 10 * MINUTE_MS })

describe('sharing subscriber', () => {
  it('makes no request while sharing is off', async () => {
    const harness = createSharingHarness({ device: { isPremium: true } })

    harness.addFridgeBag(100)
    await jest.advanceTimersByTimeAsync(DAY_MS)
    await harness.setAppState('background')
    await harness.restartApp()
    await harness.stopSharing()

    expect(harness.server.requests).toEqual([])
  })

  it('makes no request while the figures are unchanged', async () => {
    const harness = await createActiveSharingHarness()

    harness.getStores().logStore.writeDraft(log => ({ ...log, sessionDraft: buildRunningDraft({ leftAmount: 60 }) }))
    harness.getStores().settingsActions.updateSettings({ unit: 'oz' })
    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS)
    await harness.restartApp(HOUR_MS)

    expect(harness.server.requests).toEqual([])
  })

  it.each([[30 * SECOND_MS - 1, []], [30 * SECOND_MS, [150]]])('%i ms after the last change has uploaded %j', async (durationMs, expectedMl) => {
    const harness = await createActiveSharingHarness()
    harness.addFridgeBag(100)
    await jest.advanceTimersByTimeAsync(20 * SECOND_MS)
    harness.addFridgeBag(50)

    await jest.advanceTimersByTimeAsync(durationMs)

    expect(harness.listUploadedFridgeMl()).toEqual(expectedMl)
  })

  it('uploads after a minute of continuous changes', async () => {
    const harness = await createActiveSharingHarness()
    harness.addFridgeBag(10)
    const interval = setInterval(() => harness.addFridgeBag(10), 25 * SECOND_MS)

    await jest.advanceTimersByTimeAsync(MINUTE_MS)
    clearInterval(interval)

    expect(harness.listUploadedFridgeMl()).toEqual([30])
  })

  it.each(['inactive', 'background'])('uploads a change at once when the app becomes %s', async (appState) => {
    const harness = await createActiveSharingHarness()
    harness.addFridgeBag(100)

    await harness.setAppState(appState)

    expect(harness.listUploadedFridgeMl()).toEqual([100])
  })

  it('uploads the pending snapshot after a restart', async () => {
    const harness = await createActiveSharingHarness()
    harness.addFridgeBag(100)

    await harness.restartApp()

    expect(harness.listUploadedFridgeMl()).toEqual([100])
  })

  it('uploads when a bag expires while the app is open', async () => {
    const harness = await createActiveSharingHarness({ log: { bags: [expiringBag] } })

    await jest.advanceTimersByTimeAsync(12 * MINUTE_MS)

    expect(harness.listUploadedFridgeMl()).toEqual([0])
  })

  it('uploads on foreground when a bag expired in the background', async () => {
    const harness = await createActiveSharingHarness({ log: { bags: [expiringBag] } })
    jest.setSystemTime(NOW_MS + HOUR_MS)

    await harness.setAppState('active')

    expect(harness.listUploadedFridgeMl()).toEqual([0])
  })

  it('removes milk that expired while the app was closed from the pending snapshot', async () => {
    const harness = await createActiveSharingHarness({ log: { bags: [expiringBag] } })
    harness.addFridgeBag(50)

    await harness.restartApp(HOUR_MS)

    expect(harness.listUploadedFridgeMl()).toEqual([50])
  })

  it('uploads unchanged figures again on a new day', async () => {
    const harness = await createActiveSharingHarness()

    await harness.restartApp(DAY_MS)

    expect(harness.server.requests).toMatchObject([{ body: { updatedAt: '2027-01-15T19:40:00.000Z' } }])
  })
})

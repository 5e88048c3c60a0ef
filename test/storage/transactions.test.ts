import { DAY_MS, HOUR_MS } from '@/domain/time'
import { createStores } from '@/stores/stores'
import { buildSession, buildStoppedDraft, NOW_MS, unwrapResult } from '@test/support/builders'
import { createFaultyStore } from '@test/support/fakes/faulty-store'
import { createTestStores, readStoredLog } from '@test/support/installation'

// The journal, the session, its milk, the settings, the draft's removal and the journal's removal.
const SAVE_WRITE_COUNT = 6
const DESTINATIONS = ['bag', 'pitcher', 'fresh'] as const

function createDraftStores(draftOverrides = {}) {
  const keyValueStore = createFaultyStore()
  const sessionDraft = buildStoppedDraft({ leftAmount: 60, ...draftOverrides })
  return { keyValueStore, ...createTestStores({ log: { sessionDraft }, services: { keyValueStore } }) }
}

function countStoredRecords(keyValueStore) {
  const { sessionDraft, sessions, bags, pitcher, feeds } = readStoredLog(keyValueStore)
  return {
    drafts: sessionDraft ? 1 : 0,
    sessions: sessions.length,
    milkRecords: bags.length + feeds.length + (pitcher?.entries.length ?? 0),
  }
}

describe.each(DESTINATIONS)('a save to %s that is interrupted', (destination) => {
  it('leaves only the draft when no write completed', () => {
    const { keyValueStore, stores } = createDraftStores({ destination })
    keyValueStore.failWritesAfter(0)

    stores.pumpActions.saveDraft()
    keyValueStore.resumeWrites()

    expect(countStoredRecords(keyValueStore)).toEqual({ drafts: 1, sessions: 0, milkRecords: 0 })
  })

  it.each(Array.from({ length: SAVE_WRITE_COUNT }, (_, index) => index + 1))('leaves the whole result after %i writes', (writeCount) => {
    const { keyValueStore, stores } = createDraftStores({ destination })
    keyValueStore.failWritesAfter(writeCount)

    stores.pumpActions.saveDraft()
    keyValueStore.resumeWrites()

    expect(countStoredRecords(keyValueStore)).toEqual({ drafts: 0, sessions: 1, milkRecords: 1 })
  })

  it.each([[SAVE_WRITE_COUNT - 1, true], [SAVE_WRITE_COUNT, false]])('after %i writes has a pending journal: %s', (writeCount, expected) => {
    const { keyValueStore, stores } = createDraftStores({ destination })
    keyValueStore.failWritesAfter(writeCount)

    stores.pumpActions.saveDraft()

    expect(keyValueStore.listKeys().includes('journal')).toBe(expected)
  })
})

describe('failed writes', () => {
  it('reads a committed transaction at launch while storage is still full', () => {
    const { keyValueStore, stores } = createDraftStores()
    keyValueStore.failWritesAfter(1)

    stores.pumpActions.saveDraft()

    expect(countStoredRecords(keyValueStore)).toEqual({ drafts: 0, sessions: 1, milkRecords: 1 })
  })

  it.each([1, 2, 3, 4, 5])('keeps both pumps when a save fails after %i writes and another follows', (writeCount) => {
    const { keyValueStore, stores } = createDraftStores({ startedAt: NOW_MS - 40 * DAY_MS })
    keyValueStore.failWritesAfter(writeCount)
    stores.pumpActions.saveDraft()
    keyValueStore.resumeWrites()

    stores.pumpActions.startManualDraft({ leftAmount: 80, destination: 'fresh' })
    stores.pumpActions.saveDraft()

    expect(countStoredRecords(keyValueStore)).toEqual({ drafts: 0, sessions: 2, milkRecords: 2 })
  })

  it('shows a save that could not be committed', () => {
    const { keyValueStore, stores } = createDraftStores()
    keyValueStore.failWritesAfter(0)

    stores.pumpActions.saveDraft()

    expect(stores.toastStore.getState().toast).toEqual({ kind: 'error', message: expect.stringContaining('Couldn’t save') })
  })

  it('stores a refused keystroke with the next write', () => {
    const { keyValueStore, stores } = createDraftStores()
    keyValueStore.failWritesAfter(0)
    stores.pumpActions.updateDraft({ note: 'Sore' })
    keyValueStore.resumeWrites()

    stores.settingsActions.updateSettings({ theme: 'dark' })

    expect(readStoredLog(keyValueStore).sessionDraft.note).toBe('Sore')
  })
})

describe('undo', () => {
  it('restores the exact state before a save', () => {
    const { keyValueStore, stores } = createDraftStores()
    const expectedLog = readStoredLog(keyValueStore)
    stores.pumpActions.saveDraft()

    stores.logStore.undoTransaction()

    expect(readStoredLog(keyValueStore)).toEqual(expectedLog)
  })

  it('has no effect after a later write', () => {
    const { keyValueStore, stores } = createDraftStores()
    stores.pumpActions.saveDraft()
    stores.pumpActions.startTimer()

    stores.logStore.undoTransaction()

    expect(countStoredRecords(keyValueStore)).toEqual({ drafts: 1, sessions: 1, milkRecords: 1 })
  })
})

describe('cost', () => {
  const sessions = Array.from({ length: 1000 }, (_, index) => buildSession({ startedAt: NOW_MS - index * 6 * HOUR_MS }))

  it('writes under 1 KB for a keystroke, whatever the history', () => {
    const { services, stores } = createTestStores({ log: { sessions, sessionDraft: buildStoppedDraft() } })
    const setValue = jest.spyOn(services.keyValueStore, 'setValue')

    stores.pumpActions.updateDraft({ leftAmount: { text: '6', unit: 'ml' } })

    expect(setValue.mock.calls.map(([key]) => key)).toEqual(['sessionDraft'])
    expect(setValue.mock.calls[0][1].length).toBeLessThan(1024)
  })

  it('reads no month when the stores are created', () => {
    const { services } = createTestStores({ log: { sessions } })
    const getValue = jest.spyOn(services.keyValueStore, 'getValue')

    unwrapResult(createStores(services))

    expect(getValue).not.toHaveBeenCalledWith(expect.stringMatching(/^sessions\//))
  })
})

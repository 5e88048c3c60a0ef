import { openStorage } from '@/storage/storage'
import { createStores } from '@/stores/stores'
import { createMemoryStore } from '@dev/fakes/memory-store'
import { requireStorage } from '@dev/scenarios/scenario'
import { buildBag, buildSession, buildStoppedDraft, unwrapResult } from '@test/support/builders'
import { createFaultyStore } from '@test/support/fakes/faulty-store'
import { createInstallation, readStoredLog } from '@test/support/installation'

function listQuarantinedValues(keyValueStore) {
  return requireStorage(keyValueStore).listQuarantinedKeys().map(key => keyValueStore.getValue(key))
}

describe('unreadable data', () => {
  it.each(['sessions/2027-01', 'settings', 'pitcher', 'sessionDraft', 'dayTags', 'journal', 'formatVersion'])('in %s loses nothing else', (key) => {
    const content = { sessions: [buildSession({ startedAt: Date.parse('2026-12-10T12:00Z') })], bags: [buildBag()] }
    const { keyValueStore } = createInstallation({ log: content })

    keyValueStore.setValue(key, '{"trunc')

    expect(readStoredLog(keyValueStore)).toMatchObject(content)
    expect(listQuarantinedValues(keyValueStore)).toEqual(['{"trunc'])
  })

  it('loads the valid records beside an invalid one', () => {
    const { keyValueStore } = createInstallation()
    const validSession = buildSession()

    keyValueStore.setValue('sessions/2027-01', JSON.stringify([buildSession({ leftMl: -1 }), validSession]))

    expect(readStoredLog(keyValueStore).sessions).toEqual([validSession])
  })

  it('loads the valid settings beside an invalid one', () => {
    const { keyValueStore } = createInstallation()

    keyValueStore.setValue('settings', JSON.stringify({ unit: 'oz', timerLimitMin: 'long' }))

    expect(readStoredLog(keyValueStore).settings).toMatchObject({ unit: 'oz', timerLimitMin: 60 })
  })

  it('is quarantined once across launches', () => {
    const { keyValueStore } = createInstallation()
    keyValueStore.setValue('bags', 'garbage')

    readStoredLog(keyValueStore)
    readStoredLog(keyValueStore)

    expect(listQuarantinedValues(keyValueStore)).toEqual(['garbage'])
  })

  it('is copied before a save overwrites its key, also when the first copy failed', () => {
    const keyValueStore = createFaultyStore()
    const sessionDraft = buildStoppedDraft({ leftAmount: 60 })
    const services = createInstallation({ log: { sessionDraft }, services: { keyValueStore } })
    keyValueStore.setValue('bags', 'garbage')
    keyValueStore.failWritesAfter(0)
    const stores = unwrapResult(createStores(services))
    keyValueStore.resumeWrites()

    stores.pumpActions.saveDraft()

    expect(listQuarantinedValues(keyValueStore)).toEqual(['garbage'])
  })
})

describe('format version', () => {
  it('refuses a newer version and leaves it untouched', () => {
    const values = new Map([['formatVersion', '2'], ['journal', '[{"key":"bags","value":null}]'], ['bags', '{}']])
    const expectedValues = new Map(values)

    const result = openStorage(createMemoryStore(values))

    expect(result).toEqual({ ok: false, error: 'newer_format' })
    expect(values).toEqual(expectedValues)
  })

  it('starts new storage with two keys', () => {
    const keyValueStore = createMemoryStore()

    openStorage(keyValueStore)

    expect(keyValueStore.listKeys()).toEqual(['formatName', 'formatVersion'])
  })
})

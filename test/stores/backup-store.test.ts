import { listAutomaticBackups } from '@/domain/backup/automatic-backups'
import { changeSessions, createLog, EMPTY_LOG } from '@/domain/log/log'
import { createFailure, createSuccess } from '@/domain/result'
import { DAY_MS } from '@/domain/time'
import { createStores } from '@/stores/stores'
import { buildBags, buildSession, NOW_MS, unwrapResult } from '@test/support/builders'
import { createFaultyStore } from '@test/support/fakes/faulty-store'
import { buildBackupText } from '@test/support/file-contents'
import { createTestStores, readStoredLog } from '@test/support/installation'

async function listStoredBackups(services) {
  return listAutomaticBackups(unwrapResult(await services.files.listBackupFiles()))
}

/** Launches the stores and runs the daily backup on each day in `dayOffsets`, counted from `NOW_MS`. */
async function runDailyBackups(services, dayOffsets: number[]) {
  for (const dayOffset of dayOffsets) {
    jest.setSystemTime(NOW_MS + dayOffset * DAY_MS)
    await unwrapResult(createStores(services)).backupStore.runDailyBackup()
  }
}

async function openBackup({ services, stores }, text: string) {
  services.files.pickTextFile.mockResolvedValue(createSuccess({ name: 'backup.json', text }))
  await stores.backupStore.restoreStore.pickBackupFile()
  return stores.backupStore.restoreStore
}

describe('daily backup', () => {
  it('is written once a day', async () => {
    const { services } = createTestStores({ log: { sessions: [buildSession()] } })

    await runDailyBackups(services, [0, 0.25, 1])

    expect(await listStoredBackups(services)).toMatchObject([{ createdAt: NOW_MS + DAY_MS }, { createdAt: NOW_MS }])
  })

  it('is written once when two runs overlap', async () => {
    const { services, stores } = createTestStores({ log: { sessions: [buildSession()] } })

    await Promise.all([stores.backupStore.runDailyBackup(), stores.backupStore.runDailyBackup()])

    expect(services.files.writeBackupFile).toHaveBeenCalledTimes(1)
  })

  it('keeps the three newest files', async () => {
    const { services } = createTestStores({ log: { sessions: [buildSession()] } })

    await runDailyBackups(services, [0, 1, 2, 3, 4])

    expect((await listStoredBackups(services)).map(backup => (backup.createdAt - NOW_MS) / DAY_MS)).toEqual([4, 3, 2])
  })

  it('keeps the new file when earlier ones are dated in the future', async () => {
    const { services } = createTestStores({ log: { sessions: [buildSession()] } })

    await runDailyBackups(services, [400, 401, 402, 0])

    expect(await listStoredBackups(services)).toContainEqual(expect.objectContaining({ createdAt: NOW_MS }))
  })

  it('deletes nothing when the write fails', async () => {
    const { services } = createTestStores({ log: { sessions: [buildSession()] } })
    await runDailyBackups(services, [0, 1, 2])
    services.files.writeBackupFile.mockResolvedValue(createFailure('disk_full'))

    await runDailyBackups(services, [3])

    expect(await listStoredBackups(services)).toHaveLength(3)
  })

  it('is not written for an empty log', async () => {
    const { services, stores } = createTestStores({ log: { sessions: [buildSession()] } })
    await runDailyBackups(services, [0])
    stores.logStore.replaceLog(EMPTY_LOG)

    await runDailyBackups(services, [1])

    expect(await listStoredBackups(services)).toMatchObject([{ createdAt: NOW_MS }])
  })

  it('is not written when reading the log reveals an unreadable month', async () => {
    const sessions = [buildSession(), buildSession({ startedAt: Date.parse('2026-06-10T12:00Z') })]
    const { services } = createTestStores({ log: { sessions } })
    await runDailyBackups(services, [0])
    services.keyValueStore.setValue('sessions/2026-06', '[{')

    await runDailyBackups(services, [1, 2])

    expect(await listStoredBackups(services)).toMatchObject([{ createdAt: NOW_MS, recordCount: 2 }])
  })

  it('resumes after the data loss is acknowledged, and keeps the file from before it', async () => {
    const { services } = createTestStores({ log: { sessions: [buildSession()] } })
    await runDailyBackups(services, [0])
    services.keyValueStore.setValue('reminder', '{')
    await unwrapResult(createStores(services)).backupStore.automaticBackupStore.acknowledgeDataLoss()

    await runDailyBackups(services, [1, 2, 3, 4])

    expect((await listStoredBackups(services)).map(backup => backup.quarantineCount)).toEqual([1, 1, 1, 0])
  })

  it('keeps the largest file when the log has shrunk', async () => {
    const { services, stores } = createTestStores({ log: { bags: buildBags(5) } })
    await runDailyBackups(services, [0])
    stores.logStore.replaceLog(createLog({ bags: buildBags(1) }))

    await runDailyBackups(services, [1, 2, 3, 4])

    expect((await listStoredBackups(services)).map(backup => backup.recordCount)).toEqual([1, 1, 1, 5])
  })
})

describe('restore', () => {
  it('leaves the state of the phone unchanged', async () => {
    const installation = createTestStores({ device: { isPremium: false, isLockEnabled: true } })
    const text = JSON.stringify({ ...JSON.parse(buildBackupText()), device: { isPremium: true, isLockEnabled: false } })

    await (await openBackup(installation, text)).confirmRestore()

    const { deviceStore } = unwrapResult(createStores(installation.services))
    expect(deviceStore.getState()).toMatchObject({ isPremium: false, isLockEnabled: true })
  })

  it.each([
    [0, 'current'],
    [1, 'restored'],
    [2, 'restored'],
  ])('leaves one whole log when storage fails after %i writes of the transaction', async (writeCount, expectedId) => {
    const keyValueStore = createFaultyStore()
    const installation = createTestStores({ log: { sessions: [buildSession({ id: 'current' })] }, services: { keyValueStore } })
    const text = buildBackupText({ sessions: [buildSession({ id: 'restored', startedAt: NOW_MS - 60 * DAY_MS })] })
    const restoreStore = await openBackup(installation, text)

    // The first write records the automatic backup that precedes the transaction.
    keyValueStore.failWritesAfter(1 + writeCount)
    await restoreStore.confirmRestore()
    keyValueStore.resumeWrites()

    expect(readStoredLog(keyValueStore).sessions).toMatchObject([{ id: expectedId }])
  })

  it('backs up a session that is saved while the restore runs', async () => {
    const installation = createTestStores({ log: { sessions: [buildSession()] } })
    const restoreStore = await openBackup(installation, buildBackupText())

    const restorePromise = restoreStore.confirmRestore()
    installation.stores.logStore.commitChange(log => changeSessions(log, { added: [buildSession()] }))
    await restorePromise

    expect(await listStoredBackups(installation.services)).toContainEqual(expect.objectContaining({ recordCount: 2 }))
  })

  it('runs once on a double tap', async () => {
    const restoreStore = await openBackup(createTestStores({ log: { sessions: [buildSession()] } }), buildBackupText())

    await expect(Promise.all([restoreStore.confirmRestore(), restoreStore.confirmRestore()])).resolves.toEqual([true, false])
  })

  it('changes nothing when it is cancelled after the confirmation', async () => {
    const installation = createTestStores({ log: { sessions: [buildSession()] } })
    const restoreStore = await openBackup(installation, buildBackupText())

    const restorePromise = restoreStore.confirmRestore()
    restoreStore.cancelRestore()
    await restorePromise

    expect(readStoredLog(installation.services.keyValueStore).sessions).toHaveLength(1)
  })
})

describe('eraseBackups', () => {
  it('deletes automatic backups, also one that is being written', async () => {
    const { services, stores } = createTestStores({ log: { sessions: [buildSession()] } })

    await Promise.all([stores.backupStore.runDailyBackup(), stores.backupStore.eraseBackups()])

    expect(await listStoredBackups(services)).toEqual([])
  })

  it('deletes cached exports of any age', async () => {
    const { services, stores } = createTestStores()

    await stores.backupStore.eraseBackups()

    expect(services.files.deleteSharedFiles).toHaveBeenCalledWith(Infinity)
  })

  it('deletes quarantined values', async () => {
    const { services } = createTestStores()
    services.keyValueStore.setValue('bags', '[{')
    const stores = unwrapResult(createStores(services))

    await stores.backupStore.eraseBackups()

    expect(stores.storage.listQuarantinedKeys()).toEqual([])
  })

  it('resets the backup dates', async () => {
    const { stores } = createTestStores()
    await stores.backupStore.shareBackup()

    await stores.backupStore.eraseBackups()

    expect(stores.backupStore.getState()).toEqual({ lastBackupAt: null, suggestionIntervalStartedAt: null })
  })

  it('reports a file that could not be deleted', async () => {
    const { services, stores } = createTestStores()
    services.files.deleteSharedFiles.mockResolvedValue(createFailure('write_failed'))

    await expect(stores.backupStore.eraseBackups()).resolves.toEqual(createFailure('write_failed'))
  })
})

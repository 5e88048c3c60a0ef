import { screen } from '@testing-library/react-native'

import { DEFAULT_REMINDER } from '@/domain/records/reminder'
import { MINUTE_MS } from '@/domain/time'
import { advanceTime, launchApp, pressButton, pressControl } from '@test/support/app'
import { buildBag, buildSession, NOW_MS } from '@test/support/builders'

const PRIVATE_TEXT = 'private text'

async function launchWithData() {
  const app = await launchApp({
    path: '/settings',
    device: { isPremium: true },
    log: {
      sessions: [buildSession({ note: PRIVATE_TEXT })],
      bags: [buildBag({ label: PRIVATE_TEXT })],
      dayTags: [{ date: '2027-01-14', tags: [PRIVATE_TEXT] }],
      reminder: { ...DEFAULT_REMINDER, enabled: true, enabledAt: NOW_MS },
    },
  })
  await advanceTime(MINUTE_MS)
  return app
}

async function deleteAllData() {
  await pressButton('Delete all data')
  await pressButton('Delete everything')
}

it('leaves no record in storage, quarantined ones included', async () => {
  const { services: { keyValueStore } } = await launchWithData()
  keyValueStore.setValue('quarantine/0/bags', PRIVATE_TEXT)

  await deleteAllData()

  expect(keyValueStore.listKeys().map(keyValueStore.getValue).join()).not.toContain(PRIVATE_TEXT)
})

it('erases the automatic backups and the cached exports', async () => {
  const { services: { files } } = await launchWithData()

  await deleteAllData()

  expect(files.writeBackupFile).toHaveBeenCalled()
  expect(await files.listBackupFiles()).toEqual({ ok: true, value: [] })
  expect(files.deleteSharedFiles).toHaveBeenLastCalledWith(Infinity)
})

it('cancels the scheduled notifications', async () => {
  const { services: { notifier } } = await launchWithData()

  await deleteAllData()

  expect(notifier.scheduleNotification).toHaveBeenCalled()
  expect(await notifier.listScheduledIds()).toEqual([])
})

it('clears the widget', async () => {
  const { services: { shortcuts } } = await launchWithData()

  await deleteAllData()

  expect(shortcuts.getWidgetSnapshot().entries[0].value).toBe('0')
})

it('returns to first run', async () => {
  await launchWithData()

  await deleteAllData()

  expect(screen.getByText('Welcome to Milkwell')).toBeOnTheScreen()
})

it('stops sharing and retries the DELETE after a restart', async () => {
  const app = await launchWithData()
  await pressButton('Partner sharing')
  await pressControl('switch', 'Share with a partner')
  await pressButton('Back')
  const deleteSnapshot = jest.spyOn(app.services.sharingApi, 'deleteSnapshot').mockReturnValueOnce(new Promise(() => {}))

  await deleteAllData()
  await app.relaunchApp()

  expect(deleteSnapshot).toHaveBeenCalledTimes(2)
})

it('deletes nothing on Cancel', async () => {
  const app = await launchWithData()

  await pressButton('Delete all data')
  await pressButton('Cancel')

  expect(app.readStoredLog().sessions).toHaveLength(1)
})

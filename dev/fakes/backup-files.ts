import { createFailure, createSuccess } from '@/domain/result'

import type { BackupFiles } from '@/services/files'
import type { KeyValueStore } from '@/storage/key-value-store'

const KEY_PREFIX = 'dev/backups/'

export function getBackupFileKey(fileName: string): string {
  return KEY_PREFIX + fileName
}

/** A backup directory that keeps each file under one key of `store`. */
export function createFakeBackupFiles(store: KeyValueStore): BackupFiles {
  return {
    listBackupFiles: async () =>
      createSuccess(store.listKeys().filter(key => key.startsWith(KEY_PREFIX)).map(key => key.slice(KEY_PREFIX.length))),
    readBackupFile: async (name) => {
      const text = store.getValue(getBackupFileKey(name))
      return text === null ? createFailure('read_failed') : createSuccess({ name, text })
    },
    writeBackupFile: async ({ name, text }) => {
      try {
        store.setValue(getBackupFileKey(name), text)
        return createSuccess(null)
      }
      catch {
        return createFailure('disk_full')
      }
    },
    deleteBackupFiles: async (names) => {
      names.forEach(name => store.removeValue(getBackupFileKey(name)))
      return createSuccess(null)
    },
  }
}

import { createFailure, createSuccess } from '@/domain/result'
import { createFakeBackupFiles } from '@dev/fakes/backup-files'
import { createMemoryStore } from '@dev/fakes/memory-store'

import type { Files } from '@/services/files'

/** Sharing and saving succeed, the picker is cancelled, and the backup directory is in memory. */
export function createTestFiles() {
  const backupFiles = createFakeBackupFiles(createMemoryStore())
  return {
    ...backupFiles,
    writeBackupFile: jest.fn(backupFiles.writeBackupFile),
    shareFile: jest.fn(async (_file): ReturnType<Files['shareFile']> => createSuccess(null)),
    deleteSharedFiles: jest.fn(async (_writtenBeforeMs): ReturnType<Files['deleteSharedFiles']> => createSuccess(null)),
    saveFile: jest.fn(async (_file): ReturnType<Files['saveFile']> => createSuccess(null)),
    pickTextFile: jest.fn(async (_maxByteCount): ReturnType<Files['pickTextFile']> => createFailure('cancelled')),
  }
}

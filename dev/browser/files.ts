import { createFailure, createSuccess } from '@/domain/result'

import { createFakeBackupFiles } from '../fakes/backup-files'
import { createLocalStorageStore } from './local-storage-store'

import type { FlagStore } from '../scenarios/flag-store'
import type { Result } from '@/domain/result'
import type { OutputFile } from '@/domain/text-file'
import type { Files } from '@/services/files'

function openFileChooser(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' })
    input.addEventListener('change', () => resolve(input.files?.[0]))
    input.addEventListener('cancel', () => resolve(undefined))
    input.click()
  })
}

async function pickTextFile(maxByteCount: number): ReturnType<Files['pickTextFile']> {
  const file = await openFileChooser()
  if (!file) {
    return createFailure('cancelled')
  }
  return file.size > maxByteCount ? createFailure('too_large') : createSuccess({ name: file.name, text: await file.text() })
}

/** Sharing and saving both download the file. Automatic backups are in localStorage. */
export function createBrowserFiles(flags: FlagStore): Files {
  const backupFiles = createFakeBackupFiles(createLocalStorageStore())

  async function downloadFile({ name, text, mimeType }: OutputFile): Promise<Result<null, 'disk_full'>> {
    if (flags.hasFlag('disk-full')) {
      return createFailure('disk_full')
    }
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }))
    Object.assign(document.createElement('a'), { href, download: name }).click()
    URL.revokeObjectURL(href)
    return createSuccess(null)
  }

  return {
    ...backupFiles,
    writeBackupFile: async file => flags.hasFlag('disk-full') ? createFailure('disk_full') : backupFiles.writeBackupFile(file),
    shareFile: async file => flags.hasFlag('no-share-sheet') ? createFailure('sharing_unavailable') : downloadFile(file),
    deleteSharedFiles: async () => createSuccess(null),
    saveFile: downloadFile,
    pickTextFile,
  }
}

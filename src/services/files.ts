import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'
import { isAvailableAsync, shareAsync } from 'expo-sharing'
import { z } from 'zod'

import { createFailure, createSuccess } from '@/domain/result'

import type { Failure, Result } from '@/domain/result'
import type { OutputFile, TextFile } from '@/domain/text-file'

export type WriteFileError = 'disk_full' | 'write_failed'
export type ReadFileError = 'too_large' | 'read_failed'

/** The backup directory, which only the app can read. */
export interface BackupFiles {
  listBackupFiles: () => Promise<Result<string[], 'read_failed'>>
  readBackupFile: (name: string) => Promise<Result<TextFile, 'read_failed'>>
  /** The file appears under its name only once it is complete. */
  writeBackupFile: (file: TextFile) => Promise<Result<null, WriteFileError>>
  deleteBackupFiles: (names: readonly string[]) => Promise<Result<null, 'write_failed'>>
}

/** No method rejects. */
export interface Files extends BackupFiles {
  /** Writes `file` to the cache and opens the share sheet. It also succeeds if the user closes the sheet and sends nothing. */
  shareFile: (file: OutputFile) => Promise<Result<null, WriteFileError | 'sharing_unavailable'>>
  /** Deletes the copies that `shareFile` left in the cache. */
  deleteSharedFiles: (writtenBeforeMs: number) => Promise<Result<null, 'write_failed'>>
  /** Writes `file` to a directory that the user picks. It never replaces an existing file. */
  saveFile: (file: OutputFile) => Promise<Result<null, WriteFileError | 'cancelled'>>
  /** Reads a UTF-8 file that the user picks. */
  pickTextFile: (maxByteCount: number) => Promise<Result<TextFile, ReadFileError | 'cancelled'>>
}

const TEMPORARY_FILE_NAME = 'incomplete.tmp'
const MIN_FREE_BYTE_COUNT = 10 * 1024 * 1024

// The directory picker reports a cancellation by rejecting, with one code on Android and another on iOS.
const cancellationSchema = z.object({ code: z.enum(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED']) })

function getBackupDirectory(): Directory {
  return new Directory(Paths.document, 'backups')
}

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports')
}

function listFiles(directory: Directory): File[] {
  return directory.exists ? directory.list().filter(entry => entry instanceof File) : []
}

function deleteFiles(selectFiles: () => File[]): Result<null, 'write_failed'> {
  try {
    selectFiles().forEach(file => file.delete())
    return createSuccess(null)
  }
  catch {
    return createFailure('write_failed')
  }
}

/** expo-file-system has no error code for a full disk, so the free space identifies it. */
function createWriteFailure({ text }: TextFile): Failure<WriteFileError> {
  return createFailure(Paths.availableDiskSpace < text.length + MIN_FREE_BYTE_COUNT ? 'disk_full' : 'write_failed')
}

/** Returns the URI of the written file. A text write is not atomic on iOS, so it goes to a temporary file first. */
function writeFile(directory: Directory, file: TextFile): Result<string, WriteFileError> {
  const temporaryFile = new File(directory, TEMPORARY_FILE_NAME)
  const targetFile = new File(directory, file.name)
  try {
    temporaryFile.create({ intermediates: true, overwrite: true })
    temporaryFile.write(file.text)
    temporaryFile.moveSync(targetFile, { overwrite: true })
    return createSuccess(targetFile.uri)
  }
  catch {
    deleteFiles(() => [temporaryFile])
    return createWriteFailure(file)
  }
}

async function shareFile(file: OutputFile): ReturnType<Files['shareFile']> {
  try {
    if (!await isAvailableAsync()) {
      return createFailure('sharing_unavailable')
    }
    const uri = writeFile(getExportDirectory(), file)
    if (!uri.ok) {
      return uri
    }
    await shareAsync(uri.value, { mimeType: file.mimeType, dialogTitle: file.name })
    return createSuccess(null)
  }
  catch {
    return createFailure('sharing_unavailable')
  }
}

/** Numbers `name` as in "log_2.csv" if `directory` has a file of that name. */
function findUnusedName(directory: Directory, name: string): string {
  const usedNames = new Set(directory.list().map(entry => entry.name))
  let candidateName = name
  for (let copyNumber = 2; usedNames.has(candidateName); copyNumber += 1) {
    candidateName = name.replace(/\.\w+$/, extension => `_${copyNumber}${extension}`)
  }
  return candidateName
}

async function saveFile(file: OutputFile): ReturnType<Files['saveFile']> {
  let targetFile: File | undefined
  try {
    const directory = await Directory.pickDirectoryAsync()
    targetFile = directory.createFile(findUnusedName(directory, file.name), file.mimeType)
    targetFile.write(file.text)
    return createSuccess(null)
  }
  catch (error) {
    deleteFiles(() => targetFile ? [targetFile] : [])
    return cancellationSchema.safeParse(error).success ? createFailure('cancelled') : createWriteFailure(file)
  }
}

async function pickTextFile(maxByteCount: number): ReturnType<Files['pickTextFile']> {
  let cachedCopy: File | undefined
  try {
    // Android's pickers often disable JSON and CSV files when they filter by those types.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })
    const asset = assets?.[0]
    if (!asset) {
      return createFailure('cancelled')
    }
    cachedCopy = new File(asset.uri)
    return cachedCopy.size > maxByteCount
      ? createFailure('too_large')
      : createSuccess({ name: asset.name, text: await cachedCopy.text() })
  }
  catch {
    return createFailure('read_failed')
  }
  finally {
    deleteFiles(() => cachedCopy ? [cachedCopy] : [])
  }
}

async function attemptRead<Value>(readValue: () => Value | Promise<Value>): Promise<Result<Value, 'read_failed'>> {
  try {
    return createSuccess(await readValue())
  }
  catch {
    return createFailure('read_failed')
  }
}

export function createPhoneFiles(): Files {
  return {
    shareFile,
    saveFile,
    pickTextFile,
    deleteSharedFiles: async writtenBeforeMs =>
      deleteFiles(() => listFiles(getExportDirectory()).filter(file => (file.lastModified ?? 0) < writtenBeforeMs)),
    listBackupFiles: () => attemptRead(() => listFiles(getBackupDirectory()).map(file => file.name)),
    readBackupFile: name => attemptRead(async () => ({ name, text: await new File(getBackupDirectory(), name).text() })),
    writeBackupFile: async (file) => {
      const uri = writeFile(getBackupDirectory(), file)
      return uri.ok ? createSuccess(null) : uri
    },
    deleteBackupFiles: async names => deleteFiles(() => names.map(name => new File(getBackupDirectory(), name))),
  }
}

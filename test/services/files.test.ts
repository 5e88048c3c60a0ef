import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'
import { isAvailableAsync, shareAsync } from 'expo-sharing'

import { createFailure, createSuccess } from '@/domain/result'
import { createPhoneFiles } from '@/services/files'

// expo-file-system runs on the in-memory file system that the package provides for Jest.
jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }))
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))

const CSV_FILE = { name: 'pumps.csv', mimeType: 'text/csv', text: '\uFEFFa' }
const files = createPhoneFiles()

function listNames(directory: Directory) {
  return directory.list().map(entry => entry.name)
}

function failWrites(availableDiskSpace: number) {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(availableDiskSpace)
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('Write failed')
  })
}

function preparePickedDirectory() {
  const directory = new Directory(Paths.document, 'picked')
  directory.create()
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory)
  return directory
}

function preparePickedFile(text: string) {
  const cachedCopy = new File(Paths.cache, 'copy.json')
  cachedCopy.write(text)
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [{ uri: cachedCopy.uri, name: 'log.json', lastModified: 0 }] })
  return cachedCopy
}

beforeEach(() => {
  jest.mocked(isAvailableAsync).mockResolvedValue(true)
  jest.mocked(shareAsync).mockReset()
})

afterEach(() => {
  jest.restoreAllMocks()
  Paths.cache.list().concat(Paths.document.list()).forEach(entry => entry.delete())
})

describe('shareFile', () => {
  it('passes a file URI in the cache and the MIME type to the share sheet', async () => {
    await files.shareFile(CSV_FILE)

    expect(shareAsync).toHaveBeenCalledWith(`${Paths.cache.uri}exports/pumps.csv`, { mimeType: 'text/csv', dialogTitle: 'pumps.csv' })
  })

  it('replaces an earlier file of that name with the UTF-8 text, and leaves it for the receiving app', async () => {
    await files.shareFile({ ...CSV_FILE, text: 'earlier' })

    await files.shareFile(CSV_FILE)

    expect([...await new File(Paths.cache, 'exports', 'pumps.csv').bytes()]).toEqual([0xEF, 0xBB, 0xBF, 0x61])
  })

  it('reports that sharing is unavailable', async () => {
    jest.mocked(isAvailableAsync).mockResolvedValue(false)

    await expect(files.shareFile(CSV_FILE)).resolves.toEqual(createFailure('sharing_unavailable'))
  })

  it('reports a share sheet that fails to open', async () => {
    jest.mocked(shareAsync).mockRejectedValue(new Error('No activity found'))

    await expect(files.shareFile(CSV_FILE)).resolves.toEqual(createFailure('sharing_unavailable'))
  })

  it.each([[4096, 'disk_full'], [1e9, 'write_failed']])('reports a failed write with %i free bytes as %s', async (freeByteCount, error) => {
    failWrites(freeByteCount)

    await expect(files.shareFile(CSV_FILE)).resolves.toEqual(createFailure(error))
    expect(shareAsync).not.toHaveBeenCalled()
  })
})

describe('deleteSharedFiles', () => {
  it('deletes only the files written before writtenBeforeMs', async () => {
    await files.shareFile({ ...CSV_FILE, name: 'old.csv' })
    await files.shareFile({ ...CSV_FILE, name: 'new.csv' })

    await files.deleteSharedFiles(new File(Paths.cache, 'exports', 'new.csv').lastModified)

    expect(listNames(new Directory(Paths.cache, 'exports'))).toEqual(['new.csv'])
  })

  it('succeeds before anything was shared', async () => {
    await expect(files.deleteSharedFiles(Infinity)).resolves.toEqual(createSuccess(null))
  })
})

describe('saveFile', () => {
  it('numbers the name instead of replacing a file in the picked directory', async () => {
    const directory = preparePickedDirectory()

    await files.saveFile(CSV_FILE)
    await files.saveFile(CSV_FILE)

    expect(listNames(directory).sort()).toEqual(['pumps.csv', 'pumps_2.csv'])
  })

  it.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])('reports %s as a cancellation', async (code) => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(Object.assign(new Error('Cancelled'), { code }))

    await expect(files.saveFile(CSV_FILE)).resolves.toEqual(createFailure('cancelled'))
  })

  it('leaves no partial file after a failed write', async () => {
    const directory = preparePickedDirectory()
    failWrites(0)

    await files.saveFile(CSV_FILE)

    expect(listNames(directory)).toEqual([])
  })
})

describe('pickTextFile', () => {
  it('offers every file type, and returns the original name with the text', async () => {
    preparePickedFile('{}')

    await expect(files.pickTextFile(2)).resolves.toEqual(createSuccess({ name: 'log.json', text: '{}' }))
    expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true })
  })

  it('refuses a file above maxByteCount', async () => {
    preparePickedFile('{ }')

    await expect(files.pickTextFile(2)).resolves.toEqual(createFailure('too_large'))
  })

  it.each([1, 100])('deletes the cached copy when maxByteCount is %i', async (maxByteCount) => {
    const cachedCopy = preparePickedFile('{}')

    await files.pickTextFile(maxByteCount)

    expect(cachedCopy.exists).toBe(false)
  })

  it('reports a file that cannot be read', async () => {
    preparePickedFile('{}').delete()

    await expect(files.pickTextFile(100)).resolves.toEqual(createFailure('read_failed'))
  })

  it('reports a cancellation', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null })

    await expect(files.pickTextFile(100)).resolves.toEqual(createFailure('cancelled'))
  })
})

describe('backup files', () => {
  it('writes to the document directory, which the system does not clear', async () => {
    await files.writeBackupFile({ name: 'daily.json', text: '{}' })

    expect(listNames(new Directory(Paths.document, 'backups'))).toEqual(['daily.json'])
  })

  it('keeps the existing file, and no temporary one, after a failed write', async () => {
    await files.writeBackupFile({ name: 'daily.json', text: 'complete' })
    failWrites(0)

    await files.writeBackupFile({ name: 'daily.json', text: 'partial' })

    await expect(files.readBackupFile('daily.json')).resolves.toEqual(createSuccess({ name: 'daily.json', text: 'complete' }))
    await expect(files.listBackupFiles()).resolves.toEqual(createSuccess(['daily.json']))
  })

  it('deletes only the named files', async () => {
    await files.writeBackupFile({ name: 'old.json', text: '{}' })
    await files.writeBackupFile({ name: 'new.json', text: '{}' })

    await files.deleteBackupFiles(['old.json'])

    await expect(files.listBackupFiles()).resolves.toEqual(createSuccess(['new.json']))
  })
})

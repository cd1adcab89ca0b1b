import { MemoryStorage } from '@/dev/memoryStorage'
import { Directory, directoryUris, filesByUri } from '@/test/fakeFileSystem'

import { createPickedDirectory } from './pickedDirectory'

jest.mock('expo-file-system', () => jest.requireActual('@/test/fakeFileSystem'))

const DRIVE_URI = 'content://com.google.android.apps.docs.storage/tree/abc/'
const LOCAL_URI = 'content://com.android.externalstorage.documents/tree/primary%3ASward/'

let storage, directory

function pickDirectory(uri) {
  directoryUris.add(uri)
  Directory.pickDirectoryAsync.mockResolvedValue(new Directory(uri))
  return directory.pickDirectory()
}

beforeEach(() => {
  filesByUri.clear()
  directoryUris.clear()
  storage = new MemoryStorage()
  directory = createPickedDirectory(storage)
})

describe('picking', () => {
  it('is unavailable until a directory is picked', async () => {
    expect(await directory.isAvailable()).toBe(false)
  })

  it('stays available after a restart', async () => {
    await pickDirectory(DRIVE_URI)

    expect(await createPickedDirectory(storage).isAvailable()).toBe(true)
  })

  it('resolves with false on cancel', async () => {
    Directory.pickDirectoryAsync.mockRejectedValue({ code: 'ERR_PICKER_CANCELLED' })

    expect(await directory.pickDirectory()).toBe(false)
  })

  it('rejects on any other error', async () => {
    Directory.pickDirectoryAsync.mockRejectedValue(new Error('no persistable grant'))

    await expect(directory.pickDirectory()).rejects.toThrow('no persistable grant')
  })

  it.each([
    [DRIVE_URI, false],
    [LOCAL_URI, true],
  ])('reports %s with isLocalOnly %s', async (uri, isLocalOnly) => {
    await pickDirectory(uri)

    expect(await directory.getDirectoryInfo()).toEqual({ isReachable: true, isLocalOnly })
  })

  it('is unavailable once the URI stops resolving', async () => {
    await pickDirectory(DRIVE_URI)

    directoryUris.clear()

    expect(await directory.isAvailable()).toBe(false)
  })
})

describe('files', () => {
  beforeEach(() => pickDirectory(DRIVE_URI))

  it('reads a written file by the returned id', async () => {
    const fileId = await directory.writeFile('a.json', '{}')

    expect(await directory.readFile(fileId)).toEqual({ text: '{}' })
  })

  it('lists a file with an opaque id without a name', async () => {
    const fileId = await directory.writeFile('a.json', '{}')

    expect(await directory.listFiles()).toEqual([{ id: fileId, name: null }])
  })

  it('lists no subdirectory', async () => {
    directoryUris.add(`${DRIVE_URI}photos/`)

    expect(await directory.listFiles()).toEqual([])
  })

  it('deletes by id', async () => {
    await directory.deleteFile(await directory.writeFile('a.json', '{}'))

    expect(filesByUri.size).toBe(0)
  })

  it('removes the staged file when the move fails', async () => {
    directoryUris.clear()

    await expect(directory.writeFile('a.json', '{}')).rejects.toThrow('does not exist')

    expect(filesByUri.size).toBe(0)
  })

  it.each([
    ['foreign', { type: 'video/mp4' }],
    ['oversized', { size: 104_857_601 }],
  ])('skips a file as %s from its metadata', async (skipReason, metadata) => {
    filesByUri.set(`${DRIVE_URI}1`, metadata)

    expect(await directory.readFile(`${DRIVE_URI}1`)).toEqual({ skipReason })
  })
})

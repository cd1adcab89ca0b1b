import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

import { nativeFiles } from './files'

// jest-expo backs expo-file-system with the library's own in-memory file system.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

const CSV_FILE = { fileName: 'Sward Müller.csv', mimeType: 'text/csv', content: '\ufeffü' }

function getSharedFile() {
  const [uri] = shareAsync.mock.lastCall
  return new File(uri)
}

afterEach(() => jest.restoreAllMocks())

describe('shareTextFile', () => {
  it('shares a cache file under the given name and MIME type', async () => {
    await nativeFiles.shareTextFile(CSV_FILE)

    expect(shareAsync).toHaveBeenLastCalledWith(`${Paths.cache.uri}Sward%20M%C3%BCller.csv`, {
      mimeType: 'text/csv',
    })
  })

  it('writes UTF-8 with the byte order mark', async () => {
    await nativeFiles.shareTextFile(CSV_FILE)

    expect([...(await getSharedFile().bytes())]).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xbc])
  })

  it('replaces a longer file of the same name', async () => {
    await nativeFiles.shareTextFile({ ...CSV_FILE, content: 'first export' })

    await nativeFiles.shareTextFile({ ...CSV_FILE, content: 'second' })

    expect(await getSharedFile().text()).toBe('second')
  })

  it('rejects when the share sheet cannot open', async () => {
    shareAsync.mockRejectedValueOnce(new Error('share in progress'))

    await expect(nativeFiles.shareTextFile(CSV_FILE)).rejects.toThrow('share in progress')
  })
})

describe('pickFile', () => {
  function mockPickedFile(content) {
    const file = new File(Paths.cache, 'backup.json')
    file.write(content)
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: false, result: file })
    return file
  }

  it('resolves with null on cancel', async () => {
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: true, result: null })

    expect(await nativeFiles.pickFile()).toBeNull()
  })

  it('gives the size without reading the file', async () => {
    const readText = jest.spyOn(mockPickedFile('{}'), 'text')

    const { sizeBytes } = await nativeFiles.pickFile()

    expect(sizeBytes).toBe(2)
    expect(readText).not.toHaveBeenCalled()
  })

  it('reads the text on request', async () => {
    mockPickedFile('{}')

    const pickedFile = await nativeFiles.pickFile()

    expect(await pickedFile.readText()).toBe('{}')
  })
})

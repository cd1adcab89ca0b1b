import { CloudStorage, CloudStorageError, CloudStorageErrorCode } from 'react-native-cloud-storage'

import { iCloudDirectory } from './iCloudDirectory'

const createError = (code) => new CloudStorageError('native call failed', code)

beforeEach(() => {
  jest.restoreAllMocks()
  jest.spyOn(CloudStorage, 'isCloudAvailable').mockResolvedValue(true)
  jest.spyOn(CloudStorage, 'readdir').mockResolvedValue([])
  jest.spyOn(CloudStorage, 'triggerSync').mockResolvedValue()
  jest.spyOn(CloudStorage, 'readFile').mockResolvedValue('{}')
  jest.spyOn(CloudStorage, 'writeFile').mockResolvedValue()
  jest.spyOn(CloudStorage, 'unlink').mockResolvedValue()
})

it('is available with an account and a container', async () => {
  expect(await iCloudDirectory.isAvailable()).toBe(true)
})

it('is unavailable without an account', async () => {
  CloudStorage.isCloudAvailable.mockResolvedValue(false)

  expect(await iCloudDirectory.isAvailable()).toBe(false)
})

it('is unavailable when the container is missing', async () => {
  CloudStorage.readdir.mockRejectedValue(createError(CloudStorageErrorCode.DIRECTORY_NOT_FOUND))

  expect(await iCloudDirectory.isAvailable()).toBe(false)
})

it('rejects, and does not throw, when the module is not linked', async () => {
  CloudStorage.isCloudAvailable.mockImplementation(() => {
    throw new Error('not linked')
  })

  await expect(iCloudDirectory.isAvailable()).rejects.toThrow('not linked')
})

it('lists each JSON file once, under its downloaded name', async () => {
  CloudStorage.readdir.mockResolvedValue([
    'Documents',
    'a.json',
    '.a.json.icloud',
    '.b.json.icloud',
  ])

  expect((await iCloudDirectory.listFiles()).map(({ id }) => id)).toEqual(['a.json', 'b.json'])
})

it('starts the download of a file that cannot be read yet', async () => {
  CloudStorage.readFile.mockRejectedValue(createError(CloudStorageErrorCode.FILE_NOT_FOUND))

  await expect(iCloudDirectory.readFile('b.json')).rejects.toThrow()

  expect(CloudStorage.triggerSync).toHaveBeenCalledWith('b.json')
})

it('reads a file that iCloud does not track yet', async () => {
  CloudStorage.triggerSync.mockRejectedValue(
    createError(CloudStorageErrorCode.FILE_NOT_DOWNLOADABLE),
  )

  expect(await iCloudDirectory.readFile('a.json')).toEqual({ text: '{}' })
})

it('writes to the container root in the default scope', async () => {
  expect(await iCloudDirectory.writeFile('a.json', '{}')).toBe('a.json')
  expect(CloudStorage.writeFile).toHaveBeenCalledWith('a.json', '{}')
})

it('deletes by name', async () => {
  await iCloudDirectory.deleteFile('a.json')

  expect(CloudStorage.unlink).toHaveBeenCalledWith('a.json')
})

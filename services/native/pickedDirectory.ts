import { Directory, File, Paths } from 'expo-file-system'

import { MAX_SNAPSHOT_BYTES } from '@/domain/limits'

import type { CloudDirectory } from '../cloudDirectory'
import type { KeyValueStorage } from '../storage'
import type { SyncDirectoryPicker } from '../syncStore'
import { hasErrorCode } from './hasErrorCode'

const DIRECTORY_URI_KEY = 'sward/sync/directoryUri'

/** The providers of the device's own storage and of its Downloads directory. */
const LOCAL_URI_PATTERN =
  /^content:\/\/com\.android\.(externalstorage|providers\.downloads)\.documents\//

/** Providers report a JSON file as JSON, text, binary or unknown, but never as one of these. */
const FOREIGN_TYPE_PATTERN = /^(image|video|audio)\/|^application\/(pdf|zip|vnd\.)/

/** A provider can throw once the grant is revoked or its app is uninstalled. */
function isReachable(uri: string): boolean {
  try {
    return new Directory(uri).exists
  } catch {
    return false
  }
}

/** The directory that the user picked through Android's Storage Access Framework. */
export function createPickedDirectory(
  storage: KeyValueStorage,
): CloudDirectory & SyncDirectoryPicker {
  async function readDirectoryUri(): Promise<string | null> {
    const [uri = null] = await storage.getItems([DIRECTORY_URI_KEY])
    return uri
  }

  async function openDirectory(): Promise<Directory> {
    const uri = await readDirectoryUri()
    if (uri === null) throw new Error(`${DIRECTORY_URI_KEY} must be set, received null`)
    return new Directory(uri)
  }

  return {
    async pickDirectory() {
      try {
        const { uri } = await Directory.pickDirectoryAsync()
        await storage.setItem(DIRECTORY_URI_KEY, uri)
        return true
      } catch (error) {
        if (hasErrorCode(error, 'ERR_PICKER_CANCELLED')) return false
        throw error
      }
    },

    async getDirectoryInfo() {
      const uri = await readDirectoryUri()
      if (uri === null) return null
      return { isReachable: isReachable(uri), isLocalOnly: LOCAL_URI_PATTERN.test(uri) }
    },

    async isAvailable() {
      const uri = await readDirectoryUri()
      return uri !== null && isReachable(uri)
    },

    async listFiles() {
      // `name` is the last segment of the URI, which Google Drive makes an opaque id.
      return (await openDirectory())
        .list()
        .filter((entry) => entry instanceof File)
        .map(({ uri, name }) => ({ id: uri, name: /\.\w{2,5}$/.test(name) ? name : null }))
    },

    async readFile(fileId) {
      const file = new File(fileId)
      if (FOREIGN_TYPE_PATTERN.test(file.type)) return { skipReason: 'foreign' }
      if (file.size > MAX_SNAPSHOT_BYTES) return { skipReason: 'oversized' }
      return { text: await file.text() }
    },

    // `File.create` throws on a content URI, so the file is staged in the cache and then moved.
    async writeFile(fileName, text) {
      const directory = await openDirectory()
      const file = new File(Paths.cache, fileName)
      try {
        file.create()
        file.write(text)
        await file.move(directory)
      } catch (error) {
        if (file.exists) file.delete()
        throw error
      }
      return file.uri
    },

    async deleteFile(fileId) {
      new File(fileId).delete()
    },
  }
}

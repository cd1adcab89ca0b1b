import { CloudStorage, CloudStorageErrorCode } from 'react-native-cloud-storage'

import type { CloudDirectory } from '../cloudDirectory'
import { hasErrorCode } from './hasErrorCode'

const CONTAINER_ROOT = '/'

/** iCloud can list a file that is not downloaded yet as `.NAME.icloud`. */
const PLACEHOLDER_PATTERN = /^\.(.+)\.icloud$/

/** The root of the app's iCloud container, which the Files app does not show. */
export const iCloudDirectory: CloudDirectory = {
  async isAvailable() {
    // This tests only the account. With iCloud Drive off for the app, the container is missing.
    if (!(await CloudStorage.isCloudAvailable())) return false
    try {
      await CloudStorage.readdir(CONTAINER_ROOT)
      return true
    } catch (error) {
      if (hasErrorCode(error, CloudStorageErrorCode.DIRECTORY_NOT_FOUND)) return false
      throw error
    }
  },

  async listFiles() {
    const entries = await CloudStorage.readdir(CONTAINER_ROOT)
    const names = new Set(entries.map((entry) => entry.replace(PLACEHOLDER_PATTERN, '$1')))
    return [...names].filter((name) => name.endsWith('.json')).map((name) => ({ id: name, name }))
  },

  async readFile(fileId) {
    // It only starts the download, and rejects for a file that iCloud does not track yet.
    await CloudStorage.triggerSync(fileId).catch(() => undefined)
    return { text: await CloudStorage.readFile(fileId) }
  },

  async writeFile(fileName, text) {
    await CloudStorage.writeFile(fileName, text)
    return fileName
  },

  async deleteFile(fileId) {
    await CloudStorage.unlink(fileId)
  },
}

import type { CloudDirectory, CloudFile, CloudFileContent } from '@/services/cloudDirectory'
import type { KeyValueStorage } from '@/services/storage'

import { FakeConnection } from './fakeConnection'

/** One device's view of a cloud directory. `files` maps file names to text and can be shared. */
export class FakeCloudDirectory extends FakeConnection implements CloudDirectory {
  readonly files: KeyValueStorage

  constructor(files: KeyValueStorage) {
    super()
    this.files = files
  }

  async listFiles(): Promise<CloudFile[]> {
    await this.simulateRequest()
    return (await this.files.getAllKeys()).map((name) => ({ id: name, name }))
  }

  async readFile(fileId: string): Promise<CloudFileContent> {
    await this.simulateRequest()
    const [text = null] = await this.files.getItems([fileId])
    if (text === null) throw new Error(`file ${fileId} does not exist`)
    return { text }
  }

  async writeFile(fileName: string, text: string): Promise<string> {
    await this.simulateRequest()
    await this.files.setItem(fileName, text)
    return fileName
  }

  async deleteFile(fileId: string): Promise<void> {
    await this.simulateRequest()
    await this.files.removeItems([fileId])
  }
}

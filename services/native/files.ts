import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

import type { FileService } from '../files'

export const nativeFiles: FileService = {
  async shareTextFile({ fileName, mimeType, content }) {
    const file = new File(Paths.cache, fileName)
    file.create({ overwrite: true })
    file.write(content)
    await shareAsync(file.uri, { mimeType })
  },
  async pickFile() {
    const { canceled, result } = await File.pickFileAsync()
    return canceled ? null : { sizeBytes: result.size, readText: () => result.text() }
  },
}

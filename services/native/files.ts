import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

import type { FileService } from '../files'

export const nativeFiles: FileService = {
  // The file stays in the cache: on Android the receiving app can read it after this resolves.
  async shareTextFile({ fileName, mimeType, content }) {
    const file = new File(Paths.cache, fileName)
    // Bytes, because a conversion to a native string can drop a leading byte order mark.
    file.write(new TextEncoder().encode(content))
    await shareAsync(file.uri, { mimeType })
  },
  // No MIME type filter: some providers report a JSON file as application/octet-stream.
  async pickFile() {
    const { canceled, result } = await File.pickFileAsync()
    return canceled ? null : { sizeBytes: result.size, readText: () => result.text() }
  },
}

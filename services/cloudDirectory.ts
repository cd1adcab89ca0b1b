export interface CloudFile {
  /** Stable and unique within the directory; opaque to the caller. */
  id: string
  /** For display only; null when the provider does not expose it. */
  name: string | null
}

/** An adapter that can tell from metadata that a file is no snapshot does not read it. */
export type CloudFileContent = { text: string } | { skipReason: 'foreign' | 'oversized' }

/** A flat directory that the platform replicates between the user's devices. */
export interface CloudDirectory {
  isAvailable(): Promise<boolean>
  listFiles(): Promise<CloudFile[]>
  readFile(fileId: string): Promise<CloudFileContent>
  /** Creates a file and resolves with its id. `fileName` must be new: files are never replaced. */
  writeFile(fileName: string, text: string): Promise<string>
  deleteFile(fileId: string): Promise<void>
}

export interface TextFile {
  fileName: string
  mimeType: 'text/csv' | 'application/json'
  content: string
}

export interface PickedFile {
  sizeBytes: number
  /** Separate from picking, so that an oversized file is rejected before it is read. */
  readText(): Promise<string>
}

export interface FileService {
  /** Opens the share sheet. It also resolves on cancel, so it never proves that a file was saved. */
  shareTextFile(file: TextFile): Promise<void>
  /** Resolves with null on cancel. */
  pickFile(): Promise<PickedFile | null>
}

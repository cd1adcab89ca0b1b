// A stand-in for the parts of expo-file-system that sync uses, written from its Android source.

/** Files by URI, as `{ text, type, size }`. */
export const filesByUri = new Map()
export const directoryUris = new Set()

export const Paths = { cache: 'file:///cache/' }

let documentCount = 0

export class File {
  constructor(...segments) {
    this.uri = segments.join('')
  }

  get name() {
    return decodeURIComponent(this.uri).split('/').at(-1)
  }

  get exists() {
    return filesByUri.has(this.uri)
  }

  get type() {
    return filesByUri.get(this.uri)?.type ?? 'application/json'
  }

  get size() {
    return filesByUri.get(this.uri)?.size ?? 0
  }

  create() {
    if (this.uri.startsWith('content://')) throw new Error('create rejects a content URI')
    filesByUri.set(this.uri, { text: '' })
  }

  write(text) {
    filesByUri.set(this.uri, { text })
  }

  async text() {
    return filesByUri.get(this.uri).text
  }

  /** As in Google Drive, the new URI ends in an opaque id. */
  async move(directory) {
    if (!directory.exists) throw new Error(`destination ${directory.uri} does not exist`)
    const file = filesByUri.get(this.uri)
    this.delete()
    this.uri = `${directory.uri}doc%3D${(documentCount += 1)}`
    filesByUri.set(this.uri, file)
  }

  delete() {
    if (!filesByUri.delete(this.uri)) throw new Error(`uri ${this.uri} does not exist`)
  }
}

export class Directory {
  static pickDirectoryAsync = jest.fn()

  constructor(uri) {
    this.uri = uri
  }

  get exists() {
    return directoryUris.has(this.uri)
  }

  list() {
    const isChild = (uri) => uri !== this.uri && uri.startsWith(this.uri)
    return [
      ...[...directoryUris].filter(isChild).map((uri) => new Directory(uri)),
      ...[...filesByUri.keys()].filter(isChild).map((uri) => new File(uri)),
    ]
  }
}

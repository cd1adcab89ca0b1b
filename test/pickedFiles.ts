import { serializeSnapshot } from '@/sync/snapshot'

export function createPickedFile(text) {
  return { sizeBytes: Buffer.byteLength(text), readText: async () => text }
}

export function createBackupFile(records) {
  return createPickedFile(
    serializeSnapshot({ deviceId: null, createdAt: '2027-09-05T12:00:00.000Z', records }),
  )
}

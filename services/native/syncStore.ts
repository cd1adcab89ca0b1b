import { randomUUID } from 'expo-crypto'
import { Platform } from 'react-native'

import { createSnapshotSyncStore } from '@/sync/snapshotSyncStore'

import type { SyncStore } from '../syncStore'
import { iCloudDirectory } from './iCloudDirectory'
import { createPickedDirectory } from './pickedDirectory'
import { nativeStorage } from './storage'

export function createNativeSyncStore(): SyncStore {
  const dependencies = {
    storage: nativeStorage,
    createId: () => randomUUID(),
    getCurrentTime: () => new Date(),
  }
  if (Platform.OS === 'ios') return createSnapshotSyncStore(iCloudDirectory, dependencies)

  const directory = createPickedDirectory(nativeStorage)
  return { ...createSnapshotSyncStore(directory, dependencies), directoryPicker: directory }
}

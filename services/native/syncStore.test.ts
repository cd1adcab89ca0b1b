import { Platform } from 'react-native'

import { createNativeSyncStore } from './syncStore'

it('offers a directory picker on Android only', () => {
  expect('directoryPicker' in createNativeSyncStore()).toBe(Platform.OS === 'android')
})

import { notificationAsync } from 'expo-haptics'

import { nativeHaptics } from './haptics'

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}))

it.each([
  ['notifySuccess', 'success'],
  ['notifyWarning', 'warning'],
])('%s plays the %s feedback', (methodName, expectedType) => {
  nativeHaptics[methodName]()

  expect(notificationAsync).toHaveBeenLastCalledWith(expectedType)
})

import { act } from '@testing-library/react-native'
import { AppState } from 'react-native'

import { advanceTime } from './renderApp'

/** Reports `appState` to every rendered app, as the system does. */
export async function emitAppState(appState) {
  const { calls, results } = AppState.addEventListener.mock
  const listeners = calls
    .filter((_call, index) => results[index].value.remove.mock.calls.length === 0)
    .map(([, listener]) => listener)
  act(() => listeners.forEach((listener) => listener(appState)))
  await advanceTime()
}

import { render, screen } from '@testing-library/react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'

import { KeyboardSpacer } from './KeyboardSpacer'

it.each([
  [true, 300],
  [false, 0],
])('with isVisible %s has a height of %d', (isVisible, expectedHeight) => {
  useKeyboardState.mockImplementationOnce((selector) => selector({ isVisible, height: 300 }))

  render(<KeyboardSpacer />)

  expect(screen.root).toHaveStyle({ height: expectedHeight })
})

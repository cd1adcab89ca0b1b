import { act, fireEvent, screen } from '@testing-library/react-native'
import { KeyboardEvents } from 'react-native-keyboard-controller'

import { createProperty } from '@/test/factories'
import { advanceTime, pressButton, renderApp } from '@/test/renderApp'

const KEYBOARD_HEIGHT = 300

function emitKeyboardEvent(eventName, height) {
  const listeners = KeyboardEvents.addListener.mock.calls.filter(([name]) => name === eventName)
  act(() => listeners.forEach(([, listener]) => listener({ height })))
}

function findDialog() {
  return screen.root.find(({ type, props }) => type === 'View' && props.role === 'dialog')
}

let services

beforeEach(async () => {
  ;({ services } = await renderApp({ records: [createProperty()] }))
})

describe('a sheet', () => {
  beforeEach(() => pressButton('Add entry'))

  it('moves the screen reader focus to its title', () => {
    const [[element]] = services.systemUi.moveScreenReaderFocus.mock.calls

    expect(element.props.children).toBe('Add to Front')
  })

  it('hides the screen below it from screen readers', () => {
    expect(screen.queryByRole('button', { name: 'Settings' })).toBeNull()
  })

  it('closes on the escape gesture', async () => {
    fireEvent(findDialog(), 'accessibilityEscape')
    await advanceTime()

    expect(screen.queryByText('Add to Front')).toBeNull()
  })

  it('keeps its content above the keyboard', () => {
    emitKeyboardEvent('keyboardWillShow', KEYBOARD_HEIGHT)

    expect(findDialog()).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT + 16 })
  })

  it('shrinks as the keyboard starts to close', () => {
    emitKeyboardEvent('keyboardWillShow', KEYBOARD_HEIGHT)

    emitKeyboardEvent('keyboardWillHide', 0)

    expect(findDialog()).toHaveStyle({ paddingBottom: 16 })
  })
})

it('closes one screen on a double tap of the back button', async () => {
  await pressButton('Manage')
  await pressButton('Add cap')
  const closeButton = screen.getByRole('button', { name: 'Close' })

  act(() => {
    fireEvent.press(closeButton)
    fireEvent.press(closeButton)
  })
  await advanceTime()

  expect(screen.getByRole('button', { name: 'Add cap' })).toBeVisible()
})

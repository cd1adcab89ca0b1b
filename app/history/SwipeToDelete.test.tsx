import { render } from '@testing-library/react-native'
import { useImperativeHandle } from 'react'
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable'

import { SwipeToDelete } from './SwipeToDelete'

// The real component measures and animates on the UI thread; e2e/history.spec.ts swipes it.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () => jest.fn())

function renderRow(props) {
  const swipeableMethods = { reset: jest.fn(), close: jest.fn() }
  Swipeable.mockImplementation(function MockSwipeable({ ref }) {
    useImperativeHandle(ref, () => swipeableMethods)
    return null
  })
  const view = render(<SwipeToDelete recordId="mow-1" {...props} />)
  swipeableMethods.reset.mockClear()
  return { view, ...swipeableMethods }
}

it('resets when the row is recycled for another record', () => {
  const { view, reset } = renderRow()

  view.rerender(<SwipeToDelete recordId="mow-2" />)

  expect(reset).toHaveBeenCalledTimes(1)
})

it('keeps its position when it renders again for the same record', () => {
  const { view, reset } = renderRow()

  view.rerender(<SwipeToDelete recordId="mow-1" />)

  expect(reset).not.toHaveBeenCalled()
})

it('closes after a delete that failed', async () => {
  const { close } = renderRow({ onDelete: async () => false })
  const [{ onSwipeableOpen }] = Swipeable.mock.lastCall

  await onSwipeableOpen()

  expect(close).toHaveBeenCalledTimes(1)
})

import { act, fireEvent, render, screen } from '@testing-library/react-native'

import { App } from '@/app/App'

import { createTestServices } from './createTestServices'

/** Lets pending promises and the timers that are due within `durationMs` finish. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs))
}

/** Renders the real app on fakes. It takes the options of `createTestServices`. */
export async function renderApp(options) {
  const services = createTestServices(options)
  const view = render(<App services={services} />)
  await advanceTime()
  return { services, view }
}

/** Presses the visible control with this role and accessibility label (a string or pattern). */
export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }))
  await advanceTime()
}

export const pressButton = (name) => pressControl('button', name)
export const selectOption = (name) => pressControl('radio', name)
export const openTab = (name) => pressControl('tab', name)

export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text)
  await advanceTime()
}

/** Opens the date field with this label and makes the fake dialog return `date`. */
export async function pickDate(services, date, label = 'Date') {
  services.datePicker.pickDate.mockResolvedValueOnce(date)
  await pressButton(new RegExp(`^${label}, `))
}

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { render } from '@testing-library/react-native'
import { Platform } from 'react-native'

import { createNativeDatePicker } from './datePicker'

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}))

/** Opens this platform's picker and returns the props that the library received. */
function openPicker(initialDate, onChange) {
  const picker = createNativeDatePicker()
  if (Platform.OS === 'android') {
    void picker.pickDate(initialDate).then((date) => date && onChange(date))
    return DateTimePickerAndroid.open.mock.lastCall[0]
  }
  render(<picker.InlineDatePicker value={initialDate} onChange={onChange} />)
  return DateTimePicker.mock.lastCall[0]
}

it('passes the initial date as local noon', () => {
  expect(openPicker('2027-09-11', jest.fn()).value).toEqual(new Date(2027, 8, 11, 12))
})

it('reads the picked date from its local parts', async () => {
  const onChange = jest.fn()

  openPicker('2027-09-11', onChange).onValueChange({}, new Date(2027, 11, 31, 23, 59))
  await jest.advanceTimersByTimeAsync(0)

  expect(onChange).toHaveBeenCalledWith('2027-12-31')
})

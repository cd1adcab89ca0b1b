import { fireEvent, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import { GERMAN_LOCALE } from '@/dev/locales'
import * as decimalParser from '@/domain/parseDecimal'
import { getProperties } from '@/domain/queries'
import { readStoredDatabase } from '@/test/createTestServices'
import { advanceTime, fillField, pressButton, renderApp, selectOption } from '@/test/renderApp'

async function renderFilledForm(areaText, options) {
  const result = await renderApp(options)
  await fillField('Lawn name', 'Front')
  await fillField('Lawn area', areaText)
  return result
}

it('rejects an area of 0 and keeps the typed values', async () => {
  await renderFilledForm('0')

  await pressButton('Add lawn')

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a number above 0.')
  expect(screen.getByLabelText('Lawn name')).toHaveDisplayValue('Front')
})

it('reports a failed write and gives no success haptic', async () => {
  const { services } = await renderFilledForm('5000')
  services.storage.remainingWriteCount = 0

  await pressButton('Add lawn')

  expect(screen.getByText('Not saved')).toBeVisible()
  expect(services.haptics.notifySuccess).not.toHaveBeenCalled()
})

it('announces each rejected save to a screen reader', async () => {
  await renderFilledForm('0')
  await pressButton('Add lawn')
  AccessibilityInfo.announceForAccessibility.mockClear()

  await pressButton('Add lawn')

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Not saved. Check the marked fields.',
  )
})

it('accepts another save after the validation threw', async () => {
  await renderFilledForm('5000')
  jest.spyOn(decimalParser, 'parseDecimal').mockImplementationOnce(() => {
    throw new Error('validation failed')
  })
  await pressButton('Add lawn')
  expect(screen.getByText('Not saved')).toBeVisible()

  await pressButton('Add lawn')

  expect(screen.getByText('Lawn added')).toBeVisible()
})

it('saves once on a double tap', async () => {
  const { services } = await renderFilledForm('5000')
  const saveButton = screen.getByRole('button', { name: 'Add lawn' })

  fireEvent.press(saveButton)
  fireEvent.press(saveButton)
  await advanceTime()

  expect(services.haptics.notifySuccess).toHaveBeenCalledTimes(1)
})

it('reads the area as square metres in a metric locale', async () => {
  const { services } = await renderFilledForm('464,5', { locale: GERMAN_LOCALE })

  await pressButton('Add lawn')

  expect(getProperties(await readStoredDatabase(services.storage))[0].areaSqFt).toBeCloseTo(4999.84)
})

it('labels a season that starts in March with both years', async () => {
  await renderFilledForm('5000')
  await pressButton('Season starts in, January')
  await selectOption('March')

  await pressButton('Add lawn')

  expect(screen.getByText('Nitrogen · 2027–28 season')).toBeVisible()
})

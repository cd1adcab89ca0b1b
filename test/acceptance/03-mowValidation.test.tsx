import { screen } from '@testing-library/react-native'

import { getOwnedRecords } from '@/domain/queries'

import { readStoredDatabase } from '../createTestServices'
import { createProperty, PROPERTY_ID } from '../factories'
import { fillField, pressButton, renderApp } from '../renderApp'

it('blocks a height of 7 with a range message', async () => {
  const { services } = await renderApp({ records: [createProperty()] })
  await pressButton('Add entry')
  await pressButton('Mow')

  await fillField('Height of cut', '7')
  await pressButton('Save mow')

  expect(screen.getByText('Enter a height from 0.1 to 6 in.')).toBeVisible()
  expect(getOwnedRecords(await readStoredDatabase(services.storage), 'mow', PROPERTY_ID)).toEqual(
    [],
  )
})

import { screen } from '@testing-library/react-native'

import { createProperty } from '../factories'
import { fillField, pressButton, renderApp, selectOption } from '../renderApp'

it('shows a last mow of 3.5 in and a count of 1 after a mow is logged', async () => {
  await renderApp({ records: [createProperty()] })
  await pressButton('Add entry')
  await pressButton('Mow')

  await fillField('Height of cut', '3.5')
  await selectOption('Mulched')
  await pressButton('Save mow')

  expect(screen.getByText('3.5 in')).toBeVisible()
  expect(screen.getByText('last mow, Sep 11')).toBeVisible()
  expect(screen.getByText('1')).toBeVisible()
  expect(screen.getByText('mow')).toBeVisible()
})

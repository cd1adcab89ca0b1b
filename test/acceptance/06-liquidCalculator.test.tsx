import { screen } from '@testing-library/react-native'

import { createProperty } from '../factories'
import { fillField, openTab, renderApp, selectOption } from '../renderApp'

it('gives 1.5 fl oz and 4 gal for a rate of 0.375 and a carrier of 1 on 4,000 sq ft', async () => {
  await renderApp({ records: [createProperty()] })
  await openTab('Calculator')
  await selectOption('Liquid')

  await fillField('Rate', '0.375')
  await fillField('Area', '4,000')
  await fillField('Carrier', '1')

  expect(screen.getByText('1.5')).toBeVisible()
  expect(screen.getByText('fl oz of product')).toBeVisible()
  expect(screen.getByText('4 gal')).toBeVisible()
})

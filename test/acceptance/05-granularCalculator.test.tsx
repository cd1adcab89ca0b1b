import { screen } from '@testing-library/react-native'

import { createProperty } from '../factories'
import { fillField, openTab, renderApp } from '../renderApp'

it('gives 4.35 lb for a target of 1.0 with 46% N on 2,000 sq ft', async () => {
  await renderApp({ records: [createProperty()] })
  await openTab('Calculator')

  await fillField('Target nitrogen', '1.0')
  await fillField('Nitrogen', '46')
  await fillField('Area', '2,000')

  expect(screen.getByText('4.35')).toBeVisible()
  expect(screen.getByText('lb of product')).toBeVisible()
})

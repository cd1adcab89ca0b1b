import { screen, within } from '@testing-library/react-native'

import { LIGHT_TONES } from '@/constants/colors'

import { openApplicationForm, selectProduct } from '../applicationForm'
import { createApplication, createCap, createProduct, createProperty } from '../factories'
import { fillField, pressButton, renderApp, selectOption } from '../renderApp'

const LIQUID = { form: 'liquid', unit: 'fl_oz', nPct: 0, kPct: 0 }

async function logRateAboveCap() {
  await renderApp({
    records: [
      createProperty(),
      createProduct({ ...LIQUID, name: 'T-Nex', kind: 'pgr' }),
      createCap({ capAmount: 2, unit: 'fl_oz', basis: 'per1k' }),
      createApplication({ ...LIQUID, productName: 'T-Nex', type: 'pgr', amount: 9 }),
    ],
  })
  await openApplicationForm('Herbicide/PGR')
  await selectProduct('T-Nex')
  await selectOption('Product rate')
  await fillField('Rate per 1,000 sq ft', '0.5')
  await pressButton('Save application')
}

it('asks for confirmation before 0.5 is logged on 1.8 of a 2 fl oz cap', async () => {
  await logRateAboveCap()

  expect(screen.getByText(/^T-Nex would reach 2\.3 of 2 fl oz per 1,000 this season/)).toBeVisible()
})

it('turns the cap row red after the confirmation', async () => {
  await logRateAboveCap()

  await pressButton('Log it anyway')
  await pressButton(/^Manage/)

  const capRow = screen.getByRole('button', { name: /^T-Nex, Over cap, 2\.3 of 2 fl oz/ })
  expect(within(capRow).getByText('Over cap')).toHaveStyle({ color: LIGHT_TONES.danger.color })
})

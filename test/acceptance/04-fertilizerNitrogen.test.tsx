import { screen } from '@testing-library/react-native'

import { openApplicationForm, readStoredApplications, selectProduct } from '../applicationForm'
import { createApplication, createProduct, createProperty } from '../factories'
import { fillField, pressButton, renderApp } from '../renderApp'

async function logFertilizerApplication() {
  await openApplicationForm()
  await selectProduct('Turf food')
  await fillField('Amount used', '10.4')
  await pressButton('Save application')
}

it('stores about 0.50 lb N per 1,000 for 10.4 lb of 24% N on 5,000 sq ft', async () => {
  const { services } = await renderApp({ records: [createProperty(), createProduct({ nPct: 24 })] })

  await logFertilizerApplication()

  const [application] = await readStoredApplications(services)
  expect(application.nLbPer1k).toBeCloseTo(0.4992, 10)
})

it('raises the season total by 0.50, and keeps it after a restart', async () => {
  const earlierApplication = createApplication({ date: '2027-05-01', amount: 25 })
  const { services, view } = await renderApp({
    records: [createProperty(), createProduct({ nPct: 24 }), earlierApplication],
  })
  expect(screen.getByRole('button', { name: /^Nitrogen · 2027 season, 1\.20 / })).toBeVisible()

  await logFertilizerApplication()
  view.unmount()
  await renderApp({ storage: services.storage })

  expect(screen.getByRole('button', { name: /^Nitrogen · 2027 season, 1\.70 / })).toBeVisible()
})

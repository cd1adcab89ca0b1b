import { screen } from '@testing-library/react-native'

import { getPlanStatus } from '@/domain/plans'

import { readStoredDatabase } from '../createTestServices'
import { createPlan, createProduct, createProperty } from '../factories'
import { openTab, pressButton, renderApp } from '../renderApp'

it('opens a prefilled application and marks the plan done once it is saved', async () => {
  const plan = createPlan({ targetRate: 0.75, rateUnit: 'lb_n' })
  const { services } = await renderApp({ records: [createProperty(), createProduct(), plan] })

  await openTab('Plan')
  await pressButton('Mark done, Turf food 24-0-6')
  expect(screen.getByRole('button', { name: 'Product, Turf food 24-0-6' })).toBeVisible()
  expect(screen.getByLabelText('Target nitrogen')).toHaveDisplayValue('0.75')
  await pressButton('Save application')

  expect(screen.getByRole('button', { name: /^Turf food 24-0-6, Done/ })).toBeVisible()
  expect(getPlanStatus(await readStoredDatabase(services.storage), plan)).toBe('done')
})

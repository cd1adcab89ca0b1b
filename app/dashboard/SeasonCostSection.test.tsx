import { screen } from '@testing-library/react-native'

import { createApplication, createProperty } from '@/test/factories'
import { renderApp } from '@/test/renderApp'

const renderDashboard = (...records) => renderApp({ records: [createProperty(), ...records] })

it('is hidden when the season has no applications', async () => {
  await renderDashboard(createApplication({ date: '2026-05-01' }))

  expect(screen.queryByText('Season cost')).toBeNull()
})

it('shows the total and the cost of each type for the selected property', async () => {
  await renderDashboard(
    createApplication({ cost: 6 }),
    createApplication({ type: 'pgr', cost: 2.5 }),
    createApplication({ propertyId: 'property-2', cost: 100 }),
  )

  expect(screen.getAllByText(/^\$/).map(({ props }) => props.children)).toEqual([
    '$8.50',
    '$6.00',
    '$2.50',
  ])
})

it('says how many costs the total leaves out', async () => {
  await renderDashboard(createApplication({ cost: 6 }), createApplication({ cost: null }))

  expect(screen.getByText('2 applications · 1 of unknown cost')).toBeVisible()
})

it('shows "Unknown" and no amount when no cost is known', async () => {
  await renderDashboard(createApplication({ cost: null }))

  expect(screen.getAllByText('Unknown')).toHaveLength(2)
  expect(screen.queryByText('$0.00')).toBeNull()
})

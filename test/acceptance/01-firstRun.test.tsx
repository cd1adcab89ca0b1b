import { screen } from '@testing-library/react-native'

import { fillField, pressButton, renderApp } from '../renderApp'

it('shows an empty season with nitrogen at 0 after the first property is added', async () => {
  await renderApp()

  await fillField('Lawn name', 'Front')
  await fillField('Lawn area', '5,000')
  await pressButton('Add lawn')

  expect(screen.getByText('No entries yet this season')).toBeVisible()
  expect(
    screen.getByRole('button', { name: 'Nitrogen · 2027 season, 0.00 lb N / 1,000 sq ft' }),
  ).toBeVisible()
})

import { screen } from '@testing-library/react-native'

import { createProduct, createProperty } from '../factories'
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  selectOption,
} from '../renderApp'

it('saves the plan and explains that no event was created when permission is denied', async () => {
  const { services } = await renderApp({ records: [createProperty(), createProduct()] })
  services.calendar.permission = 'denied'

  await openTab('Plan')
  await pressButton('Add plan')
  await pressButton(/^Product, /)
  await selectOption(/^Turf food 24-0-6/)
  await fillField('Target nitrogen', '0.75')
  await pressControl('switch', 'Reminder')
  await pressButton('Save plan')

  expect(screen.getByText('No calendar event was created')).toBeVisible()
  expect(services.calendar.events.size).toBe(0)
  await pressButton('Not now')
  expect(screen.getByRole('button', { name: /^Turf food 24-0-6, Sep 12 · tomorrow/ })).toBeVisible()
})

import { screen } from '@testing-library/react-native'

import { US_LOCALE } from '@/dev/locales'
import { createProperty } from '@/test/factories'
import { pressButton, renderApp } from '@/test/renderApp'

/** An unknown unit system makes the Dashboard throw while it renders. */
async function renderFailingApp() {
  jest.spyOn(console, 'error').mockImplementation(() => undefined)
  const locale = { ...US_LOCALE, defaultUnitSystem: 'unknown' }
  await renderApp({ records: [createProperty()], locale })
  return locale
}

afterEach(() => jest.restoreAllMocks())

it('shows a message in place of a screen that throws', async () => {
  await renderFailingApp()

  expect(screen.getByText('Something went wrong')).toBeVisible()
})

it('returns to the Dashboard on retry once the cause is gone', async () => {
  const locale = await renderFailingApp()
  locale.defaultUnitSystem = 'us'

  await pressButton('Try again')

  expect(screen.getByText('No entries yet this season')).toBeVisible()
})

import { screen } from '@testing-library/react-native'

import { GERMAN_LOCALE } from '@/dev/locales'
import { getProperties } from '@/domain/queries'
import { readStoredDatabase } from '@/test/createTestServices'
import { createProperty } from '@/test/factories'
import { pressButton, renderApp, selectOption } from '@/test/renderApp'

async function openSettings(options) {
  const app = await renderApp({ records: [createProperty()], ...options })
  await pressButton('Settings')
  return app
}

it('starts with the units of the locale', async () => {
  await openSettings({ locale: GERMAN_LOCALE })

  expect(screen.getByRole('radio', { name: 'Metric' })).toBeChecked()
})

it('keeps metric units after a restart', async () => {
  const { services, view } = await openSettings()
  await selectOption('Metric')

  view.unmount()
  await renderApp({ storage: services.storage })

  expect(screen.getByRole('button', { name: 'Front, switch lawn' })).toHaveTextContent(/465 m²/)
})

it('applies the dark appearance', async () => {
  const { services } = await openSettings()

  await selectOption('Dark')

  expect(services.systemUi.applyAppearance).toHaveBeenLastCalledWith('dark', '#0C130F')
})

it('stores the season start month on the property', async () => {
  const { services } = await openSettings()

  await pressButton(/^Season starts/)
  await selectOption('March')

  expect(
    screen.getByRole('button', { name: 'Season starts, March · 2027–28 season' }),
  ).toBeVisible()
  expect(getProperties(await readStoredDatabase(services.storage))[0].seasonStartMonth).toBe(3)
})

it('reports a preference that full storage could not save', async () => {
  const { services } = await openSettings()
  services.storage.remainingWriteCount = 0

  await selectOption('Metric')

  expect(screen.getByText(/^That change wasn’t saved/)).toBeVisible()
  expect(screen.getByRole('radio', { name: 'US' })).toBeChecked()
})

it('shows the version that the device reports', async () => {
  await openSettings({ appVersion: '2.3.4' })

  expect(screen.getByText('Sward 2.3.4')).toBeVisible()
})

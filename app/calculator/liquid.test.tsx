import { screen } from '@testing-library/react-native'

import { GERMAN_LOCALE } from '@/dev/locales'
import { createProduct, createProperty } from '@/test/factories'
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  renderApp,
  selectOption,
} from '@/test/renderApp'

async function openLiquidCalculator(options = {}) {
  const app = await renderApp({ records: [createProperty()], ...options })
  await openTab('Calculator')
  await selectOption('Liquid')
  return app
}

it('converts a rate per acre', async () => {
  await openLiquidCalculator()
  await pressButton('Per, 1,000 sq ft')
  await selectOption('acre')

  await fillField('Rate', '8')
  await fillField('Area', '21,780')

  expect(screen.getByText('4')).toBeVisible()
})

it('converts a rate per hectare', async () => {
  await openLiquidCalculator({ locale: GERMAN_LOCALE })
  await pressButton('Per, 100 m²')
  await selectOption('hectare')

  await fillField('Rate', '1600')
  await fillField('Area', '500')

  expect(screen.getByText('80')).toBeVisible()
})

it('gives the published 34 ml for 40 ml per 100 m² on 85 m²', async () => {
  await openLiquidCalculator({ locale: GERMAN_LOCALE })

  await fillField('Rate', '40')
  await fillField('Area', '85')

  expect(screen.getByText('34')).toBeVisible()
  expect(screen.getByText('ml of product')).toBeVisible()
})

it('gives the 0.02 lb N that the Asian Turfgrass Center publishes for 6 fl oz of 4% N', async () => {
  await openLiquidCalculator()

  await fillField('Rate', '6')
  await fillField('Nitrogen', '4')
  await fillField('Density', '10.68')

  expect(screen.getByText('0.020')).toBeVisible()
})

it('shows a small volume in ml and teaspoons', async () => {
  await openLiquidCalculator()

  await fillField('Rate', '0.3')

  expect(screen.getByText('44.4 ml or 9 tsp')).toBeVisible()
})

it('weighs a dry product that is sprayed', async () => {
  const product = createProduct({ name: 'Prodiamine', unit: 'oz', nPct: 0, isMixedWithWater: true })
  await openLiquidCalculator({ records: [createProperty(), product] })
  await pressButton(/^Product \(optional\)/)
  await selectOption(/^Prodiamine/)

  await fillField('Rate', '0.18')

  expect(screen.getByText('0.9')).toBeVisible()
  expect(screen.getByText('oz of Prodiamine')).toBeVisible()
})

it('asks for the density of a target N', async () => {
  await openLiquidCalculator()
  await selectOption('Target N')

  await fillField('Target nitrogen', '0.2')
  await fillField('Nitrogen', '20')

  expect(screen.getByText('Enter the density')).toBeVisible()
})

it('converts a target N to a volume with the density', async () => {
  await openLiquidCalculator()
  await selectOption('Target N')

  await fillField('Target nitrogen', '0.2')
  await fillField('Nitrogen', '20')
  await fillField('Density', '10')

  expect(screen.getByText('64')).toBeVisible()
})

it('divides the mix into full tanks and a partial tank', async () => {
  await openLiquidCalculator()

  await fillField('Rate', '3')
  await fillField('Carrier', '1')
  await fillField('Tank size', '2')

  expect(screen.getByText('2 full tanks')).toBeVisible()
  expect(screen.getByText('6 fl oz each')).toBeVisible()
  expect(screen.getByText('1 gal of water for 1,000 sq ft')).toBeVisible()
})

it('has no partial tank when a metric mix fills its tanks exactly', async () => {
  await openLiquidCalculator({ locale: GERMAN_LOCALE })

  await fillField('Rate', '10')
  await fillField('Area', '700')
  await fillField('Carrier', '3')
  await fillField('Tank size', '7')

  expect(screen.getByText('3 full tanks')).toBeVisible()
  expect(screen.queryByText('Last tank')).toBeNull()
})

it('keeps a typed area when the mode changes', async () => {
  await openLiquidCalculator()
  await fillField('Area', '750')

  await selectOption('Granular')

  expect(screen.getByLabelText('Area')).toHaveDisplayValue('750')
})

it('remembers the carrier and tank size after a restart', async () => {
  const { services, view } = await openLiquidCalculator()
  await fillField('Carrier', '1.5')
  await fillField('Tank size', '4')
  await advanceTime(1000)

  view.unmount()
  await openLiquidCalculator({ storage: services.storage })

  expect(screen.getByLabelText('Carrier')).toHaveDisplayValue('1.5')
  expect(screen.getByLabelText('Tank size')).toHaveDisplayValue('4')
})

it('writes the tank size once for several keystrokes', async () => {
  const { services } = await openLiquidCalculator()
  const setItem = jest.spyOn(services.storage, 'setItem')

  for (const text of ['1', '12', '12.', '12.5']) await fillField('Tank size', text)
  await advanceTime(1000)

  expect(setItem).toHaveBeenCalledTimes(1)
})

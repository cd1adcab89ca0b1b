import { screen } from '@testing-library/react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'

import { GERMAN_LOCALE } from '@/dev/locales'
import * as nitrogen from '@/domain/nitrogen'
import { openApplicationForm, selectProduct } from '@/test/applicationForm'
import {
  createApplication,
  createProduct,
  createProperty,
  createRestock,
  createSeasonGoal,
} from '@/test/factories'
import { fillField, pickDate, renderApp, selectOption } from '@/test/renderApp'

/** The season starts at 1.20 lb N per 1,000 of a goal of 2, with 25 lb in stock at $0.60. */
async function enterAmount(amountText, options = {}) {
  const { services } = await renderApp({
    records: [
      createProperty(),
      createProduct(),
      createRestock(),
      createSeasonGoal({ nGoalLbPer1k: 2 }),
      createApplication({ date: '2027-05-01', amount: 25 }),
    ],
    ...options,
  })
  await openApplicationForm()
  await selectProduct('Turf food')
  await fillField('Amount used', amountText)
  return services
}

function setKeyboardVisible(isVisible) {
  useKeyboardState.mockImplementation((selector) => selector({ isVisible, height: 0 }))
}

beforeEach(() => setKeyboardVisible(false))

it('shows the rate and the season total before and after', async () => {
  await enterAmount('10.4')

  expect(screen.getByText('0.50')).toBeVisible()
  expect(screen.getByText('Season 1.20 to 1.70')).toBeVisible()
})

it('shows the same figures in metric', async () => {
  await enterAmount('10,4', { locale: GERMAN_LOCALE })

  expect(screen.getByText('2,44')).toBeVisible()
  expect(screen.getByText('Season 5,86 to 8,30')).toBeVisible()
})

it('repeats the figures above an open keyboard', async () => {
  setKeyboardVisible(true)

  await enterAmount('10.4')

  expect(screen.getByText('0.50 lb N / 1,000')).toBeVisible()
  expect(screen.getAllByText('Season 1.20 to 1.70')).toHaveLength(2)
})

it.each([
  ['10.4', 'Costs $6.24 · leaves 14.6 lb'],
  ['30', 'Costs $18.00 · 5 lb more than you have'],
])('shows the cost and stock for %s lb', async (amountText, expectedText) => {
  await enterAmount(amountText)

  expect(screen.getByText(expectedText)).toBeVisible()
})

it('shows the own rate and the weighted rate of a partial area', async () => {
  await enterAmount('10')

  await fillField('Area treated', '2500')

  expect(screen.getByText('0.96')).toBeVisible()
  expect(screen.getByText(/so it adds 0\.48 to the season/)).toBeVisible()
})

it('uses the season of the chosen date', async () => {
  const services = await enterAmount('10')

  await pickDate(services, '2026-10-01')

  expect(screen.getByText('2026 season 0.00 to 0.48')).toBeVisible()
})

it('counts the nitrogen of a product logged as a herbicide', async () => {
  await enterAmount('10')

  await selectOption('Herbicide')

  expect(screen.getByText('Season 1.20 to 1.68')).toBeVisible()
})

it('shows a note above 1 lb N per 1,000', async () => {
  await enterAmount('22')

  expect(screen.getByText('A heavy feeding')).toBeVisible()
})

it('shows by how much the season passes the goal', async () => {
  await enterAmount('20')

  expect(screen.getByText(/^The season will be 0\.16 lb N/)).toBeVisible()
})

it.each([
  ['Product rate', 'Rate per 1,000 sq ft', '2.08'],
  ['Target N', 'Target nitrogen', '0.4992'],
])('carries the amount over to %s', async (mode, label, expectedText) => {
  await enterAmount('10.4')

  await selectOption(mode)

  expect(screen.getByLabelText(label)).toHaveDisplayValue(expectedText)
})

it('derives the amount and the product rate from a target N', async () => {
  await enterAmount('')
  await selectOption('Target N')

  await fillField('Target nitrogen', '0.6')

  expect(screen.getByText('Uses 12.5 lb · 2.5 lb / 1,000 sq ft')).toBeVisible()
})

describe('a keystroke in the amount', () => {
  it('passes over no stored application', async () => {
    await enterAmount('1')
    const seasonSpy = jest.spyOn(nitrogen, 'calculateSeasonNitrogen')

    await fillField('Amount used', '10')

    expect(seasonSpy).toHaveBeenCalled()
    expect(seasonSpy.mock.calls.flatMap(([applications]) => applications)).toEqual([])
    seasonSpy.mockRestore()
  })

  it.each(['Area treated', 'Spreader setting', 'Note'])('does not re-render %s', async (label) => {
    await enterAmount('1')
    // `Input` creates a new `onFocus` on every render.
    const { onFocus } = screen.getByLabelText(label).props

    await fillField('Amount used', '10')

    expect(screen.getByLabelText(label).props.onFocus).toBe(onFocus)
  })
})

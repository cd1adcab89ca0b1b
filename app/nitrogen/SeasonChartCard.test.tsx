import { fireEvent, screen } from '@testing-library/react-native'

import { createApplicationAtRate } from '@/test/createSeasonSummary'
import { createPlan, createSeasonGoal } from '@/test/factories'
import { selectOption } from '@/test/renderApp'
import { renderNitrogenScreen } from '@/test/renderNitrogenScreen'

const RECORDS = [
  createSeasonGoal({ nGoalLbPer1k: 4 }),
  createApplicationAtRate(3, '2026-05-01'),
  createApplicationAtRate(1, '2027-04-01'),
  createApplicationAtRate(0.5, '2027-06-01'),
  createPlan({ date: '2027-10-02', targetRate: 0.75 }),
]

const getChart = () => screen.getByLabelText(/^Nitrogen chart/)

function performActions(actionNames) {
  for (const actionName of actionNames) {
    fireEvent(getChart(), 'accessibilityAction', { nativeEvent: { actionName } })
  }
}

it('has a spoken summary of every series', async () => {
  await renderNitrogenScreen(RECORDS)

  expect(getChart()).toHaveAccessibleName(
    'Nitrogen chart for 2027. 1.50 lb N / 1,000 sq ft from 2 feedings. Goal 4.00. 2.50 to go. ' +
      'Plans take you to 2.25. 2026 ended at 3.00.',
  )
})

it('has a spoken summary without applications and without a goal', async () => {
  await renderNitrogenScreen([])

  expect(getChart()).toHaveAccessibleName('Nitrogen chart for 2027. No nitrogen counted. No goal.')
})

it.each([
  [['increment'], 'Apr 1 · +1.00, Turf food 24-0-6, Total 1.00'],
  [['increment', 'increment'], 'Jun 1 · +0.50, Turf food 24-0-6, Total 1.50'],
  [['increment', 'decrement'], 'Apr 1 · +1.00, Turf food 24-0-6, Total 1.00'],
  [['decrement'], 'Oct 2 · +0.75, Planned, Would reach 2.25'],
])('selects a step after the accessibility actions %j', async (actionNames, text) => {
  await renderNitrogenScreen(RECORDS)

  performActions(actionNames)

  expect(getChart()).toHaveAccessibilityValue({ text })
})

it('clears the selected step when the season changes', async () => {
  await renderNitrogenScreen(RECORDS)
  performActions(['increment'])

  await selectOption('2026')

  expect(getChart()).toHaveAccessibilityValue({ text: 'No feeding selected' })
})

import { screen } from '@testing-library/react-native'

import { createApplicationAtRate } from '@/test/createSeasonSummary'
import { createProperty, createSeasonGoal } from '@/test/factories'
import { advanceTime, pressButton, renderApp, selectOption } from '@/test/renderApp'
import { renderNitrogenScreen } from '@/test/renderNitrogenScreen'

const RECORDS = [createSeasonGoal({ nGoalLbPer1k: 4 }), createApplicationAtRate(3, '2027-04-01')]
const FAKE_CLOCK = { getCurrentTime: () => new Date() }
const MINUTE_MS = 60_000

beforeEach(() => jest.setSystemTime(new Date(2027, 11, 31, 23, 59)))

it('starts an empty season with the same goal at midnight', async () => {
  await renderNitrogenScreen(RECORDS, FAKE_CLOCK)

  await advanceTime(MINUTE_MS)

  expect(
    screen.getByLabelText(/^Nitrogen chart for 2028\. No nitrogen counted\. Goal 4\.00\./),
  ).toBeVisible()
})

it('keeps the finished season one tap away on the Nitrogen screen', async () => {
  await renderNitrogenScreen(RECORDS, FAKE_CLOCK)
  await advanceTime(MINUTE_MS)

  await selectOption('2027')

  expect(screen.getByText('3.00 of 4.00 lb N / 1,000 sq ft')).toBeVisible()
})

it('keeps the finished season one tap away on the Dashboard', async () => {
  await renderApp({ records: [createProperty(), ...RECORDS], ...FAKE_CLOCK })
  await advanceTime(MINUTE_MS)

  await pressButton(/^See your 2027 season/)

  expect(screen.getByRole('radio', { name: '2027' })).toBeChecked()
})

import { screen } from '@testing-library/react-native'

import { GERMAN_LOCALE } from '@/dev/locales'
import { createPlan } from '@/test/factories'
import { pressButton, selectOption } from '@/test/renderApp'
import { getButton, renderPlanTab } from '@/test/renderPlanTab'

async function renderMonth(records, options) {
  await renderPlanTab(records, options)
  await selectOption('Month')
}

it('shows the plans of the selected day', async () => {
  await renderMonth([createPlan({ date: '2027-09-18' })])

  await selectOption('Saturday, Sep 18, 1 plan')

  expect(getButton('Mark done, Turf food 24-0-6')).toBeVisible()
})

it('selects the first planned day of the next month', async () => {
  await renderMonth([createPlan({ date: '2027-10-02' })])

  await pressButton('Next month')

  expect(screen.getByRole('radio', { name: 'Saturday, Oct 2, 1 plan' })).toBeChecked()
})

it('returns to today from another month', async () => {
  await renderMonth([])
  await pressButton('Previous month')

  await pressButton('Today')

  expect(screen.getByRole('radio', { name: 'Saturday, Sep 11, today' })).toBeChecked()
})

it('starts a new plan on the selected day', async () => {
  await renderMonth([])
  await selectOption('Monday, Sep 20')

  await pressButton(/^Nothing planned/)

  expect(getButton('Date, Sep 20')).toBeVisible()
})

it('starts the week on the first weekday of the locale', async () => {
  await renderMonth([], { locale: GERMAN_LOCALE })

  const initials = screen.getAllByText(/^[MTWFS]$/, { includeHiddenElements: true })

  expect(initials.map(({ props }) => props.children).join('')).toBe('MTWTFSS')
})

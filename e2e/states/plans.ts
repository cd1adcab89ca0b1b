import { fillField, findControl, openTab, pressButton, selectOption } from '../appDriver'

const ENTHUSIAST = { scenario: 'enthusiast' }
const EXTREMES = { scenario: 'extremes' }

const openList = (page) => openTab(page, 'Plan')
const toggleSwitch = (page, name) => findControl(page, 'switch', name).click()

async function openMonth(page) {
  await openList(page)
  await selectOption(page, 'Month')
}

async function openPlannedDay(page) {
  await openMonth(page)
  await selectOption(page, /, \d+ plans?$/)
}

async function openSheet(page) {
  await openList(page)
  await pressButton(page, / in all/)
}

async function openForm(page) {
  await openList(page)
  await pressButton(page, 'Add plan')
}

async function openEditForm(page) {
  await openSheet(page)
  await pressButton(page, 'Edit')
}

async function addToCalendar(page) {
  await openList(page)
  await pressButton(page, /^Add to Calendar/)
}

export const STATES = [
  { name: 'plans-empty', parameters: { scenario: 'blank' }, open: openList },
  { name: 'plans-list', parameters: ENTHUSIAST, open: openList },
  { name: 'plans-list-metric', parameters: { ...ENTHUSIAST, locale: 'de' }, open: openList },
  { name: 'plans-list-extremes', parameters: EXTREMES, open: openList },
  { name: 'plans-month', parameters: ENTHUSIAST, open: openPlannedDay },
  { name: 'plans-month-empty', parameters: { scenario: 'blank', locale: 'de' }, open: openMonth },
  { name: 'plans-sheet', parameters: ENTHUSIAST, open: openSheet },
  { name: 'plans-sheet-extremes', parameters: EXTREMES, open: openSheet },
  {
    name: 'plans-sheet-skipped',
    parameters: { scenario: 'homeowner' },
    async open(page) {
      await openSheet(page)
      await pressButton(page, 'Skip')
      await pressButton(page, /, Skipped, /)
    },
  },
  {
    name: 'plans-sheet-done',
    parameters: { scenario: 'homeowner' },
    async open(page) {
      await openList(page)
      await pressButton(page, /^Mark done/)
      await pressButton(page, 'Save application')
      await pressButton(page, /, Done, /)
    },
  },
  { name: 'plans-form-empty', parameters: ENTHUSIAST, open: openForm },
  {
    name: 'plans-form-errors',
    parameters: ENTHUSIAST,
    async open(page) {
      await openForm(page)
      await pressButton(page, 'Save plan')
    },
  },
  {
    name: 'plans-form-repeat',
    parameters: ENTHUSIAST,
    async open(page) {
      await openForm(page)
      await pressButton(page, /^Product, /)
      await selectOption(page, /^T-Nex/)
      await fillField(page, 'Rate per 1,000 sq ft', '0.75')
      await toggleSwitch(page, 'Reminder')
      await toggleSwitch(page, 'Repeat')
      await fillField(page, 'Times in all', '40')
    },
  },
  {
    name: 'plans-form-one-off',
    parameters: { scenario: 'blank', locale: 'de' },
    async open(page) {
      await openForm(page)
      await pressButton(page, /^Product, /)
      await pressButton(page, /^One-off product/)
      await fillField(page, 'Product name', 'Milorganite')
      await fillField(page, 'Nitrogen', '6')
      await fillField(page, 'Target nitrogen', '3,5')
    },
  },
  { name: 'plans-form-edit', parameters: ENTHUSIAST, open: openEditForm },
  { name: 'plans-form-extremes', parameters: EXTREMES, open: openEditForm },
  {
    name: 'plans-month-reminder',
    parameters: ENTHUSIAST,
    async open(page) {
      await openEditForm(page)
      await toggleSwitch(page, 'Reminder')
      await pressButton(page, 'Save plan')
      await openPlannedDay(page)
    },
  },
  { name: 'plans-calendar-added', parameters: ENTHUSIAST, open: addToCalendar },
  ...['denied', 'none', 'failing'].map((calendar) => ({
    name: `plans-calendar-${calendar}`,
    parameters: { ...ENTHUSIAST, calendar },
    open: addToCalendar,
  })),
  {
    name: 'plans-calendar-outdated',
    parameters: { ...ENTHUSIAST, calendar: 'outdated' },
    async open(page) {
      await addToCalendar(page)
      await pressButton(page, /^Edit, /)
      await toggleSwitch(page, 'Reminder')
      await pressButton(page, 'Save plan')
      await page.getByText('Calendar not updated').waitFor()
    },
  },
  { name: 'plans-dashboard', parameters: ENTHUSIAST },
  {
    name: 'plans-calendar-choice',
    parameters: { scenario: 'blank' },
    async open(page) {
      await pressButton(page, 'Settings')
      await pressButton(page, /^Calendar for plans/)
    },
  },
]

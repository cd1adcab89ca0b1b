import { fillField, pressButton } from '../appDriver'

const ENTHUSIAST = { scenario: 'enthusiast' }
const EXTREMES = { scenario: 'extremes', today: '2027-08-20' }
const openPropertySheet = (page) => pressButton(page, /switch lawn$/)

export const STATES = [
  { name: 'dashboard', parameters: ENTHUSIAST },
  { name: 'dashboard-metric', parameters: { ...ENTHUSIAST, locale: 'de' } },
  { name: 'dashboard-new-season', parameters: { scenario: 'homeowner', today: '2028-01-10' } },
  { name: 'dashboard-extremes', parameters: EXTREMES },
  {
    name: 'dashboard-add-sheet',
    parameters: ENTHUSIAST,
    open: (page) => pressButton(page, 'Add entry'),
  },
  { name: 'properties', parameters: ENTHUSIAST, open: openPropertySheet },
  {
    name: 'properties-professional',
    parameters: { scenario: 'professional' },
    open: openPropertySheet,
  },
  {
    name: 'properties-no-match',
    parameters: { scenario: 'professional' },
    async open(page) {
      await openPropertySheet(page)
      await fillField(page, 'Search lawns', 'Meadow')
    },
  },
  {
    name: 'properties-edit-extremes',
    parameters: EXTREMES,
    async open(page) {
      await openPropertySheet(page)
      await pressButton(page, /^Edit /)
    },
  },
]

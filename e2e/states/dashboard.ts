import { pressButton } from '../appDriver'

const ENTHUSIAST = { scenario: 'enthusiast' }
const openPropertySheet = (page) => pressButton(page, /switch lawn$/)

export const STATES = [
  { name: 'dashboard', parameters: ENTHUSIAST },
  { name: 'dashboard-metric', parameters: { ...ENTHUSIAST, locale: 'de' } },
  { name: 'dashboard-new-season', parameters: { scenario: 'homeowner', today: '2028-01-10' } },
  { name: 'dashboard-extremes', parameters: { scenario: 'extremes', today: '2027-08-20' } },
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
]

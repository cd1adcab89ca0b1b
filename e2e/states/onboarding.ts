import { addFirstProperty, fillField, pressButton } from '../appDriver'

export const STATES = [
  { name: 'onboarding' },
  {
    name: 'onboarding-errors',
    async open(page) {
      await fillField(page, 'Lawn area', '0')
      await pressButton(page, 'Add lawn')
    },
  },
  {
    name: 'onboarding-scrolled',
    open: (page) => page.getByText('I already use Sward').scrollIntoViewIfNeeded(),
  },
  { name: 'onboarding-grass-types', open: (page) => pressButton(page, /^Grass type/) },
  { name: 'dashboard-empty', open: addFirstProperty },
  {
    name: 'dashboard-empty-add-sheet',
    async open(page) {
      await addFirstProperty(page)
      await pressButton(page, 'Add entry')
    },
  },
  {
    name: 'properties-delete',
    async open(page) {
      await addFirstProperty(page)
      await pressButton(page, 'Front, switch lawn')
      await pressButton(page, 'Edit Front')
      await pressButton(page, 'Delete lawn')
    },
  },
]

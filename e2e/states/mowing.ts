import { fillField, openTab, pressButton } from '../appDriver'
import { openMowForm } from '../mowingDriver'

export const STATES = [
  { name: 'mowing-new', parameters: { scenario: 'homeowner' }, open: openMowForm },
  {
    name: 'mowing-first-metric',
    parameters: { scenario: 'blank', locale: 'de' },
    open: openMowForm,
  },
  { name: 'mowing-extremes', parameters: { scenario: 'extremes' }, open: openMowForm },
  {
    name: 'mowing-error',
    parameters: { scenario: 'homeowner' },
    async open(page) {
      await openMowForm(page)
      await fillField(page, 'Height of cut', '7')
      await pressButton(page, 'Save mow')
    },
  },
  {
    name: 'mowing-edit',
    parameters: { scenario: 'homeowner' },
    async open(page) {
      await openTab(page, 'History')
      await pressButton(page, /^Mow, /)
    },
  },
]

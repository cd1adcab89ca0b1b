import { pressButton, selectOption } from '../appDriver'
import { fillCap, openGoalForm, openLimits, openNewCapForm } from '../limitsDriver'

const BLANK = { scenario: 'blank' }
const ENTHUSIAST = { scenario: 'enthusiast' }
const EXTREMES = { scenario: 'extremes' }

async function openCapDetail(page) {
  await openLimits(page)
  await pressButton(page, /^(T-Nex|Selective.*Herbicide), /)
}

export const STATES = [
  { name: 'limits-overview', parameters: ENTHUSIAST, open: openLimits },
  { name: 'limits-empty', parameters: BLANK, open: openLimits },
  { name: 'limits-extremes', parameters: EXTREMES, open: openLimits },
  { name: 'limits-metric', parameters: { ...ENTHUSIAST, locale: 'de' }, open: openLimits },
  { name: 'limits-dashboard-within-caps', parameters: { ...ENTHUSIAST, today: '2027-06-01' } },
  { name: 'limits-goal-new', parameters: BLANK, open: openGoalForm },
  { name: 'limits-goal-metric', parameters: { ...ENTHUSIAST, locale: 'de' }, open: openGoalForm },
  { name: 'limits-cap-detail', parameters: ENTHUSIAST, open: openCapDetail },
  { name: 'limits-cap-detail-extremes', parameters: EXTREMES, open: openCapDetail },
  {
    name: 'limits-cap-detail-unused',
    parameters: { ...ENTHUSIAST, today: '2027-02-01' },
    open: openCapDetail,
  },
  {
    name: 'limits-cap-edit',
    parameters: ENTHUSIAST,
    async open(page) {
      await openCapDetail(page)
      await pressButton(page, 'Edit cap')
    },
  },
  {
    name: 'limits-cap-wrong-dimension',
    parameters: ENTHUSIAST,
    async open(page) {
      await openNewCapForm(page)
      await pressButton(page, 'Unit, fl oz')
      await selectOption(page, 'oz, Weight')
      await fillCap(page, /^T-Nex/, '2')
      await pressButton(page, 'Save cap')
    },
  },
  {
    name: 'limits-cap-replace',
    parameters: ENTHUSIAST,
    async open(page) {
      await openNewCapForm(page)
      await fillCap(page, /^T-Nex/, '3')
      await pressButton(page, 'Save cap')
    },
  },
]

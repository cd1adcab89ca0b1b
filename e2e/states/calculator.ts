import { fillField, pickDate, pressButton, selectOption } from '../appDriver'
import { fillCalculator, openPlanner } from '../calculatorDriver'
import { openGoalForm } from '../limitsDriver'

const BLANK = { scenario: 'blank' }
const ENTHUSIAST = { scenario: 'enthusiast' }
const EXTREMES = { scenario: 'extremes' }
const LATE_SEASON = { scenario: 'homeowner', today: '2027-12-20' }

function createCalculatorState(name, parameters, input) {
  return { name, parameters, open: (page) => fillCalculator(page, input) }
}

async function openPlannerWithGoal(page, goalText) {
  await openGoalForm(page)
  await fillField(page, 'Season goal', goalText)
  await pressButton(page, 'Save goal')
  await pressButton(page, 'Back')
  await openPlanner(page)
}

/** The planner stays open under the goal form, which its "Not enough season left" notice opens. */
async function openGoalFormFromPlanner(page) {
  await openPlannerWithGoal(page, '9')
  await pressButton(page, 'Edit goal')
}

export const STATES = [
  createCalculatorState('calculator-empty', BLANK, {}),
  createCalculatorState('calculator-granular', ENTHUSIAST, {
    productName: /^Urea/,
    fields: { 'Target nitrogen': '1.0', Area: '2,000' },
  }),
  createCalculatorState('calculator-no-nitrogen', BLANK, {
    fields: { 'Target nitrogen': '1', Nitrogen: '0' },
  }),
  createCalculatorState('calculator-liquid', ENTHUSIAST, {
    mode: 'Liquid',
    productName: /^T-Nex/,
    fields: { Rate: '0.375', Carrier: '1', 'Tank size': '2' },
  }),
  createCalculatorState(
    'calculator-liquid-metric',
    { ...ENTHUSIAST, locale: 'de' },
    { mode: 'Liquid', productName: /^Liquid 18/, fields: { Carrier: '4,5', 'Tank size': '15' } },
  ),
  createCalculatorState('calculator-liquid-no-density', EXTREMES, {
    mode: 'Liquid',
    productName: /^Liquid 18/,
    fields: { Density: '10.4' },
  }),
  createCalculatorState('calculator-granular-extremes', EXTREMES, {
    productName: /^Professional/,
    fields: { 'Target nitrogen': '3.7' },
  }),
  createCalculatorState('calculator-liquid-extremes', EXTREMES, {
    mode: 'Liquid',
    productName: /^Selective/,
    fields: { Carrier: '1.25', 'Tank size': '300' },
  }),
  {
    name: 'calculator-planner',
    parameters: { scenario: 'homeowner' },
    open: (page) => openPlannerWithGoal(page, '5'),
  },
  {
    name: 'calculator-planner-dates-too-close',
    parameters: { scenario: 'homeowner' },
    async open(page) {
      await openPlannerWithGoal(page, '5')
      await pickDate(page, '2027-10-12', 'Last feeding')
    },
  },
  {
    name: 'calculator-planner-no-density',
    parameters: EXTREMES,
    async open(page) {
      await openPlannerWithGoal(page, '7')
      await pressButton(page, /^Fertilizer, /)
      await selectOption(page, /^Liquid 18/)
    },
  },
  {
    name: 'calculator-planner-no-fertilizer',
    parameters: BLANK,
    open: (page) => openPlannerWithGoal(page, '2'),
  },
  {
    name: 'calculator-planner-season-too-short',
    parameters: { ...BLANK, today: '2027-12-20' },
    open: (page) => openPlannerWithGoal(page, '3'),
  },
  {
    name: 'calculator-planner-new-season',
    parameters: { scenario: 'homeowner', today: '2028-01-01' },
    open: (page) => openPlannerWithGoal(page, '3.5'),
  },
  {
    name: 'calculator-planner-no-goal',
    parameters: LATE_SEASON,
    async open(page) {
      await openGoalFormFromPlanner(page)
      await pressButton(page, 'Remove goal')
    },
  },
  {
    name: 'calculator-planner-goal-covered',
    parameters: LATE_SEASON,
    async open(page) {
      await openGoalFormFromPlanner(page)
      await fillField(page, 'Season goal', '3')
      await pressButton(page, 'Save goal')
    },
  },
]

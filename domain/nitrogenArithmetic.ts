import type { Formatter } from './formatter'
import { calculateAreaShare, type NitrogenContribution } from './nitrogen'
import type { Application } from './records'
import { convertAmount, getDimension, type Unit } from './units'

/** One line of a calculation, as display text: `expression = result`. */
export interface ArithmeticStep {
  label: string
  expression: string
  result: string
}

/** The units in which the nitrogen formula and the density are stated. */
const FORMULA_UNITS = {
  us: { weight: 'lb', volume: 'gal' },
  metric: { weight: 'g', volume: 'l' },
} as const

/** A converted amount from this size on is shown without decimals. */
const MIN_ROUNDED_AMOUNT = 1000

function formatAmountIn(application: Application, toUnit: Unit, formatter: Formatter): string {
  const amount = convertAmount({ ...application, fromUnit: application.unit, toUnit })
  if (amount === null) {
    throw new RangeError(`application ${application.id} needs a density to convert to ${toUnit}`)
  }
  const isRounded = toUnit !== application.unit && amount >= MIN_ROUNDED_AMOUNT
  return formatter.formatAmount(isRounded ? Math.round(amount) : amount, toUnit)
}

function listWeightSteps(application: Application, formatter: Formatter): ArithmeticStep[] {
  const { amount, unit, densityLbPerGal } = application
  const dimension = getDimension(unit)
  const formulaUnits = FORMULA_UNITS[formatter.unitSystem]
  const convertedAmount = formatAmountIn(application, formulaUnits[dimension], formatter)

  const steps: ArithmeticStep[] = []
  if (unit !== formulaUnits[dimension]) {
    const expression = formatter.formatAmount(amount, unit)
    steps.push({ label: 'Amount used', expression, result: convertedAmount })
  }
  if (dimension === 'volume' && densityLbPerGal !== null) {
    steps.push({
      label: 'Volume × density',
      expression: `${convertedAmount} × ${formatter.formatMeasure(densityLbPerGal, 'density')}`,
      result: formatAmountIn(application, formulaUnits.weight, formatter),
    })
  }
  return steps
}

function createRateStep(application: Application, formatter: Formatter): ArithmeticStep {
  const { nPct, areaSqFt, nLbPer1k } = application
  const weight = formatAmountIn(application, FORMULA_UNITS[formatter.unitSystem].weight, formatter)
  const area =
    formatter.unitSystem === 'us'
      ? `${formatter.formatNumber(areaSqFt / 1000)} thousand sq ft`
      : formatter.formatMeasure(areaSqFt, 'area')
  return {
    label: 'Weight × nitrogen ÷ area',
    expression: `${weight} × ${formatter.formatNumber(nPct)}% ÷ ${area}`,
    result: formatter.formatNitrogen(nLbPer1k ?? 0),
  }
}

/** Returns the steps from the entered amount to what the application added to the season. */
export function listArithmeticSteps(
  { application, addedLbPer1k }: NitrogenContribution,
  formatter: Formatter,
): ArithmeticStep[] {
  const rateStep = createRateStep(application, formatter)
  const steps = [...listWeightSteps(application, formatter), rateStep]
  if (calculateAreaShare(application) < 1) {
    const treatedArea = formatter.formatMeasure(application.areaSqFt, 'area')
    const propertyArea = formatter.formatMeasure(application.propertyAreaSqFt, 'area')
    steps.push({
      label: 'Rate × area treated ÷ whole lawn',
      expression: `${rateStep.result} × ${treatedArea} ÷ ${propertyArea}`,
      result: formatter.formatNitrogen(addedLbPer1k),
    })
  }
  return steps
}

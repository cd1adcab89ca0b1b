import type { Formatter } from '@/domain/formatter'
import { formatCount } from '@/domain/labels'
import type { SeasonFigure, SeasonFigures } from '@/domain/seasonFigures'

export interface FigureText {
  label: string
  /** Null when the figure cannot be computed; `caption` then gives the reason. */
  valueText: string | null
  caption: string
  /** Says what a computed figure leaves out. */
  note: string | null
}

interface FigureFormat {
  label: string
  unitLabel: string
  /** The input whose absence leaves an application out of the figure. */
  requiredInput: string
  formatValue(value: number): string
}

function describeFigure({ value, omittedCount }: SeasonFigure, format: FigureFormat): FigureText {
  const { label, unitLabel, requiredInput, formatValue } = format
  if (value === null) {
    const caption = omittedCount > 0 ? `Needs ${requiredInput}` : 'No nitrogen counted'
    return { label, valueText: null, caption, note: null }
  }
  const note =
    omittedCount > 0
      ? `leaves out ${formatCount(omittedCount, 'feeding')} without ${requiredInput}.`
      : null
  return { label, valueText: formatValue(value), caption: unitLabel, note }
}

export function describeFigures(figures: SeasonFigures, formatter: Formatter): FigureText[] {
  const { mass } = formatter.measures
  const pricedCount = figures.applicationCount - figures.fertilizerCost.omittedCount
  const nutrientFormat = {
    unitLabel: formatter.unitSystem === 'us' ? 'lb / 1,000' : 'g / m²',
    requiredInput: 'a density',
    formatValue: formatter.formatNitrogen,
  }
  return [
    describeFigure(figures.phosphateLbPer1k, { ...nutrientFormat, label: 'Phosphate' }),
    describeFigure(figures.potashLbPer1k, { ...nutrientFormat, label: 'Potash' }),
    describeFigure(figures.slowReleaseRatio, {
      label: 'Slow release',
      unitLabel: 'of the N',
      requiredInput: 'a slow-release share',
      formatValue: formatter.formatPercent,
    }),
    describeFigure(figures.nitrogenLb, {
      label: 'Total N',
      unitLabel: `${mass.label} applied`,
      requiredInput: 'a density',
      formatValue: (nitrogenLb) => formatter.formatDecimal(nitrogenLb * mass.scale, 2),
    }),
    describeFigure(figures.costPerLbN, {
      label: 'Cost of N',
      unitLabel: `per ${mass.label} N`,
      requiredInput: 'a price',
      formatValue: (costPerLb) => formatter.formatMoney(costPerLb / mass.scale),
    }),
    describeFigure(figures.fertilizerCost, {
      label: 'Fertilizer cost',
      unitLabel: `for ${formatCount(pricedCount, 'feeding')}`,
      requiredInput: 'a price',
      formatValue: formatter.formatMoney,
    }),
  ]
}

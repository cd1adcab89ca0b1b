import { calculateTotalForArea } from '@/domain/calculator'
import type { CalculatorInput } from '@/domain/calculatorInput'
import type { CalculatorResult } from '@/domain/calculatorResult'
import type { Formatter } from '@/domain/formatter'
import { formatCount, UNKNOWN_FIGURE } from '@/domain/labels'
import { getUnitLabel } from '@/domain/units'

import type { LiveResult } from './useLiveResult'

const FIELD_NAMES: Partial<Record<keyof CalculatorInput, string>> = {
  targetN: 'target nitrogen',
  rate: 'rate',
  nPct: 'nitrogen %',
  densityLbPerGal: 'density',
  area: 'area',
  carrierGalPer1k: 'carrier water',
  tankSizeGal: 'tank size',
}

export interface Figure {
  value: string
  caption: string
}

/** "4.35" and "lb of Urea 46-0-0", or which field the result is waiting for. */
export function getMainFigure(
  { input, result, invalidField = 'rate' }: LiveResult,
  formatter: Formatter,
): Figure {
  if (!result) {
    const verb = input[invalidField] === '' ? 'Enter' : 'Check'
    return { value: UNKNOWN_FIGURE, caption: `${verb} the ${FIELD_NAMES[invalidField]}` }
  }
  return {
    value: formatter.formatNumber(result.amount),
    caption: `${getUnitLabel(input.unit)} of ${result.supply?.product.name ?? 'product'}`,
  }
}

/** A target N is already a rate, so its figure is the total; a product rate gives the rate. */
function getNitrogenFigure(
  { values, nLbPer1k }: CalculatorResult,
  formatter: Formatter,
): Figure | null {
  if (!nLbPer1k) return null
  if (values.quantityMode === 'productRate') {
    const caption = formatter.measures.nitrogenRate.shortLabel
    return { value: formatter.formatNitrogen(nLbPer1k), caption }
  }
  const nitrogenLb = calculateTotalForArea(nLbPer1k, values.areaSqFt)
  return { value: formatter.formatMeasure(nitrogenLb, 'mass'), caption: 'nitrogen' }
}

/** The figures under the main one. Those that every result has hold their position meanwhile. */
export function listDetailFigures({ input, result }: LiveResult, formatter: Formatter): Figure[] {
  const waterGal = result?.waterGal ?? null
  const cost = result?.supply?.cost ?? null
  const purchaseCount = result?.supply?.packages?.purchaseCount ?? 0
  const figures = [
    input.mode === 'liquid' && {
      value: waterGal === null ? UNKNOWN_FIGURE : formatter.formatMeasure(waterGal, 'water'),
      caption: 'water',
    },
    {
      value: result ? formatter.formatProductRate(result.ratePer1k, input.unit) : UNKNOWN_FIGURE,
      caption: `per ${formatter.measures.productRate.shortLabel}`,
    },
    result
      ? getNitrogenFigure(result, formatter)
      : input.quantityMode === 'targetN' && { value: UNKNOWN_FIGURE, caption: 'nitrogen' },
    input.mode === 'granular' &&
      purchaseCount > 0 && { value: formatCount(purchaseCount, 'bag'), caption: 'to buy' },
    cost !== null && { value: formatter.formatMoney(cost), caption: 'cost' },
  ]
  return figures.filter((figure) => !!figure)
}

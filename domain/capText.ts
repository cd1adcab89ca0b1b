import type { CapTerms, CapUsage } from './caps'
import type { Formatter } from './formatter'
import { FLOAT_TOLERANCE } from './limits'
import type { Measure } from './measures'
import { getUnitLabel } from './units'

type CapUnit = Pick<CapTerms, 'unit' | 'basis'>

/** Only a `per1k` amount changes with the unit system. */
export function getCapMeasure({ unit, basis }: CapUnit, formatter: Formatter): Measure {
  const { scale, shortLabel } = formatter.measures.productRate
  return basis === 'per1k'
    ? { scale, label: `${getUnitLabel(unit)} per ${shortLabel}` }
    : { scale: 1, label: getUnitLabel(unit) }
}

/** "0.3": `amount` in display units, without a label. */
export function formatCapNumber(amount: number, cap: CapUnit, formatter: Formatter): string {
  return formatter.formatNumber(amount * getCapMeasure(cap, formatter).scale)
}

/** "0.3 fl oz per 1,000" or "0.3 fl oz" */
function formatCapAmount(amount: number, cap: CapUnit, formatter: Formatter): string {
  return `${formatCapNumber(amount, cap, formatter)} ${getCapMeasure(cap, formatter).label}`
}

/** "2 fl oz per 1,000" or "1.8 fl oz in total" */
export function formatCapLimit(cap: CapTerms, formatter: Formatter): string {
  const amountText = formatCapAmount(cap.capAmount, cap, formatter)
  return cap.basis === 'total' ? `${amountText} in total` : amountText
}

/** "2.3 of 2 fl oz per 1,000" */
export function formatCapUsage(
  { cap, usedAmount }: Pick<CapUsage<CapTerms>, 'cap' | 'usedAmount'>,
  formatter: Formatter,
): string {
  return `${formatCapNumber(usedAmount, cap, formatter)} of ${formatCapLimit(cap, formatter)}`
}

function isCapReached({ cap, usedAmount }: CapUsage<CapTerms>): boolean {
  return Math.abs(usedAmount / cap.capAmount - 1) <= FLOAT_TOLERANCE
}

/** "0.2 fl oz per 1,000 left", "None left" or "0.3 fl oz over" */
export function formatCapBalance(usage: CapUsage<CapTerms>, formatter: Formatter): string {
  if (isCapReached(usage)) return 'None left'
  const { cap, usedAmount, status } = usage
  const amountText = formatCapAmount(Math.abs(cap.capAmount - usedAmount), cap, formatter)
  return `${amountText} ${status === 'exceeded' ? 'over' : 'left'}`
}

/** "0.2 fl oz per 1,000 left this season" or "Over by 0.3 fl oz this season" */
export function formatSeasonBalance(usage: CapUsage<CapTerms>, formatter: Formatter): string {
  const { cap, usedAmount, status } = usage
  return status === 'exceeded'
    ? `Over by ${formatCapAmount(usedAmount - cap.capAmount, cap, formatter)} this season`
    : `${formatCapBalance(usage, formatter)} this season`
}

/** "90%". Rounds down, so that "80%" always means amber and "100%" that nothing is left. */
export function formatCapPercent(
  { cap, usedAmount }: CapUsage<CapTerms>,
  formatter: Formatter,
): string {
  const percent = Math.floor((usedAmount / cap.capAmount + FLOAT_TOLERANCE) * 100)
  return formatter.formatPercent(percent / 100)
}

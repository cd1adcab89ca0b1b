const VULGAR_FRACTION = /[¼-¾⅐-⅞]/g
const FRACTION = /^(?:(\d+)[ -])?(\d+) ?\/ ?(\d+)$/
const GROUPED_NUMBER = /^([1-9]\d{0,2}([ ,.'’])\d{3}(?:\2\d{3})*)(?:([.,])(\d*))?$/
const PLAIN_NUMBER = /^(\d*)(?:([.,])(\d*))?$/
const MAX_TEXT_LENGTH = 40

function parseFraction(text: string): number | null {
  const match = FRACTION.exec(text)
  if (!match || Number(match[3]) === 0) return null
  return Number(match[1] ?? 0) + Number(match[2]) / Number(match[3])
}

function parseGroupedNumber(text: string, decimalSeparator: string): number | null {
  const match = GROUPED_NUMBER.exec(text)
  if (!match) return null
  const [, integerPart = '', groupSeparator = '', fractionSeparator, fractionDigits = ''] = match
  if (fractionSeparator === groupSeparator) return null

  const groups = integerPart.split(groupSeparator)
  const isDecimalInLocale =
    groups.length === 2 && !fractionSeparator && groupSeparator === decimalSeparator
  return Number(isDecimalInLocale ? groups.join('.') : `${groups.join('')}.${fractionDigits}`)
}

function parsePlainNumber(text: string, decimalSeparator: string): number | null {
  const match = PLAIN_NUMBER.exec(text)
  if (!match) return null
  const [, integerDigits = '', separator, fractionDigits = ''] = match
  if (integerDigits === '' && fractionDigits === '') return null

  // In a point locale, "1234,567" is either a misplaced group separator or a decimal comma.
  const isAmbiguous =
    separator !== decimalSeparator && fractionDigits.length === 3 && Number(integerDigits) > 0
  return isAmbiguous ? null : Number(`${integerDigits}.${fractionDigits}`)
}

/**
 * Parses a non-negative number as typed: decimals with a point or comma, digit groups and
 * fractions. A single separator before exactly three digits follows `decimalSeparator`.
 */
export function parseDecimal(text: string, decimalSeparator: string): number | null {
  const normalizedText = text
    .replace(VULGAR_FRACTION, (fraction) => ` ${fraction.normalize('NFKC')}`)
    .replace(/⁄/g, '/')
    .replace(/\s+/g, ' ')
    .trim()
  if (normalizedText.length > MAX_TEXT_LENGTH) return null

  return (
    parseFraction(normalizedText) ??
    parseGroupedNumber(normalizedText, decimalSeparator) ??
    parsePlainNumber(normalizedText, decimalSeparator)
  )
}

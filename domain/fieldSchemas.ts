import { z } from 'zod/v3'

import { addToDate, type IsoDate } from './dates'
import type { Formatter } from './formatter'
import {
  FLOAT_TOLERANCE,
  MAX_AMOUNT,
  MAX_AREA_SQ_FT,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from './limits'
import { AREA_MEASURES, AREA_UNITS, type AreaUnit, type Measure } from './measures'
import { parseDecimal } from './parseDecimal'

/**
 * The value of a numeric field. A string is what the user typed, in display units. A number is a
 * stored value that the user has not touched, so it is saved again without any rounding.
 */
export type DecimalInput = string | number

export type FieldSchema<Output, Input> = z.ZodType<Output, z.ZodTypeDef, Input>

export function toDecimalInput(storedValue: number | null | undefined): DecimalInput {
  return storedValue ?? ''
}

/** Returns the value in stored units, or null for empty or unreadable text. */
export function readDecimal(
  input: DecimalInput,
  formatter: Formatter,
  measure?: Pick<Measure, 'scale'>,
): number | null {
  if (typeof input === 'number') return input
  const value = parseDecimal(input, formatter.decimalSeparator)
  return value === null ? null : value / (measure?.scale ?? 1)
}

export interface DecimalRules {
  /** Converts typed text to stored units. `min` and `max` are in stored units. */
  measure?: Pick<Measure, 'scale'>
  /** Inclusive. Without it, the value must be greater than 0. */
  min?: number
  max?: number
  /** Replaces the default message for a value outside the bounds. */
  rangeMessage?: string
}

type DecimalResult = { value: number } | { message: string }

export function validateDecimal(
  input: DecimalInput,
  formatter: Formatter,
  rules: DecimalRules,
): DecimalResult {
  const { measure, min, max = MAX_AMOUNT, rangeMessage } = rules
  const formatBound = (bound: number): string =>
    formatter.formatNumber(bound * (measure?.scale ?? 1))
  const value = readDecimal(input, formatter, measure)

  if (value === null)
    return { message: `Enter a number, like 12 or ${formatter.formatNumber(2.5)}.` }
  if (min === undefined && value <= 0) return { message: rangeMessage ?? 'Enter a number above 0.' }
  if (min !== undefined && value < min - FLOAT_TOLERANCE) {
    return { message: rangeMessage ?? `Enter ${formatBound(min)} or more.` }
  }
  if (value > max + FLOAT_TOLERANCE)
    return { message: rangeMessage ?? `Enter ${formatBound(max)} or less.` }
  return { value: Math.min(max, Math.max(min ?? 0, value)) }
}

function unwrapResult(result: DecimalResult, context: z.RefinementCtx): number {
  if ('value' in result) return result.value
  context.addIssue({ code: 'custom', message: result.message, fatal: true })
  return z.NEVER
}

export function isBlank(input: DecimalInput): boolean {
  return typeof input === 'string' && input.trim() === ''
}

/** False for a stored value and for blank text. */
export function isTypedText(input: DecimalInput): boolean {
  return typeof input === 'string' && !isBlank(input)
}

export const decimalInputSchema = z.union([z.string(), z.number()])

export function createDecimalSchema(
  formatter: Formatter,
  rules: DecimalRules & { requiredMessage: string },
): FieldSchema<number, DecimalInput> {
  return decimalInputSchema.transform((input, context) =>
    unwrapResult(
      isBlank(input)
        ? { message: rules.requiredMessage }
        : validateDecimal(input, formatter, rules),
      context,
    ),
  )
}

/** An empty field gives null. */
export function createOptionalDecimalSchema(
  formatter: Formatter,
  rules: DecimalRules = {},
): FieldSchema<number | null, DecimalInput> {
  return decimalInputSchema.transform((input, context) =>
    isBlank(input) ? null : unwrapResult(validateDecimal(input, formatter, rules), context),
  )
}

export interface AreaInput {
  value: DecimalInput
  unit: AreaUnit
}

export function toAreaInput(areaSqFt: number | null | undefined, formatter: Formatter): AreaInput {
  return { value: toDecimalInput(areaSqFt), unit: formatter.unitSystem === 'us' ? 'sq_ft' : 'sq_m' }
}

function validateArea({ value, unit }: AreaInput, formatter: Formatter): DecimalResult {
  if (isBlank(value)) return { message: 'Enter the area.' }
  return validateDecimal(value, formatter, { measure: AREA_MEASURES[unit], max: MAX_AREA_SQ_FT })
}

/** Returns square feet, or null while the input is not a valid area. */
export function readArea(input: AreaInput, formatter: Formatter): number | null {
  const result = validateArea(input, formatter)
  return 'value' in result ? result.value : null
}

/** Gives square feet. */
export function createAreaSchema(formatter: Formatter): FieldSchema<number, AreaInput> {
  return z
    .object({ value: decimalInputSchema, unit: z.enum(AREA_UNITS) })
    .transform((input, context) => unwrapResult(validateArea(input, formatter), context))
}

export const optionalNameSchema = z
  .string()
  .trim()
  .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`)

export function createNameSchema(requiredMessage: string): FieldSchema<string, string> {
  return optionalNameSchema.min(1, requiredMessage)
}

export const noteSchema = z.string().trim().max(MAX_NOTE_LENGTH, 'Use 2,000 characters or fewer.')

export const dateSchema = z.string().date('Choose a date.')

/** The date of something that was done: at most one year after `today`. */
export function createEntryDateSchema(today: IsoDate): FieldSchema<IsoDate, string> {
  const latestDate = addToDate(today, 1, 'year')
  return dateSchema.refine((date) => date <= latestDate, 'Choose a date no more than a year ahead.')
}

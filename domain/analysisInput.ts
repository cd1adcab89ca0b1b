import { z } from 'zod/v3'

import {
  createOptionalDecimalSchema,
  toDecimalInput,
  type DecimalInput,
  type DecimalRules,
  type FieldSchema,
} from './fieldSchemas'
import type { Formatter } from './formatter'
import { memoizeByReference } from './memoize'
import type { Analysis } from './records'
import { isAnalysisWithinLimit } from './recordSchemas'

export type AnalysisInput = Record<keyof Analysis, DecimalInput>

export const PERCENTAGE_RULES: DecimalRules = { min: 0, max: 100, rangeMessage: 'Enter 0 to 100.' }

/** Water is 8.35 lb/gal. The bounds catch a specific gravity or jug weight typed as a density. */
const MIN_DENSITY_LB_PER_GAL = 4
const MAX_DENSITY_LB_PER_GAL = 20

export function getDensityRules(formatter: Formatter): DecimalRules {
  const measure = formatter.measures.density
  const minText = formatter.formatNumber(MIN_DENSITY_LB_PER_GAL * measure.scale)
  const maxText = formatter.formatMeasure(MAX_DENSITY_LB_PER_GAL, 'density')
  const rangeMessage = `Enter ${minText} to ${maxText}. Water is ${formatter.formatMeasure(8.345_404, 'density')}.`
  return { measure, min: MIN_DENSITY_LB_PER_GAL, max: MAX_DENSITY_LB_PER_GAL, rangeMessage }
}

export function toAnalysisInput(analysis?: Analysis | null): AnalysisInput {
  return {
    nPct: toDecimalInput(analysis?.nPct),
    pPct: toDecimalInput(analysis?.pPct),
    kPct: toDecimalInput(analysis?.kPct),
    slowReleasePct: toDecimalInput(analysis?.slowReleasePct),
    densityLbPerGal: toDecimalInput(analysis?.densityLbPerGal),
  }
}

/** An empty N, P or K field gives 0. */
export function createAnalysisSchema(formatter: Formatter): FieldSchema<Analysis, AnalysisInput> {
  const percentage = createOptionalDecimalSchema(formatter, PERCENTAGE_RULES)
  const nutrientPercentage = percentage.transform((value) => value ?? 0)
  return z
    .object({
      nPct: nutrientPercentage,
      pPct: nutrientPercentage,
      kPct: nutrientPercentage,
      slowReleasePct: percentage,
      densityLbPerGal: createOptionalDecimalSchema(formatter, getDensityRules(formatter)),
    })
    .refine(isAnalysisWithinLimit, {
      path: ['nPct'],
      message: 'N, P and K add up to more than 100.',
    })
}

/** For forms that validate on every keystroke. */
export const getAnalysisSchema = memoizeByReference(createAnalysisSchema)

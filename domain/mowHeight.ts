import { createDecimalSchema, type DecimalInput, type FieldSchema } from './fieldSchemas'
import type { Formatter } from './formatter'
import { FLOAT_TOLERANCE, MAX_HEIGHT_IN, MIN_HEIGHT_IN } from './limits'
import { MEASURES, type UnitSystem } from './measures'

/** In display units. Below `fineLimit`, the range of reel mowers, the step is `fineStep`. */
const HEIGHT_SCALES = {
  us: { initialHeight: 3, step: 0.25, fineStep: 0.125, fineLimit: 1 },
  metric: { initialHeight: 75, step: 5, fineStep: 1, fineLimit: 25 },
}

/** Returns the height, in inches, at which the form starts when there is no earlier mow. */
export function getInitialHeight(unitSystem: UnitSystem): number {
  return HEIGHT_SCALES[unitSystem].initialHeight / MEASURES[unitSystem].height.scale
}

export function clampHeight(heightIn: number): number {
  return Math.min(MAX_HEIGHT_IN, Math.max(MIN_HEIGHT_IN, heightIn))
}

/** Returns the next round height in `direction`, in inches and within the valid range. */
export function stepHeight(heightIn: number, direction: 1 | -1, unitSystem: UnitSystem): number {
  const { step, fineStep, fineLimit } = HEIGHT_SCALES[unitSystem]
  const { scale } = MEASURES[unitSystem].height
  // The offset moves a height that is already round off its grid line.
  const offsetHeight = heightIn * scale + direction * FLOAT_TOLERANCE
  const stepSize = offsetHeight < fineLimit ? fineStep : step
  const roundToGrid = direction === 1 ? Math.ceil : Math.floor
  return clampHeight((roundToGrid(offsetHeight / stepSize) * stepSize) / scale)
}

/** Gives inches. */
export function createHeightSchema(formatter: Formatter): FieldSchema<number, DecimalInput> {
  const measure = formatter.measures.height
  const minText = formatter.formatNumber(MIN_HEIGHT_IN * measure.scale)
  const rangeMessage = `Enter a height from ${minText} to ${formatter.formatMeasure(MAX_HEIGHT_IN, 'height')}.`
  return createDecimalSchema(formatter, {
    measure,
    min: MIN_HEIGHT_IN,
    max: MAX_HEIGHT_IN,
    rangeMessage,
    requiredMessage: rangeMessage,
  })
}

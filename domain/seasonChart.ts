import { scaleLinear } from 'd3-scale'
import { area, curveStepAfter, line } from 'd3-shape'

import { formatShortMonth } from './dateFormat'
import { isInRange, type DateRange, type IsoDate } from './dates'
import { FLOAT_TOLERANCE } from './limits'
import type { SeasonSummary } from './seasonSummary'
import { getTotalOnDate, listMonthStartDates, listSteps, type NitrogenStep } from './seasonTimeline'

export interface SeasonChartInput {
  summary: SeasonSummary
  previousSummary?: SeasonSummary
  today: IsoDate
  width: number
  height: number
  /** Display units per lb N / 1,000 sq ft: `measures.nitrogenRate.scale`. */
  unitScale: number
}

export interface Point {
  x: number
  y: number
}

export type ChartStep = NitrogenStep & Point

/** Coordinates have their origin at the top left. A path is null when its series is absent. */
export interface SeasonChart {
  /** The bounds of the data. The margins around them hold the tick labels and the goal label. */
  plot: { left: number; right: number; top: number; bottom: number }
  appliedPath: string
  appliedAreaPath: string
  projectedPath: string | null
  previousPath: string | null
  goalY: number | null
  /** Null when `today` is outside the season. */
  todayPoint: Point | null
  /** `value` is in display units. */
  valueTicks: { value: number; y: number }[]
  monthTicks: { label: string; x: number }[]
  /** The top corner of each applied and planned step, left to right. */
  steps: ChartStep[]
}

/** The margins fit tick labels of this size. */
export const CHART_FONT_SIZE = 11

const MARGINS = { top: 22, right: 8, bottom: 24 }
const LABEL_CHARACTER_WIDTH = 7
const LABEL_GAP = 12
const VALUE_TICK_COUNT = 4
const MIN_MONTH_LABEL_SPACING = 36
/** The top of the value axis when there is nothing to plot. */
const DEFAULT_MAX_LB_PER_1K = 4

const createLinePath = line<Point>(
  ({ x }) => x,
  ({ y }) => y,
)
  .curve(curveStepAfter)
  .digits(1)

function createAreaPath(points: Point[], baselineY: number): string {
  const generateArea = area<Point>(
    ({ x }) => x,
    baselineY,
    ({ y }) => y,
  )
  return generateArea.curve(curveStepAfter).digits(1)(points) ?? ''
}

/** Only differences between parsed dates are used, so the time zone has no effect. */
function createDateScale(season: DateRange, plot: SeasonChart['plot']): (date: IsoDate) => number {
  const domain = [Date.parse(season.startDate), Date.parse(season.endDate)]
  const scale = scaleLinear(domain, [plot.left, plot.right]).clamp(true)
  return (date) => scale(Date.parse(date))
}

/** Returns a step line from `start` through `corners` that then runs level to `endX`. */
function listLinePoints(start: Point, corners: readonly Point[], endX: number): Point[] {
  const lastPoint = corners.at(-1) ?? start
  return [start, ...corners, { x: Math.max(endX, lastPoint.x), y: lastPoint.y }]
}

function listMonthTicks(season: DateRange, plot: SeasonChart['plot']): SeasonChart['monthTicks'] {
  const getX = createDateScale(season, plot)
  const monthInterval = Math.ceil(MIN_MONTH_LABEL_SPACING / ((plot.right - plot.left) / 12))
  return listMonthStartDates(season)
    .filter((_, monthIndex) => monthIndex % monthInterval === 0)
    .map((date) => ({ label: formatShortMonth(date), x: getX(date) }))
}

/** Returns the geometry of the cumulative nitrogen chart, for any SVG renderer. */
export function createSeasonChart(input: SeasonChartInput): SeasonChart {
  const { summary, previousSummary, today, width, height, unitScale } = input
  const { season, goalLbPer1k } = summary
  const nitrogenSteps = listSteps(summary, today)
  const maxLbPer1k =
    Math.max(
      nitrogenSteps.at(-1)?.cumulativeLbPer1k ?? 0,
      goalLbPer1k ?? 0,
      previousSummary?.totalLbPer1k ?? 0,
    ) || DEFAULT_MAX_LB_PER_1K

  // The tolerance keeps a sum such as 4.000000000000001 from adding a tick.
  const valueScale = scaleLinear(
    [0, maxLbPer1k * unitScale * (1 - FLOAT_TOLERANCE)],
    [height - MARGINS.bottom, MARGINS.top],
  ).nice(VALUE_TICK_COUNT)
  const tickValues = valueScale.ticks(VALUE_TICK_COUNT)
  const labelLength = Math.max(...tickValues.map((value) => String(value).length))
  const plot = {
    left: labelLength * LABEL_CHARACTER_WIDTH + LABEL_GAP,
    right: width - MARGINS.right,
    top: MARGINS.top,
    bottom: height - MARGINS.bottom,
  }
  const getX = createDateScale(season, plot)
  const getY = (lbPer1k: number): number => valueScale(lbPer1k * unitScale)
  const origin = { x: plot.left, y: plot.bottom }

  const steps = nitrogenSteps.map((step) => ({
    ...step,
    x: getX(step.date),
    y: getY(step.cumulativeLbPer1k),
  }))
  const appliedSteps = steps.filter(({ isPlanned }) => !isPlanned)
  const plannedSteps = steps.filter(({ isPlanned }) => isPlanned)
  const appliedPoints = listLinePoints(origin, appliedSteps, getX(today))
  const projectedPoints = listLinePoints(appliedPoints.at(-1) ?? origin, plannedSteps, plot.right)

  function createPreviousPath({ season: previousSeason, contributions }: SeasonSummary): string {
    const getPreviousX = createDateScale(previousSeason, plot)
    const corners = contributions.map(({ application, cumulativeLbPer1k }) => ({
      x: getPreviousX(application.date),
      y: getY(cumulativeLbPer1k),
    }))
    return createLinePath(listLinePoints(origin, corners, plot.right)) ?? ''
  }

  return {
    plot,
    appliedPath: createLinePath(appliedPoints) ?? '',
    appliedAreaPath: createAreaPath(appliedPoints, plot.bottom),
    projectedPath: plannedSteps.length > 0 ? createLinePath(projectedPoints) : null,
    previousPath: previousSummary?.contributions.length
      ? createPreviousPath(previousSummary)
      : null,
    goalY: goalLbPer1k === null ? null : getY(goalLbPer1k),
    todayPoint: isInRange(today, season)
      ? { x: getX(today), y: getY(getTotalOnDate(summary, today)) }
      : null,
    valueTicks: tickValues.map((value) => ({ value, y: valueScale(value) })),
    monthTicks: listMonthTicks(season, plot),
    steps,
  }
}

/** Returns the index of the step that is horizontally closest to `x`, or null without steps. */
export function findNearestStepIndex(steps: readonly Point[], x: number): number | null {
  if (steps.length === 0) return null
  const distances = steps.map((step) => Math.abs(step.x - x))
  return distances.indexOf(Math.min(...distances))
}

import { LIGHT_COLORS, LIGHT_TONES } from '@/constants/colors'
import type { IsoDate } from '@/domain/dates'
import type { Formatter } from '@/domain/formatter'
import { CHART_FONT_SIZE, createSeasonChart } from '@/domain/seasonChart'
import type { SeasonSummary } from '@/domain/seasonSummary'

import { html, type Html } from './html'

const CHART_WIDTH = 660
const CHART_HEIGHT = 170

/** Draws the season's cumulative nitrogen. The line ends at `endDate`. */
export function renderChartSvg(
  summary: SeasonSummary,
  endDate: IsoDate,
  formatter: Formatter,
): Html {
  const { plot, appliedPath, appliedAreaPath, goalY, valueTicks, monthTicks, steps } =
    createSeasonChart({
      summary,
      today: endDate,
      width: CHART_WIDTH,
      height: CHART_HEIGHT,
      unitScale: formatter.measures.nitrogenRate.scale,
    })
  const { primary, border, text, textSecondary } = LIGHT_COLORS
  const getRulePath = (y: number): string => `M${plot.left} ${y}H${plot.right}`

  const valueAxis = valueTicks.map(
    ({ value, y }) => html`
      <path d="${getRulePath(y)}" stroke="${border}" />
      <text x="${plot.left - 8}" y="${y + 4}" text-anchor="end"
        >${formatter.formatNumber(value)}</text
      >
    `,
  )
  const monthAxis = monthTicks.map(
    ({ label, x }) => html`<text x="${x}" y="${CHART_HEIGHT - 6}">${label}</text>`,
  )
  const goalLine =
    goalY !== null &&
    html`
      <path d="${getRulePath(goalY)}" stroke="${text}" stroke-dasharray="4 4" />
      <text x="${plot.left + 4}" y="${goalY - 6}" fill="${text}" font-weight="600">Goal</text>
    `
  const markers = steps.map(
    ({ x, y }) => html`<circle cx="${x}" cy="${y}" r="2.5" fill="${primary}" />`,
  )

  return html`
    <svg
      class="chart"
      viewBox="0 0 ${CHART_WIDTH} ${CHART_HEIGHT}"
      font-size="${CHART_FONT_SIZE}"
      fill="${textSecondary}"
    >
      <path d="${appliedAreaPath}" fill="${LIGHT_TONES.fertilizer.tint}" />
      ${valueAxis} ${monthAxis} ${goalLine}
      <path d="${appliedPath}" fill="none" stroke="${primary}" stroke-width="2" />
      ${markers}
    </svg>
  `
}

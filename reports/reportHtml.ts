import { BRAND_COLORS } from '@/constants/colors'
import { LOGO_PATH, LOGO_SIZE } from '@/constants/logo'
import { formatFullDate } from '@/domain/dateFormat'
import type { Formatter } from '@/domain/formatter'
import { calculateEntryTotals, isApplication } from '@/domain/history'
import { formatDateRange } from '@/domain/historyFilter'
import { joinDetails } from '@/domain/labels'
import { calculateSeasonCost, type SeasonCost } from '@/domain/seasonCost'

import { formatCost, renderCostSection } from './costSection'
import { renderEntrySections } from './entrySections'
import type { HistoryReport } from './historyReport'
import { createStyleElement, html, type Html } from './html'
import { REPORT_STYLES } from './reportStyles'
import { renderSeasonOverview } from './seasonOverview'
import { renderSeasonSection } from './seasonSection'

/** Fewer seasons are compared on their own cards. */
const MIN_OVERVIEW_SEASON_COUNT = 3

function renderHeader(report: HistoryReport, formatter: Formatter): Html {
  const { property, period, filterLabels, today } = report
  return html`
    <header>
      <div class="spread">
        <span class="brand">
          <svg width="18" height="18" viewBox="0 0 ${LOGO_SIZE} ${LOGO_SIZE}">
            <path d="${LOGO_PATH}" fill="${BRAND_COLORS.lime}" />
          </svg>
          Lawn care report
        </span>
        <p>Prepared ${formatFullDate(today)} with Sward</p>
      </div>
      <h1>${property.name}</h1>
      <p>
        <span class="period">${formatDateRange(period)}</span> ·
        ${joinDetails(formatter.formatMeasure(property.areaSqFt, 'area'), property.grassType)}
      </p>
      ${filterLabels.length > 0 && html`<p>Entries limited to: ${joinDetails(...filterLabels)}</p>`}
    </header>
  `
}

/** The totals of the listed entries. */
function renderTiles({ entries }: HistoryReport, cost: SeasonCost, formatter: Formatter): Html {
  const { totalLbPer1k, applicationCount, mowCount } = calculateEntryTotals(entries)
  const tiles = [
    [
      formatter.formatNitrogen(totalLbPer1k),
      `${formatter.measures.nitrogenRate.label} in this report`,
    ],
    [
      formatter.formatNumber(applicationCount),
      applicationCount === 1 ? 'application' : 'applications',
    ],
    [formatter.formatNumber(mowCount), mowCount === 1 ? 'mow' : 'mows'],
    [formatCost(cost.knownCost, formatter), 'product cost'],
  ]
  return html`
    <div class="tiles">
      ${tiles.map(
        ([figure, caption]) =>
          html`<div class="tile">
            <p class="figure">${figure}</p>
            <p class="muted">${caption}</p>
          </div>`,
      )}
    </div>
  `
}

/** Returns a self-contained document: it loads no font, image or script. */
export function renderReportHtml(report: HistoryReport, formatter: Formatter): string {
  const { property, period, entries, seasons, today } = report
  const cost = calculateSeasonCost(entries.filter(isApplication), period)
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${property.name}, ${formatDateRange(period)}</title>
        ${createStyleElement(REPORT_STYLES)}
      </head>
      <body>
        ${renderHeader(report, formatter)} ${renderTiles(report, cost, formatter)}
        ${seasons.length >= MIN_OVERVIEW_SEASON_COUNT && renderSeasonOverview(seasons, formatter)}
        ${seasons.map((season) => renderSeasonSection(season, today, formatter))}
        ${cost.applicationCount > 0 && renderCostSection(cost, formatter)}
        ${renderEntrySections(entries, formatter)}
      </body>
    </html>`.markup
}

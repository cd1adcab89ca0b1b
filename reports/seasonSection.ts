import type { ToneName } from '@/constants/colors'
import type { CapStatus, ProductCapUsage } from '@/domain/caps'
import { formatCapPercent, formatCapUsage } from '@/domain/capText'
import { formatFullDate } from '@/domain/dateFormat'
import type { IsoDate } from '@/domain/dates'
import type { Formatter } from '@/domain/formatter'
import type { GoalProgress } from '@/domain/goals'
import { formatDateRange } from '@/domain/historyFilter'
import { describeUncounted } from '@/domain/nitrogenText'
import { getSeasonLabel } from '@/domain/season'
import type { SeasonSummary } from '@/domain/seasonSummary'

import { renderChartSvg } from './chartSvg'
import type { SeasonReport } from './historyReport'
import { html, type Html } from './html'

const CAP_STATUSES: Record<CapStatus, { label: string; tone: ToneName }> = {
  ok: { label: 'Within cap', tone: 'fertilizer' },
  warning: { label: 'Near cap', tone: 'warning' },
  exceeded: { label: 'Over cap', tone: 'danger' },
}

function formatProgress(progress: GoalProgress, formatter: Formatter): string {
  if (progress.status === 'under')
    return `${formatter.formatNitrogen(progress.remainingLbPer1k)} under the goal`
  if (progress.status === 'over')
    return `${formatter.formatNitrogen(progress.excessLbPer1k)} over the goal`
  return progress.status === 'met' ? 'Goal met' : 'No goal set'
}

export function renderProgress(progress: GoalProgress, formatter: Formatter): Html {
  const tone: ToneName = progress.status === 'over' ? 'warning' : 'other'
  return html`<p class="toned ${tone}">${formatProgress(progress, formatter)}</p>`
}

function renderNitrogenFigures(summary: SeasonSummary, formatter: Formatter): Html {
  const { totalLbPer1k, goalLbPer1k, progress, uncountedApplications } = summary
  return html`
    <div class="spread">
      <p>
        <span class="figure">${formatter.formatNitrogen(totalLbPer1k)}</span>
        ${goalLbPer1k !== null && `of ${formatter.formatNitrogen(goalLbPer1k)}`}
        ${formatter.measures.nitrogenRate.label}
      </p>
      ${renderProgress(progress, formatter)}
    </div>
    ${
      uncountedApplications.length > 0 &&
      html`<p class="toned warning">
        ${describeUncounted(uncountedApplications.length)}: the product’s density is missing.
      </p>`
    }
  `
}

function renderCapRow(usage: ProductCapUsage, formatter: Formatter): Html {
  const { cap, product, usedAmount, status } = usage
  const { label, tone } = CAP_STATUSES[status]
  const ratio = usedAmount / cap.capAmount
  return html`
    <tr class="${tone}">
      <td>${product.name}</td>
      <td>${formatCapUsage(usage, formatter)}</td>
      <td class="bar-cell">
        <div class="bar"><div style="width: ${Math.min(1, ratio) * 100}%"></div></div>
      </td>
      <td class="number">
        <span class="badge">${formatCapPercent(usage, formatter)} · ${label}</span>
      </td>
    </tr>
  `
}

function renderCapTable(capUsages: readonly ProductCapUsage[], formatter: Formatter): Html {
  return html`
    <table>
      <thead>
        <tr>
          <th>Capped product</th>
          <th colspan="3">Used this season</th>
        </tr>
      </thead>
      <tbody>
        ${capUsages.map((usage) => renderCapRow(usage, formatter))}
      </tbody>
    </table>
  `
}

export function renderSeasonSection(
  { summary, cutoffDate, capUsages }: SeasonReport,
  today: IsoDate,
  formatter: Formatter,
): Html {
  const { season, contributions } = summary
  const scopeText =
    cutoffDate < season.endDate
      ? `All applications through ${formatFullDate(cutoffDate)}`
      : `All applications, ${formatDateRange(season)}`
  const chartEndDate = today < cutoffDate ? today : cutoffDate
  return html`
    <section class="card">
      <div class="spread">
        <h2>Nitrogen, ${getSeasonLabel(season)} season</h2>
        <p class="muted">${scopeText}</p>
      </div>
      ${renderNitrogenFigures(summary, formatter)}
      ${contributions.length > 0 && renderChartSvg(summary, chartEndDate, formatter)}
      ${capUsages.length > 0 && renderCapTable(capUsages, formatter)}
    </section>
  `
}

import type { Formatter } from '@/domain/formatter'
import { getSeasonLabel } from '@/domain/season'

import type { SeasonReport } from './historyReport'
import { html, type Html } from './html'
import { renderProgress } from './seasonSection'

function renderSeasonRow(
  { summary }: SeasonReport,
  scaleLbPer1k: number,
  formatter: Formatter,
): Html {
  const { season, totalLbPer1k, goalLbPer1k, progress } = summary
  const ratio = scaleLbPer1k > 0 ? totalLbPer1k / scaleLbPer1k : 0
  return html`
    <tr class="fertilizer">
      <td><strong>${getSeasonLabel(season)}</strong></td>
      <td class="bar-cell wide">
        <div class="bar"><div style="width: ${ratio * 100}%"></div></div>
      </td>
      <td class="number">${formatter.formatNitrogen(totalLbPer1k)}</td>
      <td class="number">${goalLbPer1k === null ? '–' : formatter.formatNitrogen(goalLbPer1k)}</td>
      <td class="number">${renderProgress(progress, formatter)}</td>
    </tr>
  `
}

/** One row a season, so that the first page of a long report has every total. */
export function renderSeasonOverview(seasons: readonly SeasonReport[], formatter: Formatter): Html {
  const scaleLbPer1k = Math.max(...seasons.map(({ summary }) => summary.totalLbPer1k))
  return html`
    <section>
      <h2>Nitrogen by season</h2>
      <table>
        <thead>
          <tr>
            <th>Season</th>
            <th>${formatter.measures.nitrogenRate.label}</th>
            <th class="number">Applied</th>
            <th class="number">Goal</th>
            <th class="number">Result</th>
          </tr>
        </thead>
        <tbody>
          ${seasons.map((season) => renderSeasonRow(season, scaleLbPer1k, formatter))}
        </tbody>
      </table>
    </section>
  `
}

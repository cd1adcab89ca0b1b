import type { Formatter } from '@/domain/formatter'
import { formatCount, KIND_LABELS, UNKNOWN_FIGURE } from '@/domain/labels'
import type { CostTotal, SeasonCost } from '@/domain/seasonCost'

import { html, type Html } from './html'

export function formatCost(cost: number | null, formatter: Formatter): string {
  return cost === null ? UNKNOWN_FIGURE : formatter.formatMoney(cost)
}

function renderCostRow(label: string, total: CostTotal, formatter: Formatter): Html {
  const { applicationCount, unknownCostCount, knownCost } = total
  return html`
    <tr>
      <td>${label}</td>
      <td class="muted">
        ${formatCount(applicationCount, 'application')}${unknownCostCount > 0 && `, ${unknownCostCount} without a price`}
      </td>
      <td class="number">${formatCost(knownCost, formatter)}</td>
    </tr>
  `
}

export function renderCostSection(cost: SeasonCost, formatter: Formatter): Html {
  return html`
    <section>
      <h2>Product cost</h2>
      <table>
        <thead>
          <tr>
            <th>Type</th>
            <th>In this report</th>
            <th class="number">Cost</th>
          </tr>
        </thead>
        <tbody>
          ${cost.typeTotals.map((total) => renderCostRow(KIND_LABELS[total.type], total, formatter))}
        </tbody>
        <tfoot>
          ${renderCostRow('Total', cost, formatter)}
        </tfoot>
      </table>
    </section>
  `
}

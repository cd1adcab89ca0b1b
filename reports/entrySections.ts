import { calculateRatePer1k } from '@/domain/calculator'
import { formatMonth, formatMonthDay } from '@/domain/dateFormat'
import type { Formatter } from '@/domain/formatter'
import {
  calculateEntryTotals,
  ENTRY_TYPE_LABELS,
  formatEntryTotals,
  isApplication,
  type HistoryEntry,
} from '@/domain/history'
import { CLIPPINGS_LABELS, joinDetails } from '@/domain/labels'
import { calculateAreaShare } from '@/domain/nitrogen'
import { getApplicationName, type Application, type MowEntry } from '@/domain/records'

import { formatCost } from './costSection'
import { splitIntoBlocks, type EntryBlock } from './entryBlocks'
import { html, type Html } from './html'

/** A part-lawn application shows its own rate, and under it what it adds to the lawn's total. */
function renderNitrogen(application: Application, formatter: Formatter): Html {
  const { nLbPer1k } = application
  if (nLbPer1k === null) return html`<span class="badge warning">Not counted</span>`
  if (nLbPer1k === 0) return html`<span class="muted">–</span>`
  const areaShare = calculateAreaShare(application)
  return html`${formatter.formatNitrogen(nLbPer1k)}
  ${areaShare < 1 && html`<p class="muted">adds ${formatter.formatNitrogen(nLbPer1k * areaShare)}</p>`}`
}

function renderApplicationCells(application: Application, formatter: Formatter): Html {
  const { type, amount, unit, areaSqFt, carrierGalPer1k, exceedsCap, cost } = application
  const details = joinDetails(
    formatter.formatMeasure(areaSqFt, 'area'),
    carrierGalPer1k !== null && `water ${formatter.formatMeasure(carrierGalPer1k, 'carrier')}`,
  )
  return html`
    <td>
      <strong>${getApplicationName(application)}</strong>
      ${exceedsCap && html`<span class="badge danger">Over cap</span>`}
      <p class="muted">
        <span class="toned ${type}">${ENTRY_TYPE_LABELS[type]}</span> · ${details}
      </p>
    </td>
    <td class="number">${formatter.formatAmount(amount, unit)}</td>
    <td class="number">
      ${formatter.formatProductRate(calculateRatePer1k(amount, areaSqFt), unit)}
    </td>
    <td class="number">${renderNitrogen(application, formatter)}</td>
    <td class="number">${formatCost(cost, formatter)}</td>
  `
}

function renderMowCells({ heightIn, clippings }: MowEntry, formatter: Formatter): Html {
  const details = joinDetails(
    formatter.formatMeasure(heightIn, 'height'),
    CLIPPINGS_LABELS[clippings],
  )
  return html`<td colspan="5"><span class="toned mow">Mow</span> · ${details}</td>`
}

function renderEntryRows(entry: HistoryEntry, formatter: Formatter): Html {
  return html`
    <tr>
      <td>${formatMonthDay(entry.date)}</td>
      ${isApplication(entry) ? renderApplicationCells(entry, formatter) : renderMowCells(entry, formatter)}
    </tr>
    ${
      entry.note &&
      html`<tr class="note">
        <td></td>
        <td colspan="5" class="muted">${entry.note}</td>
      </tr>`
    }
  `
}

function renderBlock({ month, isContinuation, entries }: EntryBlock, formatter: Formatter): Html {
  const { productRate, nitrogenRate } = formatter.measures
  const monthDetail = isContinuation
    ? 'continued'
    : formatEntryTotals(calculateEntryTotals(month.entries), formatter)
  return html`
    <div class="month spread">
      <h3>${formatMonth(month.startDate)}</h3>
      <p class="muted">${monthDetail}</p>
    </div>
    <table class="entries">
      <thead>
        <tr>
          <th width="9%">Date</th>
          <th width="38%">Entry</th>
          <th width="13%" class="number">Amount</th>
          <th width="15%" class="number">Per ${productRate.label}</th>
          <th width="13%" class="number">${nitrogenRate.shortLabel}</th>
          <th width="12%" class="number">Cost</th>
        </tr>
      </thead>
      <tbody>
        ${entries.map((entry) => renderEntryRows(entry, formatter))}
      </tbody>
    </table>
  `
}

/** The title is inside the first section, so that a page break cannot strand it. */
export function renderEntrySections(
  entries: readonly HistoryEntry[],
  formatter: Formatter,
): Html[] {
  return splitIntoBlocks(entries).map(
    (block, blockIndex) => html`
      <section>
        ${blockIndex === 0 && html`<h2>Entries</h2>`} ${renderBlock(block, formatter)}
      </section>
    `,
  )
}

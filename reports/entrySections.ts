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
import { CLIPPINGS_LABELS, formatAnalysis, joinDetails } from '@/domain/labels'
import { calculateAreaShare } from '@/domain/nitrogen'
import { getApplicationName, type Application, type MowEntry } from '@/domain/records'

import { formatCost } from './costSection'
import { splitIntoBlocks, type EntryBlock } from './entryBlocks'
import { html, type Html } from './html'

function renderNitrogen({ nLbPer1k }: Application, formatter: Formatter): Html {
  if (nLbPer1k === null) return html`<span class="badge warning">Not counted</span>`
  return html`${nLbPer1k === 0 ? '–' : formatter.formatNitrogen(nLbPer1k)}`
}

/** A partial-area application adds less than its own rate to the season, so it states both. */
function formatApplicationDetails(application: Application, formatter: Formatter): string {
  const { areaSqFt, carrierGalPer1k, nLbPer1k, nPct, pPct, kPct } = application
  const analysisText = formatAnalysis(application)
  const isAnalysisListed =
    nPct + pPct + kPct > 0 && !getApplicationName(application).includes(analysisText)
  const addedLbPer1k = (nLbPer1k ?? 0) * calculateAreaShare(application)
  return joinDetails(
    isAnalysisListed && analysisText,
    formatter.formatMeasure(areaSqFt, 'area'),
    carrierGalPer1k !== null && `water ${formatter.formatMeasure(carrierGalPer1k, 'carrier')}`,
    addedLbPer1k < (nLbPer1k ?? 0) &&
      `adds ${formatter.formatNitrogen(addedLbPer1k)} ${formatter.measures.nitrogenRate.shortLabel} to the lawn’s total`,
  )
}

function renderNote(note: string): Html {
  return html`${note && html`<p class="muted">“${note}”</p>`}`
}

function renderApplicationRows(application: Application, formatter: Formatter): Html {
  const { date, type, amount, unit, areaSqFt, exceedsCap, cost, note } = application
  const ratePer1k = calculateRatePer1k(amount, areaSqFt)
  return html`
    <tr class="application">
      <td>${formatMonthDay(date)}</td>
      <td>
        <strong>${getApplicationName(application)}</strong>
        ${exceedsCap && html`<span class="badge danger">Over cap</span>`}
      </td>
      <td class="number">${formatter.formatAmount(amount, unit)}</td>
      <td class="number">${formatter.formatProductRate(ratePer1k, unit)}</td>
      <td class="number">${renderNitrogen(application, formatter)}</td>
      <td class="number">${formatCost(cost, formatter)}</td>
    </tr>
    <tr class="details">
      <td></td>
      <td colspan="5" class="muted">
        <span class="toned ${type}">${ENTRY_TYPE_LABELS[type]}</span> ·
        ${formatApplicationDetails(application, formatter)} ${renderNote(note)}
      </td>
    </tr>
  `
}

function renderMowRow({ date, heightIn, clippings, note }: MowEntry, formatter: Formatter): Html {
  const details = joinDetails(
    formatter.formatMeasure(heightIn, 'height'),
    CLIPPINGS_LABELS[clippings],
  )
  return html`
    <tr>
      <td>${formatMonthDay(date)}</td>
      <td colspan="5"><span class="toned mow">Mow</span> · ${details} ${renderNote(note)}</td>
    </tr>
  `
}

function renderEntry(entry: HistoryEntry, formatter: Formatter): Html {
  return isApplication(entry)
    ? renderApplicationRows(entry, formatter)
    : renderMowRow(entry, formatter)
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
        ${entries.map((entry) => renderEntry(entry, formatter))}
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

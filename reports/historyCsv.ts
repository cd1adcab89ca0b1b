import { unparse } from 'papaparse'

import { calculateRatePer1k } from '@/domain/calculator'
import type { Formatter } from '@/domain/formatter'
import { ENTRY_TYPE_LABELS, getEntryType, isApplication, type HistoryEntry } from '@/domain/history'
import { CLIPPINGS_LABELS } from '@/domain/labels'
import type { Measure } from '@/domain/measures'
import { calculateAreaShare } from '@/domain/nitrogen'
import { getApplicationName, type Application, type MowEntry } from '@/domain/records'
import { getUnitLabel } from '@/domain/units'

const COLUMNS = [
  'Date',
  'Lawn',
  'Type',
  'Product',
  'Amount',
  'Amount unit',
  'Area',
  'Area unit',
  'Rate',
  'Rate unit',
  'N %',
  'P %',
  'K %',
  'Nitrogen rate',
  'Nitrogen added to season',
  'Nitrogen unit',
  'Carrier water',
  'Carrier water unit',
  'Spreader setting',
  'Cost',
  'Currency',
  'Over cap',
  'Mow height',
  'Mow height unit',
  'Clippings',
  'Note',
] as const

type CsvRow = Partial<Record<(typeof COLUMNS)[number], string | null>>

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff'

/** The default pattern of `escapeFormulae` misses text that has more than one line. */
const FORMULA_PREFIX = /^[=+\-@\t\r]/

/** A spreadsheet reads the product name "10-10-10" and the spreader setting "3/4" as dates. */
const DATE_LIKE_TEXT = /^\d{1,2}([-/]\d{1,2}){1,2}$/

/** Matching cells get a leading apostrophe, which keeps them text. */
const ESCAPED_TEXT = new RegExp(`${FORMULA_PREFIX.source}|${DATE_LIKE_TEXT.source}`)

const MAX_DECIMALS = 6

/** No digit groups and no exponent, so that a spreadsheet reads a number. */
function formatCsvNumber(
  value: number | null,
  { decimalSeparator }: Formatter,
  measure?: Measure,
): string | null {
  if (value === null) return null
  const roundedValue = Number((value * (measure?.scale ?? 1)).toFixed(MAX_DECIMALS))
  return String(roundedValue).replace('.', decimalSeparator)
}

function createMowCells({ heightIn, clippings }: MowEntry, formatter: Formatter): CsvRow {
  const { height } = formatter.measures
  return {
    'Mow height': formatCsvNumber(heightIn, formatter, height),
    'Mow height unit': height.label,
    Clippings: CLIPPINGS_LABELS[clippings],
  }
}

function createApplicationCells(application: Application, formatter: Formatter): CsvRow {
  const { amount, areaSqFt, nLbPer1k, carrierGalPer1k, cost } = application
  const { area, productRate, nitrogenRate, carrier, water } = formatter.measures
  const unitLabel = getUnitLabel(application.unit)
  const addedLbPer1k = nLbPer1k === null ? null : nLbPer1k * calculateAreaShare(application)
  return {
    Product: getApplicationName(application),
    Amount: formatCsvNumber(amount, formatter),
    'Amount unit': unitLabel,
    Area: formatCsvNumber(areaSqFt, formatter, area),
    'Area unit': area.label,
    Rate: formatCsvNumber(calculateRatePer1k(amount, areaSqFt), formatter, productRate),
    'Rate unit': `${unitLabel} / ${productRate.label}`,
    'N %': formatCsvNumber(application.nPct, formatter),
    'P %': formatCsvNumber(application.pPct, formatter),
    'K %': formatCsvNumber(application.kPct, formatter),
    'Nitrogen rate': formatCsvNumber(nLbPer1k, formatter, nitrogenRate),
    'Nitrogen added to season': formatCsvNumber(addedLbPer1k, formatter, nitrogenRate),
    'Nitrogen unit': nLbPer1k === null ? null : nitrogenRate.label,
    'Carrier water': formatCsvNumber(carrierGalPer1k, formatter, carrier),
    'Carrier water unit': carrierGalPer1k === null ? null : `${water.label} / ${productRate.label}`,
    'Spreader setting': application.spreaderSetting,
    Cost: formatCsvNumber(cost, formatter),
    Currency: cost === null ? null : formatter.currencyCode,
    'Over cap': application.exceedsCap ? 'Yes' : 'No',
  }
}

/** One row an entry, in the order given. An unknown value is an empty cell, never 0. */
export function createHistoryCsv(
  entries: readonly HistoryEntry[],
  propertyName: string,
  formatter: Formatter,
): string {
  const rows = entries.map((entry): CsvRow => ({
    Date: entry.date,
    Lawn: propertyName,
    Type: ENTRY_TYPE_LABELS[getEntryType(entry)],
    Note: entry.note,
    ...(isApplication(entry)
      ? createApplicationCells(entry, formatter)
      : createMowCells(entry, formatter)),
  }))
  // Spreadsheets in a decimal-comma locale expect semicolons between cells.
  const delimiter = formatter.decimalSeparator === ',' ? ';' : ','
  const csv = unparse(
    { fields: [...COLUMNS], data: rows },
    { delimiter, escapeFormulae: ESCAPED_TEXT },
  )
  return BYTE_ORDER_MARK + csv
}

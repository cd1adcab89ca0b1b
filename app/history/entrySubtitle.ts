import { formatMonthDay } from '@/domain/dateFormat'
import type { Formatter } from '@/domain/formatter'
import { isApplication, type HistoryEntry } from '@/domain/history'
import { CLIPPINGS_LABELS, joinDetails } from '@/domain/labels'
import type { Application } from '@/domain/records'

const MAX_NOTE_PREVIEW_LENGTH = 60

/** Keeps a figure and its unit on one line. */
function toNonBreaking(text: string): string {
  return text.replace(/ /g, '\u00a0')
}

/** A spot treatment shows its area, and a whole-property application its cost. */
function formatApplicationDetails(application: Application, formatter: Formatter): string {
  const { amount, unit, areaSqFt, propertyAreaSqFt, cost } = application
  return joinDetails(
    toNonBreaking(formatter.formatAmount(amount, unit)),
    areaSqFt < propertyAreaSqFt
      ? toNonBreaking(formatter.formatMeasure(areaSqFt, 'area'))
      : cost !== null && formatter.formatMoney(cost),
  )
}

function formatNotePreview(note: string): string {
  const codePoints = Array.from(note.replace(/\s+/g, ' '))
  const preview = codePoints.slice(0, MAX_NOTE_PREVIEW_LENGTH).join('').trimEnd()
  return codePoints.length > MAX_NOTE_PREVIEW_LENGTH ? `“${preview}…”` : `“${preview}”`
}

/** "Sep 4 · 15.6 lb · $9.36", then the start of the note. The month header has the year. */
export function formatEntrySubtitle(entry: HistoryEntry, formatter: Formatter): string {
  const details = joinDetails(
    formatMonthDay(entry.date),
    isApplication(entry)
      ? formatApplicationDetails(entry, formatter)
      : CLIPPINGS_LABELS[entry.clippings],
  )
  return entry.note ? `${details}\n${formatNotePreview(entry.note)}` : details
}

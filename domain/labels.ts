import {
  PRODUCT_FORMS,
  type Analysis,
  type Clippings,
  type ProductForm,
  type ProductKind,
} from './records'

export const KIND_LABELS: Record<ProductKind, string> = {
  fertilizer: 'Fertilizer',
  herbicide: 'Herbicide',
  pgr: 'PGR',
  other: 'Other',
}

export const FORM_LABELS: Record<ProductForm, string> = { granular: 'Granular', liquid: 'Liquid' }

export const FORM_OPTIONS = PRODUCT_FORMS.map((value) => ({ value, label: FORM_LABELS[value] }))

export const CLIPPINGS_LABELS: Record<Clippings, string> = {
  bagged: 'Bagged',
  mulched: 'Mulched',
  discharged: 'Discharged',
}

/** Stands for a figure that is not known. */
export const UNKNOWN_FIGURE = '–'

/** "1 feeding", "1,200 feedings" */
export function formatCount(itemCount: number, singular: string, plural = `${singular}s`): string {
  const digits = String(itemCount).replace(/\B(?=(\d{3})+$)/g, ',')
  return `${digits} ${itemCount === 1 ? singular : plural}`
}

export function formatEntryCount(entryCount: number): string {
  return formatCount(entryCount, 'entry', 'entries')
}

/** "24-0-6" */
export function formatAnalysis({ nPct, pPct, kPct }: Analysis): string {
  return `${nPct}-${pPct}-${kPct}`
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ')
}

/** Joins the parts that are present into an accessibility label. */
export function joinSpokenParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(', ')
}

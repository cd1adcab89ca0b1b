import type { Analysis, Clippings, ProductForm, ProductKind } from './records'

export const KIND_LABELS: Record<ProductKind, string> = {
  fertilizer: 'Fertilizer',
  herbicide: 'Herbicide',
  pgr: 'PGR',
  other: 'Other',
}

export const FORM_LABELS: Record<ProductForm, string> = { granular: 'Granular', liquid: 'Liquid' }

export const CLIPPINGS_LABELS: Record<Clippings, string> = {
  bagged: 'Bagged',
  mulched: 'Mulched',
  discharged: 'Discharged',
}

/** "1 feeding", "1,200 feedings" */
export function formatCount(itemCount: number, singular: string, plural = `${singular}s`): string {
  const digits = String(itemCount).replace(/\B(?=(\d{3})+$)/g, ',')
  return `${digits} ${itemCount === 1 ? singular : plural}`
}

/** "24-0-6" */
export function formatAnalysis({ nPct, pPct, kPct }: Analysis): string {
  return `${nPct}-${pPct}-${kPct}`
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ')
}

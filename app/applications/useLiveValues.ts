import { useMemo } from 'react'
import { useWatch } from 'react-hook-form'

import { getSeasonBaseline, type SeasonBaseline } from '@/domain/applicationPreview'
import { readUsage, type Usage } from '@/domain/applicationUsage'
import { useDatabase } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'

import type { ApplicationForm, FormPartProps } from './useApplicationForm'

/** Re-renders the caller on a keystroke in any field that a figure depends on. */
export function useUsage({ control }: ApplicationForm): Usage | null {
  const formatter = useFormatter()
  const [productId, isAdHoc, analysis, cost, area, quantityMode, quantity, unit] = useWatch({
    control,
    name: ['productId', 'isAdHoc', 'analysis', 'cost', 'area', 'quantityMode', 'quantity', 'unit'],
  })
  const input = { productId, isAdHoc, analysis, cost, area, quantityMode, quantity, unit }
  return readUsage(input, formatter)
}

/** Reads the property's records again only when they, the date or the product change. */
export function useSeasonBaseline({ form, target }: FormPartProps): SeasonBaseline {
  const database = useDatabase()
  const [date, productId] = useWatch({ control: form.control, name: ['date', 'productId'] })
  return useMemo(
    () => getSeasonBaseline(database, target, { date, productId }),
    [database, target, date, productId],
  )
}

import { useWatch } from 'react-hook-form'

import { readDecimal } from '@/domain/fieldSchemas'
import { useFormatter } from '@/hooks/useFormatter'

import { useApplicationFields } from './useApplicationFields'

/** True for a product with nitrogen, and for a fertilizer whose analysis is still to come. */
export function useIsNitrogenSource(): boolean {
  const formatter = useFormatter()
  const { control } = useApplicationFields()
  const [type, productId, nPct] = useWatch({
    control,
    name: ['type', 'productId', 'analysis.nPct'],
  })
  return !!readDecimal(nPct, formatter) || (type === 'fertilizer' && productId === null)
}

import { useEffect, useEffectEvent, useRef } from 'react'
import { useWatch } from 'react-hook-form'

import { readUsage, toQuantityInput } from '@/domain/applicationUsage'
import { isBlank, type DecimalInput } from '@/domain/fieldSchemas'
import { QUANTITY_MODES, type QuantityMode } from '@/domain/records'
import { useFormatter } from '@/hooks/useFormatter'

import { useApplicationFields } from './useApplicationFields'
import { useIsNitrogenSource } from './useIsNitrogenSource'

interface QuantityModeSelection {
  quantityMode: QuantityMode
  availableModes: QuantityMode[]
  /** Converts the quantity. One that cannot be converted is restored with its mode. */
  selectMode(nextMode: QuantityMode): void
}

export function useQuantityMode(): QuantityModeSelection {
  const formatter = useFormatter()
  const { control, getValues, updateFields } = useApplicationFields()
  const quantityMode = useWatch({ control, name: 'quantityMode' })
  const isNitrogenSource = useIsNitrogenSource()
  const unconvertedQuantities = useRef<Partial<Record<QuantityMode, DecimalInput>>>({})

  function selectMode(nextMode: QuantityMode): void {
    if (nextMode === quantityMode) return
    const convertedQuantity = toQuantityInput(readUsage(getValues(), formatter), nextMode)
    unconvertedQuantities.current = isBlank(convertedQuantity)
      ? { ...unconvertedQuantities.current, [quantityMode]: getValues('quantity') }
      : {}
    const quantity = unconvertedQuantities.current[nextMode] ?? convertedQuantity
    updateFields({ quantityMode: nextMode, quantity })
  }

  const replaceBlankTargetN = useEffectEvent(() => {
    if (quantityMode === 'targetN' && isBlank(getValues('quantity'))) selectMode('productRate')
  })
  useEffect(() => {
    if (!isNitrogenSource) replaceBlankTargetN()
  }, [isNitrogenSource])

  const hasTargetN = isNitrogenSource || quantityMode === 'targetN'
  const availableModes = QUANTITY_MODES.filter((mode) => hasTargetN || mode !== 'targetN')
  return { quantityMode, availableModes, selectMode }
}

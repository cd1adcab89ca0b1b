import { zodResolver } from '@hookform/resolvers/zod'
import { useEffect, useEffectEvent } from 'react'
import { useForm, type UseFormReturn } from 'react-hook-form'

import {
  createCalculatorSchema,
  type CalculatorInput,
  type CalculatorValues,
} from '@/domain/calculatorInput'
import { toAreaInput, toDecimalInput } from '@/domain/fieldSchemas'
import { getDefaultUnit } from '@/domain/products'
import type { ProductForm } from '@/domain/records'
import { useAppStore } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'
import { useSelectedProperty } from '@/hooks/useSelectedProperty'

export type CalculatorForm = UseFormReturn<CalculatorInput, unknown, CalculatorValues>

/** Sets several fields, and validates again those that show an error. */
export function updateFields(form: CalculatorForm, changes: Partial<CalculatorInput>): void {
  for (const name of Object.keys(changes) as (keyof CalculatorInput)[]) {
    form.setValue(name, changes[name] as CalculatorInput[typeof name])
  }
  const names = Object.keys(form.getValues()) as (keyof CalculatorInput)[]
  void form.trigger(names.filter((name) => form.getFieldState(name).invalid))
}

/** The area restarts from the selected property's whenever that changes. */
export function useCalculatorForm(mode: ProductForm): CalculatorForm {
  const formatter = useFormatter()
  const { id: propertyId, areaSqFt } = useSelectedProperty()
  const { settings } = useAppStore().getState()
  const isLiquid = mode === 'liquid'

  const form = useForm<CalculatorInput, unknown, CalculatorValues>({
    mode: 'onTouched',
    resolver: (input, context, options) =>
      zodResolver(createCalculatorSchema(input, formatter))(input, context, options),
    defaultValues: {
      mode,
      productId: null,
      quantityMode: isLiquid ? 'productRate' : 'targetN',
      targetN: '',
      rate: '',
      rateArea: 'small',
      unit: getDefaultUnit(mode, formatter.unitSystem),
      nPct: '',
      densityLbPerGal: '',
      area: toAreaInput(areaSqFt, formatter),
      carrierGalPer1k: toDecimalInput(isLiquid ? settings.carrierGalPer1k : null),
      tankSizeGal: toDecimalInput(isLiquid ? settings.tankSizeGal : null),
    },
  })

  const resetArea = useEffectEvent(() =>
    form.setValue('area', toAreaInput(areaSqFt, formatter), {
      shouldValidate: form.getFieldState('area').invalid,
    }),
  )
  useEffect(() => {
    resetArea()
  }, [propertyId, areaSqFt])
  return form
}

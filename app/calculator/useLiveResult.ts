import { useWatch } from 'react-hook-form'

import { createCalculatorSchema, type CalculatorInput } from '@/domain/calculatorInput'
import { calculateResult, type CalculatorResult } from '@/domain/calculatorResult'
import { useDatabase } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'

import type { CalculatorForm } from './useCalculatorForm'

export interface LiveResult {
  input: CalculatorInput
  /** Null while a field is invalid. */
  result: CalculatorResult | null
  /** The first field that blocks the result. */
  invalidField?: keyof CalculatorInput
}

/** Re-renders its caller on every change to the form. */
export function useLiveResult(form: CalculatorForm): LiveResult {
  const database = useDatabase()
  const formatter = useFormatter()
  const input = useWatch({ control: form.control }) as CalculatorInput
  const { data, error } = createCalculatorSchema(input, formatter).safeParse(input)
  return {
    input,
    result: data ? calculateResult(database, data) : null,
    invalidField: error?.issues[0]?.path[0] as keyof CalculatorInput | undefined,
  }
}

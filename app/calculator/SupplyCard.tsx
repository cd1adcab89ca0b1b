import type { ReactNode } from 'react'

import { RowGroup } from '@/components/ui/RowGroup'

import { SupplyRow } from './SupplyRow'
import type { CalculatorForm } from './useCalculatorForm'
import { useLiveResult } from './useLiveResult'

export function SupplyCard({ form }: { form: CalculatorForm }): ReactNode {
  const supply = useLiveResult(form).result?.supply
  if (!supply) return null
  return (
    <RowGroup>
      <SupplyRow supply={supply} />
    </RowGroup>
  )
}

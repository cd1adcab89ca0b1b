import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'

import { AnalysisFields } from '@/components/form/AnalysisFields'
import { Card } from '@/components/ui/Card'
import { SectionHeader } from '@/components/ui/SectionHeader'
import { isBlank } from '@/domain/fieldSchemas'
import { getDimension } from '@/domain/units'

import type { ProductFormHandle } from './useProductForm'

interface ProductAnalysisFieldsProps {
  form: ProductFormHandle
  hasStoredDensity?: boolean
}

export function ProductAnalysisFields({
  form: { control },
  hasStoredDensity = false,
}: ProductAnalysisFieldsProps): ReactNode {
  const [kind, productForm, unit, nPct, slowReleasePct] = useWatch({
    control,
    name: ['kind', 'form', 'unit', 'analysis.nPct', 'analysis.slowReleasePct'],
  })
  const isFertilizer = kind === 'fertilizer'
  const hasNitrogen = !isBlank(nPct) && nPct !== 0

  return (
    <>
      <SectionHeader
        title="Analysis"
        detail={isFertilizer ? 'The three numbers on the label' : 'Only if it also feeds'}
      />
      <Card>
        <AnalysisFields
          control={control}
          name="analysis"
          hasSlowRelease={isFertilizer || hasNitrogen || !isBlank(slowReleasePct)}
          hasDensity={
            productForm === 'liquid' || getDimension(unit) === 'volume' || hasStoredDensity
          }
        />
      </Card>
    </>
  )
}

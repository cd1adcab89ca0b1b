import Droplet from 'lucide-react-native/icons/droplet'
import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'

import { getDimension } from '@/domain/units'
import { useFormatter } from '@/hooks/useFormatter'

import { useApplicationFields } from './useApplicationFields'
import { DecimalField } from '../form/DecimalField'
import { AlertRow } from '../ui/AlertRow'

/** Asks for the density of an inventory liquid with nitrogen. Leaving it blank still saves. */
export function DensityPrompt(): ReactNode {
  const { control } = useApplicationFields()
  const { measures } = useFormatter()
  const [analysis, productUnit] = useWatch({ control, name: ['analysis', 'productUnit'] })
  const hasStoredDensity = typeof analysis.densityLbPerGal === 'number'
  if (!analysis.nPct || hasStoredDensity || getDimension(productUnit) === 'weight') return null

  return (
    <>
      <AlertRow
        tone="warning"
        icon={Droplet}
        title="Add this product’s density"
        message="Its nitrogen can’t be counted without it. Look on the label or safety data sheet."
      />
      <DecimalField
        control={control}
        name="analysis.densityLbPerGal"
        label="Density"
        measure={measures.density}
        placeholder="Add now or later"
      />
    </>
  )
}

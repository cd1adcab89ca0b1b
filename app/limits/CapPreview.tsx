import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'

import { SectionHeader } from '@/components/ui/SectionHeader'
import { createCapSchema } from '@/domain/capInput'
import { calculateCapUsage } from '@/domain/caps'
import { getOwnedRecords } from '@/domain/queries'
import { useDatabase } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'
import { useCurrentSeason, useSelectedProperty } from '@/hooks/useSelectedProperty'

import { CapCard } from './CapCard'
import type { CapForm } from './useCapForm'

/** This season's use against the cap in the form, while that is valid. */
export function CapPreview({ control }: Pick<CapForm, 'control'>): ReactNode {
  const database = useDatabase()
  const property = useSelectedProperty()
  const season = useCurrentSeason()
  const { data } = createCapSchema(useFormatter(), database).safeParse(useWatch({ control }))
  if (!data) return null

  const { product, ...terms } = data
  const applications = getOwnedRecords(database, 'application', property.id)
  const usage = calculateCapUsage({ ...terms, productId: product.id }, applications, season)
  return (
    <>
      <SectionHeader variant="overline" title="This season so far" />
      <CapCard product={product} usage={usage} />
    </>
  )
}

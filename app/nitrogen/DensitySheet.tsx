import { zodResolver } from '@hookform/resolvers/zod'
import { useState, type ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { z } from 'zod/v3'

import { DecimalField } from '@/components/form/DecimalField'
import { SaveButton } from '@/components/form/SaveButton'
import { useFormSave, type SaveResult } from '@/components/form/useFormSave'
import { Column } from '@/components/ui/Layout'
import { Sheet } from '@/components/ui/Sheet'
import { Text } from '@/components/ui/Text'
import { getDensityRules } from '@/domain/analysisInput'
import {
  createOptionalDecimalSchema,
  isTypedText,
  toDecimalInput,
  type DecimalInput,
  type FieldSchema,
} from '@/domain/fieldSchemas'
import type { Formatter } from '@/domain/formatter'
import { formatCount } from '@/domain/labels'
import { findRecord } from '@/domain/queries'
import { listUncountedProducts } from '@/domain/seasonBreakdown'
import type { SeasonSummary } from '@/domain/seasonSummary'
import { useAppStore, useDatabase } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'
import { useRequestConfirmation } from '@/hooks/useOverlay'
import { saveMissingDensity } from '@/store/nitrogenActions'

interface DensityValues {
  densities: (number | null)[]
}

/** A blank field skips its product, so that one missing label does not block the others. */
function createDensitiesSchema(
  formatter: Formatter,
): FieldSchema<DensityValues, { densities: DecimalInput[] }> {
  return z
    .object({
      densities: z.array(createOptionalDecimalSchema(formatter, getDensityRules(formatter))),
    })
    .refine(({ densities }) => densities.some((density) => density !== null), {
      path: ['densities', 0],
      message: 'Enter the density.',
    })
}

interface DensitySheetProps {
  summary: SeasonSummary
  onClose(): void
}

/** Asks one density per product and counts the season's uncounted applications with it. */
export function DensitySheet({ summary, onClose }: DensitySheetProps): ReactNode {
  const store = useAppStore()
  const database = useDatabase()
  const formatter = useFormatter()
  const requestConfirmation = useRequestConfirmation()
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false)
  // The list is fixed at opening, because each saved density removes its product from `summary`.
  const [products] = useState(() => listUncountedProducts(summary))
  const form = useForm({
    resolver: zodResolver(createDensitiesSchema(formatter)),
    defaultValues: {
      densities: products.map(({ productId }) =>
        toDecimalInput(findRecord(database, 'product', productId)?.densityLbPerGal),
      ),
    },
  })

  async function saveDensities({ densities }: DensityValues): Promise<SaveResult> {
    let applicationCount = 0
    for (const [productIndex, product] of products.entries()) {
      const densityLbPerGal = densities[productIndex]
      if (!densityLbPerGal) continue
      await saveMissingDensity(store, product, densityLbPerGal)
      applicationCount += product.applicationIds.length
    }
    return { message: `${formatCount(applicationCount, 'feeding')} now counted` }
  }
  const { status, submitForm } = useFormSave({ form, onSave: saveDensities, onSaved: onClose })

  async function dismissSheet(): Promise<void> {
    // Reads the current values, because the sheet can call this function from an earlier render.
    if (!form.getValues('densities').some(isTypedText)) return onClose()

    // A swipe has already closed the sheet, so it is unmounted and opens again on "Keep editing".
    setIsConfirmingDiscard(true)
    const result = await requestConfirmation({
      title: 'Discard the density?',
      message: 'It hasn’t been saved, so these feedings won’t be counted.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    })
    if (result === 'confirmed') onClose()
    else setIsConfirmingDiscard(false)
  }

  if (isConfirmingDiscard) return null
  return (
    <Sheet title="Add the density" onClose={dismissSheet}>
      <Text color="textSecondary">
        A liquid’s nitrogen is counted by weight. The density is on its label or safety data sheet.
      </Text>
      {products.map(({ productKey, name, applicationIds }, productIndex) => (
        <Column key={productKey} gap="xs">
          <Text variant="rowTitle">{name}</Text>
          <DecimalField
            control={form.control}
            name={`densities.${productIndex}`}
            label="Density"
            accessibilityLabel={`Density of ${name}`}
            measure={formatter.measures.density}
            hint={`Counts ${formatCount(applicationIds.length, 'feeding')} this season`}
          />
        </Column>
      ))}
      <SaveButton label="Save and count" status={status} onPress={submitForm} />
    </Sheet>
  )
}

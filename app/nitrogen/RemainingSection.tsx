import { useNavigation } from '@react-navigation/native'
import CalendarRange from 'lucide-react-native/icons/calendar-range'
import { useState, type ReactNode } from 'react'

import { ProductPicker } from '@/components/form/ProductPicker'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { SectionHeader } from '@/components/ui/SectionHeader'
import { Text } from '@/components/ui/Text'
import { isInRange } from '@/domain/dates'
import type { Formatter } from '@/domain/formatter'
import { getGoalProgress } from '@/domain/goals'
import { describeUncounted } from '@/domain/nitrogenText'
import { findRecord } from '@/domain/queries'
import { findDefaultFertilizer, isNitrogenFertilizer } from '@/domain/remainingNitrogen'
import type { SeasonSummary } from '@/domain/seasonSummary'
import { useDatabase, useToday } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'
import { useSelectedProperty } from '@/hooks/useSelectedProperty'

import { ProductRequirementSummary } from './ProductRequirementSummary'

/** Names the nitrogen that the remaining amount does not subtract. */
function listCaveats(
  summary: SeasonSummary,
  remainingLbPer1k: number,
  { formatNitrogen }: Formatter,
): string[] {
  const plannedLbPer1k = Math.min(remainingLbPer1k, summary.projectedLbPer1k - summary.totalLbPer1k)
  const uncountedCount = summary.uncountedApplications.length
  return [
    plannedLbPer1k > 0 &&
      `Plans cover ${formatNitrogen(plannedLbPer1k)} of the ${formatNitrogen(remainingLbPer1k)} left.`,
    uncountedCount > 0 && `${describeUncounted(uncountedCount)}, so you may need less.`,
  ].filter((caveat) => caveat !== false)
}

/** Shown while the current season is under its goal. */
export function RemainingSection({ summary }: { summary: SeasonSummary }): ReactNode {
  const navigation = useNavigation()
  const database = useDatabase()
  const formatter = useFormatter()
  const today = useToday()
  const property = useSelectedProperty()
  const [selectedProductId, setSelectedProductId] = useState<string | null>(null)
  const { season, progress, projectedLbPer1k, goalLbPer1k, plannedContributions } = summary
  if (progress.status !== 'under' || !isInRange(today, season)) return null

  const selectedProduct = findRecord(database, 'product', selectedProductId)
  const product =
    selectedProduct && isNitrogenFertilizer(selectedProduct)
      ? selectedProduct
      : findDefaultFertilizer(database, property.id)
  const hasUnplannedNitrogen = getGoalProgress(projectedLbPer1k, goalLbPer1k).status === 'under'

  return (
    <>
      <SectionHeader
        title="Left to apply"
        detail={`${formatter.formatNitrogen(progress.remainingLbPer1k)} ${formatter.measures.nitrogenRate.shortLabel}`}
      />
      <Card>
        <ProductPicker
          label="Fertilizer"
          productId={product?.id ?? null}
          preferredKind="fertilizer"
          isProductListed={isNitrogenFertilizer}
          onChange={({ id }) => setSelectedProductId(id)}
        />
        {product ? (
          <ProductRequirementSummary
            product={product}
            remainingLbPer1k={progress.remainingLbPer1k}
          />
        ) : (
          <Text variant="caption" color="textSecondary">
            Add a fertilizer with nitrogen to see how much of it reaches your goal.
          </Text>
        )}
        {listCaveats(summary, progress.remainingLbPer1k, formatter).map((caveat) => (
          <Text key={caveat} variant="captionStrong">
            {caveat}
          </Text>
        ))}
        {hasUnplannedNitrogen && (
          <Button
            variant={plannedContributions.length > 0 ? 'secondary' : 'primary'}
            icon={CalendarRange}
            label="Plan the rest of the season"
            onPress={() => navigation.navigate('SeasonPlanner', { productId: product?.id })}
          />
        )}
      </Card>
    </>
  )
}

import { useMemo, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { CategoryTile } from '@/components/ui/IconTile'
import { Column, Row } from '@/components/ui/Layout'
import { ListRow } from '@/components/ui/ListRow'
import { ProgressBar } from '@/components/ui/ProgressBar'
import { RowGroup } from '@/components/ui/RowGroup'
import { SectionHeader } from '@/components/ui/SectionHeader'
import { Text } from '@/components/ui/Text'
import { SPACING } from '@/constants/theme'
import { formatCount, joinDetails, KIND_LABELS } from '@/domain/labels'
import { getOwnedRecords } from '@/domain/queries'
import {
  calculateSeasonCost,
  formatKnownCost,
  type CostTotal,
  type SeasonCost,
} from '@/domain/seasonCost'
import { useAppState } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'
import { useCurrentSeason, useSelectedProperty } from '@/hooks/useSelectedProperty'
import { useTheme } from '@/hooks/useTheme'

function describeTotal({ knownCost, unknownCostCount }: CostTotal): string {
  if (knownCost === null) return 'No application has a price yet'
  return unknownCostCount > 0 ? `plus ${unknownCostCount} of unknown cost` : 'in product applied'
}

function CostTotalRow({ seasonCost }: { seasonCost: SeasonCost }): ReactNode {
  const { tones } = useTheme()
  const formatter = useFormatter()
  const { knownCost, typeTotals } = seasonCost
  return (
    <Column accessible gap="sm" style={styles.total}>
      <Row align="baseline" gap="sm" isWrapping>
        <Text variant="figure">{formatKnownCost(knownCost, formatter)}</Text>
        <Text variant="caption" color="textSecondary">
          {describeTotal(seasonCost)}
        </Text>
      </Row>
      {!!knownCost && (
        <ProgressBar
          maxValue={knownCost}
          segments={typeTotals.map((total) => ({
            value: total.knownCost ?? 0,
            fill: tones[total.type].color,
          }))}
        />
      )}
    </Column>
  )
}

export function SeasonCostSection(): ReactNode {
  const formatter = useFormatter()
  const season = useCurrentSeason()
  const { id: propertyId } = useSelectedProperty()
  const applications = useAppState(({ database }) =>
    getOwnedRecords(database, 'application', propertyId),
  )
  const seasonCost = useMemo(
    () => calculateSeasonCost(applications, season),
    [applications, season],
  )
  if (seasonCost.applicationCount === 0) return null

  return (
    <>
      <SectionHeader title="Season cost" />
      <RowGroup>
        <CostTotalRow seasonCost={seasonCost} />
        {seasonCost.typeTotals.map((total) => (
          <ListRow
            key={total.type}
            title={KIND_LABELS[total.type]}
            subtitle={joinDetails(
              formatCount(total.applicationCount, 'application'),
              total.knownCost !== null &&
                total.unknownCostCount > 0 &&
                `${total.unknownCostCount} of unknown cost`,
            )}
            leading={<CategoryTile category={total.type} />}
            value={formatKnownCost(total.knownCost, formatter)}
          />
        ))}
      </RowGroup>
    </>
  )
}

const styles = StyleSheet.create({ total: { padding: SPACING.lg } })

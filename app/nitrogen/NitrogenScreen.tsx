import Target from 'lucide-react-native/icons/target'
import { useLayoutEffect, type ReactNode } from 'react'

import { Chip, ChipRow } from '@/components/ui/Chip'
import { StackHeader } from '@/components/ui/Headers'
import { IconButton } from '@/components/ui/IconButton'
import { Screen } from '@/components/ui/Screen'
import { getSeasonLabel } from '@/domain/season'
import { useSeasonSummary } from '@/hooks/useSeasonSummary'
import { useSelectedProperty } from '@/hooks/useSelectedProperty'

import { MonthSection, ProductSection } from './BreakdownSections'
import { ContributionList } from './ContributionList'
import { EmptySeason } from './EmptySeason'
import { GoalStatusRow } from './GoalStatusRow'
import { ProjectionRow } from './ProjectionRow'
import { RemainingSection } from './RemainingSection'
import { SeasonChartCard } from './SeasonChartCard'
import { SeasonComparisonSection } from './SeasonComparisonSection'
import { SeasonFiguresCard } from './SeasonFiguresCard'
import { UncountedSection } from './UncountedSection'
import { useSeasonSelection } from './useSeasonSelection'
import type { ScreenProps } from '../navigation/routes'

export function NitrogenScreen({ navigation, route }: ScreenProps<'Nitrogen'>): ReactNode {
  const property = useSelectedProperty()
  const { seasons, selectedSeason, selectSeason } = useSeasonSelection(
    route.params?.seasonStartDate,
  )
  const summary = useSeasonSummary(selectedSeason)
  const hasContributions = summary.contributions.length > 0
  const hasUncounted = summary.uncountedApplications.length > 0

  // From iOS 26 a swipe anywhere goes back, which would compete with a drag on the chart.
  useLayoutEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation])

  const goalButton = (
    <IconButton
      icon={Target}
      accessibilityLabel="Nitrogen goal"
      onPress={() => navigation.navigate('GoalForm')}
    />
  )

  return (
    <Screen header={<StackHeader title="Nitrogen" subtitle={property.name} actions={goalButton} />}>
      {seasons.length > 1 && (
        <ChipRow>
          {seasons.map((season) => (
            <Chip
              key={season.startDate}
              label={getSeasonLabel(season)}
              isSelected={season.startDate === selectedSeason.startDate}
              onPress={() => selectSeason(season)}
            />
          ))}
        </ChipRow>
      )}
      <SeasonChartCard summary={summary} />
      <UncountedSection summary={summary} />
      <SeasonFiguresCard summary={summary} />
      <GoalStatusRow summary={summary} />
      <ProjectionRow summary={summary} />
      {!hasContributions && !hasUncounted && <EmptySeason season={selectedSeason} />}
      <RemainingSection summary={summary} />
      {hasContributions && (
        <>
          <ContributionList contributions={summary.contributions} />
          <MonthSection summary={summary} />
          <ProductSection summary={summary} />
        </>
      )}
      {seasons.length > 1 && <SeasonComparisonSection seasons={seasons} />}
    </Screen>
  )
}

import { joinDetails } from '@/domain/labels'
import { getSeasonLabel } from '@/domain/season'
import { useCurrentSeason, useSelectedProperty } from '@/hooks/useSelectedProperty'

/** "Front · 2027 season" */
export function useSeasonSubtitle(): string {
  return joinDetails(useSelectedProperty().name, `${getSeasonLabel(useCurrentSeason())} season`)
}

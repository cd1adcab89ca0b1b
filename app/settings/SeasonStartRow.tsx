import CalendarRange from 'lucide-react-native/icons/calendar-range'
import { useState, type ReactNode } from 'react'

import { IconTile } from '@/components/ui/IconTile'
import { ListRow } from '@/components/ui/ListRow'
import { OptionSheet } from '@/components/ui/OptionSheet'
import { MONTH_OPTIONS } from '@/domain/dateFormat'
import { joinDetails } from '@/domain/labels'
import { getSeasonLabel } from '@/domain/season'
import { useAppStore } from '@/hooks/useAppStore'
import { useShowToast } from '@/hooks/useOverlay'
import { useRunWrite } from '@/hooks/useRunWrite'
import { useCurrentSeason, useSelectedProperty } from '@/hooks/useSelectedProperty'
import { saveProperty } from '@/store/propertyActions'

export function SeasonStartRow(): ReactNode {
  const store = useAppStore()
  const runWrite = useRunWrite()
  const showToast = useShowToast()
  const property = useSelectedProperty()
  const season = useCurrentSeason()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const monthOption = MONTH_OPTIONS.find(({ value }) => value === property.seasonStartMonth)

  async function saveMonth(seasonStartMonth: number): Promise<void> {
    if (seasonStartMonth === property.seasonStartMonth) return
    if (await runWrite(saveProperty(store, { ...property, seasonStartMonth }))) {
      showToast({ message: 'Seasons regrouped. No entry was changed.' })
    }
  }

  return (
    <>
      <ListRow
        title="Season starts"
        subtitle={joinDetails(monthOption?.label, `${getSeasonLabel(season)} season`)}
        leading={<IconTile icon={CalendarRange} tone="fertilizer" />}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title="Season starts in"
          options={MONTH_OPTIONS}
          value={property.seasonStartMonth}
          onSelect={saveMonth}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  )
}

import CalendarDays from 'lucide-react-native/icons/calendar-days'
import { useEffect, useState, type ReactNode } from 'react'

import { IconTile } from '@/components/ui/IconTile'
import { ListRow } from '@/components/ui/ListRow'
import { OptionSheet, type Option } from '@/components/ui/OptionSheet'
import { useAppState, useAppStore } from '@/hooks/useAppStore'
import { useRunWrite } from '@/hooks/useRunWrite'
import type { DeviceCalendar } from '@/services/calendar'
import { requestCalendars, selectCalendar } from '@/store/calendarAccess'
import { updateSettings } from '@/store/settingsActions'

import { useReportCalendarFailure } from './useReportCalendarFailure'

const DEFAULT_LABEL = 'Phone’s default'

function toOptions(calendars: readonly DeviceCalendar[]): Option<string | null>[] {
  return [
    { value: null, label: DEFAULT_LABEL, description: selectCalendar(calendars, null)?.title },
    ...calendars.map(({ id, title, accountName }) => ({
      value: id,
      label: title,
      description: accountName,
    })),
  ]
}

/** Chooses the calendar for new events. A row: place it in a `RowGroup`. */
export function CalendarChoiceRow(): ReactNode {
  const store = useAppStore()
  const { calendar } = store.services
  const calendarId = useAppState((state) => state.settings.calendarId)
  const runWrite = useRunWrite()
  const reportFailure = useReportCalendarFailure()
  const [calendars, setCalendars] = useState<DeviceCalendar[]>([])
  const [isOpen, setIsOpen] = useState(false)
  const chosenCalendar = calendars.find(({ id }) => id === calendarId)

  useEffect(() => {
    // A rejection only leaves the row without the calendar's title; pressing the row reports it.
    if (calendarId !== null) calendar.listCalendars().then(setCalendars, () => undefined)
  }, [calendar, calendarId])

  async function openOptions(): Promise<void> {
    const result = await requestCalendars(calendar)
    if (typeof result === 'string')
      return reportFailure({ failure: result, title: 'No calendars to show', onRetry: openOptions })
    setCalendars(result)
    setIsOpen(true)
  }

  const isTitleUnknown = calendarId !== null && calendars.length === 0
  return (
    <>
      <ListRow
        title="Calendar for plans"
        subtitle={isTitleUnknown ? 'Tap to choose' : (chosenCalendar?.title ?? DEFAULT_LABEL)}
        leading={<IconTile icon={CalendarDays} tone="warning" />}
        hasChevron
        onPress={openOptions}
      />
      {isOpen && (
        <OptionSheet
          title="Add new plans to"
          options={toOptions(calendars)}
          value={chosenCalendar?.id ?? null}
          onSelect={(id) => runWrite(updateSettings(store, { calendarId: id }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}

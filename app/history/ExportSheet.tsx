import type { LucideIcon } from 'lucide-react-native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet'
import FileText from 'lucide-react-native/icons/file-text'
import type { ReactNode } from 'react'
import { ActivityIndicator, View } from 'react-native'

import { AlertRow } from '@/components/ui/AlertRow'
import { IconTile } from '@/components/ui/IconTile'
import { ListRow } from '@/components/ui/ListRow'
import { Sheet, SheetRows } from '@/components/ui/Sheet'
import { Text } from '@/components/ui/Text'
import type { ToneName } from '@/constants/colors'
import { formatPeriod, listFilterLabels, type HistoryFilter } from '@/domain/historyFilter'
import { formatEntryCount, joinDetails } from '@/domain/labels'
import { useSelectedProperty } from '@/hooks/useSelectedProperty'
import { useTheme } from '@/hooks/useTheme'

import type { ExportFormat, HistoryExport } from './useHistoryExport'

interface FormatOption {
  format: ExportFormat
  title: string
  description: string
  icon: LucideIcon
  tone: ToneName
}

const FORMAT_OPTIONS: readonly FormatOption[] = [
  {
    format: 'pdf',
    title: 'PDF report',
    description: 'Nitrogen chart, caps, cost and entries, ready to print or send',
    icon: FileText,
    tone: 'fertilizer',
  },
  {
    format: 'csv',
    title: 'CSV spreadsheet',
    description: 'One row for each entry, for Excel, Numbers or Google Sheets',
    icon: FileSpreadsheet,
    tone: 'mow',
  },
]

interface ExportSheetProps {
  historyExport: HistoryExport
  filter: HistoryFilter
  entryCount: number
  onClose(): void
}

export function ExportSheet({
  historyExport,
  filter,
  entryCount,
  onClose,
}: ExportSheetProps): ReactNode {
  const { colors } = useTheme()
  const { name, seasonStartMonth } = useSelectedProperty()
  const { pendingFormat, failedFormat, shareEntries } = historyExport
  const periodText = filter.range ? formatPeriod(filter.range, seasonStartMonth) : 'All time'

  return (
    <Sheet
      title={`Export ${formatEntryCount(entryCount)}`}
      subtitle={joinDetails(name, periodText, ...listFilterLabels(filter))}
      onClose={onClose}
    >
      <SheetRows>
        {FORMAT_OPTIONS.map(({ format, title, description, icon, tone }) => {
          const isPending = format === pendingFormat
          return (
            <ListRow
              key={format}
              title={isPending ? `Preparing the ${title}…` : title}
              subtitle={description}
              leading={<IconTile icon={icon} tone={tone} />}
              trailing={isPending && <ActivityIndicator aria-hidden color={colors.primary} />}
              hasChevron={pendingFormat === null}
              aria-busy={isPending}
              aria-disabled={pendingFormat !== null}
              onPress={() => shareEntries(format)}
            />
          )
        })}
      </SheetRows>
      {failedFormat ? (
        <View accessible role="alert" aria-live="polite">
          <AlertRow
            tone="danger"
            icon={CircleAlert}
            title={`The ${failedFormat.toUpperCase()} couldn’t be shared`}
            message="Your entries are unchanged. Free up some storage or choose fewer dates, then try again."
          />
        </View>
      ) : (
        <Text variant="caption" color="textSecondary">
          An export has the entries that History is showing. Filter first for one season or product.
        </Text>
      )}
    </Sheet>
  )
}

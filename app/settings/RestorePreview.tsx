import type { LucideIcon } from 'lucide-react-native'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import Fence from 'lucide-react-native/icons/fence'
import Gauge from 'lucide-react-native/icons/gauge'
import type { ReactNode } from 'react'

import { AlertRow } from '@/components/ui/AlertRow'
import { Grid } from '@/components/ui/Grid'
import { IconTile } from '@/components/ui/IconTile'
import { Column, Row } from '@/components/ui/Layout'
import { Text } from '@/components/ui/Text'
import { CATEGORY_ICONS } from '@/constants/categoryIcons'
import type { ToneName } from '@/constants/colors'
import { formatCount } from '@/domain/labels'
import type { RecordType } from '@/domain/records'
import { useFormatter } from '@/hooks/useFormatter'
import { useSyncStatus } from '@/hooks/useSync'
import type { RestoreSummary } from '@/sync/restoreRecords'

interface RecordGroup {
  singularLabel: string
  pluralLabel: string
  icon: LucideIcon
  tone: ToneName
  recordTypes: RecordType[]
}

const RECORD_GROUPS: RecordGroup[] = [
  {
    singularLabel: 'Lawn',
    pluralLabel: 'Lawns',
    icon: Fence,
    tone: 'fertilizer',
    recordTypes: ['property'],
  },
  {
    singularLabel: 'Application',
    pluralLabel: 'Applications',
    icon: CATEGORY_ICONS.fertilizer,
    tone: 'fertilizer',
    recordTypes: ['application'],
  },
  {
    singularLabel: 'Mow',
    pluralLabel: 'Mows',
    icon: CATEGORY_ICONS.mow,
    tone: 'mow',
    recordTypes: ['mow'],
  },
  {
    singularLabel: 'Plan',
    pluralLabel: 'Plans',
    icon: CalendarDays,
    tone: 'pgr',
    recordTypes: ['plan'],
  },
  {
    singularLabel: 'Product',
    pluralLabel: 'Products',
    icon: CATEGORY_ICONS.other,
    tone: 'herbicide',
    recordTypes: ['product'],
  },
  {
    singularLabel: 'Stock or limit',
    pluralLabel: 'Stock and limits',
    icon: Gauge,
    tone: 'other',
    recordTypes: ['restock', 'stockAdjustment', 'seasonGoal', 'cap'],
  },
]

function AddedCount({
  group,
  recordCount,
}: {
  group: RecordGroup
  recordCount: number
}): ReactNode {
  const { formatNumber } = useFormatter()
  return (
    <Row accessible gap="sm" align="flex-start">
      <IconTile icon={group.icon} tone={group.tone} />
      <Column gap="none" isFlexible>
        <Text variant="control" isTabular>
          +{formatNumber(recordCount)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {recordCount === 1 ? group.singularLabel : group.pluralLabel}
        </Text>
      </Column>
    </Row>
  )
}

export function RestorePreview({ summary }: { summary: RestoreSummary }): ReactNode {
  const { addedCounts, addedCount, undeletedCount, updatedCount, deletedCount } = summary
  const hasSyncFailed = useSyncStatus(({ state }) => state === 'failed')
  const addedGroups = RECORD_GROUPS.map((group) => ({
    group,
    recordCount: group.recordTypes.reduce(
      (sum, recordType) => sum + (addedCounts[recordType] ?? 0),
      0,
    ),
  })).filter(({ recordCount }) => recordCount > 0)

  return (
    <>
      {addedCount > 0 && (
        <Grid minColumnWidth={130}>
          {addedGroups.map(({ group, recordCount }) => (
            <AddedCount key={group.pluralLabel} group={group} recordCount={recordCount} />
          ))}
        </Grid>
      )}
      {undeletedCount > 0 && (
        <AlertRow
          tone="warning"
          title={`Brings back ${formatCount(undeletedCount, 'deleted record')}`}
          message="Anything you’ve since logged again will count twice."
        />
      )}
      {updatedCount > 0 && (
        <AlertRow
          tone="other"
          title={`Updates ${formatCount(updatedCount, 'record')}`}
          message="The backup’s version was edited more recently."
        />
      )}
      {deletedCount > 0 && (
        <AlertRow
          tone="warning"
          title={`Removes ${formatCount(deletedCount, 'record')}`}
          message="Deleted on the device that made the backup."
        />
      )}
      {hasSyncFailed && (
        <AlertRow
          tone="warning"
          title="Sward couldn’t sync first"
          message="The next sync may remove what was deleted on another device. Keep the file to restore it again."
        />
      )}
    </>
  )
}

import type { LucideIcon } from 'lucide-react-native'
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up'
import CloudDownload from 'lucide-react-native/icons/cloud-download'
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark'
import FileX from 'lucide-react-native/icons/file-x'
import type { ReactNode } from 'react'

import { IconTile } from '@/components/ui/IconTile'
import { ListRow } from '@/components/ui/ListRow'
import type { ToneName } from '@/constants/colors'
import { MAX_SNAPSHOT_BYTES } from '@/domain/limits'
import type { SkippedSnapshot, SkipReason } from '@/services/syncStore'

import { SettingsGroup } from './SettingsGroup'

interface SkipDescription {
  reason: SkipReason
  icon: LucideIcon
  tone: ToneName
  title: string
  advice: string
}

/** Most urgent first. */
const SKIP_DESCRIPTIONS: SkipDescription[] = [
  {
    reason: 'newerVersion',
    icon: CircleArrowUp,
    tone: 'warning',
    title: 'From a newer Sward',
    advice: 'Update Sward on this device to get those changes.',
  },
  {
    reason: 'unreadable',
    icon: CloudDownload,
    tone: 'mow',
    title: 'Not downloaded yet',
    advice: 'Sward tries again at the next sync.',
  },
  {
    reason: 'damaged',
    icon: FileX,
    tone: 'warning',
    title: 'Cut short or damaged',
    advice: 'Open Sward on your other devices, and they send a fresh copy.',
  },
  {
    reason: 'oversized',
    icon: FileX,
    tone: 'warning',
    title: 'Too large',
    advice: `Sward opens files of up to ${MAX_SNAPSHOT_BYTES / 1024 / 1024} MB.`,
  },
  {
    reason: 'foreign',
    icon: FileQuestionMark,
    tone: 'other',
    title: 'Not a sync file',
    advice: 'Sward leaves it as it is.',
  },
]

const MAX_LISTED_NAME_COUNT = 3
const MAX_NAME_LENGTH = 28

/** A snapshot's name holds a UUID, whose first characters are enough to find the file. */
function abbreviateFileName(fileName: string): string {
  return fileName.length > MAX_NAME_LENGTH
    ? `${fileName.slice(0, 14)}…${fileName.slice(-9)}`
    : fileName
}

/** One row per cause, with the names of its first files. */
export function SkippedSnapshotsSection({
  snapshots,
}: {
  snapshots: readonly SkippedSnapshot[]
}): ReactNode {
  if (snapshots.length === 0) return null
  return (
    <SettingsGroup title="Skipped files">
      {SKIP_DESCRIPTIONS.map(({ reason, icon, tone, title, advice }) => {
        const files = snapshots.filter((snapshot) => snapshot.reason === reason)
        if (files.length === 0) return null
        const names = files.flatMap(({ fileName }) => fileName ?? [])
        return (
          <ListRow
            key={reason}
            title={title}
            badge={files.length > 1 ? { label: `${files.length} files`, tone } : undefined}
            subtitle={[
              advice,
              ...names.slice(0, MAX_LISTED_NAME_COUNT).map(abbreviateFileName),
            ].join('\n')}
            leading={<IconTile icon={icon} tone={tone} />}
          />
        )
      })}
    </SettingsGroup>
  )
}

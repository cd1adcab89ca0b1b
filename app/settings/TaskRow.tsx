import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { IconTile } from '@/components/ui/IconTile'
import { ListRow } from '@/components/ui/ListRow'
import { ProgressBar } from '@/components/ui/ProgressBar'
import type { ToneName } from '@/constants/colors'
import { SPACING } from '@/constants/theme'
import { joinDetails } from '@/domain/labels'
import { useFormatter } from '@/hooks/useFormatter'
import { useTheme } from '@/hooks/useTheme'

export interface TaskProgress {
  label: string
  /** 0 to 1; absent when the duration is unknown. */
  ratio?: number
}

interface TaskRowProps {
  icon: LucideIcon
  tone: ToneName
  title: string
  subtitle: string
  /** Null while the task is not running. */
  progress: TaskProgress | null
  onPress(): void
}

/** A row that starts a task. While the task runs, the row shows its progress and ignores presses. */
export function TaskRow({
  icon,
  tone,
  title,
  subtitle,
  progress,
  onPress,
}: TaskRowProps): ReactNode {
  const { colors } = useTheme()
  const { formatPercent } = useFormatter()
  const ratio = progress?.ratio
  return (
    <>
      <ListRow
        title={title}
        subtitle={
          progress
            ? joinDetails(progress.label, ratio !== undefined && formatPercent(ratio))
            : subtitle
        }
        leading={<IconTile icon={icon} tone={tone} />}
        trailing={progress && <ActivityIndicator aria-hidden color={colors.primary} />}
        hasChevron={!progress}
        aria-busy={!!progress}
        onPress={() => {
          if (!progress) onPress()
        }}
      />
      {ratio !== undefined && (
        <View style={styles.bar}>
          <ProgressBar
            segments={[{ value: ratio, fill: colors.primary }]}
            maxValue={1}
            height={6}
          />
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
})

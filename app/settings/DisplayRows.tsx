import Ruler from 'lucide-react-native/icons/ruler'
import SunMoon from 'lucide-react-native/icons/sun-moon'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { IconTile } from '@/components/ui/IconTile'
import { ListRow, type ListRowProps } from '@/components/ui/ListRow'
import { SegmentedControl, type SegmentedControlProps } from '@/components/ui/SegmentedControl'
import { SPACING } from '@/constants/theme'
import { joinDetails } from '@/domain/labels'
import { useAppState, useAppStore } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'
import { useRunWrite } from '@/hooks/useRunWrite'
import { updateSettings } from '@/store/settingsActions'

const UNIT_OPTIONS = [
  { value: 'us', label: 'US' },
  { value: 'metric', label: 'Metric' },
] as const

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const

const APPEARANCE_DESCRIPTIONS = {
  system: 'Follows your phone’s setting',
  light: 'Easiest to read in the sun',
  dark: 'Easy on the eyes at dusk',
}

type SegmentedRowProps<Value> = Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> &
  Omit<SegmentedControlProps<Value>, 'accessibilityLabel'>

function SegmentedRow<Value>({
  title,
  subtitle,
  leading,
  ...controlProps
}: SegmentedRowProps<Value>): ReactNode {
  return (
    <>
      <ListRow title={title} subtitle={subtitle} leading={leading} />
      <View style={styles.control}>
        <SegmentedControl accessibilityLabel={title} {...controlProps} />
      </View>
    </>
  )
}

export function UnitsRow(): ReactNode {
  const store = useAppStore()
  const runWrite = useRunWrite()
  const { unitSystem, measures } = useFormatter()
  return (
    <SegmentedRow
      title="Units"
      subtitle={joinDetails(
        measures.area.label,
        measures.height.label,
        measures.nitrogenRate.label,
      )}
      leading={<IconTile icon={Ruler} tone="mow" />}
      options={UNIT_OPTIONS}
      value={unitSystem}
      onChange={(value) => runWrite(updateSettings(store, { unitSystem: value }))}
    />
  )
}

export function AppearanceRow(): ReactNode {
  const store = useAppStore()
  const runWrite = useRunWrite()
  const appearance = useAppState((state) => state.settings.appearance)
  return (
    <SegmentedRow
      title="Appearance"
      subtitle={APPEARANCE_DESCRIPTIONS[appearance]}
      leading={<IconTile icon={SunMoon} tone="pgr" />}
      options={APPEARANCE_OPTIONS}
      value={appearance}
      onChange={(value) => runWrite(updateSettings(store, { appearance: value }))}
    />
  )
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
})

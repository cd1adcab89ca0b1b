import { useNavigation } from '@react-navigation/native'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import type { ReactNode } from 'react'

import { ApplicationRow } from '@/components/ApplicationRow'
import { Grid } from '@/components/ui/Grid'
import { CategoryTile, IconTile } from '@/components/ui/IconTile'
import { Column } from '@/components/ui/Layout'
import { PressableScale } from '@/components/ui/PressableScale'
import { SectionHeader } from '@/components/ui/SectionHeader'
import { Sheet, SheetRows } from '@/components/ui/Sheet'
import { Text } from '@/components/ui/Text'
import { RADIUS, SPACING } from '@/constants/theme'
import {
  createRepeatPrefill,
  listRecentApplications,
  type ApplicationPrefill,
} from '@/domain/prefill'
import { useDatabase } from '@/hooks/useAppStore'
import { useSelectedProperty } from '@/hooks/useSelectedProperty'
import { createThemedStyles } from '@/hooks/useTheme'

const RECENT_APPLICATION_COUNT = 3

interface ChoiceTileProps {
  icon: ReactNode
  title: string
  description: string
  onPress(): void
}

function ChoiceTile({ icon, title, description, onPress }: ChoiceTileProps): ReactNode {
  const styles = useStyles()
  return (
    <PressableScale
      accessibilityLabel={title}
      accessibilityHint={description}
      onPress={onPress}
      style={styles.tile}
    >
      {icon}
      <Column gap="none">
        <Text variant="rowTitle">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      </Column>
    </PressableScale>
  )
}

export function AddEntrySheet({ onClose }: { onClose(): void }): ReactNode {
  const navigation = useNavigation()
  const database = useDatabase()
  const property = useSelectedProperty()
  const recentApplications = listRecentApplications(database, property.id, RECENT_APPLICATION_COUNT)

  function openMowForm(): void {
    onClose()
    navigation.navigate('MowForm')
  }

  function openPrefilledForm(
    routeName: 'ApplicationForm' | 'PlanForm',
    prefill: ApplicationPrefill,
  ): void {
    onClose()
    navigation.navigate(routeName, { prefill })
  }

  return (
    <Sheet title={`Add to ${property.name}`} onClose={onClose}>
      <Grid minColumnWidth={130}>
        <ChoiceTile
          icon={<CategoryTile category="mow" />}
          title="Mow"
          description="Height, clippings"
          onPress={openMowForm}
        />
        <ChoiceTile
          icon={<CategoryTile category="fertilizer" />}
          title="Fertilizer"
          description="Counts toward N"
          onPress={() => openPrefilledForm('ApplicationForm', { type: 'fertilizer' })}
        />
      </Grid>
      <Grid minColumnWidth={130}>
        <ChoiceTile
          icon={<CategoryTile category="herbicide" />}
          title="Herbicide/PGR"
          description="Checked against caps"
          onPress={() => openPrefilledForm('ApplicationForm', { type: 'herbicide' })}
        />
        <ChoiceTile
          icon={<IconTile icon={CalendarDays} tone="warning" />}
          title="Plan"
          description="For a later date"
          onPress={() => openPrefilledForm('PlanForm', { type: 'fertilizer' })}
        />
      </Grid>
      {recentApplications.length > 0 && (
        <Column gap="none">
          <SectionHeader variant="overline" title="Log again" />
          <SheetRows>
            {recentApplications.map((application) => (
              <ApplicationRow
                key={application.id}
                application={application}
                badge={undefined}
                accessibilityHint="Logs this again today"
                onPress={() =>
                  openPrefilledForm('ApplicationForm', createRepeatPrefill(application))
                }
              />
            ))}
          </SheetRows>
        </Column>
      )}
    </Sheet>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}))

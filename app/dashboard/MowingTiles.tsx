import type { LucideIcon } from 'lucide-react-native'
import Ruler from 'lucide-react-native/icons/ruler'
import Scissors from 'lucide-react-native/icons/scissors'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/ui/Card'
import { IconTile } from '@/components/ui/IconTile'
import { Column } from '@/components/ui/Layout'
import { Text } from '@/components/ui/Text'
import { SPACING } from '@/constants/theme'
import { formatDate } from '@/domain/dateFormat'
import { isInRange } from '@/domain/dates'
import { findLastMow, getOwnedRecords } from '@/domain/queries'
import { useDatabase, useToday } from '@/hooks/useAppStore'
import { useIsCompact } from '@/hooks/useContentInsets'
import { useFormatter } from '@/hooks/useFormatter'
import { useCurrentSeason, useSelectedProperty } from '@/hooks/useSelectedProperty'

interface TileProps {
  icon: LucideIcon
  value: string
  caption: string
}

function Tile({ icon, value, caption }: TileProps): ReactNode {
  const isCompact = useIsCompact()
  return (
    <Card accessible style={[styles.tile, isCompact && styles.compactTile]}>
      {!isCompact && <IconTile icon={icon} tone="mow" />}
      <Column gap="none" style={styles.tileText}>
        <Text variant="figure">{value}</Text>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      </Column>
    </Card>
  )
}

export function MowingTiles(): ReactNode {
  const formatter = useFormatter()
  const today = useToday()
  const season = useCurrentSeason()
  const database = useDatabase()
  const { id: propertyId } = useSelectedProperty()
  const mows = getOwnedRecords(database, 'mow', propertyId)
  const mowCount = mows.filter(({ date }) => isInRange(date, season)).length
  const lastMow = findLastMow(database, propertyId, today)

  return (
    <View style={styles.tiles}>
      <Tile
        icon={Scissors}
        value={formatter.formatNumber(mowCount)}
        caption={mowCount === 1 ? 'mow' : 'mows'}
      />
      {lastMow ? (
        <Tile
          icon={Ruler}
          value={formatter.formatMeasure(lastMow.heightIn, 'height')}
          caption={`last mow, ${formatDate(lastMow.date, today)}`}
        />
      ) : (
        <Tile icon={Ruler} value="–" caption="no mow yet" />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.md,
  },
  compactTile: { paddingHorizontal: SPACING.lg },
  tileText: { flexShrink: 1 },
})

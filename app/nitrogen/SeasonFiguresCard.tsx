import type { ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'

import { useChartWidth } from '@/components/charts/useChartWidth'
import { Card } from '@/components/ui/Card'
import { Column } from '@/components/ui/Layout'
import { Text } from '@/components/ui/Text'
import { SPACING } from '@/constants/theme'
import { joinSpokenParts, UNKNOWN_FIGURE } from '@/domain/labels'
import { getOwnedRecords } from '@/domain/queries'
import { calculateSeasonFigures } from '@/domain/seasonFigures'
import type { SeasonSummary } from '@/domain/seasonSummary'
import { useDatabase } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'
import { useSelectedProperty } from '@/hooks/useSelectedProperty'
import { createThemedStyles } from '@/hooks/useTheme'

import { describeFigures, type FigureText } from './figureText'

const MAX_COLUMN_COUNT = 3
const MIN_COLUMN_WIDTH = 96
const FIGURE_CHARACTER_WIDTH = 13

/** Returns the most columns in which the longest figure stays on one line. */
function useColumnCount(figures: readonly FigureText[]): number {
  const availableWidth = useChartWidth() / useWindowDimensions().fontScale
  const maxLength = Math.max(0, ...figures.map(({ valueText }) => valueText?.length ?? 0))
  const columnWidth = Math.max(MIN_COLUMN_WIDTH, maxLength * FIGURE_CHARACTER_WIDTH)
  return Math.max(1, Math.min(MAX_COLUMN_COUNT, Math.floor(availableWidth / columnWidth)))
}

/** Figures that leave out the same applications share one line. */
function listNotes(figures: readonly FigureText[]): string[] {
  const distinctNotes = new Set(figures.flatMap(({ note }) => note ?? []))
  return [...distinctNotes].map((note) => {
    const labels = figures.filter((figure) => figure.note === note).map(({ label }) => label)
    return `${labels.join(', ')}: ${note}`
  })
}

export function SeasonFiguresCard({ summary }: { summary: SeasonSummary }): ReactNode {
  const styles = useStyles()
  const formatter = useFormatter()
  const applications = getOwnedRecords(useDatabase(), 'application', useSelectedProperty().id)
  const seasonFigures = calculateSeasonFigures(applications, summary)
  const figures = seasonFigures ? describeFigures(seasonFigures, formatter) : []
  const columnCount = useColumnCount(figures)
  if (figures.length === 0) return null

  const notes = listNotes(figures)
  return (
    <Card>
      <View style={styles.grid}>
        {figures.map(({ label, valueText, caption }) => (
          <View
            key={label}
            accessible
            role="group"
            accessibilityLabel={joinSpokenParts(label, valueText, caption)}
            style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}
          >
            <Text variant="captionStrong" color="textSecondary">
              {label}
            </Text>
            <Text variant="figure" color={valueText === null ? 'textSecondary' : 'text'}>
              {valueText ?? UNKNOWN_FIGURE}
            </Text>
            <Text variant="caption" color="textSecondary">
              {caption}
            </Text>
          </View>
        ))}
      </View>
      {notes.length > 0 && (
        <Column gap="xs" style={styles.notes}>
          {notes.map((note) => (
            <Text key={note} variant="caption" color="textSecondary">
              {note}
            </Text>
          ))}
        </Column>
      )}
    </Card>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.lg },
  cell: { paddingRight: SPACING.xs },
  notes: { paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: colors.border },
}))

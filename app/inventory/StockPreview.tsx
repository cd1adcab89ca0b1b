import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Column, Row } from '@/components/ui/Layout'
import { SummaryBar } from '@/components/ui/SummaryBar'
import { Text } from '@/components/ui/Text'
import { useIsCompact } from '@/hooks/useContentInsets'

interface PreviewFigure {
  label: string
  value: string
  /** Shown when it differs from `value`, except in the compact layout. */
  previousValue?: string
}

function FigureColumn({ label, value, previousValue = value }: PreviewFigure): ReactNode {
  return (
    <Column gap="none" style={styles.column}>
      <Text variant="caption" color="onBrandSecondary">
        {label}
      </Text>
      <Text variant="figure" color="highlight" isTabular>
        {value}
      </Text>
      {previousValue !== value && (
        <Text variant="caption" color="onBrandSecondary">
          {`was ${previousValue}`}
        </Text>
      )}
    </Column>
  )
}

function FigureLine({ label, value }: PreviewFigure): ReactNode {
  return (
    <Row justify="space-between" gap="xs" isWrapping>
      <Text variant="caption" color="onBrandSecondary">
        {label}
      </Text>
      <Text variant="rowTitle" color="highlight" isTabular>
        {value}
      </Text>
    </Row>
  )
}

/** The live result of a stock form, short enough to stay pinned above the keyboard. */
export function StockPreview({ figures }: { figures: PreviewFigure[] }): ReactNode {
  const isCompact = useIsCompact()
  return (
    <SummaryBar>
      {isCompact ? (
        <Column gap="none" isFlexible>
          {figures.map((figure) => (
            <FigureLine key={figure.label} {...figure} />
          ))}
        </Column>
      ) : (
        figures.map((figure) => <FigureColumn key={figure.label} {...figure} />)
      )}
    </SummaryBar>
  )
}

const styles = StyleSheet.create({
  column: { alignSelf: 'flex-start', flexGrow: 1, minWidth: '40%' },
})

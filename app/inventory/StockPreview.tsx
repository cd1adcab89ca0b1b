import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Column } from '@/components/ui/Layout'
import { SummaryBar } from '@/components/ui/SummaryBar'
import { Text } from '@/components/ui/Text'

interface PreviewFigure {
  label: string
  value: string
  /** Shown when it differs from `value`. */
  previousValue?: string
}

/** The live result of a stock form, short enough to stay pinned above the keyboard. */
export function StockPreview({ figures }: { figures: PreviewFigure[] }): ReactNode {
  return (
    <SummaryBar>
      {figures.map(({ label, value, previousValue = value }) => (
        <Column key={label} gap="none" style={styles.figure}>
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
      ))}
    </SummaryBar>
  )
}

const styles = StyleSheet.create({
  figure: { alignSelf: 'flex-start', flexGrow: 1, minWidth: '40%' },
})

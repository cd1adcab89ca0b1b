import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Row } from '@/components/ui/Layout'
import { Text } from '@/components/ui/Text'
import { TextButton } from '@/components/ui/TextButton'
import { SPACING } from '@/constants/theme'
import { useIsCompact } from '@/hooks/useContentInsets'

export interface ProgressText {
  figure: string
  suffix: string
}

interface SummaryFooterProps {
  /** Null reserves one line of space for `SetGoalButton`. */
  progress: ProgressText | null
  outlook: string
}

/** The last line of the summary card. */
export function SummaryFooter({ progress, outlook }: SummaryFooterProps): ReactNode {
  const isCompact = useIsCompact()
  return (
    <Row
      justify="space-between"
      align="flex-start"
      isWrapping
      style={[styles.footer, !progress && isCompact && styles.aboveButton]}
    >
      {progress ? (
        <Text variant="caption" color="onBrandSecondary">
          <Text variant="captionStrong" color="highlight">
            {progress.figure}
          </Text>
          {progress.suffix}
        </Text>
      ) : (
        <Text variant="label"> </Text>
      )}
      {!!outlook && (
        <Text variant="caption" color="onBrandSecondary">
          {outlook}
        </Text>
      )}
    </Row>
  )
}

/** Lies over the card as its sibling, because a screen reader cannot reach a nested button. */
export function SetGoalButton(): ReactNode {
  const navigation = useNavigation()
  return (
    <View style={styles.button}>
      <TextButton
        label="Set a goal"
        color="highlight"
        onPress={() => navigation.navigate('GoalForm')}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  footer: { marginTop: 2 },
  aboveButton: { flexDirection: 'column-reverse', rowGap: SPACING.sm },
  button: { position: 'absolute', left: SPACING.gutter, bottom: SPACING.gutter },
})

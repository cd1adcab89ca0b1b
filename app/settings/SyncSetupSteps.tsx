import type { ReactNode } from 'react'

import { Card } from '@/components/ui/Card'
import { Column, Row } from '@/components/ui/Layout'
import { SectionHeader } from '@/components/ui/SectionHeader'
import { Text } from '@/components/ui/Text'
import { RADIUS, SPACING } from '@/constants/theme'
import { useServices } from '@/hooks/useAppStore'
import { createThemedStyles } from '@/hooks/useTheme'

const ICLOUD_STEPS = [
  'On the first page of Settings, tap your name or sign in.',
  'Tap iCloud, then Drive, and turn it on.',
  'Check that Sward is on in the list of apps that use iCloud Drive.',
]

const DIRECTORY_STEPS = [
  'Tap “Choose sync folder”, then pick Google Drive or another cloud app from the menu.',
  'Make a folder just for Sward, and tap “Use this folder”.',
  'Choose the same folder on your other Android devices.',
]

export function SyncSetupSteps(): ReactNode {
  const styles = useStyles()
  const steps = useServices().syncStore.directoryPicker ? DIRECTORY_STEPS : ICLOUD_STEPS
  return (
    <>
      <SectionHeader variant="overline" title="How to turn it on" />
      <Card>
        {steps.map((step, stepIndex) => (
          <Row key={step} accessible align="flex-start">
            <Column align="center" justify="center" style={styles.number}>
              <Text variant="captionStrong" tone="fertilizer">
                {stepIndex + 1}
              </Text>
            </Column>
            <Text style={styles.text}>{step}</Text>
          </Row>
        ))}
      </Card>
    </>
  )
}

const useStyles = createThemedStyles(({ tones }) => ({
  number: {
    minWidth: 28,
    minHeight: 28,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: tones.fertilizer.tint,
  },
  text: { flex: 1, paddingTop: 3 },
}))

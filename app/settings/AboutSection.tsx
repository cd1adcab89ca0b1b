import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { Column, Row } from '@/components/ui/Layout'
import { SummaryCard } from '@/components/ui/SummaryCard'
import { Text } from '@/components/ui/Text'
import { LOGO_PATH, LOGO_SIZE } from '@/constants/logo'
import { SPACING } from '@/constants/theme'
import { useServices } from '@/hooks/useAppStore'
import { useTheme } from '@/hooks/useTheme'

export function AboutSection(): ReactNode {
  const { colors } = useTheme()
  const { appVersion } = useServices()
  return (
    <Column gap="gutter" style={styles.section}>
      <SummaryCard title="Privacy" accessory={<ShieldCheck size={20} color={colors.highlight} />}>
        <Text role="heading" variant="section" color="onBrand">
          Your records stay yours
        </Text>
        <Text color="onBrandSecondary">
          Sward collects nothing: no account, no analytics, no tracking. Your records are kept on
          this device and, with sync on, in your own cloud storage.
        </Text>
      </SummaryCard>
      <Row gap="sm" justify="center">
        <Svg aria-hidden width={16} height={16} viewBox={`0 0 ${LOGO_SIZE} ${LOGO_SIZE}`}>
          <Path d={LOGO_PATH} fill={colors.primary} />
        </Svg>
        <Text variant="caption" color="textSecondary">
          Sward {appVersion}
        </Text>
      </Row>
    </Column>
  )
}

const styles = StyleSheet.create({ section: { marginTop: SPACING.md } })

import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'

import { Row } from '@/components/ui/Layout'
import { StripedBackground } from '@/components/ui/StripedBackground'
import { Text } from '@/components/ui/Text'
import { BRAND_COLORS } from '@/constants/colors'
import { RADIUS, SPACING } from '@/constants/theme'
import { previewCap, previewNitrogen } from '@/domain/applicationPreview'
import { formatCapBalance } from '@/domain/capText'
import { useFormatter } from '@/hooks/useFormatter'

import { SeasonChange } from './NitrogenPreviewCard'
import { formatNitrogenRate, formatUsageRate } from './previewText'
import type { FormPartProps } from './useApplicationForm'
import { useIsNitrogenSource, useSeasonBaseline, useUsage } from './useLiveValues'

function CompactPreview(props: FormPartProps): ReactNode {
  const formatter = useFormatter()
  const baseline = useSeasonBaseline(props)
  const usage = useUsage(props.form)
  const isNitrogenSource = useIsNitrogenSource(props.form)
  const capPreview = previewCap(baseline, usage)
  const { nitrogenRate, productRate } = formatter.measures
  const formatRate = isNitrogenSource ? formatNitrogenRate : formatUsageRate

  return (
    <Row accessible justify="space-between" isWrapping style={styles.container}>
      <StripedBackground borderRadius={RADIUS.field} />
      <Text variant="caption" color="onBrandSecondary">
        <Text variant="control" color="onBrand" isTabular>
          {formatRate(usage, formatter)}
        </Text>
        {isNitrogenSource ? ` ${nitrogenRate.shortLabel}` : ` per ${productRate.shortLabel}`}
      </Text>
      {isNitrogenSource && (
        <SeasonChange baseline={baseline} preview={previewNitrogen(baseline, usage)} />
      )}
      {capPreview && (
        <Text variant="captionStrong" color="highlight">
          {`Cap: ${formatCapBalance(capPreview, formatter)}`}
        </Text>
      )}
    </Row>
  )
}

/** Repeats the live result above the keyboard, which covers the full card. */
export function PinnedPreview(props: FormPartProps): ReactNode {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible)
  return isKeyboardVisible && <CompactPreview {...props} />
}

const styles = StyleSheet.create({
  container: {
    borderRadius: RADIUS.field,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: BRAND_COLORS.gradient[1],
  },
})

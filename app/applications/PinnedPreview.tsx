import type { ReactNode } from 'react'
import { useKeyboardState } from 'react-native-keyboard-controller'

import { useIsNitrogenSource } from '@/components/applicationFields/useIsNitrogenSource'
import { SummaryBar } from '@/components/ui/SummaryBar'
import { Text } from '@/components/ui/Text'
import { previewCap, previewNitrogen } from '@/domain/applicationPreview'
import { formatCapBalance } from '@/domain/capText'
import { useFormatter } from '@/hooks/useFormatter'

import { SeasonChange } from './NitrogenPreviewCard'
import { formatNitrogenRate, formatUsageRate } from './previewText'
import type { FormPartProps } from './useApplicationForm'
import { useSeasonBaseline, useUsage } from './useLiveValues'

function CompactPreview(props: FormPartProps): ReactNode {
  const formatter = useFormatter()
  const baseline = useSeasonBaseline(props)
  const usage = useUsage(props.form)
  const isNitrogenSource = useIsNitrogenSource()
  const capPreview = previewCap(baseline, usage)
  const { nitrogenRate, productRate } = formatter.measures
  const formatRate = isNitrogenSource ? formatNitrogenRate : formatUsageRate

  return (
    <SummaryBar>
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
        <Text variant="captionStrong" color="onBrand">
          {`Cap: ${formatCapBalance(capPreview, formatter)}`}
        </Text>
      )}
    </SummaryBar>
  )
}

/** Repeats the live result above the keyboard, which covers the full card. */
export function PinnedPreview(props: FormPartProps): ReactNode {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible)
  return isKeyboardVisible && <CompactPreview {...props} />
}

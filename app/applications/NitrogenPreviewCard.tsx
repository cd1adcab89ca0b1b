import Info from 'lucide-react-native/icons/info'
import type { ReactNode } from 'react'

import { AlertRow } from '@/components/ui/AlertRow'
import { Row } from '@/components/ui/Layout'
import { ProgressBar } from '@/components/ui/ProgressBar'
import { SummaryCard, SummaryFigure } from '@/components/ui/SummaryCard'
import { Text } from '@/components/ui/Text'
import { BRAND_COLORS } from '@/constants/colors'
import {
  previewNitrogen,
  type NitrogenPreview,
  type SeasonBaseline,
} from '@/domain/applicationPreview'
import type { Usage } from '@/domain/applicationUsage'
import { isInRange } from '@/domain/dates'
import { HIGH_NITROGEN_RATE_LB_PER_1K } from '@/domain/nitrogen'
import { getSeasonLabel } from '@/domain/season'
import { useToday } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'
import { useTheme } from '@/hooks/useTheme'

import { formatNitrogenRate } from './previewText'

interface SeasonChangeProps {
  baseline: SeasonBaseline
  preview: NitrogenPreview | null
}

/** "Season 2.70 to 3.20", for a brand background. */
export function SeasonChange({ baseline, preview }: SeasonChangeProps): ReactNode {
  const formatter = useFormatter()
  const { season, totalLbPer1k } = baseline
  const label = isInRange(useToday(), season) ? 'Season' : `${getSeasonLabel(season)} season`
  return (
    <Text variant="caption" color="onBrandSecondary" isTabular>
      {`${label} ${formatter.formatNitrogen(totalLbPer1k)} ${preview ? 'to ' : 'so far'}`}
      {preview && (
        <Text variant="captionStrong" color="highlight">
          {formatter.formatNitrogen(preview.totalLbPer1k)}
        </Text>
      )}
    </Text>
  )
}

function NitrogenNotes({ preview }: { preview: NitrogenPreview }): ReactNode {
  const formatter = useFormatter()
  const { label } = formatter.measures.nitrogenRate
  return (
    <>
      {preview.isHighRate && (
        <AlertRow
          tone="other"
          icon={Info}
          title="A heavy feeding"
          message={`It’s above ${formatter.formatNitrogen(HIGH_NITROGEN_RATE_LB_PER_1K)} ${label} at once. Check that the label allows it.`}
        />
      )}
      {preview.progress.status === 'over' && preview.addedLbPer1k > 0 && (
        <AlertRow
          tone="other"
          icon={Info}
          title="Past your goal"
          message={`The season will be ${formatter.formatNitrogen(preview.progress.excessLbPer1k)} ${label} over. You can still save it.`}
        />
      )}
    </>
  )
}

export function NitrogenPreviewCard({
  baseline,
  usage,
}: {
  baseline: SeasonBaseline
  usage: Usage | null
}): ReactNode {
  const { colors } = useTheme()
  const formatter = useFormatter()
  const preview = previewNitrogen(baseline, usage)
  const { totalLbPer1k, goalLbPer1k } = baseline
  const rateText = formatNitrogenRate(usage, formatter)
  const addedText = preview && formatter.formatNitrogen(preview.addedLbPer1k)
  const addedFill = preview?.progress.status === 'over' ? BRAND_COLORS.overGoal : BRAND_COLORS.lime

  return (
    <>
      <SummaryCard title="This feeding">
        <SummaryFigure value={rateText} unit={formatter.measures.nitrogenRate.label} />
        {usage?.nLbPer1k === null && (
          <Text variant="caption" color="onBrandSecondary">
            Not counted until you add the density
          </Text>
        )}
        {addedText && addedText !== rateText && (
          <Text variant="caption" color="onBrandSecondary">
            {`On part of the lawn, so it adds ${addedText} to the season`}
          </Text>
        )}
        <ProgressBar
          segments={[
            { value: totalLbPer1k, fill: colors.onBrandSecondary },
            { value: preview ? preview.totalLbPer1k - totalLbPer1k : 0, fill: addedFill },
          ]}
          maxValue={goalLbPer1k ?? 0}
          trackColor={BRAND_COLORS.track}
        />
        <Row justify="space-between" isWrapping>
          <SeasonChange baseline={baseline} preview={preview} />
          <Text variant="caption" color="onBrandSecondary">
            {goalLbPer1k === null ? 'No goal set' : `Goal ${formatter.formatNitrogen(goalLbPer1k)}`}
          </Text>
        </Row>
      </SummaryCard>
      {preview && <NitrogenNotes preview={preview} />}
    </>
  )
}

import { memo, useState, type ReactNode } from 'react'

import { ApplicationRow } from '@/components/ApplicationRow'
import { RowGroup } from '@/components/ui/RowGroup'
import { SectionHeader } from '@/components/ui/SectionHeader'
import { formatMonthDay } from '@/domain/dateFormat'
import { joinDetails } from '@/domain/labels'
import { calculateAreaShare, type NitrogenContribution } from '@/domain/nitrogen'
import { useFormatter } from '@/hooks/useFormatter'

import { ContributionSheet } from './ContributionSheet'

const COLLAPSED_ROW_COUNT = 6

interface ContributionRowProps {
  contribution: NitrogenContribution
  onSelect(applicationId: string): void
}

/** Memoized so that opening the sheet does not render an expanded list again. */
const ContributionRow = memo(function ContributionRow({
  contribution: { application, addedLbPer1k },
  onSelect,
}: ContributionRowProps): ReactNode {
  const { formatAmount, formatMeasure, formatNitrogen, measures } = useFormatter()
  const { id, date, amount, unit, areaSqFt, nLbPer1k } = application
  const subtitleLines = [joinDetails(formatMonthDay(date), formatAmount(amount, unit))]
  if (nLbPer1k !== null && calculateAreaShare(application) < 1) {
    subtitleLines.push(`${formatNitrogen(nLbPer1k)} on ${formatMeasure(areaSqFt, 'area')}`)
  }
  return (
    <ApplicationRow
      application={application}
      subtitle={subtitleLines.join('\n')}
      value={`+${formatNitrogen(addedLbPer1k)}`}
      valueCaption={measures.nitrogenRate.shortLabel}
      accessibilityHint="Shows the arithmetic"
      onPress={() => onSelect(id)}
    />
  )
})

/** Lists `contributions` newest first; a long list starts collapsed. */
export function ContributionList({
  contributions,
}: {
  contributions: readonly NitrogenContribution[]
}): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false)
  const [selectedId, setSelectedId] = useState<string | null>(null)
  const selectedContribution = contributions.find(
    ({ application }) => application.id === selectedId,
  )
  const visibleContributions = contributions.slice(isExpanded ? 0 : -COLLAPSED_ROW_COUNT).reverse()
  const toggleAction = {
    label: isExpanded ? 'Show fewer' : `Show all ${contributions.length}`,
    onPress: () => setIsExpanded(!isExpanded),
  }

  return (
    <>
      <SectionHeader
        title="Feedings"
        action={contributions.length > COLLAPSED_ROW_COUNT ? toggleAction : undefined}
      />
      <RowGroup>
        {visibleContributions.map((contribution) => (
          <ContributionRow
            key={contribution.application.id}
            contribution={contribution}
            onSelect={setSelectedId}
          />
        ))}
      </RowGroup>
      {selectedContribution && (
        <ContributionSheet
          contribution={selectedContribution}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  )
}

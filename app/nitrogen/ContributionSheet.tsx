import { useNavigation } from '@react-navigation/native'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'

import { Button } from '@/components/ui/Button'
import { Grid } from '@/components/ui/Grid'
import { CategoryTile } from '@/components/ui/IconTile'
import { Column } from '@/components/ui/Layout'
import { Sheet } from '@/components/ui/Sheet'
import { SummaryCard, SummaryFigure } from '@/components/ui/SummaryCard'
import { Text } from '@/components/ui/Text'
import { RADIUS, SPACING } from '@/constants/theme'
import { formatFullDate } from '@/domain/dateFormat'
import { joinDetails } from '@/domain/labels'
import type { NitrogenContribution } from '@/domain/nitrogen'
import { listArithmeticSteps } from '@/domain/nitrogenArithmetic'
import { getApplicationName } from '@/domain/records'
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo'
import { useFormatter } from '@/hooks/useFormatter'
import { createThemedStyles } from '@/hooks/useTheme'

interface ContributionSheetProps {
  contribution: NitrogenContribution
  onClose(): void
}

/** Shows how one application's contribution is calculated, and offers to edit or delete it. */
export function ContributionSheet({ contribution, onClose }: ContributionSheetProps): ReactNode {
  const styles = useStyles()
  const navigation = useNavigation()
  const formatter = useFormatter()
  const deleteWithUndo = useDeleteWithUndo()
  const { application, addedLbPer1k, cumulativeLbPer1k } = contribution

  function editApplication(): void {
    onClose()
    navigation.navigate('ApplicationForm', { applicationId: application.id })
  }

  function deleteApplication(): void {
    onClose()
    void deleteWithUndo(application, 'Feeding deleted')
  }

  return (
    <Sheet
      title={getApplicationName(application)}
      subtitle={joinDetails(
        formatFullDate(application.date),
        application.cost !== null && formatter.formatMoney(application.cost),
      )}
      leading={<CategoryTile category={application.type} size={44} />}
      onClose={onClose}
    >
      <SummaryCard title="Added to your lawn">
        <SummaryFigure
          value={formatter.formatNitrogen(addedLbPer1k)}
          unit={formatter.measures.nitrogenRate.label}
        />
        <Text variant="caption" color="onBrandSecondary">
          It took the season to{' '}
          <Text variant="captionStrong" color="highlight">
            {formatter.formatNitrogen(cumulativeLbPer1k)}
          </Text>
        </Text>
      </SummaryCard>
      <Column style={styles.steps}>
        {listArithmeticSteps(contribution, formatter).map(({ label, expression, result }) => (
          <Column key={label} accessible gap="none">
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
            <Text>
              {expression} =&nbsp;<Text variant="rowTitle">{result}</Text>
            </Text>
          </Column>
        ))}
      </Column>
      {!!application.note && (
        <Text color="textSecondary" numberOfLines={4}>
          {application.note}
        </Text>
      )}
      <Grid minColumnWidth={120}>
        <Button
          variant="danger"
          icon={Trash}
          label="Delete"
          accessibilityLabel="Delete feeding"
          onPress={deleteApplication}
        />
        <Button
          variant="secondary"
          icon={Pencil}
          label="Edit"
          accessibilityLabel="Edit feeding"
          onPress={editApplication}
        />
      </Grid>
    </Sheet>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  steps: {
    padding: SPACING.lg,
    borderRadius: RADIUS.button,
    backgroundColor: colors.background,
  },
}))

import { useNavigation } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { ApplicationRow } from '@/components/ApplicationRow'
import { EmptyState } from '@/components/ui/EmptyState'
import { Column } from '@/components/ui/Layout'
import { RowGroupItem } from '@/components/ui/RowGroup'
import { useListContentStyle } from '@/components/ui/Screen'
import { SectionHeader } from '@/components/ui/SectionHeader'
import { Text } from '@/components/ui/Text'
import { CATEGORY_ICONS } from '@/constants/categoryIcons'
import { SPACING } from '@/constants/theme'
import { calculateCapAmount, type ProductCapUsage } from '@/domain/caps'
import { formatCapNumber, getCapMeasure } from '@/domain/capText'
import { formatDate } from '@/domain/dateFormat'
import { formatEntryCount } from '@/domain/labels'
import type { Application, ProductCap } from '@/domain/records'
import { compareByDate } from '@/domain/sorting'
import { useToday } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'

import { CapUsageSummary } from './CapUsageSummary'

function CapEntryRow({
  cap,
  application,
}: {
  cap: ProductCap
  application: Application
}): ReactNode {
  const navigation = useNavigation()
  const formatter = useFormatter()
  const today = useToday()
  const { id, date, amount, unit, areaSqFt } = application
  return (
    <ApplicationRow
      application={application}
      leading={undefined}
      title={formatDate(date, today)}
      subtitle={`${formatter.formatAmount(amount, unit)} on ${formatter.formatMeasure(areaSqFt, 'area')}`}
      value={`+${formatCapNumber(calculateCapAmount(cap, application), cap, formatter)}`}
      valueCaption={getCapMeasure(cap, formatter).label}
      onPress={() => navigation.navigate('ApplicationForm', { applicationId: id })}
    />
  )
}

/** The cap's summary, then the applications that count toward it, newest first. */
export function CapEntryList({ usage }: { usage: ProductCapUsage }): ReactNode {
  const navigation = useNavigation()
  const contentStyle = useListContentStyle()
  const { cap, product } = usage
  const applications = [...usage.applications].sort((left, right) => compareByDate(right, left))
  const hasApplications = applications.length > 0

  function openApplicationForm(): void {
    const type = product.kind === 'other' ? 'herbicide' : product.kind
    navigation.navigate('ApplicationForm', { prefill: { type, productId: product.id } })
  }

  return (
    <FlashList
      data={applications}
      keyExtractor={({ id }) => id}
      contentContainerStyle={contentStyle}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === applications.length - 1}>
          <CapEntryRow cap={cap} application={item} />
        </RowGroupItem>
      )}
      ListHeaderComponent={
        <Column style={styles.header}>
          <CapUsageSummary usage={usage} />
          {hasApplications && (
            <SectionHeader title="This season" detail={formatEntryCount(applications.length)} />
          )}
        </Column>
      }
      ListEmptyComponent={
        <EmptyState
          icon={CATEGORY_ICONS[product.kind]}
          tone={product.kind}
          title="Not used this season"
          message="Each time you log this product on this lawn, it counts toward the cap here."
          action={{ label: 'Log this product', onPress: openApplicationForm }}
        />
      }
      ListFooterComponent={
        hasApplications && cap.basis === 'per1k' ? (
          <Text variant="caption" color="textSecondary" style={styles.footer}>
            A spot treatment counts at its full rate, because a label’s limit holds for every spot
            you treat.
          </Text>
        ) : null
      }
    />
  )
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  footer: { paddingTop: SPACING.md, paddingHorizontal: SPACING.xs },
})

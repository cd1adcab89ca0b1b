import type { ReactNode } from 'react'

import { calculateRatePer1k } from '@/domain/calculator'
import { formatDate } from '@/domain/dateFormat'
import type { Formatter } from '@/domain/formatter'
import { joinDetails } from '@/domain/labels'
import { getApplicationName, type Application } from '@/domain/records'
import { useToday } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'

import type { BadgeProps } from './ui/Badge'
import { CategoryTile } from './ui/IconTile'
import { ListRow, type ListRowProps } from './ui/ListRow'

function getRateProps(
  application: Application,
  formatter: Formatter,
): Pick<ListRowProps, 'value' | 'valueCaption'> {
  const { type, nLbPer1k, amount, areaSqFt, unit } = application
  const { nitrogenRate, productRate } = formatter.measures
  if (type === 'fertilizer' && nLbPer1k) {
    return { value: formatter.formatNitrogen(nLbPer1k), valueCaption: nitrogenRate.shortLabel }
  }
  return {
    value: formatter.formatProductRate(calculateRatePer1k(amount, areaSqFt), unit),
    valueCaption: `per ${productRate.shortLabel}`,
  }
}

function getBadge({ exceedsCap, nLbPer1k }: Application): BadgeProps | undefined {
  if (exceedsCap) return { label: 'Over cap', tone: 'danger' }
  return nLbPer1k === null ? { label: 'Not counted', tone: 'warning' } : undefined
}

/** Any `ListRow` prop overrides the one derived from `application`. */
export function ApplicationRow({
  application,
  ...rowProps
}: { application: Application } & Partial<ListRowProps>): ReactNode {
  const formatter = useFormatter()
  const today = useToday()
  const { date, amount, unit, areaSqFt, propertyAreaSqFt } = application
  return (
    <ListRow
      title={getApplicationName(application)}
      subtitle={joinDetails(
        formatDate(date, today),
        formatter.formatAmount(amount, unit),
        areaSqFt < propertyAreaSqFt && formatter.formatMeasure(areaSqFt, 'area'),
      )}
      badge={getBadge(application)}
      leading={<CategoryTile category={application.type} />}
      {...getRateProps(application, formatter)}
      {...rowProps}
    />
  )
}

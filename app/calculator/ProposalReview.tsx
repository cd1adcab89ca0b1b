import type { ReactNode } from 'react'

import { CategoryTile } from '@/components/ui/IconTile'
import { ListRow } from '@/components/ui/ListRow'
import { RowGroup } from '@/components/ui/RowGroup'
import { SectionHeader } from '@/components/ui/SectionHeader'
import { calculateProductAmount } from '@/domain/calculator'
import { calculateSupply } from '@/domain/calculatorResult'
import { formatRelativeDate, formatWeekdayDate } from '@/domain/dateFormat'
import { joinDetails } from '@/domain/labels'
import type { PlannerValues } from '@/domain/seasonPlannerInput'
import { useDatabase, useToday } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'
import { useSelectedProperty } from '@/hooks/useSelectedProperty'

import { SupplyRow } from './SupplyRow'

export function ProposalReview({ proposal }: { proposal: PlannerValues }): ReactNode {
  const database = useDatabase()
  const formatter = useFormatter()
  const today = useToday()
  const { areaSqFt } = useSelectedProperty()
  const { product, nLbPer1k, dates } = proposal

  const amount = calculateProductAmount({
    ...product,
    quantityMode: 'targetN',
    quantity: nLbPer1k,
    areaSqFt,
  })
  const supply =
    amount === null
      ? null
      : calculateSupply(database, product, {
          amount: amount * dates.length,
          areaSqFt: areaSqFt * dates.length,
        })
  const cost = supply?.cost ?? null

  return (
    <>
      <SectionHeader
        title="Proposed feedings"
        detail={cost === null ? undefined : `${formatter.formatMoney(cost)} in all`}
      />
      <RowGroup>
        {dates.map((date) => (
          <ListRow
            key={date}
            title={formatWeekdayDate(date, today)}
            subtitle={joinDetails(
              amount !== null && formatter.formatAmount(amount, product.unit),
              formatRelativeDate(date, today),
            )}
            value={`+${formatter.formatNitrogen(nLbPer1k)}`}
            valueCaption={formatter.measures.nitrogenRate.shortLabel}
            leading={<CategoryTile category="fertilizer" />}
          />
        ))}
        {supply && <SupplyRow supply={supply} />}
      </RowGroup>
    </>
  )
}

import { useNavigation } from '@react-navigation/native'
import Droplet from 'lucide-react-native/icons/droplet'
import type { ReactNode } from 'react'

import { AlertRow } from '@/components/ui/AlertRow'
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
  const navigation = useNavigation()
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
      {amount === null && (
        <AlertRow
          tone="warning"
          icon={Droplet}
          title="Amounts need the density"
          message="You can save the plans now, or tap to add it."
          onPress={() => navigation.navigate('ProductForm', { productId: product.id })}
        />
      )}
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

import { useNavigation } from '@react-navigation/native'
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check'
import Fence from 'lucide-react-native/icons/fence'
import PackagePlus from 'lucide-react-native/icons/package-plus'
import type { ReactNode } from 'react'

import { ApplicationRow } from '@/components/ApplicationRow'
import { IconTile } from '@/components/ui/IconTile'
import { ListRow } from '@/components/ui/ListRow'
import { formatDate } from '@/domain/dateFormat'
import type { IsoDate } from '@/domain/dates'
import type { StockMovement } from '@/domain/inventory'
import { joinDetails } from '@/domain/labels'
import { findRecord } from '@/domain/queries'
import { getOpeningStockId } from '@/domain/recordIds'
import type { Application, Restock, StockAdjustment } from '@/domain/records'
import { formatStockChange } from '@/domain/stockChange'
import type { Unit } from '@/domain/units'
import { useAppState, useToday } from '@/hooks/useAppStore'
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo'
import { useFormatter } from '@/hooks/useFormatter'
import { useRequestConfirmation } from '@/hooks/useOverlay'

function RestockRow({ restock }: { restock: Restock }): ReactNode {
  const navigation = useNavigation()
  const formatter = useFormatter()
  const { id, productId, date, quantity, unit, totalCost } = restock
  return (
    <ListRow
      title={id === getOpeningStockId(productId) ? 'Opening stock' : 'Restocked'}
      subtitle={joinDetails(
        formatDate(date, useToday()),
        totalCost !== null && formatter.formatUnitCost(totalCost / quantity, unit),
      )}
      leading={<IconTile icon={PackagePlus} tone="other" />}
      value={formatStockChange(quantity, unit, formatter)}
      valueTone="fertilizer"
      valueCaption={totalCost === null ? 'No price' : formatter.formatMoney(totalCost)}
      onPress={() => navigation.navigate('RestockForm', { productId, restockId: id })}
    />
  )
}

function RecountRow({ recount }: { recount: StockAdjustment }): ReactNode {
  const formatter = useFormatter()
  const requestConfirmation = useRequestConfirmation()
  const deleteWithUndo = useDeleteWithUndo()
  const change = formatStockChange(recount.quantity, recount.unit, formatter)

  async function confirmAndDelete(): Promise<void> {
    const choice = await requestConfirmation({
      title: 'Delete this recount?',
      message: `It changed your stock by ${change}. Deleting it takes that back.`,
      confirmLabel: 'Delete recount',
      cancelLabel: 'Keep recount',
      isDestructive: true,
    })
    if (choice === 'confirmed') await deleteWithUndo(recount, 'Recount deleted')
  }

  return (
    <ListRow
      title="Recounted"
      subtitle={formatDate(recount.date, useToday())}
      leading={<IconTile icon={ClipboardCheck} tone="other" />}
      value={change}
      onPress={confirmAndDelete}
    />
  )
}

interface DeletedUsageRowProps {
  date: IsoDate
  /** Negative. */
  quantity: number
  unit: Unit
}

/** The entry is gone with its property, so the row opens nothing. */
function DeletedUsageRow({ date, quantity, unit }: DeletedUsageRowProps): ReactNode {
  return (
    <ListRow
      title="A deleted lawn"
      subtitle={formatDate(date, useToday())}
      leading={<IconTile icon={Fence} tone="other" />}
      value={useFormatter().formatAmount(quantity, unit)}
    />
  )
}

function UsageRow({ application }: { application: Application }): ReactNode {
  const navigation = useNavigation()
  const formatter = useFormatter()
  const today = useToday()
  const { id, propertyId, date, amount, unit, cost, areaSqFt } = application
  const propertyName = useAppState(
    ({ database }) => findRecord(database, 'property', propertyId)?.name,
  )
  if (propertyName === undefined)
    return <DeletedUsageRow date={date} quantity={-amount} unit={unit} />
  return (
    <ApplicationRow
      application={application}
      title={propertyName}
      subtitle={joinDetails(formatDate(date, today), formatter.formatMeasure(areaSqFt, 'area'))}
      value={formatter.formatAmount(-amount, unit)}
      valueCaption={cost === null ? 'No price' : formatter.formatMoney(cost)}
      onPress={() => navigation.navigate('ApplicationForm', { applicationId: id })}
    />
  )
}

export function StockMovementRow({ movement }: { movement: StockMovement }): ReactNode {
  if (movement.recordType === 'restock') return <RestockRow restock={movement} />
  if (movement.recordType === 'application') return <UsageRow application={movement} />
  if (movement.applicationId === null) return <RecountRow recount={movement} />
  return <DeletedUsageRow date={movement.date} quantity={movement.quantity} unit={movement.unit} />
}

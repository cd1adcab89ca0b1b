import Droplet from 'lucide-react-native/icons/droplet'
import Droplets from 'lucide-react-native/icons/droplets'
import type { ReactNode } from 'react'

import { IconTile } from '@/components/ui/IconTile'
import { ListRow, type ListRowProps } from '@/components/ui/ListRow'
import { RowGroup } from '@/components/ui/RowGroup'
import type { TankLoad } from '@/domain/calculator'
import { formatCount, joinDetails } from '@/domain/labels'
import { formatSmallAmount } from '@/domain/smallAmount'
import type { Unit } from '@/domain/units'
import { useFormatter } from '@/hooks/useFormatter'

import { SupplyRow } from './SupplyRow'
import { useLiveResult, type CalculatorForm } from './useCalculatorForm'

interface TankRowProps extends Pick<ListRowProps, 'title' | 'valueCaption' | 'leading'> {
  load: TankLoad
  unit: Unit
}

function TankRow({ load, unit, ...rowProps }: TankRowProps): ReactNode {
  const formatter = useFormatter()
  const waterText = formatter.formatMeasure(load.waterGal, 'water')
  const areaText = formatter.formatMeasure(load.areaSqFt, 'area')
  const smallAmountText = formatSmallAmount(load.productAmount, unit, formatter)
  return (
    <ListRow
      {...rowProps}
      subtitle={[joinDetails(waterText, areaText), smallAmountText].filter(Boolean).join('\n')}
      value={formatter.formatAmount(load.productAmount, unit)}
    />
  )
}

/** The tank loads and what to buy, as far as the form determines them. */
export function ResultDetails({ form }: { form: CalculatorForm }): ReactNode {
  const { input, result } = useLiveResult(form)
  if (!result?.tankLoads && !result?.supply) return null
  const { tankLoads, supply } = result

  return (
    <RowGroup>
      {tankLoads && tankLoads.fullTankCount > 0 && (
        <TankRow
          title={formatCount(tankLoads.fullTankCount, 'full tank')}
          valueCaption="per tank"
          leading={<IconTile icon={Droplets} tone="mow" />}
          load={tankLoads.fullTank}
          unit={input.unit}
        />
      )}
      {tankLoads?.partialTank && (
        <TankRow
          title={tankLoads.fullTankCount > 0 ? 'Last, partial tank' : 'One partial tank'}
          leading={<IconTile icon={Droplet} tone="mow" />}
          load={tankLoads.partialTank}
          unit={input.unit}
        />
      )}
      {supply && <SupplyRow supply={supply} />}
    </RowGroup>
  )
}

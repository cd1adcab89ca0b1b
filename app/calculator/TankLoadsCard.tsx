import Droplet from 'lucide-react-native/icons/droplet'
import Droplets from 'lucide-react-native/icons/droplets'
import type { ReactNode } from 'react'

import { IconTile } from '@/components/ui/IconTile'
import { ListRow, type ListRowProps } from '@/components/ui/ListRow'
import { RowGroup } from '@/components/ui/RowGroup'
import type { TankLoad } from '@/domain/calculator'
import { formatCount } from '@/domain/labels'
import { formatSmallAmount } from '@/domain/smallAmount'
import type { Unit } from '@/domain/units'
import { useFormatter } from '@/hooks/useFormatter'

import type { CalculatorForm } from './useCalculatorForm'
import { useLiveResult } from './useLiveResult'

interface TankRowProps extends Pick<ListRowProps, 'title' | 'leading'> {
  load: TankLoad
  unit: Unit
  isRepeated?: boolean
}

function TankRow({ load, unit, isRepeated, ...rowProps }: TankRowProps): ReactNode {
  const formatter = useFormatter()
  const waterText = formatter.formatMeasure(load.waterGal, 'water')
  const areaText = formatter.formatMeasure(load.areaSqFt, 'area')
  const amountText = formatter.formatAmount(load.productAmount, unit)
  return (
    <ListRow
      {...rowProps}
      subtitle={`${waterText} of water\nfor ${areaText}`}
      value={isRepeated ? `${amountText} each` : amountText}
      valueCaption={formatSmallAmount(load.productAmount, unit, formatter) ?? undefined}
    />
  )
}

export function TankLoadsCard({ form }: { form: CalculatorForm }): ReactNode {
  const { input, result } = useLiveResult(form)
  const tankLoads = result?.tankLoads
  if (!tankLoads) return null

  return (
    <RowGroup>
      {tankLoads.fullTankCount > 0 && (
        <TankRow
          title={formatCount(tankLoads.fullTankCount, 'full tank')}
          isRepeated={tankLoads.fullTankCount > 1}
          leading={<IconTile icon={Droplets} tone="mow" />}
          load={tankLoads.fullTank}
          unit={input.unit}
        />
      )}
      {tankLoads.partialTank && (
        <TankRow
          title={tankLoads.fullTankCount > 0 ? 'Last tank' : 'Partial tank'}
          leading={<IconTile icon={Droplet} tone="mow" />}
          load={tankLoads.partialTank}
          unit={input.unit}
        />
      )}
    </RowGroup>
  )
}

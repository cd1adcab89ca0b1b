import type { ReactNode } from 'react'
import type { FieldValues } from 'react-hook-form'

import type { FieldProps } from './fieldProps'
import { SwitchField } from './SwitchField'
import { RowGroup } from '../ui/RowGroup'

export function MixedWithWaterField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactNode {
  return (
    <RowGroup>
      <SwitchField {...props} title="Mixed with water" subtitle="A dry product that you spray" />
    </RowGroup>
  )
}

import type { ReactNode } from 'react'
import { useController, type FieldValues } from 'react-hook-form'

import type { AreaInput } from '@/domain/fieldSchemas'
import { AREA_MEASURES, AREA_UNITS } from '@/domain/measures'

import { NumberInput } from './DecimalField'
import type { FieldProps } from './fieldProps'
import { UnitButton } from './UnitButton'

const UNIT_OPTIONS = AREA_UNITS.map((unit) => ({ value: unit, label: AREA_MEASURES[unit].label }))

/** Edits an `AreaInput`. A new unit converts a stored area and relabels a typed one. */
export function AreaField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output> & { label: string; hint?: string }): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name })
  const area: AreaInput = value
  return (
    <NumberInput
      ref={ref}
      label={label}
      hint={hint}
      value={area.value}
      measure={AREA_MEASURES[area.unit]}
      error={fieldState.error?.message}
      onChangeText={(text) => onChange({ ...area, value: text })}
      onBlur={onBlur}
      suffix={
        <UnitButton
          title="Area unit"
          options={UNIT_OPTIONS}
          value={area.unit}
          onChange={(unit) => onChange({ ...area, unit })}
        />
      }
    />
  )
}

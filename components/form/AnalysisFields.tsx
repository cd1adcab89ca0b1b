import type { ReactNode } from 'react'
import type { FieldPath, FieldValues } from 'react-hook-form'

import type { AnalysisInput } from '@/domain/analysisInput'
import { useFormatter } from '@/hooks/useFormatter'

import { DecimalField } from './DecimalField'
import type { FieldProps } from './fieldProps'
import { Grid } from '../ui/Grid'

interface AnalysisProps {
  hasDensity: boolean
  hasSlowRelease?: boolean
}

/** Edits an `AnalysisInput`. */
export function AnalysisFields<Values extends FieldValues, Output>({
  control,
  name,
  hasDensity,
  hasSlowRelease = true,
}: FieldProps<Values, Output> & AnalysisProps): ReactNode {
  const { measures } = useFormatter()
  function getFieldProps(key: keyof AnalysisInput): FieldProps<Values, Output> {
    return { control, name: `${name}.${key}` as FieldPath<Values> }
  }

  return (
    <>
      <Grid minColumnWidth={72}>
        <DecimalField
          {...getFieldProps('nPct')}
          label="N"
          accessibilityLabel="Nitrogen"
          suffix="%"
          placeholder="0"
        />
        <DecimalField
          {...getFieldProps('pPct')}
          label="P"
          accessibilityLabel="Phosphate"
          suffix="%"
          placeholder="0"
        />
        <DecimalField
          {...getFieldProps('kPct')}
          label="K"
          accessibilityLabel="Potash"
          suffix="%"
          placeholder="0"
        />
      </Grid>
      {hasSlowRelease && (
        <DecimalField
          {...getFieldProps('slowReleasePct')}
          label="Slow-release share"
          suffix="% of the N"
          placeholder="Optional"
        />
      )}
      {hasDensity && (
        <DecimalField
          {...getFieldProps('densityLbPerGal')}
          label="Density"
          measure={measures.density}
          placeholder="Optional"
          hint="On the label or safety data sheet. A liquid’s nitrogen can’t be counted without it."
        />
      )}
    </>
  )
}

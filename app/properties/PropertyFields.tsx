import type { ReactNode } from 'react'

import { AreaField } from '@/components/form/AreaField'
import { SelectField } from '@/components/form/SelectField'
import { TextField } from '@/components/form/TextField'
import { Card } from '@/components/ui/Card'
import { GRASS_TYPES } from '@/constants/grassTypes'
import { MONTH_OPTIONS } from '@/domain/dateFormat'

import type { PropertyForm } from './usePropertyForm'

const GRASS_OPTIONS = [
  { value: null, label: 'Mixed or not sure' },
  ...GRASS_TYPES.map(({ name }) => ({ value: name, label: name })),
]

export function PropertyFields({ control }: Pick<PropertyForm, 'control'>): ReactNode {
  return (
    <Card>
      <TextField
        control={control}
        name="name"
        label="Lawn name"
        placeholder="Front, back, a client’s name"
        autoCapitalize="words"
      />
      <AreaField control={control} name="areaSqFt" label="Lawn area" />
      <SelectField
        control={control}
        name="grassType"
        label="Grass type (optional)"
        options={GRASS_OPTIONS}
      />
      <SelectField
        control={control}
        name="seasonStartMonth"
        label="Season starts in"
        options={MONTH_OPTIONS}
      />
    </Card>
  )
}

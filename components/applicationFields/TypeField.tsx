import type { ReactNode } from 'react'

import { KIND_LABELS } from '@/domain/labels'
import { APPLICATION_TYPES } from '@/domain/records'

import { useApplicationFields } from './useApplicationFields'
import { SegmentedField } from '../form/SegmentedField'

const TYPE_OPTIONS = APPLICATION_TYPES.map((value) => ({ value, label: KIND_LABELS[value] }))

export function TypeField(): ReactNode {
  const { control } = useApplicationFields()
  return (
    <SegmentedField
      control={control}
      name="type"
      accessibilityLabel="Type"
      options={TYPE_OPTIONS}
    />
  )
}

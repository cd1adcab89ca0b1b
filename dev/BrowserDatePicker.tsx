import type { ReactNode } from 'react'

import { FONTS } from '@/constants/fonts'
import { RADIUS, SPACING } from '@/constants/theme'
import type { InlineDatePickerProps } from '@/services/datePicker'

export function BrowserDatePicker({
  value,
  colorScheme,
  accentColor,
  onChange,
}: InlineDatePickerProps): ReactNode {
  return (
    <input
      type="date"
      aria-label="Date picker"
      defaultValue={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        colorScheme,
        padding: SPACING.lg,
        border: `2px solid ${accentColor}`,
        borderRadius: RADIUS.field,
        font: `18px ${FONTS.semiBold}`,
      }}
    />
  )
}

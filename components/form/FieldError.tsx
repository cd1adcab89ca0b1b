import type { ComponentProps, ReactNode } from 'react'

import { Text } from '../ui/Text'

/** A validation message that a screen reader announces when it appears. */
export function FieldError(props: ComponentProps<typeof Text>): ReactNode {
  return (
    <Text
      role="alert"
      accessibilityLiveRegion="polite"
      variant="caption"
      color="danger"
      {...props}
    />
  )
}

import type { ReactNode } from 'react'

export function CapAlertsSection(): ReactNode {
  return null
}

import type { ReactNode } from 'react'

export function UpcomingPlansSection(): ReactNode {
  return null
}

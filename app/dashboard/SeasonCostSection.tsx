import type { ReactNode } from 'react'

export function SeasonCostSection(): ReactNode {
  return null
}

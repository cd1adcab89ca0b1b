import type { ReactNode } from 'react'

export function CalendarProvider({ children }: { children: ReactNode }): ReactNode {
  return children
}

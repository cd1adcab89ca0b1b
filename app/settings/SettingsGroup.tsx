import type { ReactNode } from 'react'

import { RowGroup } from '@/components/ui/RowGroup'
import { SectionHeader } from '@/components/ui/SectionHeader'

export function SettingsGroup({
  title,
  children,
}: {
  title: string
  children: ReactNode
}): ReactNode {
  return (
    <>
      <SectionHeader variant="overline" title={title} />
      <RowGroup>{children}</RowGroup>
    </>
  )
}

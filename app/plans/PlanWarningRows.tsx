import PackageOpen from 'lucide-react-native/icons/package-open'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'

import { AlertRow } from '@/components/ui/AlertRow'
import { formatPlanWarning, type PlanWarning } from '@/domain/planWarnings'
import { useFormatter } from '@/hooks/useFormatter'

export function PlanWarningRows({ warnings = [] }: { warnings?: PlanWarning[] }): ReactNode {
  const formatter = useFormatter()
  return warnings.map((warning) => (
    <AlertRow
      key={warning.kind}
      tone={warning.kind === 'cap' ? 'danger' : 'warning'}
      icon={warning.kind === 'cap' ? TriangleAlert : PackageOpen}
      {...formatPlanWarning(warning, formatter)}
    />
  ))
}

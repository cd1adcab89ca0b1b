import { useNavigation } from '@react-navigation/native'
import Gauge from 'lucide-react-native/icons/gauge'
import OctagonAlert from 'lucide-react-native/icons/octagon-alert'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'

import { AlertRow } from '@/components/ui/AlertRow'
import { IconTile } from '@/components/ui/IconTile'
import { ListRow } from '@/components/ui/ListRow'
import { RowGroup } from '@/components/ui/RowGroup'
import { SectionHeader } from '@/components/ui/SectionHeader'
import type { ProductCapUsage } from '@/domain/caps'
import { formatCapPercent, formatSeasonBalance } from '@/domain/capText'
import { useFormatter } from '@/hooks/useFormatter'

import { useCapUsages } from '../limits/useCapUsages'

function CapAlertRow({ usage }: { usage: ProductCapUsage }): ReactNode {
  const navigation = useNavigation()
  const formatter = useFormatter()
  const isExceeded = usage.status === 'exceeded'
  const statusText = isExceeded ? 'over' : `at ${formatCapPercent(usage, formatter)} of`
  return (
    <AlertRow
      tone={isExceeded ? 'danger' : 'warning'}
      icon={isExceeded ? OctagonAlert : TriangleAlert}
      title={`${usage.product.name} is ${statusText} its cap`}
      message={formatSeasonBalance(usage, formatter)}
      onPress={() => navigation.navigate('CapDetail', { capId: usage.cap.id })}
    />
  )
}

function WithinCapsRow({ highestUsage }: { highestUsage: ProductCapUsage }): ReactNode {
  const navigation = useNavigation()
  const formatter = useFormatter()
  return (
    <ListRow
      title="Within your caps"
      subtitle={
        highestUsage.usedAmount > 0
          ? `Closest: ${highestUsage.product.name}, at ${formatCapPercent(highestUsage, formatter)}`
          : 'No capped product used this season'
      }
      leading={<IconTile icon={ShieldCheck} tone="fertilizer" />}
      hasChevron
      onPress={() => navigation.navigate('Limits')}
    />
  )
}

function NoCapsRow(): ReactNode {
  const navigation = useNavigation()
  return (
    <ListRow
      title="Cap a product"
      subtitle="Stay under its label’s yearly limit"
      leading={<IconTile icon={Gauge} tone="other" />}
      hasChevron
      onPress={() => navigation.navigate('CapForm')}
    />
  )
}

export function CapAlertsSection(): ReactNode {
  const navigation = useNavigation()
  const usages = useCapUsages()
  const [highestUsage] = usages
  const alertUsages = usages.filter(({ status }) => status !== 'ok')

  return (
    <>
      <SectionHeader
        title="Limits"
        action={{ label: 'Manage', onPress: () => navigation.navigate('Limits') }}
      />
      {alertUsages.map((usage) => (
        <CapAlertRow key={usage.cap.id} usage={usage} />
      ))}
      {alertUsages.length === 0 && (
        <RowGroup>
          {highestUsage ? <WithinCapsRow highestUsage={highestUsage} /> : <NoCapsRow />}
        </RowGroup>
      )}
    </>
  )
}

import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'

import { Row } from '@/components/ui/Layout'
import { Text } from '@/components/ui/Text'
import { calculateApplicationCost } from '@/domain/applicationDraft'
import { previewStock } from '@/domain/applicationPreview'
import { joinDetails } from '@/domain/labels'
import { findRecord } from '@/domain/queries'
import { useDatabase } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'

import { formatUsageRate } from './previewText'
import type { FormPartProps } from './useApplicationForm'
import { useUsage } from './useLiveValues'

/** The figures that follow from the quantity: amount, product rate, cost and remaining stock. */
export function QuantitySummary({ form, target: { id, original } }: FormPartProps): ReactNode {
  const database = useDatabase()
  const formatter = useFormatter()
  const quantityMode = useWatch({ control: form.control, name: 'quantityMode' })
  const usage = useUsage(form)
  if (!usage) {
    return (
      <Text variant="caption" color="textSecondary">
        Enter one, and Sward works out the rest.
      </Text>
    )
  }

  const product = findRecord(database, 'product', usage.productId)
  const cost = calculateApplicationCost(database, usage, original)
  const onHand = product ? previewStock(database, product, { usage, applicationId: id }) : 0
  const stockText = product && formatter.formatAmount(Math.abs(onHand), product.unit)
  return (
    <Row justify="space-between" isWrapping>
      <Text variant="caption" color="textSecondary">
        {joinDetails(
          quantityMode !== 'amount' && `Uses ${formatter.formatAmount(usage.amount, usage.unit)}`,
          quantityMode !== 'productRate' &&
            `${formatUsageRate(usage, formatter)} / ${formatter.measures.productRate.label}`,
        )}
      </Text>
      <Text variant="caption" color={onHand < 0 ? 'warning' : 'textSecondary'}>
        {joinDetails(
          cost !== null && `Costs ${formatter.formatMoney(cost)}`,
          stockText && (onHand < 0 ? `${stockText} more than you have` : `leaves ${stockText}`),
        )}
      </Text>
    </Row>
  )
}

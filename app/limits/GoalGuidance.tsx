import { useNavigation } from '@react-navigation/native'
import BookOpen from 'lucide-react-native/icons/book-open'
import type { ReactNode } from 'react'

import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { IconTile } from '@/components/ui/IconTile'
import { Column, Row } from '@/components/ui/Layout'
import { Text } from '@/components/ui/Text'
import { GRASS_TYPES, type GrassType } from '@/constants/grassTypes'
import { useFormatter } from '@/hooks/useFormatter'
import { useSelectedProperty } from '@/hooks/useSelectedProperty'

function PublishedRange({ grassType }: { grassType: GrassType }): ReactNode {
  const formatter = useFormatter()
  const { scale, label } = formatter.measures.nitrogenRate
  const rangeText = [grassType.minLbPer1k, grassType.maxLbPer1k]
    .map((bound) => formatter.formatDecimal(bound * scale, 1))
    .join('–')
  return (
    <Column accessible gap="none">
      <Row align="baseline" gap="sm" isWrapping>
        <Text variant="figureMedium">{rangeText}</Text>
        <Text color="textSecondary">{label} a year</Text>
      </Row>
      <Text variant="caption" color="textSecondary">
        Source: {grassType.source}
      </Text>
    </Column>
  )
}

/** The published range for the property's grass. It never fills the goal field. */
export function GoalGuidance(): ReactNode {
  const navigation = useNavigation()
  const property = useSelectedProperty()
  const grassType = GRASS_TYPES.find(({ name }) => name === property.grassType)

  return (
    <Card>
      <Row>
        <IconTile icon={BookOpen} tone="fertilizer" />
        <Column gap="none" isFlexible>
          <Text role="heading" variant="rowTitle">
            {grassType ? grassType.name : 'How much does your grass need?'}
          </Text>
          <Text variant="caption" color="textSecondary">
            {grassType ? 'Published range' : 'Choose its type to see a published range.'}
          </Text>
        </Column>
      </Row>
      {grassType ? (
        <PublishedRange grassType={grassType} />
      ) : (
        <Button
          label="Choose grass type"
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('PropertyForm', { propertyId: property.id })}
        />
      )}
      <Text variant="caption" color="textSecondary">
        Advice varies by region, and some places limit nitrogen by law. Check local guidance.
      </Text>
    </Card>
  )
}

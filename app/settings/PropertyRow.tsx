import { useNavigation } from '@react-navigation/native'
import Fence from 'lucide-react-native/icons/fence'
import type { ReactNode } from 'react'

import { IconTile } from '@/components/ui/IconTile'
import { ListRow } from '@/components/ui/ListRow'
import { joinDetails } from '@/domain/labels'
import { useFormatter } from '@/hooks/useFormatter'
import { useSelectedProperty } from '@/hooks/useSelectedProperty'

export function PropertyRow(): ReactNode {
  const navigation = useNavigation()
  const formatter = useFormatter()
  const { id, name, areaSqFt, grassType } = useSelectedProperty()
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(formatter.formatMeasure(areaSqFt, 'area'), grassType)}
      leading={<IconTile icon={Fence} tone="fertilizer" />}
      accessibilityHint="Edits this lawn"
      hasChevron
      onPress={() => navigation.navigate('PropertyForm', { propertyId: id })}
    />
  )
}

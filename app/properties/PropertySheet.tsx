import { useNavigation } from '@react-navigation/native'
import Check from 'lucide-react-native/icons/check'
import Fence from 'lucide-react-native/icons/fence'
import Pencil from 'lucide-react-native/icons/pencil'
import Plus from 'lucide-react-native/icons/plus'
import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { SearchInput } from '@/components/form/SearchInput'
import { Button } from '@/components/ui/Button'
import { IconButton } from '@/components/ui/IconButton'
import { IconTile } from '@/components/ui/IconTile'
import { Column, Row } from '@/components/ui/Layout'
import { ListRow } from '@/components/ui/ListRow'
import { Sheet, SheetRows } from '@/components/ui/Sheet'
import { Text } from '@/components/ui/Text'
import { SPACING } from '@/constants/theme'
import { calculateSeasonNitrogen } from '@/domain/nitrogen'
import { getOwnedRecords, getProperties } from '@/domain/queries'
import type { Property } from '@/domain/records'
import { filterByName } from '@/domain/search'
import { getSeasonWindow } from '@/domain/season'
import { useAppStore, useDatabase, useToday } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'
import { useRunWrite } from '@/hooks/useRunWrite'
import { useSelectedProperty } from '@/hooks/useSelectedProperty'
import { selectProperty } from '@/store/propertyActions'

const MIN_SEARCHABLE_PROPERTY_COUNT = 8

interface PropertyRowProps {
  property: Property
  onSelect(): void
  onEdit(): void
}

function PropertyRow({ property, onSelect, onEdit }: PropertyRowProps): ReactNode {
  const formatter = useFormatter()
  const isSelected = useSelectedProperty().id === property.id
  const season = getSeasonWindow(useToday(), property.seasonStartMonth)
  const { totalLbPer1k } = calculateSeasonNitrogen(
    getOwnedRecords(useDatabase(), 'application', property.id),
    season,
  )
  return (
    <Row gap="none" style={styles.row}>
      <Column isFlexible>
        <ListRow
          role="radio"
          aria-checked={isSelected}
          title={property.name}
          subtitle={formatter.formatMeasure(property.areaSqFt, 'area')}
          value={formatter.formatNitrogen(totalLbPer1k)}
          valueCaption={formatter.measures.nitrogenRate.shortLabel}
          leading={
            isSelected ? (
              <IconTile icon={Check} tone="fertilizer" />
            ) : (
              <IconTile icon={Fence} tone="other" />
            )
          }
          onPress={onSelect}
        />
      </Column>
      <IconButton
        icon={Pencil}
        variant="plain"
        color="textSecondary"
        accessibilityLabel={`Edit ${property.name}`}
        onPress={onEdit}
      />
    </Row>
  )
}

export function PropertySheet({ onClose }: { onClose(): void }): ReactNode {
  const navigation = useNavigation()
  const store = useAppStore()
  const runWrite = useRunWrite()
  const properties = getProperties(useDatabase())
  const [query, setQuery] = useState('')
  const matchingProperties = filterByName(properties, query)

  function openForm(params?: { propertyId: string }): void {
    onClose()
    navigation.navigate('PropertyForm', params)
  }

  const isLongList = properties.length >= MIN_SEARCHABLE_PROPERTY_COUNT
  const addButton = (
    <Button variant="secondary" icon={Plus} label="Add a lawn" onPress={() => openForm()} />
  )

  return (
    <Sheet title="Your lawns" subtitle="With this season’s nitrogen" onClose={onClose}>
      {isLongList && addButton}
      {isLongList && <SearchInput label="Search lawns" onChangeText={setQuery} />}
      {matchingProperties.length === 0 && <Text color="textSecondary">No lawn has that name.</Text>}
      <SheetRows>
        {matchingProperties.map((property) => (
          <PropertyRow
            key={property.id}
            property={property}
            onSelect={() => {
              onClose()
              void runWrite(selectProperty(store, property.id))
            }}
            onEdit={() => openForm({ propertyId: property.id })}
          />
        ))}
      </SheetRows>
      {!isLongList && addButton}
    </Sheet>
  )
}

const styles = StyleSheet.create({ row: { paddingRight: SPACING.lg } })

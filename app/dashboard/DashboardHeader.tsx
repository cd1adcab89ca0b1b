import { useNavigation } from '@react-navigation/native'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import Settings from 'lucide-react-native/icons/settings'
import { useState, type ReactNode } from 'react'
import { Pressable, StyleSheet } from 'react-native'

import { IconButton } from '@/components/ui/IconButton'
import { Row } from '@/components/ui/Layout'
import { Text } from '@/components/ui/Text'
import { MAX_HEADER_FONT_SCALE } from '@/constants/theme'
import { joinDetails } from '@/domain/labels'
import { useFormatter } from '@/hooks/useFormatter'
import { useSelectedProperty } from '@/hooks/useSelectedProperty'
import { useTheme } from '@/hooks/useTheme'

import { PropertySheet } from '../properties/PropertySheet'

/** A longer name uses the smaller heading size. */
const MAX_LARGE_NAME_LENGTH = 16

export function DashboardHeader(): ReactNode {
  const navigation = useNavigation()
  const { colors } = useTheme()
  const formatter = useFormatter()
  const { name, areaSqFt, grassType } = useSelectedProperty()
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  return (
    <Row>
      <Pressable
        role="button"
        accessibilityLabel={`${name}, switch lawn`}
        onPress={() => setIsSheetOpen(true)}
        style={({ pressed }) => [styles.switcher, pressed && styles.pressed]}
      >
        <Row gap="sm">
          <Text
            variant={name.length > MAX_LARGE_NAME_LENGTH ? 'section' : 'title'}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            style={styles.name}
          >
            {name}
          </Text>
          <ChevronDown size={22} color={colors.text} style={styles.chevron} />
        </Row>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {joinDetails(formatter.formatMeasure(areaSqFt, 'area'), grassType)}
        </Text>
      </Pressable>
      <IconButton
        icon={Settings}
        accessibilityLabel="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
      {isSheetOpen && <PropertySheet onClose={() => setIsSheetOpen(false)} />}
    </Row>
  )
}

const styles = StyleSheet.create({
  switcher: { flex: 1 },
  name: { flexShrink: 1 },
  chevron: { flexShrink: 0 },
  pressed: { opacity: 0.55 },
})

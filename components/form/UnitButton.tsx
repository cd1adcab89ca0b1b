import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useState, type ReactNode } from 'react'
import { Pressable, StyleSheet } from 'react-native'

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme'
import { getDimension, getUnitLabel, type Unit } from '@/domain/units'
import { useTheme } from '@/hooks/useTheme'

import { OptionSheet, type Option } from '../ui/OptionSheet'
import { Text } from '../ui/Text'

/** Names the dimension of each unit, so that oz and fl oz are not confused. */
export function toUnitOptions(units: readonly Unit[]): Option<Unit>[] {
  return units.map((unit) => ({
    value: unit,
    label: getUnitLabel(unit),
    description: getDimension(unit) === 'weight' ? 'Weight' : 'Volume',
  }))
}

interface UnitButtonProps<Value> {
  /** The title of the sheet, and the start of the accessibility label. */
  title: string
  options: readonly Option<Value>[]
  value: Value
  onChange(value: Value): void
}

/** The `suffix` of a numeric field whose unit the user chooses. */
export function UnitButton<Value>({
  title,
  options,
  value,
  onChange,
}: UnitButtonProps<Value>): ReactNode {
  const { colors } = useTheme()
  const [isOpen, setIsOpen] = useState(false)
  const label = options.find((option) => option.value === value)?.label
  return (
    <>
      <Pressable
        role="button"
        accessibilityLabel={`${title}, ${label}`}
        onPress={() => setIsOpen(true)}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <Text variant="label" color="primary">
          {label}
        </Text>
        <ChevronDown size={16} color={colors.primary} />
      </Pressable>
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'flex-end',
    gap: 2,
    minWidth: MIN_TOUCH_SIZE,
    paddingRight: SPACING.md,
  },
  pressed: { opacity: 0.55 },
})

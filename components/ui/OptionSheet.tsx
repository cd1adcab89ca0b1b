import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'

import { useTheme } from '@/hooks/useTheme'

import { ListRow, type ListRowProps } from './ListRow'
import { Sheet, SheetRows } from './Sheet'

export interface Option<Value> {
  value: Value
  label: string
  description?: string
}

export function OptionRow({
  isSelected,
  ...rowProps
}: ListRowProps & { isSelected: boolean }): ReactNode {
  const { colors } = useTheme()
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected && <Check size={20} color={colors.primary} />}
      {...rowProps}
    />
  )
}

interface OptionSheetProps<Value> {
  title: string
  options: readonly Option<Value>[]
  value: Value
  onSelect(value: Value): void
  /** Also called after a selection. */
  onClose(): void
}

export function OptionSheet<Value>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <SheetRows>
        {options.map((option) => (
          <OptionRow
            key={String(option.value)}
            title={option.label}
            subtitle={option.description}
            isSelected={option.value === value}
            onPress={() => {
              onClose()
              onSelect(option.value)
            }}
          />
        ))}
      </SheetRows>
    </Sheet>
  )
}

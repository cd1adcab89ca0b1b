import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs'
import type { LucideIcon } from 'lucide-react-native'
import Calculator from 'lucide-react-native/icons/calculator'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import House from 'lucide-react-native/icons/house'
import Package from 'lucide-react-native/icons/package'
import { use, type ReactNode } from 'react'
import { Platform, View } from 'react-native'

import { PressableScale } from '@/components/ui/PressableScale'
import { Text } from '@/components/ui/Text'
import { FONTS } from '@/constants/fonts'
import { RADIUS, SPACING } from '@/constants/theme'
import { useContentInsets } from '@/hooks/useContentInsets'
import { createThemedStyles, useTheme } from '@/hooks/useTheme'

import type { TabParamList } from './routes'

const TAB_ICONS: Record<keyof TabParamList, LucideIcon> = {
  Dashboard: House,
  History: ClipboardList,
  Plan: CalendarDays,
  Inventory: Package,
  Calculator,
}

/** VoiceOver announces a tab and its position only inside the iOS trait `tabbar`. */
const TAB_BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist'

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles()
  const { colors } = useTheme()
  const { horizontal } = useContentInsets()
  const reportHeight = use(BottomTabBarHeightCallbackContext)

  return (
    <View
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      style={[
        styles.container,
        {
          paddingHorizontal: horizontal - SPACING.xs,
          paddingBottom: Math.max(insets.bottom, SPACING.sm),
        },
      ]}
    >
      <View style={styles.underlay} />
      <View accessibilityRole={TAB_BAR_ROLE} collapsable={false} style={styles.bar}>
        {state.routes.map((route, routeIndex) => {
          const isSelected = routeIndex === state.index
          const Icon = TAB_ICONS[route.name as keyof TabParamList]
          function selectTab(): void {
            const event = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            })
            if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name)
          }
          return (
            <PressableScale
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              accessibilityLabel={route.name}
              onPress={selectTab}
              style={styles.tab}
            >
              <View
                collapsable={false}
                style={[styles.indicator, isSelected && styles.selectedIndicator]}
              >
                <Icon size={20} color={isSelected ? colors.onPrimary : colors.textSecondary} />
              </View>
              <Text
                variant="tabLabel"
                color={isSelected ? 'primary' : 'textSecondary'}
                style={isSelected && styles.selectedLabel}
              >
                {route.name}
              </Text>
            </PressableScale>
          )
        })}
      </View>
    </View>
  )
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  // Hides scrolled content in the gap between the bar and the screen's edge.
  underlay: {
    position: 'absolute',
    top: SPACING.xxl,
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.background,
  },
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  indicator: {
    width: 48,
    height: 32,
    borderRadius: RADIUS.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedIndicator: { backgroundColor: colors.primary },
  selectedLabel: { fontFamily: FONTS.semiBold },
}))

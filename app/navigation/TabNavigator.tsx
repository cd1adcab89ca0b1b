import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import type { ReactNode } from 'react'

import type { TabParamList } from './routes'
import { TabBar } from './TabBar'
import { CalculatorScreen } from '../calculator/CalculatorScreen'
import { DashboardScreen } from '../dashboard/DashboardScreen'
import { HistoryScreen } from '../history/HistoryScreen'
import { InventoryScreen } from '../inventory/InventoryScreen'
import { PlanScreen } from '../plans/PlanScreen'

const Tab = createBottomTabNavigator<TabParamList>()

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      <Tab.Screen name="Dashboard" getComponent={() => DashboardScreen} />
      <Tab.Screen name="History" getComponent={() => HistoryScreen} />
      <Tab.Screen name="Plan" getComponent={() => PlanScreen} />
      <Tab.Screen name="Inventory" getComponent={() => InventoryScreen} />
      <Tab.Screen name="Calculator" getComponent={() => CalculatorScreen} />
    </Tab.Navigator>
  )
}

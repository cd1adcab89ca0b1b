import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactNode } from 'react'

import type { RootStackParamList } from './routes'
import { TabNavigator } from './TabNavigator'
import { ApplicationFormScreen } from '../applications/ApplicationFormScreen'
import { SeasonPlannerScreen } from '../calculator/SeasonPlannerScreen'
import { ProductDetailScreen } from '../inventory/ProductDetailScreen'
import { ProductFormScreen } from '../inventory/ProductFormScreen'
import { RecountFormScreen } from '../inventory/RecountFormScreen'
import { RestockFormScreen } from '../inventory/RestockFormScreen'
import { CapDetailScreen } from '../limits/CapDetailScreen'
import { CapFormScreen } from '../limits/CapFormScreen'
import { GoalFormScreen } from '../limits/GoalFormScreen'
import { LimitsScreen } from '../limits/LimitsScreen'
import { MowFormScreen } from '../mowing/MowFormScreen'
import { NitrogenScreen } from '../nitrogen/NitrogenScreen'
import { OnboardingScreen } from '../onboarding/OnboardingScreen'
import { PlanFormScreen } from '../plans/PlanFormScreen'
import { PropertyFormScreen } from '../properties/PropertyFormScreen'
import { ExistingDataScreen } from '../settings/ExistingDataScreen'
import { SettingsScreen } from '../settings/SettingsScreen'
import { SyncSettingsScreen } from '../settings/SyncSettingsScreen'

const Stack = createNativeStackNavigator<RootStackParamList>()

/**
 * `getComponent` defers each screen's module until it is opened (see `inlineRequires` in
 * metro.config.js). `navigationKey` closes a property's screens when another one is selected.
 */
export function RootNavigator({ propertyId }: { propertyId: string | undefined }): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {propertyId === undefined ? (
        <>
          <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
          <Stack.Screen name="ExistingData" getComponent={() => ExistingDataScreen} />
        </>
      ) : (
        <>
          <Stack.Screen name="Tabs" getComponent={() => TabNavigator} />
          <Stack.Group navigationKey={propertyId}>
            <Stack.Screen name="Nitrogen" getComponent={() => NitrogenScreen} />
            <Stack.Screen name="Limits" getComponent={() => LimitsScreen} />
            <Stack.Screen name="CapDetail" getComponent={() => CapDetailScreen} />
            <Stack.Screen name="ProductDetail" getComponent={() => ProductDetailScreen} />
            <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
          </Stack.Group>
          <Stack.Group
            navigationKey={propertyId}
            screenOptions={{ animation: 'slide_from_bottom', animationDuration: 280 }}
          >
            <Stack.Screen name="PropertyForm" getComponent={() => PropertyFormScreen} />
            <Stack.Screen name="GoalForm" getComponent={() => GoalFormScreen} />
            <Stack.Screen name="CapForm" getComponent={() => CapFormScreen} />
            <Stack.Screen name="MowForm" getComponent={() => MowFormScreen} />
            <Stack.Screen name="ApplicationForm" getComponent={() => ApplicationFormScreen} />
            <Stack.Screen name="ProductForm" getComponent={() => ProductFormScreen} />
            <Stack.Screen name="RestockForm" getComponent={() => RestockFormScreen} />
            <Stack.Screen name="RecountForm" getComponent={() => RecountFormScreen} />
            <Stack.Screen name="PlanForm" getComponent={() => PlanFormScreen} />
            <Stack.Screen name="SeasonPlanner" getComponent={() => SeasonPlannerScreen} />
          </Stack.Group>
        </>
      )}
      <Stack.Group navigationKey={propertyId}>
        <Stack.Screen name="SyncSettings" getComponent={() => SyncSettingsScreen} />
      </Stack.Group>
    </Stack.Navigator>
  )
}

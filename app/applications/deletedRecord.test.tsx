import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { render, screen } from '@testing-library/react-native'

import { AppStoreContext } from '@/hooks/useAppStore'
import { createTestStore } from '@/test/createTestServices'
import { createApplication, createMow, createPlan, createProperty } from '@/test/factories'
import { advanceTime } from '@/test/renderApp'

import { ApplicationFormScreen } from './ApplicationFormScreen'
import { MowFormScreen } from '../mowing/MowFormScreen'
import { PlanFormScreen } from '../plans/PlanFormScreen'

const Stack = createNativeStackNavigator()

const RECORDS = [
  createProperty(),
  createApplication({ id: 'application-1', deleted: true }),
  createMow({ id: 'mow-1', deleted: true }),
  createPlan({ id: 'plan-1', deleted: true }),
  createApplication({ id: 'application-2', propertyId: 'deleted-property' }),
]

// Rendered without `App`, whose lists reach this state only when a delete races with a press.
it.each([
  [{ applicationId: 'application-1' }, ApplicationFormScreen, 'This entry was deleted'],
  [{ applicationId: 'application-2' }, ApplicationFormScreen, 'This entry was deleted'],
  [{ mowId: 'mow-1' }, MowFormScreen, 'This entry was deleted'],
  [{ planId: 'plan-1' }, PlanFormScreen, 'This plan was deleted'],
])('replaces the form with a message for %j', async (params, FormScreen, expectedTitle) => {
  const store = await createTestStore({ records: RECORDS })

  render(
    <AppStoreContext value={store}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Form" component={FormScreen} initialParams={params} />
        </Stack.Navigator>
      </NavigationContainer>
    </AppStoreContext>,
  )
  await advanceTime()

  expect(screen.getByText(expectedTitle)).toBeVisible()
})

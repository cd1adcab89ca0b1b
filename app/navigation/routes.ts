import type { NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'

import type { IsoDate } from '@/domain/dates'
import type { ApplicationPrefill } from '@/domain/prefill'
import type { ProductKind } from '@/domain/records'

export type TabParamList = {
  Dashboard: undefined
  History: undefined
  Plan: undefined
  Inventory: undefined
  Calculator: undefined
}

export type RootStackParamList = {
  Onboarding: undefined
  ExistingData: undefined
  Tabs: NavigatorScreenParams<TabParamList> | undefined
  PropertyForm: { propertyId: string } | undefined
  /** `seasonStartDate` selects a season other than the current one. */
  Nitrogen: { seasonStartDate: IsoDate } | undefined
  GoalForm: undefined
  Limits: undefined
  CapDetail: { capId: string }
  CapForm: { capId: string } | undefined
  MowForm: { mowId: string } | undefined
  /** With `planId`, saving marks that plan done. */
  ApplicationForm: { applicationId: string } | { prefill: ApplicationPrefill; planId?: string }
  ProductDetail: { productId: string }
  /** Edits the product with `productId`, or creates it under that id when there is none. */
  ProductForm: { productId: string; kind?: ProductKind }
  RestockForm: { productId: string; restockId?: string }
  RecountForm: { productId: string }
  PlanForm: { planId: string } | { prefill: ApplicationPrefill }
  SeasonPlanner: { productId?: string } | undefined
  Settings: undefined
  SyncSettings: undefined
}

export type ScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>

declare global {
  // React Navigation reads this declaration to type `useNavigation`.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}

import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { Keyboard } from 'react-native'

import { Button } from '@/components/ui/Button'
import { Grid } from '@/components/ui/Grid'
import type { CalculatorValues } from '@/domain/calculatorInput'
import { createCalculatorPrefill } from '@/domain/calculatorPrefill'
import { findRecord } from '@/domain/queries'
import { useAppStore } from '@/hooks/useAppStore'
import { useShowToast } from '@/hooks/useOverlay'
import { useRunWrite } from '@/hooks/useRunWrite'
import { useSelectedProperty } from '@/hooks/useSelectedProperty'
import { setProductDensity } from '@/store/densityActions'

import type { CalculatorForm } from './useCalculatorForm'

export function ResultActions({ form }: { form: CalculatorForm }): ReactNode {
  const navigation = useNavigation()
  const store = useAppStore()
  const property = useSelectedProperty()
  const runWrite = useRunWrite()
  const showToast = useShowToast()

  async function openPrefilledForm(
    routeName: 'ApplicationForm' | 'PlanForm',
    values: CalculatorValues,
  ): Promise<void> {
    Keyboard.dismiss()
    const product = findRecord(store.getState().database, 'product', values.productId)
    // The next form reads the density from the product, so a typed one is stored first.
    if (product?.densityLbPerGal === null && values.densityLbPerGal !== null) {
      if (!(await runWrite(setProductDensity(store, product, values.densityLbPerGal)))) return
      showToast({ message: `Density saved to ${product.name}` })
    }
    navigation.navigate(routeName, { prefill: createCalculatorPrefill(values, product, property) })
  }

  return (
    <Grid minColumnWidth={120}>
      <Button
        label="Log it now"
        variant="secondary"
        onPress={form.handleSubmit((values) => openPrefilledForm('ApplicationForm', values))}
      />
      <Button
        label="Plan it"
        onPress={form.handleSubmit((values) => openPrefilledForm('PlanForm', values))}
      />
    </Grid>
  )
}

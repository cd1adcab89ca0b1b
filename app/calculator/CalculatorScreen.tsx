import { Fragment, useState, type ReactNode } from 'react'
import { useKeyboardState } from 'react-native-keyboard-controller'

import { TabHeader } from '@/components/ui/Headers'
import { Screen } from '@/components/ui/Screen'
import { SegmentedControl } from '@/components/ui/SegmentedControl'
import { getProductQuantityInput, isProductInMode } from '@/domain/calculatorProduct'
import { FORM_OPTIONS, joinDetails } from '@/domain/labels'
import type { Product, ProductForm } from '@/domain/records'
import { useAppStore } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'
import { useSelectedProperty } from '@/hooks/useSelectedProperty'

import { InputCard } from './InputCard'
import { PinnedResult } from './PinnedResult'
import { ResultActions } from './ResultActions'
import { ResultCard } from './ResultCard'
import { SprayerCard } from './SprayerCard'
import { SupplyCard } from './SupplyCard'
import { TankLoadsCard } from './TankLoadsCard'
import { updateFields, useCalculatorForm } from './useCalculatorForm'
import { useRememberSprayer } from './useRememberSprayer'

/** Each mode has its own form, so a rate never changes its meaning. Only the area is shared. */
function Calculator(): ReactNode {
  const store = useAppStore()
  const formatter = useFormatter()
  const { name, areaSqFt } = useSelectedProperty()
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible)
  const [mode, setMode] = useState<ProductForm>('granular')
  const forms = { granular: useCalculatorForm('granular'), liquid: useCalculatorForm('liquid') }
  const form = forms[mode]
  useRememberSprayer(forms.liquid)

  function selectMode(nextMode: ProductForm): void {
    updateFields(forms[nextMode], { area: form.getValues('area') })
    setMode(nextMode)
  }

  function selectProduct(product: Product): void {
    // A product that was just added from the picker can belong to the other mode.
    const productMode = isProductInMode(product, mode) ? mode : product.form
    const input = forms[productMode].getValues()
    updateFields(forms[productMode], {
      ...getProductQuantityInput(store.getState().database, product, input, formatter.unitSystem),
      productId: product.id,
    })
    selectMode(productMode)
  }

  const subtitle = joinDetails(name, formatter.formatMeasure(areaSqFt, 'area'))
  return (
    <Screen
      header={<TabHeader title="Calculator" subtitle={subtitle} />}
      footer={isKeyboardVisible && <PinnedResult key={mode} form={form} />}
    >
      <SegmentedControl
        accessibilityLabel="Product form"
        options={FORM_OPTIONS}
        value={mode}
        onChange={selectMode}
      />
      <Fragment key={mode}>
        <ResultCard form={form} />
        <InputCard form={form} onSelectProduct={selectProduct} />
        {mode === 'liquid' && <SprayerCard control={form.control} />}
        <TankLoadsCard form={form} />
        <ResultActions form={form} />
        <SupplyCard form={form} />
      </Fragment>
    </Screen>
  )
}

export function CalculatorScreen(): ReactNode {
  // Typed text is in display units, so it cannot outlive a change of the unit system.
  return <Calculator key={useFormatter().unitSystem} />
}

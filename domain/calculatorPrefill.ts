import type { CalculatorValues } from './calculatorInput'
import type { ApplicationPrefill } from './prefill'
import type { AdHocProduct, ApplicationType, Product, Property } from './records'

function getApplicationType({ mode, nPct }: CalculatorValues, product?: Product): ApplicationType {
  if (product && product.kind !== 'other') return product.kind
  return mode === 'granular' || nPct > 0 ? 'fertilizer' : 'herbicide'
}

function createAdHocProduct({ mode, nPct, densityLbPerGal, unit }: CalculatorValues): AdHocProduct {
  const name = nPct > 0 ? `${Number(nPct.toFixed(2))}% N fertilizer` : 'One-off product'
  return { name, form: mode, unit, nPct, pPct: 0, kPct: 0, slowReleasePct: null, densityLbPerGal }
}

/** Without `product`, the figures in `values` become an ad hoc product. */
export function createCalculatorPrefill(
  values: CalculatorValues,
  product: Product | undefined,
  property: Property,
): ApplicationPrefill {
  const { quantityMode, quantity, unit, areaSqFt, carrierGalPer1k } = values
  return {
    type: getApplicationType(values, product),
    productId: product?.id ?? null,
    adHocProduct: product ? null : createAdHocProduct(values),
    areaSqFt: areaSqFt === property.areaSqFt ? null : areaSqFt,
    quantityMode,
    quantity,
    unit,
    carrierGalPer1k,
  }
}

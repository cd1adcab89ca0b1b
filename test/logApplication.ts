import { buildApplication } from '@/domain/applicationDraft'
import { findRecord } from '@/domain/queries'
import { copyAnalysis } from '@/domain/records'
import { saveApplication } from '@/store/applicationActions'

import { PRODUCT_ID, PROPERTY_ID, TODAY } from './factories'

/** Saves an application as the entry form does, and returns it. A stored `id` makes it an edit. */
export async function logApplication(store, options) {
  const { id = store.services.createId(), productId = PRODUCT_ID, amount, unit = 'lb' } = options
  const { database } = store.getState()
  const product = findRecord(database, 'product', productId)
  const property = findRecord(database, 'property', PROPERTY_ID)
  const values = {
    type: 'fertilizer',
    date: TODAY,
    name: product.name,
    form: product.form,
    quantityMode: 'amount',
    carrierGalPer1k: null,
    spreaderSetting: '',
    note: '',
    usage: { ...copyAnalysis(product), productId, areaSqFt: property.areaSqFt, amount, unit },
  }
  const target = { id, property, original: findRecord(database, 'application', id) }

  await saveApplication(store, buildApplication(database, values, target), {
    isDensityEntered: false,
  })
  return findRecord(store.getState().database, 'application', id)
}

import { getProductStock } from '@/domain/inventory'
import { estimatePlan } from '@/domain/plans'
import { findRecord, getOwnedRecords, getProductApplications, getProducts } from '@/domain/queries'
import { createTestStore } from '@/test/createTestServices'
import {
  createApplication,
  createCap,
  createPlan,
  createProduct,
  createProperty,
  createRestock,
  PRODUCT_ID,
  PROPERTY_ID,
} from '@/test/factories'

import { addProduct, deleteProduct, saveProduct } from './productActions'

const getDatabase = (store) => store.getState().database
const getApplication = (store) => getProductApplications(getDatabase(store), PRODUCT_ID)[0]
const getStock = (store) => getProductStock(getDatabase(store), getProducts(getDatabase(store))[0])

describe('addProduct', () => {
  it('defaults the stock to one package at the package price', async () => {
    const store = await createTestStore()

    await addProduct(store, createProduct({ packageSize: 50, packageCost: 30 }))

    expect(getOwnedRecords(getDatabase(store), 'restock', PRODUCT_ID)).toMatchObject([
      { id: 'product-1:opening', quantity: 50, unit: 'lb', totalCost: 30 },
    ])
  })

  it.each([
    [20, 12],
    [0, 0],
  ])('values an opening stock of %d lb at %d', async (openingQuantity, expectedValue) => {
    const store = await createTestStore()

    await addProduct(store, createProduct(), openingQuantity)

    expect(getStock(store)).toMatchObject({ onHand: openingQuantity, value: expectedValue })
  })

  it.each([50, 0])(
    'ends at %d lb when an interrupted save is repeated with it',
    async (quantity) => {
      const store = await createTestStore()
      store.services.storage.remainingWriteCount = 1
      await expect(addProduct(store, createProduct())).rejects.toThrow('remainingWriteCount')
      store.services.storage.remainingWriteCount = Infinity

      await addProduct(store, createProduct(), quantity)

      expect(getStock(store).onHand).toBe(quantity)
    },
  )
})

describe('saveProduct', () => {
  it('keeps the stock and its value when the unit changes within its dimension', async () => {
    const store = await createTestStore({ records: [createProduct(), createRestock()] })

    await saveProduct(store, createProduct({ unit: 'oz', packageSize: 800 }))

    expect(getStock(store)).toMatchObject({ onHand: 800, value: 30 })
  })

  it.each([
    ['restock', createRestock],
    ['application', createApplication],
    ['cap', createCap],
    ['plan', createPlan],
  ])('rejects a unit of the other dimension once there is a %s', async (_type, createRecord) => {
    const records = [createProperty(), createProduct(), createRecord()]
    const store = await createTestStore({ records })

    await expect(saveProduct(store, createProduct({ unit: 'gal' }))).rejects.toThrow(
      'must be a weight unit once it has records, received gal',
    )
  })

  it('accepts a unit of the other dimension without records', async () => {
    const store = await createTestStore({ records: [createProduct()] })

    await saveProduct(store, createProduct({ unit: 'gal' }))

    expect(getProducts(getDatabase(store))[0].unit).toBe('gal')
  })

  describe('with an uncounted application of 1 gal', () => {
    const LIQUID = { form: 'liquid', unit: 'gal', nPct: 20 }
    const records = [createProduct(LIQUID), createApplication({ ...LIQUID, amount: 1 })]

    it('fills in its nitrogen when a density is added', async () => {
      const store = await createTestStore({ records })

      await saveProduct(store, createProduct({ ...LIQUID, densityLbPerGal: 10 }))

      expect(getApplication(store).nLbPer1k).toBeCloseTo(0.4)
    })

    it('applies an added density and a corrected analysis together', async () => {
      const store = await createTestStore({ records })
      const product = createProduct({ ...LIQUID, nPct: 30, densityLbPerGal: 10 })

      await saveProduct(store, product, { shouldCorrectEntries: true })

      expect(getApplication(store).nLbPer1k).toBeCloseTo(0.6)
    })
  })

  it('keeps the density of a corrected application when the product has none', async () => {
    const application = createApplication({ unit: 'gal', amount: 1, densityLbPerGal: 10 })
    const store = await createTestStore({ records: [createProduct({ unit: 'gal' }), application] })

    await saveProduct(store, createProduct({ unit: 'gal', nPct: 30 }), {
      shouldCorrectEntries: true,
    })

    expect(getApplication(store).nLbPer1k).toBeCloseTo(0.6)
  })
})

describe('deleteProduct', () => {
  async function deleteProductWith(...records) {
    const store = await createTestStore({
      records: [createProperty(), createProduct(), ...records],
    })
    await deleteProduct(store, PRODUCT_ID)
    return getDatabase(store)
  }

  it('keeps its applications under its name', async () => {
    const database = await deleteProductWith(createApplication())

    expect(getOwnedRecords(database, 'application', PROPERTY_ID)).toMatchObject([
      { productName: 'Turf food 24-0-6', nLbPer1k: 0.48 },
    ])
  })

  it('removes its caps on every property, and no other cap', async () => {
    const caps = [
      createCap(),
      createCap({ propertyId: 'property-2' }),
      createCap({ productId: 'product-2' }),
    ]

    const database = await deleteProductWith(createProperty({ id: 'property-2' }), ...caps)

    expect(caps.filter(({ id }) => findRecord(database, 'cap', id))).toEqual([caps[2]])
  })

  it('leaves an open plan with a copy of the product', async () => {
    const database = await deleteProductWith(createPlan({ targetRate: 0.48 }))

    const [plan] = getOwnedRecords(database, 'plan', PROPERTY_ID)
    expect(estimatePlan(database, plan, createProperty())).toMatchObject({
      product: { name: 'Turf food 24-0-6' },
      amount: 10,
    })
  })

  it.each([0, 1, 2])(
    'keeps the product when it is interrupted after %d writes',
    async (writeCount) => {
      const records = [createProperty(), createProduct(), createPlan(), createCap()]
      const store = await createTestStore({ records })
      store.services.storage.remainingWriteCount = writeCount

      await expect(deleteProduct(store, PRODUCT_ID)).rejects.toThrow('remainingWriteCount')

      expect(getProducts(getDatabase(store))).toHaveLength(1)
    },
  )
})

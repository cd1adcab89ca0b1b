import { getPlanStatus } from '@/domain/plans'
import { findRecord, getPropertyRecords } from '@/domain/queries'
import { getDoneApplicationId } from '@/domain/recordIds'
import { saveApplication } from '@/store/applicationActions'
import { deleteProperty } from '@/store/propertyActions'

import {
  generateRecords,
  getNitrogenByProperty,
  getStockByProduct,
  runWithCrashes,
} from './crashHarness'
import { createTestStore } from '../createTestServices'
import {
  createApplication,
  createPlan,
  createProduct,
  createProperty,
  createRestock,
  PRODUCT_ID,
  PROPERTY_ID,
} from '../factories'

function getFigures(store) {
  return {
    onHand: Number(getStockByProduct(store)[PRODUCT_ID]),
    nitrogen: Number(getNitrogenByProperty(store)[PROPERTY_ID]),
  }
}

describe('saving applications', () => {
  const records = [createProperty(), createProduct(), createRestock({ quantity: 50 })]

  it('keeps every confirmed save after a crash at any write', async () => {
    const confirmedCounts = []
    async function saveThreeApplications(store) {
      confirmedCounts.push(0)
      for (const id of ['first', 'second', 'third']) {
        await saveApplication(store, createApplication({ id }), { isDensityEntered: false })
        confirmedCounts[confirmedCounts.length - 1] += 1
      }
    }

    const { crashedStores, completedStore } = await runWithCrashes(records, saveThreeApplications)

    expect(confirmedCounts).toEqual([0, 1, 2, 3])
    expect([...crashedStores, completedStore].map(getFigures)).toEqual([
      { onHand: 50, nitrogen: 0 },
      { onHand: 40, nitrogen: 0.48 },
      { onHand: 30, nitrogen: 0.96 },
      { onHand: 20, nitrogen: 1.44 },
    ])
  })
})

describe('saving an application that supplies a missing density', () => {
  const liquid = { form: 'liquid', unit: 'gal', nPct: 20 }
  const records = [
    createProperty(),
    createProduct(liquid),
    createRestock({ quantity: 5, unit: 'gal' }),
    createApplication({ ...liquid, amount: 1 }),
  ]
  const application = createApplication({ ...liquid, amount: 1, densityLbPerGal: 10 })
  const save = (store) => saveApplication(store, application, { isDensityEntered: true })

  it('deducts nothing until the save completes', async () => {
    const { crashedStores } = await runWithCrashes(records, save)

    expect(crashedStores.map((store) => getFigures(store).onHand)).toEqual([4, 4, 4])
  })

  it('counts both entries once when it is repeated', async () => {
    const { crashedStores } = await runWithCrashes(records, save)

    for (const store of crashedStores) {
      await save(store)
      expect(getFigures(store)).toEqual({ onHand: 3, nitrogen: 0.8 })
    }
  })
})

it('changes the plan status, the stock and the total together when a plan is marked done', async () => {
  const plan = createPlan()
  const records = [createProperty(), createProduct(), createRestock({ quantity: 50 }), plan]
  const application = createApplication({ id: getDoneApplicationId(plan.id) })

  const { crashedStores, completedStore } = await runWithCrashes(records, (store) =>
    saveApplication(store, application, { isDensityEntered: false }),
  )

  const states = [...crashedStores, completedStore].map((store) => ({
    ...getFigures(store),
    status: getPlanStatus(store.getState().database, plan),
  }))
  expect(states).toEqual([
    { status: 'planned', onHand: 50, nitrogen: 0 },
    { status: 'done', onHand: 40, nitrogen: 0.48 },
  ])
})

describe('deleting a property, interrupted after any write,', () => {
  const records = generateRecords(43)
  const [property, otherProperty] = records.filter(({ recordType }) => recordType === 'property')
  const runDeletion = (store) => deleteProperty(store, property)

  it('leaves the stock unchanged', async () => {
    const expectedStock = getStockByProduct(await createTestStore({ records }))

    const { crashedStores, completedStore } = await runWithCrashes(records, runDeletion)

    for (const store of [...crashedStores, completedStore]) {
      expect(getStockByProduct(store)).toEqual(expectedStock)
    }
  })

  it('leaves the total of the other property unchanged', async () => {
    const getTotal = (store) => getNitrogenByProperty(store)[otherProperty.id]
    const expectedTotal = getTotal(await createTestStore({ records }))

    const { crashedStores } = await runWithCrashes(records, runDeletion)

    expect(new Set(crashedStores.map(getTotal))).toEqual(new Set([expectedTotal]))
  })

  it('keeps the property, and finishes when it is repeated', async () => {
    const { crashedStores } = await runWithCrashes(records, runDeletion)

    for (const store of crashedStores) {
      expect(findRecord(store.getState().database, 'property', property.id)).toEqual(property)
      await runDeletion(store)
      expect(getPropertyRecords(store.getState().database, property.id)).toEqual([])
    }
  })
})

import { calculateNitrogenRate } from '@/domain/nitrogen'
import { getCapId, getSeasonGoalId } from '@/domain/recordIds'

/** The default date of every record, and "today" in `createTestServices`. */
export const TODAY = '2027-09-11'
export const PROPERTY_ID = 'property-1'
export const PRODUCT_ID = 'product-1'

let recordCount = 0

/** Records get increasing timestamps, so their creation order is the order of the factory calls. */
function createSyncFields(recordType) {
  recordCount += 1
  const timestamp = new Date(Date.UTC(2027, 8, 1) + recordCount).toISOString()
  return {
    recordType,
    id: `${recordType}-record-${recordCount}`,
    createdAt: timestamp,
    updatedAt: timestamp,
    deleted: false,
  }
}

const ANALYSIS = { nPct: 24, pPct: 0, kPct: 6, slowReleasePct: null, densityLbPerGal: null }

export function createProperty(overrides = {}) {
  return {
    ...createSyncFields('property'),
    id: PROPERTY_ID,
    name: 'Front',
    areaSqFt: 5000,
    grassType: null,
    seasonStartMonth: 1,
    ...overrides,
  }
}

export function createProduct(overrides = {}) {
  return {
    ...createSyncFields('product'),
    ...ANALYSIS,
    id: PRODUCT_ID,
    name: 'Turf food 24-0-6',
    kind: 'fertilizer',
    form: 'granular',
    unit: 'lb',
    isMixedWithWater: false,
    packageSize: 50,
    packageCost: 30,
    ...overrides,
  }
}

export function createRestock(overrides = {}) {
  return {
    ...createSyncFields('restock'),
    productId: PRODUCT_ID,
    date: TODAY,
    quantity: 50,
    unit: 'lb',
    totalCost: 30,
    ...overrides,
  }
}

export function createStockAdjustment(overrides = {}) {
  return {
    ...createSyncFields('stockAdjustment'),
    productId: PRODUCT_ID,
    date: TODAY,
    quantity: -5,
    unit: 'lb',
    applicationId: null,
    ...overrides,
  }
}

/** `nLbPer1k` follows from the other fields unless it is overridden. */
export function createApplication(overrides = {}) {
  const application = {
    ...createSyncFields('application'),
    ...ANALYSIS,
    propertyId: PROPERTY_ID,
    productId: PRODUCT_ID,
    productName: 'Turf food 24-0-6',
    adHocName: null,
    form: 'granular',
    type: 'fertilizer',
    date: TODAY,
    areaSqFt: 5000,
    propertyAreaSqFt: 5000,
    amount: 10,
    unit: 'lb',
    quantityMode: 'amount',
    carrierGalPer1k: null,
    spreaderSetting: '',
    cost: 6,
    exceedsCap: false,
    note: '',
    ...overrides,
  }
  return { nLbPer1k: calculateNitrogenRate(application), ...application }
}

export function createMow(overrides = {}) {
  return {
    ...createSyncFields('mow'),
    propertyId: PROPERTY_ID,
    date: TODAY,
    heightIn: 3.5,
    clippings: 'mulched',
    note: '',
    ...overrides,
  }
}

export function createSeasonGoal(overrides = {}) {
  const goal = {
    propertyId: PROPERTY_ID,
    effectiveDate: '2027-01-01',
    nGoalLbPer1k: 4,
    ...overrides,
  }
  return {
    ...createSyncFields('seasonGoal'),
    id: getSeasonGoalId(goal.propertyId, goal.effectiveDate),
    ...goal,
  }
}

export function createCap(overrides = {}) {
  const cap = {
    propertyId: PROPERTY_ID,
    productId: PRODUCT_ID,
    capAmount: 10,
    unit: 'lb',
    basis: 'per1k',
    ...overrides,
  }
  return { ...createSyncFields('cap'), id: getCapId(cap.propertyId, cap.productId), ...cap }
}

export function createPlan(overrides = {}) {
  return {
    ...createSyncFields('plan'),
    propertyId: PROPERTY_ID,
    productId: PRODUCT_ID,
    adHocProduct: null,
    type: 'fertilizer',
    date: '2027-10-02',
    targetRate: 0.75,
    rateUnit: 'lb_n',
    areaSqFt: null,
    carrierGalPer1k: null,
    status: 'planned',
    reminder: false,
    note: '',
    ...overrides,
  }
}

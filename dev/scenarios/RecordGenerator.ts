import { calculateProductAmount } from '@/domain/calculator'
import type { IsoDate } from '@/domain/dates'
import { calculateNitrogenRate } from '@/domain/nitrogen'
import { getCapId, getSeasonGoalId } from '@/domain/recordIds'
import {
  copyAnalysis,
  copyAsAdHocProduct,
  type Application,
  type ApplicationType,
  type DataRecord,
  type Draft,
  type MowEntry,
  type Product,
  type ProductCap,
  type Property,
} from '@/domain/records'
import { stampRecord } from '@/domain/stampRecord'

import type { SampleProduct } from './sampleProducts'

interface ProductUse {
  property: Property
  product: Product
  date: IsoDate
  /** lb N per 1,000 sq ft for a fertilizer; product units per 1,000 sq ft for anything else. */
  rate: number
  areaShare?: number
}

function getApplicationType({ kind }: Product): ApplicationType {
  return kind === 'other' ? 'herbicide' : kind
}

function getCarrierRate({ form, isMixedWithWater }: Product): number | null {
  return form === 'liquid' || isMixedWithWater ? 1 : null
}

/** Collects valid records. The same seed and calls always give the same records. */
export class RecordGenerator {
  readonly records: DataRecord[] = []
  private randomState: number

  constructor(seed: number) {
    this.randomState = (seed % 2_147_483_646) + 1
  }

  /** Returns an integer from 0 to `upperBound` - 1. */
  getRandomInteger(upperBound: number): number {
    this.randomState = (this.randomState * 48_271) % 2_147_483_647
    return this.randomState % upperBound
  }

  private createId(): string {
    const createBlock = (): string => this.getRandomInteger(0x10000).toString(16).padStart(4, '0')
    return [2, 1, 1, 1, 3]
      .map((blockCount) => Array.from({ length: blockCount }, createBlock).join(''))
      .join('-')
  }

  /** Timestamps are early on `createdOn`, and increase with each record. */
  private addRecord<Item extends DataRecord>(draft: Draft<Item>, createdOn: IsoDate): Item {
    const createdAt = new Date(Date.parse(createdOn) + this.records.length)
    const record = stampRecord(draft, undefined, createdAt) as Item
    this.records.push(record)
    return record
  }

  addProperty(fields: Omit<Draft<Property>, 'id' | 'recordType'>, date: IsoDate): Property {
    return this.addRecord<Property>(
      { recordType: 'property', id: this.createId(), ...fields },
      date,
    )
  }

  addProduct(fields: SampleProduct, date: IsoDate): Product {
    return this.addRecord<Product>({ recordType: 'product', id: this.createId(), ...fields }, date)
  }

  addRestock(
    { id: productId, unit, packageSize, packageCost }: Product,
    packageCount: number,
    date: IsoDate,
  ): void {
    const quantity = (packageSize ?? 1) * packageCount
    const totalCost = (packageCost ?? 0) * packageCount
    this.addRecord(
      { recordType: 'restock', id: this.createId(), productId, date, unit, quantity, totalCost },
      date,
    )
  }

  addGoal({ id: propertyId }: Property, nGoalLbPer1k: number, effectiveDate: IsoDate): void {
    const id = getSeasonGoalId(propertyId, effectiveDate)
    this.addRecord(
      { recordType: 'seasonGoal', id, propertyId, effectiveDate, nGoalLbPer1k },
      effectiveDate,
    )
  }

  addCap(
    property: Property,
    product: Product,
    limit: Pick<ProductCap, 'capAmount' | 'basis'>,
  ): void {
    const ids = {
      id: getCapId(property.id, product.id),
      propertyId: property.id,
      productId: product.id,
    }
    this.addRecord(
      { recordType: 'cap', ...ids, ...limit, unit: product.unit },
      property.createdAt.slice(0, 10),
    )
  }

  addMow(
    { id: propertyId }: Property,
    fields: Pick<MowEntry, 'date' | 'heightIn' | 'clippings'>,
  ): void {
    this.addRecord(
      { recordType: 'mow', id: this.createId(), propertyId, note: '', ...fields },
      fields.date,
    )
  }

  addApplication(
    { property, product, date, rate, areaShare = 1 }: ProductUse,
    overrides: Partial<Application> = {},
  ): Application {
    const areaSqFt = Math.round(property.areaSqFt * areaShare)
    const quantityMode =
      product.kind === 'fertilizer' && (product.form === 'granular' || product.densityLbPerGal)
        ? 'targetN'
        : 'productRate'
    const amount =
      calculateProductAmount({ ...product, quantityMode, quantity: rate, areaSqFt }) ?? rate
    return this.addRecord<Application>(
      {
        recordType: 'application',
        id: this.createId(),
        propertyId: property.id,
        productId: product.id,
        productName: product.name,
        adHocName: null,
        ...copyAnalysis(product),
        form: product.form,
        type: getApplicationType(product),
        date,
        areaSqFt,
        propertyAreaSqFt: property.areaSqFt,
        amount,
        unit: product.unit,
        quantityMode,
        carrierGalPer1k: getCarrierRate(product),
        spreaderSetting: getCarrierRate(product) ? '' : '5.5',
        nLbPer1k: calculateNitrogenRate({ ...product, amount, areaSqFt }),
        cost: (amount * (product.packageCost ?? 0)) / (product.packageSize ?? 1),
        exceedsCap: false,
        note: '',
        ...overrides,
      },
      date,
    )
  }

  addPlan({ property, product, date, rate }: ProductUse, createdOn: IsoDate): void {
    this.addRecord(
      {
        recordType: 'plan',
        id: this.createId(),
        propertyId: property.id,
        productId: product.id,
        adHocProduct: copyAsAdHocProduct(product),
        type: getApplicationType(product),
        date,
        targetRate: rate,
        rateUnit: product.kind === 'fertilizer' ? 'lb_n' : product.unit,
        areaSqFt: null,
        carrierGalPer1k: getCarrierRate(product),
        status: 'planned',
        reminder: false,
        note: '',
      },
      createdOn,
    )
  }
}

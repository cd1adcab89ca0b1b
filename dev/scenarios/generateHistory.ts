import { addToDate, type IsoDate } from '@/domain/dates'
import type { DataRecord, Product, Property } from '@/domain/records'

import { RecordGenerator } from './RecordGenerator'
import { SAMPLE_PRODUCTS, type SampleProductKey } from './sampleProducts'
import type { ProgramStep } from './samplePrograms'

export interface HistoryOptions {
  seed: number
  today: IsoDate
  seasonCount: number
  properties: Pick<Property, 'name' | 'areaSqFt' | 'grassType'>[]
  program: ProgramStep[]
  goalLbPer1k: number
  capsPer1k: Partial<Record<SampleProductKey, number>>
}

const MOWS_PER_SEASON = 32

function addMows(generator: RecordGenerator, property: Property, mowDates: IsoDate[]): void {
  for (const date of mowDates) {
    const isSummer = date.slice(5) >= '06-15' && date.slice(5) < '09-01'
    const clippings = generator.getRandomInteger(6) === 0 ? 'bagged' : 'mulched'
    generator.addMow(property, {
      date,
      clippings,
      heightIn: isSummer ? 4 : 3.5 - generator.getRandomInteger(2) / 4,
    })
  }
}

/** Runs `program` on each property for `seasonCount` calendar years; steps after `today` are plans. */
export function generateHistory(options: HistoryOptions): DataRecord[] {
  const { seed, today, seasonCount, program, goalLbPer1k, capsPer1k } = options
  const generator = new RecordGenerator(seed)
  const currentYear = Number(today.slice(0, 4))
  const firstDate = `${currentYear - seasonCount + 1}-01-01`

  const products = new Map<SampleProductKey, Product>()
  for (const productKey of new Set(program.map((step) => step.productKey))) {
    products.set(productKey, generator.addProduct(SAMPLE_PRODUCTS[productKey], firstDate))
  }
  const properties = options.properties.map((fields) =>
    generator.addProperty({ ...fields, seasonStartMonth: 1 }, firstDate),
  )
  for (const property of properties) {
    generator.addGoal(property, goalLbPer1k - 0.5, firstDate)
    if (seasonCount > 2) generator.addGoal(property, goalLbPer1k, `${currentYear - 1}-01-01`)
    for (const [productKey, product] of products) {
      const capAmount = capsPer1k[productKey]
      if (capAmount) generator.addCap(property, product, { capAmount, basis: 'per1k' })
    }
  }

  const stockByProduct = new Map<Product, number>()
  for (let year = currentYear - seasonCount + 1; year <= currentYear; year++) {
    const mowDates = Array.from({ length: MOWS_PER_SEASON }, (_, week) =>
      addToDate(`${year}-04-01`, week * 7, 'day'),
    )
    for (const property of properties)
      addMows(
        generator,
        property,
        mowDates.filter((date) => date <= today),
      )

    for (const { monthDay, productKey, rate, areaShare, note = '' } of program) {
      const product = products.get(productKey) as Product
      const isPastSeason = year < currentYear
      const date = addToDate(
        `${year}-${monthDay}`,
        isPastSeason ? generator.getRandomInteger(19) - 6 : 0,
        'day',
      )
      let stock = stockByProduct.get(product) ?? 0
      for (const property of properties) {
        const rateFactor = isPastSeason ? 0.75 + generator.getRandomInteger(7) * 0.05 : 1
        const productUse = { property, product, date, rate: rate * rateFactor, areaShare }
        if (date > today) generator.addPlan(productUse, today)
        else stock -= generator.addApplication(productUse, { note }).amount
      }
      const packageCount = Math.ceil(-stock / (product.packageSize ?? 1))
      if (packageCount > 0) generator.addRestock(product, packageCount, addToDate(date, -2, 'day'))
      stockByProduct.set(product, stock + Math.max(0, packageCount) * (product.packageSize ?? 1))
    }
  }
  return generator.records
}

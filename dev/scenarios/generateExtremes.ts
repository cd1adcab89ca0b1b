import { addToDate, type IsoDate } from '@/domain/dates'
import type { DataRecord } from '@/domain/records'
import { getSeasonWindow } from '@/domain/season'

import { RecordGenerator } from './RecordGenerator'
import { SAMPLE_PRODUCTS } from './sampleProducts'

const APPLICATION_COUNT = 60
const SEASON_START_MONTH = 9

/**
 * Values that strain a layout. The September season that contains `today` has 60 applications, spread
 * over all of it, that pass the goal; view it in August to see them all behind today's marker.
 */
export function generateExtremes(today: IsoDate): DataRecord[] {
  const generator = new RecordGenerator(1)
  const { startDate } = getSeasonWindow(today, SEASON_START_MONTH)
  const firstDate = addToDate(startDate, -1, 'year')
  const property = generator.addProperty(
    {
      name: 'Northwest Championship Fairways and Practice Grounds, Unit 7',
      areaSqFt: 1_250_000,
      grassType: 'Kentucky bluegrass',
      seasonStartMonth: SEASON_START_MONTH,
    },
    firstDate,
  )
  const fertilizer = generator.addProduct(
    {
      ...SAMPLE_PRODUCTS.turfFood,
      name: 'Professional Greens Grade Slow Release Blend with Iron 24-06',
    },
    firstDate,
  )
  const liquid = generator.addProduct(
    { ...SAMPLE_PRODUCTS.liquidFeed, densityLbPerGal: null },
    firstDate,
  )
  const herbicide = generator.addProduct(
    {
      ...SAMPLE_PRODUCTS.prodiamine,
      name: 'Selective Post-Emergent Water Dispersible Granule Herbicide',
    },
    firstDate,
  )
  generator.addProduct(SAMPLE_PRODUCTS.surfactant, firstDate)

  generator.addGoal(property, 4, firstDate)
  generator.addCap(property, herbicide, { capAmount: 0.17, basis: 'per1k' })
  generator.addCap(property, fertilizer, { capAmount: 30_000, basis: 'total' })
  generator.addRestock(fertilizer, 12_000, firstDate)
  generator.addRestock(herbicide, 2, firstDate)

  for (let applicationIndex = 0; applicationIndex < APPLICATION_COUNT; applicationIndex++) {
    const productUse = {
      property,
      product: fertilizer,
      rate: 0.06 + generator.getRandomInteger(6) / 100,
    }
    generator.addApplication({
      ...productUse,
      date: addToDate(startDate, applicationIndex * 5, 'day'),
    })
    if (applicationIndex % 6 === 0)
      generator.addApplication({
        ...productUse,
        rate: 0.38,
        date: addToDate(firstDate, applicationIndex * 5, 'day'),
      })
  }
  for (const dayOffset of [0, 1, 2]) {
    const date = addToDate(startDate, dayOffset, 'day')
    generator.addApplication(
      { property, product: herbicide, date, rate: 0.0611 },
      { exceedsCap: dayOffset === 2 },
    )
    if (dayOffset > 0) generator.addApplication({ property, product: liquid, date, rate: 0.05 })
  }
  generator.addMow(property, { date: today, heightIn: 0.375, clippings: 'discharged' })
  generator.addPlan(
    { property, product: herbicide, date: addToDate(today, -3, 'day'), rate: 0.0611 },
    firstDate,
  )
  generator.addPlan(
    { property, product: fertilizer, date: addToDate(today, 6, 'day'), rate: 0.25 },
    firstDate,
  )
  return generator.records
}

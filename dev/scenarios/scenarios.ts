import type { IsoDate } from '@/domain/dates'
import type { DataRecord } from '@/domain/records'

import { generateExtremes } from './generateExtremes'
import { generateHistory } from './generateHistory'
import { RecordGenerator } from './RecordGenerator'
import { ENTHUSIAST_PROGRAM, HOMEOWNER_PROGRAM } from './samplePrograms'

const FRONT_PROPERTY = { name: 'Front', areaSqFt: 5000, grassType: 'Tall fescue' }
const STREET_NAMES = ['Alder Court', 'Birch Lane', 'Cedar Avenue', 'Maple Drive', 'Willow Way']
const CAPS_PER_1K = { tNex: 2, prodiamine: 0.83, tenacity: 0.37 }

interface ProfessionalOptions {
  today: IsoDate
  seed: number
  propertyCount: number
  seasonCount: number
}

/** About 50 records per property and season. */
export function generateProfessional({
  propertyCount,
  ...options
}: ProfessionalOptions): DataRecord[] {
  const properties = Array.from({ length: propertyCount }, (_, propertyIndex) => ({
    name: `${12 + propertyIndex * 7} ${STREET_NAMES[propertyIndex % STREET_NAMES.length]}`,
    areaSqFt: 4000 + ((propertyIndex * 37) % 23) * 650,
    grassType: propertyIndex % 3 === 0 ? 'Kentucky bluegrass' : 'Tall fescue',
  }))
  return generateHistory({
    ...options,
    properties,
    program: ENTHUSIAST_PROGRAM,
    goalLbPer1k: 4,
    capsPer1k: CAPS_PER_1K,
  })
}

function generateBlank(today: IsoDate): DataRecord[] {
  const generator = new RecordGenerator(1)
  generator.addProperty({ ...FRONT_PROPERTY, seasonStartMonth: 1 }, today)
  return generator.records
}

export const SCENARIOS: Record<string, (today: IsoDate) => DataRecord[]> = {
  blank: generateBlank,
  homeowner: (today) =>
    generateHistory({
      seed: 1,
      today,
      seasonCount: 3,
      properties: [FRONT_PROPERTY],
      program: HOMEOWNER_PROGRAM,
      goalLbPer1k: 3,
      capsPer1k: {},
    }),
  enthusiast: (today) =>
    generateHistory({
      seed: 2,
      today,
      seasonCount: 4,
      program: ENTHUSIAST_PROGRAM,
      goalLbPer1k: 4,
      capsPer1k: CAPS_PER_1K,
      properties: [FRONT_PROPERTY, { name: 'Side yard', areaSqFt: 1800, grassType: 'Fine fescue' }],
    }),
  professional: (today) =>
    generateProfessional({ seed: 3, today, propertyCount: 40, seasonCount: 10 }),
  extremes: generateExtremes,
}

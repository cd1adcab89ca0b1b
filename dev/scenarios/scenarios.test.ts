import { dataRecordSchema } from '@/domain/recordSchemas'

import { SCENARIOS } from './scenarios'

it.each(Object.keys(SCENARIOS))('generates only valid records for the %s scenario', (name) => {
  const records = SCENARIOS[name]('2027-09-11')

  expect(records.filter((record) => !dataRecordSchema.safeParse(record).success)).toEqual([])
})

it('generates about 20,000 records with distinct ids for the professional', () => {
  const ids = new Set(SCENARIOS.professional('2027-09-11').map(({ id }) => id))

  expect(Math.round(ids.size / 1000)).toBe(20)
})

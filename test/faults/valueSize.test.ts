import { generateProfessional } from '@/dev/scenarios/scenarios'
import { writeRecords } from '@/store/writeRecords'

import { createTestStore } from '../createTestServices'
import { TODAY } from '../factories'

it('keeps every stored value below 1.5 MB at 100,000 records', async () => {
  const records = generateProfessional({
    seed: 71,
    today: TODAY,
    propertyCount: 210,
    seasonCount: 10,
  })
  const store = await createTestStore()

  await writeRecords(store, () => [records], { isLocalChange: false })

  const values = [...store.services.storage.values.values()]
  expect(records.length).toBeGreaterThanOrEqual(100_000)
  expect(Math.max(...values.map((value) => Buffer.byteLength(value)))).toBeLessThan(1_500_000)
})

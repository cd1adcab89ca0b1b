import {
  createApplication,
  createMow,
  createProperty,
  PRODUCT_ID,
  PROPERTY_ID,
} from '@/test/factories'

import { createDatabase, findStoredRecord, getAllRecords, upsertRecords } from './database'
import { findRecord, getOwnedRecords, getProductApplications, getProperties } from './queries'
import { getShardIndex } from './shards'

it('replaces a record that has the same id', () => {
  const mow = createMow()

  const database = upsertRecords(createDatabase([mow]), [{ ...mow, heightIn: 2 }])

  expect(getAllRecords(database)).toEqual([{ ...mow, heightIn: 2 }])
})

it('moves an application to the group of its new product', () => {
  const application = createApplication()

  const database = upsertRecords(createDatabase([application]), [
    { ...application, productId: 'product-2' },
  ])

  expect(getProductApplications(database, PRODUCT_ID)).toHaveLength(0)
  expect(getProductApplications(database, 'product-2')).toHaveLength(1)
})

it('keeps a deletion marker stored and out of the queries', () => {
  const mow = createMow()
  const marker = { id: mow.id, updatedAt: mow.updatedAt, deleted: true }

  const database = upsertRecords(createDatabase([mow]), [marker])

  expect(findStoredRecord(database, mow.id)).toBe(marker)
  expect(getOwnedRecords(database, 'mow', PROPERTY_ID)).toEqual([])
})

it('keeps the identity of a group that a change does not touch', () => {
  const database = createDatabase([createMow()])

  const nextDatabase = upsertRecords(database, [createMow({ propertyId: 'property-2' })])

  expect(getOwnedRecords(nextDatabase, 'mow', PROPERTY_ID)).toBe(
    getOwnedRecords(database, 'mow', PROPERTY_ID),
  )
})

it('finds no record under the wrong type', () => {
  expect(findRecord(createDatabase([createProperty()]), 'product', PROPERTY_ID)).toBeUndefined()
})

it('sorts properties by name with numbers in numeric order', () => {
  const names = ['112 Elm', '9 Elm', 'back', 'Front']
  const database = createDatabase(names.map((name) => createProperty({ id: name, name })))

  expect(getProperties(database).map(({ name }) => name)).toEqual([
    '9 Elm',
    '112 Elm',
    'back',
    'Front',
  ])
})

it('keeps the shard hash of the released storage format', () => {
  // "ab" hashes to 97 * 31 + 98 = 3105, and 3105 mod 64 is 33.
  expect(getShardIndex('ab')).toBe(33)
})

import { screen } from '@testing-library/react-native'

import { FakeSyncStore } from '@/dev/fakeSyncStore'
import { MemoryStorage } from '@/dev/memoryStorage'
import { getOwnedRecords } from '@/domain/queries'
import { getShardIndex } from '@/domain/shards'
import { getShardKey } from '@/store/storageFormat'
import { readStoredDatabase } from '@/test/createTestServices'
import { createApplication, createMow, createProperty, PROPERTY_ID } from '@/test/factories'
import { createBackupFile } from '@/test/pickedFiles'
import { advanceTime, pressButton, renderApp } from '@/test/renderApp'

const PROPERTY = createProperty()
const MOW = createMow({ id: 'mow-1' })
const MOW_KEY = getShardKey(getShardIndex(MOW.id))
const CORRUPT_TEXT = '{"schemaVersion":1,"data":[{"id":"mow-1","no'

function createStorage(mowShardText) {
  const storage = new MemoryStorage([PROPERTY])
  storage.values.set(MOW_KEY, mowShardText)
  return storage
}

function createUnreadableStorage() {
  return Object.assign(new MemoryStorage([PROPERTY]), { shouldFailReads: true })
}

async function openValidRecords() {
  await pressButton(/^Open what’s readable/)
  await pressButton('Open my records')
}

async function readStoredMows({ storage }) {
  return getOwnedRecords(await readStoredDatabase(storage), 'mow', PROPERTY_ID)
}

function readRawExport({ files }) {
  return JSON.parse(files.shareTextFile.mock.lastCall[0].content).values
}

it.each([
  ['Your records didn’t open', createUnreadableStorage],
  ['Some records are damaged', () => createStorage(CORRUPT_TEXT)],
  ['Update Sward to continue', () => createStorage('{"schemaVersion":2}')],
])('shows "%s" and writes nothing', async (title, createFaultyStorage) => {
  const { services } = await renderApp({ storage: createFaultyStorage() })

  await advanceTime(60_000)

  expect(screen.getByText(title)).toBeVisible()
  expect(services.storage.values).toEqual(createFaultyStorage().values)
})

it('opens the Dashboard when a retry succeeds', async () => {
  const { services } = await renderApp({ storage: createUnreadableStorage() })
  services.storage.shouldFailReads = false

  await pressButton('Try again')

  expect(screen.getByRole('button', { name: 'Front, switch lawn' })).toBeVisible()
})

it('reports a retry that fails', async () => {
  await renderApp({ storage: createUnreadableStorage() })

  await pressButton('Try again')

  expect(screen.getByText('Your records still didn’t open.')).toBeVisible()
})

it('exports a corrupt value as it is stored', async () => {
  const { services } = await renderApp({ storage: createStorage(CORRUPT_TEXT) })

  await pressButton(/^Export raw data/)

  expect(readRawExport(services)[MOW_KEY]).toBe(CORRUPT_TEXT)
})

it('opens the records that are still readable', async () => {
  await renderApp({ storage: createStorage(CORRUPT_TEXT) })

  await openValidRecords()

  expect(screen.getByRole('button', { name: 'Front, switch lawn' })).toBeVisible()
})

it('gets a lost record back from the cloud after the repair', async () => {
  const syncStore = new FakeSyncStore(new Map([[MOW.id, MOW]]))
  const { services } = await renderApp({ storage: createStorage(CORRUPT_TEXT), syncStore })

  await openValidRecords()
  await advanceTime(1)

  expect(await readStoredMows(services)).toEqual([MOW])
})

describe('when the damaged part held the property', () => {
  function createStorageWithoutProperty() {
    const storage = new MemoryStorage([
      MOW,
      createApplication({ id: 'application-1', propertyAreaSqFt: 7000 }),
    ])
    storage.values.set(getShardKey(getShardIndex(PROPERTY_ID)), CORRUPT_TEXT)
    return storage
  }

  it('opens its entries under a replacement with the area that they recorded', async () => {
    await renderApp({ storage: createStorageWithoutProperty() })

    await openValidRecords()
    await pressButton('Settings')

    expect(screen.getByRole('button', { name: 'Recovered lawn, 7,000 sq ft' })).toBeVisible()
  })

  it('prefers the original property from the cloud to the replacement', async () => {
    const syncStore = new FakeSyncStore(new Map([[PROPERTY.id, PROPERTY]]))
    await renderApp({ storage: createStorageWithoutProperty(), syncStore })

    await openValidRecords()
    await advanceTime(1)

    expect(screen.getByRole('button', { name: 'Front, switch lawn' })).toBeVisible()
  })
})

it('exports the quarantined value from Settings after the repair', async () => {
  const { services } = await renderApp({ storage: createStorage(CORRUPT_TEXT) })
  await openValidRecords()
  await pressButton('Settings')

  await pressButton(/^Export raw data/)

  expect(Object.values(readRawExport(services))).toContain(CORRUPT_TEXT)
})

it('restores a lost record from a backup and keeps the corrupt value', async () => {
  const { services } = await renderApp({ storage: createStorage(CORRUPT_TEXT) })
  services.files.pickFile.mockResolvedValueOnce(createBackupFile([PROPERTY, MOW]))

  await pressButton(/^Restore a backup/)
  await pressButton('Restore')

  expect(await readStoredMows(services)).toEqual([MOW])
  expect([...services.storage.values.values()]).toContain(CORRUPT_TEXT)
})

it('does not restore over storage that cannot be read', async () => {
  const { services } = await renderApp({ storage: createUnreadableStorage() })
  services.files.pickFile.mockResolvedValueOnce(createBackupFile([PROPERTY, MOW]))

  await pressButton(/^Restore a backup/)

  expect(screen.getByText('Storage still can’t be read')).toBeVisible()
  expect(services.storage.values).toEqual(createUnreadableStorage().values)
})

it('offers no action that writes over newer data', async () => {
  await renderApp({ storage: createStorage('{"schemaVersion":2}') })

  expect(screen.queryByRole('button', { name: /^(Restore a backup|Open what)/ })).toBeNull()
})

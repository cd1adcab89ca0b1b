import { screen } from '@testing-library/react-native'

import { FakeSyncStore } from '@/dev/fakeSyncStore'
import { getAllRecords } from '@/domain/database'
import { readStoredDatabase } from '@/test/createTestServices'
import { createMow, createProperty } from '@/test/factories'
import { advanceTime, pressButton, renderApp, selectOption } from '@/test/renderApp'

async function openEraseSheet(options) {
  const { services } = await renderApp({ records: [createProperty(), createMow()], ...options })
  await pressButton('Settings')
  await pressButton(/^Erase all data/)
  return services
}

async function confirmDeviceErase() {
  await pressButton('Continue')
  await pressButton('Erase this device')
}

async function confirmAllDevicesErase() {
  await selectOption(/^Every synced device/)
  await pressButton('Continue')
  await pressButton('Erase everywhere')
}

const readStoredRecords = async ({ storage }) => getAllRecords(await readStoredDatabase(storage))
const listCloudDeletedFlags = ({ syncStore }) =>
  [...syncStore.account.values()].map(({ deleted }) => deleted)

it('offers a backup before erasing', async () => {
  const services = await openEraseSheet()

  await pressButton(/^Export a backup first/)

  expect(JSON.parse(services.files.shareTextFile.mock.lastCall[0].content).records).toHaveLength(2)
})

it.each([
  ['unavailable', { isSignedIn: false }],
  ['failing', { shouldFail: true }],
])('warns before a device erase while sync is %s', async (_description, fault) => {
  await openEraseSheet({ syncStore: Object.assign(new FakeSyncStore(), fault) })

  expect(screen.getByText(/^This may be your only copy/)).toBeVisible()
})

it('shows no warning before a device erase when everything is synced', async () => {
  await openEraseSheet()

  expect(screen.queryByText(/^This may be your only copy/)).toBeNull()
})

it('keeps the records when the confirmation is declined', async () => {
  const services = await openEraseSheet()

  await pressButton('Continue')
  await pressButton('Keep my records')

  expect(await readStoredRecords(services)).toHaveLength(2)
})

it('returns to first run after a device erase, and is not refilled', async () => {
  const services = await openEraseSheet()

  await confirmDeviceErase()
  await advanceTime(60_000)

  expect(screen.getByText('Add your first lawn')).toBeVisible()
  expect(await readStoredRecords(services)).toEqual([])
})

it('leaves the cloud as it is after a device erase', async () => {
  const services = await openEraseSheet()

  await confirmDeviceErase()
  await advanceTime(60_000)

  expect(listCloudDeletedFlags(services)).toEqual([false, false])
})

it('is not refilled by a sync that was running during a device erase', async () => {
  const syncStore = new FakeSyncStore(new Map([['remote-1', createProperty({ id: 'remote-1' })]]))
  syncStore.delayMs = 1000
  const services = await openEraseSheet({ syncStore })

  await confirmDeviceErase()
  await advanceTime(60_000)

  expect(await readStoredRecords(services)).toEqual([])
})

it('erases everywhere, including a record that only the cloud had', async () => {
  const services = await openEraseSheet()
  services.syncStore.account.set('remote-1', createMow({ id: 'remote-1' }))

  await confirmAllDevicesErase()

  expect(listCloudDeletedFlags(services)).toEqual([true, true, true])
})

it('erases nothing when the sync before an erase of all devices fails', async () => {
  const services = await openEraseSheet()
  services.syncStore.shouldFail = true

  await confirmAllDevicesErase()

  expect(screen.getByText('Nothing was erased')).toBeVisible()
  expect((await readStoredRecords(services)).map(({ deleted }) => deleted)).toEqual([false, false])
})

it('erases nothing while a snapshot of another device is not downloaded', async () => {
  const skippedSnapshots = [{ fileName: 'sward-1.json', reason: 'unreadable' }]
  const syncStore = Object.assign(new FakeSyncStore(), { skippedSnapshots })
  const services = await openEraseSheet({ syncStore })

  await confirmAllDevicesErase()

  expect((await readStoredRecords(services)).map(({ deleted }) => deleted)).toEqual([false, false])
})

it('blocks an erase of all devices while sync is unavailable', async () => {
  await openEraseSheet({ syncStore: Object.assign(new FakeSyncStore(), { isSignedIn: false }) })

  await selectOption(/^Every synced device/)

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled()
})

it('finishes an interrupted erase on retry', async () => {
  const services = await openEraseSheet()
  services.storage.remainingWriteCount = 2
  await confirmDeviceErase()

  services.storage.remainingWriteCount = Infinity
  await pressButton('Try again')

  expect(await readStoredRecords(services)).toEqual([])
})

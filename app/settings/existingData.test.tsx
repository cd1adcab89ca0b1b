import { screen } from '@testing-library/react-native'

import { FakeSyncStore } from '@/dev/fakeSyncStore'
import { getOwnedRecords } from '@/domain/queries'
import { readStoredDatabase } from '@/test/createTestServices'
import { createMow, createProperty, PROPERTY_ID } from '@/test/factories'
import { createBackupFile } from '@/test/pickedFiles'
import { pressButton, renderApp } from '@/test/renderApp'

const PROPERTY = createProperty()

async function openExistingData(syncState = {}) {
  const { services } = await renderApp({ syncStore: Object.assign(new FakeSyncStore(), syncState) })
  await pressButton('I already use Sward')
  return services
}

it.each([
  ['No lawns found yet', {}],
  ['Looking for your lawns…', { delayMs: 5000 }],
  ['Sync failed', { shouldFail: true }],
  ['Sync needs iCloud', { isSignedIn: false }],
])('shows "%s" for a cloud with %j', async (title, syncState) => {
  await openExistingData(syncState)

  expect(screen.getByText(title)).toBeVisible()
})

it('opens the Dashboard when a sync finds a property', async () => {
  const { syncStore } = await openExistingData()
  syncStore.account.set(PROPERTY.id, PROPERTY)

  await pressButton('Sync now')

  expect(screen.getByRole('button', { name: 'Front, switch lawn' })).toBeVisible()
})

it('leads to the sync setup when the cloud is unavailable', async () => {
  await openExistingData({ isSignedIn: false })

  await pressButton('Set up sync')

  expect(screen.getByRole('switch', { name: 'Sync across devices' })).toBeVisible()
})

it('restores the properties when sync is turned on after a device erase', async () => {
  await renderApp({ records: [PROPERTY] })
  await pressButton('Settings')
  await pressButton(/^Erase all data/)
  await pressButton('Continue')
  await pressButton('Erase this device')
  await pressButton('I already use Sward')

  await pressButton('Turn on sync')

  expect(screen.getByRole('button', { name: 'Front, switch lawn' })).toBeVisible()
})

it('opens the Dashboard after a restore', async () => {
  const { files } = await openExistingData({ isSignedIn: false })
  files.pickFile.mockResolvedValueOnce(createBackupFile([PROPERTY]))

  await pressButton(/^Restore a backup/)
  await pressButton('Restore')

  expect(screen.getByRole('button', { name: 'Front, switch lawn' })).toBeVisible()
})

it('continues a restore when its first sync opens the Dashboard', async () => {
  const { files, storage, syncStore } = await openExistingData()
  const mow = createMow()
  syncStore.account.set(PROPERTY.id, PROPERTY)
  files.pickFile.mockResolvedValueOnce(createBackupFile([PROPERTY, mow]))

  await pressButton(/^Restore a backup/)
  await pressButton('Restore')

  expect(getOwnedRecords(await readStoredDatabase(storage), 'mow', PROPERTY_ID)).toEqual([mow])
})

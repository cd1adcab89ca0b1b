import { screen } from '@testing-library/react-native'

import { getOwnedRecords } from '@/domain/queries'
import { readStoredDatabase } from '@/test/createTestServices'
import { createMow, createProperty, PROPERTY_ID } from '@/test/factories'
import { createBackupFile, createPickedFile } from '@/test/pickedFiles'
import { advanceTime, pressButton, renderApp } from '@/test/renderApp'

const PROPERTY = createProperty()
const MOW = createMow()

async function openSettings(records = [PROPERTY]) {
  const { services } = await renderApp({ records })
  await pressButton('Settings')
  return services
}

async function pickBackup(services, file) {
  services.files.pickFile.mockResolvedValueOnce(file)
  await pressButton(/^Restore a backup/)
}

async function readStoredMows({ storage }) {
  return getOwnedRecords(await readStoredDatabase(storage), 'mow', PROPERTY_ID)
}

it('shares all records in one dated file', async () => {
  const services = await openSettings([PROPERTY, MOW])

  await pressButton(/^Export all data/)

  const { fileName, content } = services.files.shareTextFile.mock.lastCall[0]
  expect(fileName).toBe('sward-backup-2027-09-11.json')
  expect(new Set(JSON.parse(content).records)).toEqual(new Set([PROPERTY, MOW]))
})

it('reports a failed export', async () => {
  const services = await openSettings()
  services.files.shareTextFile.mockRejectedValueOnce(new Error('disk full'))

  await pressButton(/^Export all data/)

  expect(screen.getByText(/^The file couldn’t be made/)).toBeVisible()
})

it('previews the date of the backup and what it adds', async () => {
  const services = await openSettings()

  await pickBackup(services, createBackupFile([PROPERTY, MOW, createMow()]))

  expect(screen.getByText(/^Made on Sep 5, 2027/)).toBeVisible()
  expect(screen.getByText('+2')).toBeVisible()
  expect(screen.getByText('Mows')).toBeVisible()
})

it('warns in the preview about records that the backup deletes', async () => {
  const services = await openSettings([PROPERTY, MOW])

  await pickBackup(services, createBackupFile([{ ...MOW, deleted: true }]))

  expect(screen.getByText('Removes 1 record')).toBeVisible()
})

it('warns in the preview about deleted records that the backup brings back', async () => {
  const services = await openSettings([PROPERTY, { ...MOW, deleted: true }])

  await pickBackup(services, createBackupFile([MOW]))

  expect(screen.getByText('Brings back 1 deleted record')).toBeVisible()
})

it('warns in the preview when the sync before it failed', async () => {
  const services = await openSettings()
  services.syncStore.shouldFail = true

  await pickBackup(services, createBackupFile([MOW]))

  expect(screen.getByText('Sward couldn’t sync first')).toBeVisible()
})

it('writes nothing when the preview is cancelled', async () => {
  const services = await openSettings()
  await pickBackup(services, createBackupFile([MOW]))

  await pressButton('Cancel')

  expect(await readStoredMows(services)).toEqual([])
})

it('stores the records after the confirmation', async () => {
  const services = await openSettings()
  await pickBackup(services, createBackupFile([MOW]))

  await pressButton('Restore')

  expect(screen.getByText('Backup restored')).toBeVisible()
  expect(await readStoredMows(services)).toEqual([MOW])
})

it('shows the progress while the records are written', async () => {
  const services = await openSettings()
  await pickBackup(services, createBackupFile([createMow({ id: 'a' }), createMow({ id: 'b' })]))
  jest
    .spyOn(services.storage, 'setItem')
    .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 100)))

  await pressButton('Restore')
  await advanceTime(100)

  expect(screen.getByRole('button', { name: 'Restore a backup, Restoring · 50%' })).toBeBusy()
})

it('says so when the backup has nothing new', async () => {
  const services = await openSettings([PROPERTY, MOW])

  await pickBackup(services, createBackupFile([PROPERTY, MOW]))

  expect(screen.getByText('That backup has nothing new for this device.')).toBeVisible()
})

it('syncs first, so that a record deleted on another device stays restored', async () => {
  const services = await openSettings([PROPERTY, MOW])
  const tombstone = { ...MOW, deleted: true, updatedAt: '2027-09-10T00:00:00.000Z' }
  services.syncStore.account.set(MOW.id, tombstone)

  await pickBackup(services, createBackupFile([MOW]))
  await pressButton('Restore')
  await advanceTime(5000)

  expect(services.syncStore.account.get(MOW.id).deleted).toBe(false)
})

it('finishes an interrupted restore on retry', async () => {
  const services = await openSettings()
  await pickBackup(services, createBackupFile([createMow({ id: 'a' }), createMow({ id: 'b' })]))
  services.storage.remainingWriteCount = 1
  await pressButton('Restore')

  services.storage.remainingWriteCount = Infinity
  await pressButton('Try again')

  expect(await readStoredMows(services)).toHaveLength(2)
})

it.each([
  ['truncated', createPickedFile('{"format":"sward","sche'), /cut short or damaged/],
  ['foreign', createPickedFile('Date,Amount'), /isn’t a Sward backup/],
  ['newer', createPickedFile('{"format":"sward","schemaVersion":2}'), /newer version of Sward/],
  ['oversized', { sizeBytes: 2 ** 30 }, /larger than 100 MB/],
  ['invalid', createBackupFile([MOW, createMow({ heightIn: 7 })]), /^Record 2 .*heightIn/],
  [
    'unreadable',
    { sizeBytes: 1, readText: () => Promise.reject(new Error()) },
    /couldn’t be opened/,
  ],
])('names the cause for a file that is %s, and changes nothing', async (_name, file, message) => {
  const services = await openSettings()
  const expectedValues = new Map(services.storage.values)

  await pickBackup(services, file)

  expect(screen.getByText(message)).toBeVisible()
  expect(services.storage.values).toEqual(expectedValues)
})

it('opens the picker again after a rejected file', async () => {
  const services = await openSettings()
  await pickBackup(services, createPickedFile(''))
  services.files.pickFile.mockResolvedValueOnce(createBackupFile([MOW]))

  await pressButton('Choose another file')

  expect(screen.getByText('Restore this backup?')).toBeVisible()
})

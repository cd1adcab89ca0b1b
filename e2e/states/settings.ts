import { readFileSync } from 'node:fs'
import path from 'node:path'

import { findControl, openTab, pressButton, selectOption } from '../appDriver'
import { exportBackup, openSettings, pickBackup } from '../backupDriver'

const BACKUP = readFileSync(
  path.join(__dirname, '../../test/fixtures/version1/backup.json'),
  'utf8',
)
const HOMEOWNER = { scenario: 'homeowner' }

const openExistingData = (page) => pressButton(page, 'I already use Sward')

async function openEraseSheet(page) {
  await openSettings(page)
  await pressButton(page, /^Erase all data/)
}

async function selectAllDevices(page) {
  await openEraseSheet(page)
  await selectOption(page, /^Every synced device/)
}

/** Adds the fixture's records to the app's own backup, with two edited mows and a deleted one. */
function createMixedBackup(ownBackup) {
  const backup = JSON.parse(ownBackup)
  const changedMows = backup.records
    .filter(({ recordType }) => recordType === 'mow')
    .slice(0, 3)
    .map((mow, index) => ({ ...mow, updatedAt: '2028-01-01T00:00:00.000Z', deleted: index === 0 }))
  return JSON.stringify({ ...backup, records: [...changedMows, ...JSON.parse(BACKUP).records] })
}

export const STATES = [
  { name: 'settings-overview', parameters: HOMEOWNER, open: openSettings },
  {
    name: 'settings-extremes',
    parameters: { scenario: 'extremes', locale: 'de', sync: 'failing' },
    open: openSettings,
  },
  {
    name: 'settings-data',
    parameters: HOMEOWNER,
    async open(page) {
      await openSettings(page)
      await page.getByText(/^Sward \d/).scrollIntoViewIfNeeded()
    },
  },
  {
    name: 'settings-season-start',
    parameters: HOMEOWNER,
    async open(page) {
      await openSettings(page)
      await pressButton(page, /^Season starts/)
    },
  },
  {
    name: 'settings-storage-full',
    parameters: { ...HOMEOWNER, storage: 'full' },
    async open(page) {
      await openSettings(page)
      await selectOption(page, 'Metric')
    },
  },
  {
    name: 'settings-restore-preview',
    parameters: HOMEOWNER,
    async open(page) {
      await openSettings(page)
      await pickBackup(page, createMixedBackup(await exportBackup(page)))
      await findControl(page, 'button', 'Restore').waitFor()
    },
  },
  {
    name: 'settings-restore-warnings',
    parameters: { ...HOMEOWNER, sync: 'failing' },
    async open(page) {
      await openSettings(page)
      const backup = await exportBackup(page)
      await pressButton(page, 'Back')
      await openTab(page, 'History')
      await pressButton(page, /^Mow, /)
      await pressButton(page, 'Delete mow')
      await openTab(page, 'Dashboard')
      await openSettings(page)
      await pickBackup(page, backup)
      await findControl(page, 'button', 'Restore').waitFor()
    },
  },
  {
    name: 'settings-restore-progress',
    parameters: { ...HOMEOWNER, sync: 'slow' },
    async open(page) {
      await openSettings(page)
      await pickBackup(page, BACKUP)
    },
  },
  {
    name: 'settings-restore-damaged',
    parameters: HOMEOWNER,
    async open(page) {
      await openSettings(page)
      await pickBackup(page, BACKUP.slice(0, 500))
    },
  },
  { name: 'settings-erase', parameters: HOMEOWNER, open: openEraseSheet },
  {
    name: 'settings-erase-unsynced',
    parameters: { ...HOMEOWNER, sync: 'failing' },
    open: openEraseSheet,
  },
  {
    name: 'settings-erase-sync-off',
    parameters: { ...HOMEOWNER, sync: 'off' },
    open: selectAllDevices,
  },
  {
    name: 'settings-erase-confirmation',
    parameters: HOMEOWNER,
    async open(page) {
      await selectAllDevices(page)
      await pressButton(page, 'Continue')
    },
  },
  { name: 'settings-existing-data', open: openExistingData },
  { name: 'settings-existing-data-syncing', parameters: { sync: 'slow' }, open: openExistingData },
  { name: 'settings-existing-data-sync-off', parameters: { sync: 'off' }, open: openExistingData },
  {
    name: 'settings-existing-data-failed',
    parameters: { sync: 'failing' },
    open: openExistingData,
  },
  { name: 'settings-recovery-corrupt', parameters: { ...HOMEOWNER, storage: 'corrupt' } },
  {
    name: 'settings-recovery-repair',
    parameters: { ...HOMEOWNER, storage: 'corrupt' },
    open: (page) => pressButton(page, /^Open what’s readable/),
  },
  {
    name: 'settings-recovery-unreadable',
    parameters: { ...HOMEOWNER, storage: 'unreadable' },
    open: (page) => pressButton(page, /^Export raw data/),
  },
  { name: 'settings-recovery-newer', parameters: { ...HOMEOWNER, storage: 'newer' } },
]

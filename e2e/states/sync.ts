import { findControl, pressButton } from '../appDriver'
import { receiveDeletion, receiveFixture } from '../syncDriver'

const BANNER_TEXT = 'Sync off – data stays on this device'
const STATUS_ROW_PATTERN = /^(Synced|Partly synced|Syncing…|Sync failed|On this phone only),/

const openFromBanner = (page) => pressButton(page, BANNER_TEXT)

async function openFromSettings(page) {
  await pressButton(page, 'Settings')
  await pressButton(page, STATUS_ROW_PATTERN)
}

function createState(name, parameters, open?) {
  return { name: `sync-${name}`, parameters: { scenario: 'homeowner', ...parameters }, open }
}

export const STATES = [
  createState('banner', { sync: 'off' }),
  createState('banner-update', { sync: 'skipped' }),
  createState('rows-failed', { sync: 'failing' }, async (page) => {
    await pressButton(page, 'Settings')
    await findControl(page, 'button', 'Sync now').scrollIntoViewIfNeeded()
  }),
  createState('synced', {}, openFromSettings),
  createState('syncing', { sync: 'slow' }, openFromSettings),
  createState('failed', { sync: 'failing' }, openFromSettings),
  createState('skipped', { sync: 'skipped' }, openFromSettings),
  createState('switched-off', {}, async (page) => {
    await openFromSettings(page)
    await findControl(page, 'switch', 'Sync across devices').click()
  }),
  {
    name: 'sync-lawn-deleted',
    async open(page) {
      await receiveFixture(page)
      await pressButton(page, 'Add entry')
      await pressButton(page, 'Mow')
      await receiveDeletion(page, 'property-1')
      await findControl(page, 'button', 'OK').waitFor()
    },
  },
  createState('icloud-off', { sync: 'off' }, openFromBanner),
  createState('directory-none', { syncDirectory: 'none' }, openFromBanner),
  createState('directory-missing', { syncDirectory: 'missing' }, openFromBanner),
  createState('directory-cloud', { syncDirectory: 'cloud' }, openFromSettings),
  createState('directory-local', { syncDirectory: 'local' }, openFromSettings),
]

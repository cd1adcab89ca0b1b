import { MemoryStorage } from '@/dev/memoryStorage'
import { getProductStock } from '@/domain/inventory'
import { getProducts, getProperties } from '@/domain/queries'
import {
  createApplication,
  createMow,
  createProduct,
  createProperty,
  createRestock,
} from '@/test/factories'
import { launchDevice, launchSyncedDevice } from '@/test/syncDevices'

import { deleteProperty } from './propertyActions'
import { getSelectedProperty } from './selectors'
import { updateSettings } from './settingsActions'
import { saveRecords } from './writeRecords'

const property = createProperty()
const records = [
  property,
  createProduct(),
  createRestock({ quantity: 50 }),
  createApplication({ amount: 10 }),
  createApplication({ amount: 5 }),
]

let files

function listStockAmounts({ store }) {
  const { database } = store.getState()
  return getProducts(database).map((product) => getProductStock(database, product).onHand)
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-09-11T12:00:00Z') })
  files = new MemoryStorage()
})

describe('merging', () => {
  it('deducts what two offline devices each used', async () => {
    const phone = await launchSyncedDevice(files, { records })
    const tablet = await launchSyncedDevice(files)
    await saveRecords(phone.store, [createApplication({ amount: 10 })])
    await saveRecords(tablet.store, [createApplication({ amount: 10 })])

    for (const device of [phone, tablet, phone]) await device.syncNow()

    expect([phone, tablet].flatMap(listStockAmounts)).toEqual([15, 15])
  })

  it('keeps the shown property selected when one that sorts before it arrives', async () => {
    const device = await launchSyncedDevice(files, { records: [property] })
    await launchSyncedDevice(files, { records: [createProperty({ id: 'back', name: 'Back' })] })

    await device.syncNow()

    expect(getSelectedProperty(device.store.getState()).name).toBe('Front')
  })

  it('does not bring back a deleted property for an entry added offline', async () => {
    const phone = await launchSyncedDevice(files, { records: [property] })
    const tablet = await launchSyncedDevice(files)
    await deleteProperty(phone.store, property)
    await saveRecords(tablet.store, [createMow()])

    for (const device of [phone, tablet]) await device.syncNow()

    expect(getProperties(tablet.store.getState().database)).toEqual([])
  })
})

describe.each(Array.from({ length: 9 }, (_, writeCount) => writeCount))(
  'a crash after %i storage writes',
  (writeCount) => {
    async function crashDuringSync(device) {
      device.storage.remainingWriteCount = writeCount
      await device.syncNow()
      device.storage.remainingWriteCount = Infinity
      return device.relaunch()
    }

    it('shows a new product only with its whole stock', async () => {
      await launchSyncedDevice(files, { records })

      const device = await crashDuringSync(await launchDevice(files))

      expect([[], [35]]).toContainEqual(listStockAmounts(device))
    })

    it('keeps stock correct while a property deletion is merged', async () => {
      const phone = await launchSyncedDevice(files, { records })
      const tablet = await launchSyncedDevice(files)
      await deleteProperty(phone.store, property)
      await phone.syncNow()

      expect(listStockAmounts(await crashDuringSync(tablet))).toEqual([35])
    })

    it('is completed by the next sync', async () => {
      const phone = await launchSyncedDevice(files, { records })
      const tablet = await crashDuringSync(await launchDevice(files))

      await tablet.syncNow()

      expect(tablet.listRecords()).toEqual(phone.listRecords())
    })
  },
)

describe('purging', () => {
  const expiredAt = '2027-06-13T11:59:59.999Z'
  const expiredTombstone = createMow({ id: 'expired', deleted: true, updatedAt: expiredAt })
  const expectedMarker = { id: 'expired', updatedAt: expiredAt, deleted: true }

  it('reduces a tombstone older than 90 days to a marker', async () => {
    const device = await launchSyncedDevice(files, { records: [expiredTombstone] })

    expect(device.listRecords()).toEqual([expectedMarker])
  })

  it.each([
    ['a tombstone of 90 days', { deleted: true, updatedAt: '2027-06-13T12:00:00.000Z' }],
    ['an older live record', { updatedAt: expiredAt }],
  ])('keeps %s', async (_description, overrides) => {
    const record = createMow(overrides)

    const device = await launchSyncedDevice(files, { records: [record] })

    expect(device.listRecords()).toEqual([record])
  })

  it('runs with sync off', async () => {
    const device = await launchDevice(files, { records: [expiredTombstone] })
    await updateSettings(device.store, { isSyncEnabled: false })

    await jest.advanceTimersByTimeAsync(0)

    expect(device.listRecords()).toEqual([expectedMarker])
  })
})

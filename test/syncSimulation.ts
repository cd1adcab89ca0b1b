import { MemoryStorage } from '@/dev/memoryStorage'
import { getOwnedRecords } from '@/domain/queries'
import { deleteRecord } from '@/store/deleteActions'
import { saveRecords } from '@/store/writeRecords'

import {
  createApplication,
  createProduct,
  createProperty,
  createRestock,
  PROPERTY_ID,
} from './factories'
import { launchDevice } from './syncDevices'

const OPENING_STOCK_LB = 5000
const SYNC_TIMEOUT_MS = 30_000

/**
 * The expected outcome, computed from the users' actions without the app's merge or inventory
 * code: per id the latest action wins, then a delete, then the larger two-digit amount.
 */
class StockModel {
  restockedLb = OPENING_STOCK_LB
  actionsById = new Map()

  addAction(id, action) {
    const actions = [...(this.actionsById.get(id) ?? []), action]
    actions.sort((a, b) => b.timeMs - a.timeMs || b.isDelete - a.isDelete || b.amount - a.amount)
    this.actionsById.set(id, actions)
  }

  listLiveIds() {
    return [...this.actionsById].filter(([, [winner]]) => !winner.isDelete).map(([id]) => id)
  }

  calculateStock() {
    const amounts = this.listLiveIds().map((id) => this.actionsById.get(id)[0].amount)
    return amounts.reduce((stock, amount) => stock - amount, this.restockedLb)
  }
}

/** Devices on one cloud directory, under Jest's fake timers. Each method is one generated step. */
export class SyncSimulation {
  files = new MemoryStorage()
  model = new StockModel()
  devices = []

  async launchDevices(clockSkewsMs) {
    const records = [
      createProperty(),
      createProduct(),
      createRestock({ quantity: OPENING_STOCK_LB }),
    ]
    for (const clockSkewMs of clockSkewsMs) {
      this.devices.push(await launchDevice(this.files, { records, clockSkewMs }))
    }
  }

  listApplications(deviceIndex) {
    const { database } = this.devices[deviceIndex].store.getState()
    return getOwnedRecords(database, 'application', PROPERTY_ID)
  }

  async changeApplication(deviceIndex, application, { isDelete, amount }) {
    const { store, findRecord } = this.devices[deviceIndex]
    const baseVersion = findRecord(application.id)
    const earliestMs = baseVersion ? Date.parse(baseVersion.updatedAt) + 1 : 0
    const timeMs = Math.max(store.services.getCurrentTime().getTime(), earliestMs)
    this.model.addAction(application.id, { timeMs, isDelete, amount })
    if (isDelete) await deleteRecord(store, application)
    else await saveRecords(store, [{ ...application, amount }])
  }

  async changeExistingApplication({ deviceIndex, targetIndex, amount }, isDelete) {
    const applications = this.listApplications(deviceIndex)
    const application = applications[targetIndex % applications.length]
    if (application) await this.changeApplication(deviceIndex, application, { isDelete, amount })
  }

  addApplication({ deviceIndex, amount }) {
    return this.changeApplication(deviceIndex, createApplication(), { isDelete: false, amount })
  }

  editApplication(step) {
    return this.changeExistingApplication(step, false)
  }

  deleteApplication(step) {
    return this.changeExistingApplication(step, true)
  }

  addRestock({ deviceIndex, amount }) {
    this.model.restockedLb += amount
    return saveRecords(this.devices[deviceIndex].store, [createRestock({ quantity: amount })])
  }

  syncOnline({ deviceIndex }) {
    this.devices[deviceIndex].directory.shouldFail = false
    return this.devices[deviceIndex].syncNow()
  }

  disconnectDevice({ deviceIndex }) {
    this.devices[deviceIndex].directory.shouldFail = true
  }

  /** The delay varies which request the timeout interrupts; that request still completes later. */
  async syncWithTimeout({ deviceIndex, targetIndex }) {
    const { directory, syncNow } = this.devices[deviceIndex]
    directory.delayMs = Math.ceil((SYNC_TIMEOUT_MS + 1) / ((targetIndex % 4) + 1))
    void syncNow()
    await jest.advanceTimersByTimeAsync(SYNC_TIMEOUT_MS)
    directory.delayMs = 0
    await jest.advanceTimersByTimeAsync(SYNC_TIMEOUT_MS)
  }

  findFileName(targetIndex) {
    return [...this.files.values.keys()][targetIndex % this.files.values.size]
  }

  truncateFile({ targetIndex, amount }) {
    const name = this.findFileName(targetIndex)
    if (name) this.files.values.set(name, this.files.values.get(name).slice(0, amount * 3))
  }

  removeFile({ targetIndex }) {
    this.files.values.delete(this.findFileName(targetIndex))
  }

  async restartDevice({ deviceIndex }) {
    const { shouldFail } = this.devices[deviceIndex].directory
    this.devices[deviceIndex] = await this.devices[deviceIndex].relaunch()
    this.devices[deviceIndex].directory.shouldFail = shouldFail
  }

  advanceClock({ amount }) {
    return jest.advanceTimersByTimeAsync(amount * 100)
  }
}

import { FakeSyncStore } from '@/dev/fakeSyncStore'

import { emitAppState } from '../emitAppState'
import { createProperty } from '../factories'
import { advanceTime, fillField, pressButton, renderApp } from '../renderApp'

async function renderDevice(account, records) {
  const syncStore = new FakeSyncStore(account)
  const { view } = await renderApp({ syncStore, records })
  await advanceTime()
  return { syncStore, view }
}

/** The device that is rendered last receives the presses. */
async function logMowOffline(account) {
  const { syncStore } = await renderDevice(account, [createProperty()])
  syncStore.shouldFail = true
  await pressButton('Add entry')
  await pressButton('Mow')
  await fillField('Height of cut', '3.5')
  await pressButton('Save mow')
  await advanceTime(5000)
  return syncStore
}

/** The first return to the foreground sends the entry, and the second fetches it. */
async function restoreConnection(syncStore) {
  syncStore.shouldFail = false
  await emitAppState('active')
  await emitAppState('active')
}

it('shows an entry made offline on a second device only after reconnecting', async () => {
  const account = new Map()
  const secondDevice = await renderDevice(account)
  const syncStore = await logMowOffline(account)
  await emitAppState('active')
  expect(secondDevice.view.getByText('No entries yet this season')).toBeVisible()

  await restoreConnection(syncStore)

  expect(secondDevice.view.getByText('3.5 in')).toBeVisible()
})

it('shows nothing on a device with another cloud account', async () => {
  const otherDevice = await renderDevice(new Map())

  await restoreConnection(await logMowOffline(new Map()))

  expect(otherDevice.view.getByText('Add your first lawn')).toBeVisible()
})

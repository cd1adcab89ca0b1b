import { screen } from '@testing-library/react-native'

import { FakeSyncStore } from '@/dev/fakeSyncStore'
import { emitAppState } from '@/test/emitAppState'
import { createMow, createProperty } from '@/test/factories'
import { advanceTime, fillField, openTab, pressButton, renderApp } from '@/test/renderApp'

const frontProperty = createProperty()
const sideProperty = createProperty({ id: 'side', name: 'Side' })

let syncStore

async function renderSyncedApp(records) {
  await renderApp({ records, syncStore })
  await advanceTime()
}

async function deleteOnOtherDevice(record) {
  await syncStore.push([{ ...record, deleted: true, updatedAt: '2027-09-10T00:00:00.000Z' }])
  await emitAppState('active')
}

async function saveMow() {
  await pressButton('Add entry')
  await pressButton('Mow')
  await fillField('Height of cut', '3.5')
  await pressButton('Save mow')
}

beforeEach(() => {
  syncStore = new FakeSyncStore()
})

it('shows the Dashboard while the first sync is still running', async () => {
  syncStore.delayMs = 20_000

  await renderSyncedApp([frontProperty])

  expect(screen.getByText('No entries yet this season')).toBeVisible()
})

it('replaces first run with the properties that the account already has', async () => {
  await syncStore.push([frontProperty, sideProperty])

  await renderSyncedApp([])

  expect(screen.getByRole('button', { name: 'Front, switch lawn' })).toBeVisible()
  expect(screen.getByText('Found your 2 lawns')).toBeVisible()
})

it('sends a debounced save at once when the app goes to the background', async () => {
  await renderSyncedApp([frontProperty])
  await saveMow()

  await emitAppState('background')

  expect([...syncStore.account.values()]).toContainEqual(expect.objectContaining({ heightIn: 3.5 }))
})

it('sends a save that follows a failed sync when the app goes to the background', async () => {
  syncStore.shouldFail = true
  await renderSyncedApp([frontProperty])
  syncStore.shouldFail = false
  await saveMow()

  await emitAppState('background')

  expect([...syncStore.account.values()]).toContainEqual(expect.objectContaining({ heightIn: 3.5 }))
})

describe('when the selected property is deleted on another device', () => {
  it('switches to the next property', async () => {
    await renderSyncedApp([frontProperty, sideProperty])

    await deleteOnOtherDevice(frontProperty)
    await pressButton('OK')

    expect(screen.getByRole('button', { name: 'Side, switch lawn' })).toBeVisible()
  })

  it('names the deleted property', async () => {
    await renderSyncedApp([frontProperty, sideProperty])

    await deleteOnOtherDevice(frontProperty)

    expect(screen.getByText('Front was deleted on another device')).toBeVisible()
  })

  it('keeps the explanation until it is acknowledged', async () => {
    await renderSyncedApp([frontProperty, sideProperty])
    await deleteOnOtherDevice(frontProperty)

    await advanceTime(60_000)

    expect(screen.getByText(/You’re now looking at Side\./)).toBeVisible()
  })

  it('returns to first run when it was the only property', async () => {
    await renderSyncedApp([frontProperty])

    await deleteOnOtherDevice(frontProperty)
    await pressButton('OK')

    expect(screen.getByText('Add your first lawn')).toBeVisible()
  })

  it('closes its open form, so that the entry is not saved to another property', async () => {
    await renderSyncedApp([frontProperty, sideProperty])
    await pressButton('Add entry')
    await pressButton('Mow')
    await fillField('Height of cut', '3.5')

    await deleteOnOtherDevice(frontProperty)
    await pressButton('OK')

    expect(screen.queryByRole('button', { name: 'Save mow' })).toBeNull()
  })
})

it('shows no notice when another property is deleted on another device', async () => {
  await renderSyncedApp([frontProperty, sideProperty])

  await deleteOnOtherDevice(sideProperty)

  expect(screen.queryByText(/deleted on another device/)).toBeNull()
})

it('saves an open form whose entry was deleted on another device', async () => {
  const mow = createMow()
  await renderSyncedApp([frontProperty, mow])
  await openTab('History')
  await pressButton(/3\.5 in/)
  await fillField('Height of cut', '2')
  await deleteOnOtherDevice(mow)

  await pressButton('Save mow')
  await advanceTime(5000)

  expect(syncStore.account.get(mow.id)).toMatchObject({ heightIn: 2, deleted: false })
})

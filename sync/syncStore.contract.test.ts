import { FakeSyncStore } from '@/dev/fakeSyncStore'
import { MemoryStorage } from '@/dev/memoryStorage'
import { createMow } from '@/test/factories'
import { createFileSyncStore } from '@/test/syncDevices'

const IMPLEMENTATIONS = [
  {
    name: 'FakeSyncStore',
    createAccount: () => new Map(),
    connectDevice(account) {
      const syncStore = new FakeSyncStore(account)
      return { syncStore, connection: syncStore }
    },
  },
  {
    name: 'createSnapshotSyncStore',
    createAccount: () => new MemoryStorage(),
    connectDevice(account) {
      const { syncStore, directory } = createFileSyncStore(account)
      return { syncStore, connection: directory }
    },
  },
]

describe.each(IMPLEMENTATIONS)('$name', ({ createAccount, connectDevice }) => {
  const mow = createMow()
  let account, syncStore, connection

  const pullOnNewDevice = () => connectDevice(account).syncStore.pull()

  beforeEach(() => {
    account = createAccount()
    ;({ syncStore, connection } = connectDevice(account))
  })

  it('is available while signed in', async () => {
    expect(await syncStore.isAvailable()).toBe(true)
  })

  it('is unavailable while signed out', async () => {
    connection.isSignedIn = false

    expect(await syncStore.isAvailable()).toBe(false)
  })

  it('pulls nothing from a new account', async () => {
    expect(await syncStore.pull()).toEqual([])
  })

  it('delivers pushed records to another device', async () => {
    await syncStore.push([mow])

    expect(await pullOnNewDevice()).toEqual([mow])
  })

  it('delivers nothing to another account', async () => {
    await syncStore.push([mow])

    expect(await connectDevice(createAccount()).syncStore.pull()).toEqual([])
  })

  it('keeps the records that another device’s push lacks', async () => {
    const otherMow = createMow()
    await syncStore.push([mow])
    await connectDevice(account).syncStore.push([otherMow])

    expect(new Set(await pullOnNewDevice())).toEqual(new Set([mow, otherMow]))
  })

  it('keeps the later version when an earlier one is pushed afterwards', async () => {
    const editedMow = { ...mow, heightIn: 2, updatedAt: '2027-09-12T00:00:00.000Z' }
    await syncStore.push([editedMow])
    await connectDevice(account).syncStore.push([mow])

    expect(await pullOnNewDevice()).toEqual([editedMow])
  })

  it('delivers deletion markers', async () => {
    const marker = { id: mow.id, updatedAt: mow.updatedAt, deleted: true }
    await syncStore.push([mow])
    await syncStore.push([marker])

    expect(await pullOnNewDevice()).toEqual([marker])
  })

  it('rejects a pull while offline', async () => {
    connection.shouldFail = true

    await expect(syncStore.pull()).rejects.toThrow('shouldFail is true')
  })

  it('rejects a push while offline', async () => {
    connection.shouldFail = true

    await expect(syncStore.push([mow])).rejects.toThrow('shouldFail is true')
  })

  it('stores nothing once the signal is aborted', async () => {
    await expect(syncStore.push([mow], { signal: AbortSignal.abort() })).rejects.toThrow()

    expect(await pullOnNewDevice()).toEqual([])
  })
})

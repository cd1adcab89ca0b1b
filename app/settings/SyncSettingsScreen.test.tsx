import { screen } from '@testing-library/react-native'

import { FakeSyncStore } from '@/dev/fakeSyncStore'
import { createProperty } from '@/test/factories'
import { advanceTime, pressButton, pressControl, renderApp, selectOption } from '@/test/renderApp'

const BANNER_TEXT = 'Sync off – data stays on this device'

let syncStore

async function renderDashboard() {
  const { services } = await renderApp({ records: [createProperty()], syncStore })
  await advanceTime()
  return services
}

async function openSyncSettings() {
  await renderDashboard()
  await pressButton('Settings')
  await pressButton(/^(Synced|Partly synced|Syncing…|Sync failed),/)
}

async function openFromBanner() {
  syncStore.isSignedIn = false
  const services = await renderDashboard()
  await pressButton(BANNER_TEXT)
  return services
}

beforeEach(() => {
  syncStore = new FakeSyncStore()
})

describe('the status', () => {
  it('shows the time of the last sync', async () => {
    await openSyncSettings()

    expect(screen.getByText(/^Last synced today at 12:00\sPM$/)).toBeVisible()
  })

  it('shows that the switch turned sync off', async () => {
    await openSyncSettings()

    await pressControl('switch', 'Sync across devices')

    expect(screen.getByText('Sync is off')).toBeVisible()
  })

  it('shows a run in progress', async () => {
    syncStore.delayMs = 1000

    await openSyncSettings()

    expect(screen.getByText('Syncing…')).toBeVisible()
  })

  it('shows changes waiting after a save', async () => {
    await renderDashboard()
    await pressButton('Settings')

    await pressButton(/^Season start/)
    await selectOption('March')

    expect(screen.getByText('Changes waiting')).toBeVisible()
  })

  it('shows the reason for a failure', async () => {
    syncStore.delayMs = 60_000
    await openSyncSettings()

    await advanceTime(30_000)

    expect(screen.getByText(/^Your cloud storage took too long to answer/)).toBeVisible()
  })

  it('recovers from a failure with "Sync now"', async () => {
    syncStore.shouldFail = true
    await openSyncSettings()
    syncStore.shouldFail = false

    await pressButton('Sync now')

    expect(screen.getByText('Synced')).toBeVisible()
  })

  it('is partly synced while a snapshot is not downloaded', async () => {
    syncStore.skippedSnapshots = [{ fileName: 'sward-1.json', reason: 'unreadable' }]

    await openSyncSettings()

    expect(screen.getByText('Partly synced')).toBeVisible()
  })

  it('names a skipped file and its cause', async () => {
    syncStore.skippedSnapshots = [{ fileName: 'sward-1.json', reason: 'damaged' }]

    await openSyncSettings()

    expect(screen.getByText('Cut short or damaged')).toBeVisible()
    expect(screen.getByText(/sward-1\.json/)).toBeVisible()
  })
})

describe('the banner', () => {
  it('is absent while sync works', async () => {
    await renderDashboard()

    expect(screen.queryByText(BANNER_TEXT)).toBeNull()
  })

  it('is dismissed by turning sync off', async () => {
    await openFromBanner()

    await pressControl('switch', 'Sync across devices')
    await pressButton('Back')

    expect(screen.queryByText(BANNER_TEXT)).toBeNull()
  })

  it('asks for an update when a snapshot is from a newer version', async () => {
    syncStore.skippedSnapshots = [{ fileName: null, reason: 'newerVersion' }]

    await renderDashboard()

    expect(screen.getByText('Update Sward to get changes from your other device')).toBeVisible()
  })
})

describe('with iCloud off', () => {
  it('explains how to turn it on', async () => {
    await openFromBanner()

    expect(screen.getByText('Tap iCloud, then Drive, and turn it on.')).toBeVisible()
  })

  it('opens the system settings', async () => {
    const services = await openFromBanner()

    await pressButton('Open Settings')

    expect(services.openSystemSettings).toHaveBeenCalledTimes(1)
  })

  it('says so when a check finds it still off', async () => {
    await openFromBanner()

    await pressButton('Check again')

    expect(screen.getByText('iCloud is still off')).toBeVisible()
  })

  it('is reachable at first run', async () => {
    syncStore.isSignedIn = false
    await renderApp({ syncStore })

    await pressButton('I already use Sward')
    await pressButton(/^Sync settings/)

    expect(screen.getByText('Sync needs iCloud')).toBeVisible()
  })
})

describe('with a directory picker', () => {
  let picker

  function resolvePickWith(directoryInfo) {
    picker.pickDirectory.mockImplementation(async () => {
      syncStore.isSignedIn = true
      picker.getDirectoryInfo.mockResolvedValue(directoryInfo)
      return true
    })
  }

  beforeEach(() => {
    picker = { getDirectoryInfo: jest.fn(async () => null), pickDirectory: jest.fn() }
    syncStore.directoryPicker = picker
  })

  it('syncs once a directory is picked', async () => {
    resolvePickWith({ isReachable: true, isLocalOnly: false })
    await openFromBanner()

    await pressButton('Choose sync folder')

    expect(screen.getByText('Synced')).toBeVisible()
  })

  it('warns about a directory that is on this phone only', async () => {
    resolvePickWith({ isReachable: true, isLocalOnly: true })
    await openFromBanner()

    await pressButton('Choose sync folder')

    expect(screen.getByText('On this phone only')).toBeVisible()
  })

  it('asks again when the directory no longer resolves', async () => {
    picker.getDirectoryInfo.mockResolvedValue({ isReachable: false, isLocalOnly: false })

    await openFromBanner()

    expect(screen.getByText('Your sync folder can’t be found')).toBeVisible()
  })

  it('reports a pick that fails', async () => {
    picker.pickDirectory.mockRejectedValue(new Error('permission was not granted'))
    await openFromBanner()

    await pressButton('Choose sync folder')

    expect(screen.getByText('That folder can’t be used. Choose another one.')).toBeVisible()
  })
})

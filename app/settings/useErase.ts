import { useState } from 'react'

import { useAppStore } from '@/hooks/useAppStore'
import { useRequestConfirmation, useShowToast } from '@/hooks/useOverlay'
import { useSync } from '@/hooks/useSync'
import { hasUnmergedSnapshot } from '@/services/syncStore'
import { eraseAllDevices, eraseDevice } from '@/store/eraseActions'

import type { TaskProgress } from './TaskRow'

export type EraseScope = 'device' | 'allDevices'

const CONFIRMATIONS = {
  device: {
    title: 'Erase this device?',
    message:
      'Every lawn, entry, product and plan on this device will be erased. Whatever isn’t synced or in a backup is lost for good.',
    confirmLabel: 'Erase this device',
  },
  allDevices: {
    title: 'Erase every synced device?',
    message:
      'Every lawn, entry, product and plan will be erased here and on each device that syncs with this one. Only a backup can bring them back.',
    confirmLabel: 'Erase everywhere',
  },
}

export function useErase(): {
  progress: TaskProgress | null
  startErase(scope: EraseScope): Promise<void>
} {
  const store = useAppStore()
  const requestConfirmation = useRequestConfirmation()
  const showToast = useShowToast()
  const { syncNow } = useSync()
  const [progress, setProgress] = useState<TaskProgress | null>(null)

  async function offerRetry(scope: EraseScope, title: string, message: string): Promise<void> {
    setProgress(null)
    const labels = { confirmLabel: 'Try again', cancelLabel: 'Close' }
    if ((await requestConfirmation({ title, message, ...labels })) === 'confirmed')
      await runErase(scope)
  }

  async function runDeviceErase(): Promise<void> {
    setProgress({ label: 'Erasing' })
    await eraseDevice(store)
    showToast({ message: 'This device was erased, and sync is off.' })
  }

  async function runAllDevicesErase(): Promise<void> {
    // Without this sync, records that only another device has would get no marker.
    setProgress({ label: 'Syncing first' })
    if ((await syncNow()) !== 'synced') {
      const message = 'Sward couldn’t sync, so the erase would miss records on your other devices.'
      return offerRetry('allDevices', 'Nothing was erased', message)
    }
    if (hasUnmergedSnapshot(store.services.syncStore.getSkippedSnapshots())) {
      const message =
        'Another device’s changes couldn’t be read yet, so the erase would miss them. Sync settings say why.'
      return offerRetry('allDevices', 'Nothing was erased', message)
    }
    setProgress({ label: 'Erasing' })
    await eraseAllDevices(store)
    const message =
      (await syncNow()) === 'synced'
        ? 'Erased. Your other devices follow when they next sync.'
        : 'Erased here. Your other devices follow once this one can sync.'
    showToast({ message })
  }

  async function runErase(scope: EraseScope): Promise<void> {
    try {
      await (scope === 'device' ? runDeviceErase() : runAllDevicesErase())
      setProgress(null)
    } catch {
      const message = 'Some records are still here. Free up some storage and try again.'
      await offerRetry(scope, 'The erase didn’t finish', message)
    }
  }

  async function startErase(scope: EraseScope): Promise<void> {
    const result = await requestConfirmation({
      ...CONFIRMATIONS[scope],
      cancelLabel: 'Keep my records',
      isDestructive: true,
    })
    if (result === 'confirmed') await runErase(scope)
  }

  return { progress, startErase }
}

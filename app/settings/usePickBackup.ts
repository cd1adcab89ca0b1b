import { useServices } from '@/hooks/useAppStore'
import { useRequestConfirmation } from '@/hooks/useOverlay'
import { readBackup } from '@/store/backupActions'
import { getSnapshotErrorMessage, type Snapshot } from '@/sync/snapshot'

import type { TaskProgress } from './TaskRow'

const UNREADABLE_MESSAGE = 'The file couldn’t be opened. If it is in the cloud, download it first.'

/** The returned function asks for files until one is a valid backup. It resolves with null on cancel. */
export function usePickBackup(
  setProgress: (progress: TaskProgress | null) => void,
): () => Promise<Snapshot | null> {
  const { files } = useServices()
  const requestConfirmation = useRequestConfirmation()

  async function offerAnotherFile(cause: string): Promise<Snapshot | null> {
    setProgress(null)
    const result = await requestConfirmation({
      title: 'That file can’t be restored',
      message: `${cause} Nothing was changed.`,
      confirmLabel: 'Choose another file',
      cancelLabel: 'Close',
    })
    return result === 'confirmed' ? pickBackup() : null
  }

  async function pickBackup(): Promise<Snapshot | null> {
    const label = 'Checking the file'
    try {
      const file = await files.pickFile()
      if (!file) return null
      setProgress({ label })
      const result = await readBackup(file, (ratio) => setProgress({ label, ratio }))
      return result.status === 'ok'
        ? result.snapshot
        : offerAnotherFile(getSnapshotErrorMessage(result))
    } catch {
      return offerAnotherFile(UNREADABLE_MESSAGE)
    }
  }

  return pickBackup
}

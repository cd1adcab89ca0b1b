import { useCallback } from 'react'

import type { DataRecord } from '@/domain/records'
import { deleteRecord, undeleteRecord } from '@/store/deleteActions'

import { useAppStore } from './useAppStore'
import { useShowToast } from './useOverlay'
import { useRunWrite } from './useRunWrite'

/** The returned function resolves with whether `record` was deleted. `message` heads the toast. */
export function useDeleteWithUndo(): (record: DataRecord, message: string) => Promise<boolean> {
  const store = useAppStore()
  const showToast = useShowToast()
  const runWrite = useRunWrite()
  return useCallback(
    async (record, message) => {
      if (!(await runWrite(deleteRecord(store, record)))) return false
      showToast({
        message,
        action: { label: 'Undo', onPress: () => runWrite(undeleteRecord(store, record)) },
      })
      return true
    },
    [store, showToast, runWrite],
  )
}

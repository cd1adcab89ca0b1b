import { useState } from 'react'

import { findRecord } from '@/domain/queries'
import type { RecordOfType, RecordType } from '@/domain/records'

import { useAppStore } from './useAppStore'

/**
 * Returns the record as it was when the screen opened. A form that edits it stays usable when the
 * record is deleted on another device, and saving then brings the record back.
 */
export function useInitialRecord<Type extends RecordType>(
  recordType: Type,
  id: string | undefined,
): RecordOfType<Type> | undefined {
  const store = useAppStore()
  return useState(() => findRecord(store.getState().database, recordType, id))[0]
}

import type { DataRecord } from '@/domain/records'
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo'

export interface DeleteAction {
  label: string
  /** Resolves with whether the record was deleted, which closes the form. */
  onDelete(): Promise<boolean>
}

/** Returns the `deleteAction` of a form that edits `record`. `recordLabel` is capitalised: "Mow". */
export function useDeleteAction(
  record: DataRecord | undefined,
  recordLabel: string,
): DeleteAction | undefined {
  const deleteWithUndo = useDeleteWithUndo()
  return (
    record && {
      label: `Delete ${recordLabel.toLowerCase()}`,
      onDelete: () => deleteWithUndo(record, `${recordLabel} deleted`),
    }
  )
}

import FileBraces from 'lucide-react-native/icons/file-braces'
import { useEffect, useState, type ReactNode } from 'react'

import { useServices } from '@/hooks/useAppStore'
import { exportBackup } from '@/store/backupActions'
import { exportRawData, listQuarantineKeys } from '@/store/recoveryActions'

import { EraseRow } from './EraseRow'
import { ExportRow } from './ExportRow'
import { RestoreRow } from './RestoreRow'
import { SettingsGroup } from './SettingsGroup'

function useHasQuarantinedValues(): boolean {
  const { storage } = useServices()
  const [hasValues, setHasValues] = useState(false)
  useEffect(() => {
    listQuarantineKeys(storage).then(
      (keys) => setHasValues(keys.length > 0),
      () => setHasValues(false),
    )
  }, [storage])
  return hasValues
}

export function DataGroup(): ReactNode {
  const hasQuarantinedValues = useHasQuarantinedValues()
  return (
    <SettingsGroup title="Your data">
      <ExportRow
        title="Export all data"
        subtitle="One backup file, for iPhone or Android"
        exportFile={exportBackup}
      />
      <RestoreRow subtitle="Shows what it will add first" />
      {hasQuarantinedValues && (
        <ExportRow
          icon={FileBraces}
          tone="other"
          title="Export raw data"
          subtitle="Includes the damaged part that was set aside"
          exportFile={exportRawData}
        />
      )}
      <EraseRow />
    </SettingsGroup>
  )
}

import Trash from 'lucide-react-native/icons/trash'
import { useState, type ReactNode } from 'react'

import { EraseSheet } from './EraseSheet'
import { TaskRow } from './TaskRow'
import { useErase } from './useErase'

export function EraseRow(): ReactNode {
  const { progress, startErase } = useErase()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  return (
    <>
      <TaskRow
        icon={Trash}
        tone="danger"
        title="Erase all data"
        subtitle="On this device, or on all of them"
        progress={progress}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <EraseSheet
          onContinue={(scope) => {
            setIsSheetOpen(false)
            void startErase(scope)
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  )
}

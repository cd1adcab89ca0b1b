import type { LucideIcon } from 'lucide-react-native'
import Share from 'lucide-react-native/icons/share'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useState, type ReactNode } from 'react'
import { AccessibilityInfo } from 'react-native'

import type { ToneName } from '@/constants/colors'
import { useAppStore } from '@/hooks/useAppStore'
import type { AppStore } from '@/store/appStore'

import { TaskRow } from './TaskRow'

const FAILURE_MESSAGE = 'The file couldn’t be made. Check your phone’s storage and try again.'

interface ExportRowProps {
  icon?: LucideIcon
  tone?: ToneName
  title: string
  subtitle: string
  exportFile(store: AppStore): Promise<void>
}

/** It reports no success, because the share sheet does not tell whether a file was saved. */
export function ExportRow({
  icon = Share,
  tone = 'fertilizer',
  title,
  subtitle,
  exportFile,
}: ExportRowProps): ReactNode {
  const store = useAppStore()
  const [status, setStatus] = useState<'idle' | 'exporting' | 'failed'>('idle')

  async function startExport(): Promise<void> {
    setStatus('exporting')
    try {
      await exportFile(store)
      setStatus('idle')
    } catch {
      setStatus('failed')
      AccessibilityInfo.announceForAccessibility(FAILURE_MESSAGE)
    }
  }

  const appearance =
    status === 'failed'
      ? ({ icon: TriangleAlert, tone: 'warning', subtitle: FAILURE_MESSAGE } as const)
      : { icon, tone, subtitle }
  return (
    <TaskRow
      {...appearance}
      title={title}
      progress={status === 'exporting' ? { label: 'Preparing the file' } : null}
      onPress={startExport}
    />
  )
}

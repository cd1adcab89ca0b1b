import { useRef, useState } from 'react'

import type { HistoryEntry } from '@/domain/history'
import type { HistoryFilter } from '@/domain/historyFilter'
import { useAppStore } from '@/hooks/useAppStore'
import { useFormatter } from '@/hooks/useFormatter'
import { useSelectedProperty } from '@/hooks/useSelectedProperty'
import { createExportFileName } from '@/reports/exportFileName'
import { createHistoryCsv } from '@/reports/historyCsv'
import { createHistoryReport } from '@/reports/historyReport'
import { renderReportHtml } from '@/reports/reportHtml'

export type ExportFormat = 'pdf' | 'csv'

export interface HistoryExport {
  /** Set from the request until the share sheet closes. */
  pendingFormat: ExportFormat | null
  failedFormat: ExportFormat | null
  clearFailure(): void
  /** Ignored while an export is pending, because Android rejects a second share. */
  shareEntries(format: ExportFormat): Promise<void>
}

/** Lets the progress state render before a large export blocks the JavaScript thread. */
function yieldToRenderer(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve))
}

/** A share also resolves on cancel, so there is no success state to report. */
export function useHistoryExport(
  entries: readonly HistoryEntry[],
  filter: HistoryFilter,
): HistoryExport {
  const store = useAppStore()
  const property = useSelectedProperty()
  const formatter = useFormatter()
  const isPendingRef = useRef(false)
  const [pendingFormat, setPendingFormat] = useState<ExportFormat | null>(null)
  const [failedFormat, setFailedFormat] = useState<ExportFormat | null>(null)

  function shareFile(format: ExportFormat): Promise<void> {
    const { printer, files, locale } = store.services
    const { database, today } = store.getState()
    const report = createHistoryReport({ database, property, filter, entries, today })
    const fileName = createExportFileName(property.name, report.period, format)
    if (format === 'csv') {
      const content = createHistoryCsv(report.entries, property.name, formatter)
      return files.shareTextFile({ fileName, mimeType: 'text/csv', content })
    }
    const html = renderReportHtml(report, formatter)
    return printer.sharePdf({ fileName, html, paperSize: locale.paperSize })
  }

  async function shareEntries(format: ExportFormat): Promise<void> {
    if (isPendingRef.current) return
    isPendingRef.current = true
    setPendingFormat(format)
    setFailedFormat(null)
    try {
      await yieldToRenderer()
      await shareFile(format)
    } catch {
      setFailedFormat(format)
    } finally {
      isPendingRef.current = false
      setPendingFormat(null)
    }
  }

  return { pendingFormat, failedFormat, clearFailure: () => setFailedFormat(null), shareEntries }
}

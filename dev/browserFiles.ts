import type { FileService } from '@/services/files'
import type { PdfPrinter } from '@/services/printer'

export const browserFiles: FileService = {
  async shareTextFile({ fileName, mimeType, content }) {
    const link = document.createElement('a')
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }))
    link.download = fileName
    link.click()
  },
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input')
      input.type = 'file'
      input.oncancel = () => resolve(null)
      input.onchange = () => {
        const file = input.files?.[0]
        resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null)
      }
      input.click()
    }),
}

/** Opens the report in a new tab, with the browser's print dialog. */
export const browserPrinter: PdfPrinter = {
  async sharePdf({ html }) {
    const reportWindow = window.open(
      URL.createObjectURL(new Blob([html], { type: 'text/html;charset=utf-8' })),
    )
    reportWindow?.addEventListener('load', () => reportWindow.print())
  },
}

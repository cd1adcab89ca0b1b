import { File, Paths } from 'expo-file-system'
import { printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'

import type { PaperSize, PdfPrinter } from '../printer'

const PAGE_SIZES_PT: Record<PaperSize, { width: number; height: number }> = {
  letter: { width: 612, height: 792 },
  a4: { width: 595, height: 842 },
}

/** Only iOS reads these; Android takes its margins from the document's `@page` rule. */
const MARGINS_PT = { top: 40, right: 40, bottom: 40, left: 40 }

export const nativePrinter: PdfPrinter = {
  async sharePdf({ fileName, html, paperSize }) {
    const { uri } = await printToFileAsync({
      html,
      ...PAGE_SIZES_PT[paperSize],
      margins: MARGINS_PT,
    })
    const namedFile = new File(Paths.cache, fileName)
    await new File(uri).move(namedFile, { overwrite: true })
    await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' })
  },
}

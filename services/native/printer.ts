import { File, Paths } from 'expo-file-system'
import { printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'

import { PAGE_MARGIN_PT, type PaperSize, type PdfPrinter } from '../printer'

const PAGE_SIZES_PT: Record<PaperSize, { width: number; height: number }> = {
  letter: { width: 612, height: 792 },
  a4: { width: 595, height: 842 },
}

export const nativePrinter: PdfPrinter = {
  async sharePdf({ fileName, html, paperSize }) {
    const { uri } = await printToFileAsync({
      html,
      ...PAGE_SIZES_PT[paperSize],
      margins: {
        top: PAGE_MARGIN_PT,
        right: PAGE_MARGIN_PT,
        bottom: PAGE_MARGIN_PT,
        left: PAGE_MARGIN_PT,
      },
      // Without it, Android's WebView scales the document's text by the system font size.
      textZoom: 100,
    })
    // The printed file has a random name, which the recipient would see.
    const namedFile = new File(Paths.cache, fileName)
    await new File(uri).move(namedFile, { overwrite: true })
    await shareAsync(namedFile.uri, { mimeType: 'application/pdf' })
  },
}

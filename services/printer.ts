export type PaperSize = 'letter' | 'a4'

export interface PdfDocument {
  fileName: string
  html: string
  paperSize: PaperSize
}

export interface PdfPrinter {
  /** Renders the document and opens the share sheet. It also resolves on cancel. */
  sharePdf(document: PdfDocument): Promise<void>
}

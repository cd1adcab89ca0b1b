export type PaperSize = 'letter' | 'a4'

/** iOS takes it from the printer's options, and Android from the document's `@page` rule. */
export const PAGE_MARGIN_PT = 40

export interface PdfDocument {
  fileName: string
  html: string
  paperSize: PaperSize
}

export interface PdfPrinter {
  /** Renders the document and opens the share sheet. It also resolves on cancel. */
  sharePdf(document: PdfDocument): Promise<void>
}

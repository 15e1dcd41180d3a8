import type { PaperSize } from '@shelftally/data/reports/reportSettings';

export interface PdfRequest {
  /** A self-contained document that sets its own padding and page breaks. */
  html: string;
  paperSize: PaperSize;
}

export interface PdfRenderer {
  /** Resolves to the bytes of a portrait PDF without page margins. */
  renderPdf(request: PdfRequest): Promise<Uint8Array>;
}

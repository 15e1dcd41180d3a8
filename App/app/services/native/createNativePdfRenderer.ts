import { unlink } from '@dr.pogodin/react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';

import { PAPER_DIMENSIONS } from '@shelftally/data/reports/reportSettings';

import type { PdfRenderer } from '../PdfRenderer';
import { readFileBytes } from './readFileBytes';

export function createNativePdfRenderer(): PdfRenderer {
  return {
    async renderPdf({ html, paperSize }) {
      const { filePath } = await generatePDF({
        html,
        ...PAPER_DIMENSIONS[paperSize],
        // iOS defaults to a 10-point margin, beige paper and no CSS backgrounds.
        padding: 0,
        bgColor: '#FFFFFF',
        shouldPrintBackgrounds: true,
      });
      try {
        return await readFileBytes(filePath);
      } finally {
        // If `unlink` fails, the system evicts the temporary file.
        await unlink(filePath).catch(() => undefined);
      }
    },
  };
}

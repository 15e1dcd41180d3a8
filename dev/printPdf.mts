import type { IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { chromium } from '@playwright/test';

import type { PdfRequest } from '../App/app/services/PdfRenderer.ts';
import { findChromium } from './findChromium.mts';

/** Responds with the PDF that Chromium prints from the posted `PdfRequest`. */
export async function printPdf(
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const { html, paperSize } = (await json(request)) as PdfRequest;
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({
      javaScriptEnabled: false,
      offline: true,
    });
    await page.setContent(html);
    response.setHeader('content-type', 'application/pdf');
    response.end(await page.pdf({ format: paperSize, printBackground: true }));
  } finally {
    await browser.close();
  }
}

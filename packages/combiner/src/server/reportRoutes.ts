import path from 'node:path';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { weakMapMemoize } from 'reselect';
import { z } from 'zod';

import {
  formatReportHtml,
  REPORT_CONTENT_SECURITY_POLICY,
} from '@shelftally/data/reports/formatReportHtml';
import {
  PAPER_SIZES,
  type PaperSize,
} from '@shelftally/data/reports/reportSettings';

import {
  createReportSource,
  getExportableReview,
} from '../exports/exportSources';
import {
  loadReportLocalizer,
  pageLocaleSchema,
} from '../exports/reportLocalizer';
import type { Review } from '../review/review';
import type { CountStore } from '../storage/CountStore';
import { runInBatches } from './runInBatches';

/** About 500 pages, which a laptop's browser can still print. */
const MAX_LIST_LINES = 25_000;

const reportQuerySchema = pageLocaleSchema.extend({
  paperSize: z.enum(PAPER_SIZES).default('a4'),
});

export function addReportRoutes(
  server: FastifyInstance,
  store: CountStore,
): void {
  const formatHtml = weakMapMemoize(
    async (
      review: Review,
      paperSize: PaperSize,
      language: string | null,
      locale: string,
    ) =>
      runInBatches(
        formatReportHtml(
          await runInBatches(
            createReportSource(review, path.basename(store.directory)),
          ),
          await loadReportLocalizer(review, { language, locale }),
          { paperSize, maxLineCount: MAX_LIST_LINES },
        ),
      ),
  );

  function getHtml({ query }: FastifyRequest): Promise<string> {
    const { paperSize, language, locale } = reportQuerySchema.parse(query);
    return formatHtml(getExportableReview(store), paperSize, language, locale);
  }

  // A frame cannot show why its document was rejected, so the page asks first.
  server.get('/api/report/check', async request => {
    await getHtml(request);
    return {};
  });

  server.get('/api/report', async (request, reply) => {
    const html = await getHtml(request);
    return reply
      .header(
        'Content-Security-Policy',
        `${REPORT_CONTENT_SECURITY_POLICY}; frame-ancestors 'self'`,
      )
      .type('text/html; charset=utf-8')
      .send(html);
  });
}

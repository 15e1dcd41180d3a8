import path from 'node:path';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { z } from 'zod';

import {
  EXPORT_MODES,
  formatExportFileName,
  MIME_TYPES,
} from '@shelftally/data/exports/exportOptions';
import { formatWorkbook } from '@shelftally/data/workbook/formatWorkbook';

import {
  createWorkbookSource,
  getExportableReview,
} from '../exports/exportSources';
import {
  COMBINED_FORMATS,
  formatCombinedExport,
} from '../exports/formatCombinedExport';
import {
  loadReportLocalizer,
  pageLocaleSchema,
} from '../exports/reportLocalizer';
import type { CountStore } from '../storage/CountStore';
import { addPosRoutes } from './posRoutes';
import { addReportRoutes } from './reportRoutes';
import { runInBatches, streamChunks } from './runInBatches';

const exportParamsSchema = z.object({
  format: z.enum(COMBINED_FORMATS),
  mode: z.enum(EXPORT_MODES),
});

export function addExportRoutes(
  server: FastifyInstance,
  store: CountStore,
): void {
  server.get('/api/exports/:format/:mode', async (request, reply) => {
    const { format, mode } = exportParamsSchema.parse(request.params);
    const { count, catalog } = getExportableReview(store);
    const chunks = await runInBatches(
      formatCombinedExport(count, catalog, { format, mode }),
    );
    return setFileName(reply, mode, format)
      .type(`${MIME_TYPES[format]}; charset=utf-8`)
      .send(streamChunks(chunks));
  });

  server.get('/api/exports/workbook', async (request, reply) => {
    const review = getExportableReview(store);
    const localizer = await loadReportLocalizer(
      review,
      pageLocaleSchema.parse(request.query),
    );
    const source = await runInBatches(
      createWorkbookSource(review, path.basename(store.directory)),
    );
    const chunks = await runInBatches(formatWorkbook(source, localizer));
    return setFileName(reply, 'workbook', 'xlsx')
      .type(MIME_TYPES.xlsx)
      .send(streamChunks(chunks));
  });

  addReportRoutes(server, store);
  addPosRoutes(server, store);
}

function setFileName(
  reply: FastifyReply,
  contentName: string,
  extension: string,
): FastifyReply {
  const fileName = formatExportFileName(Date.now(), contentName, extension);
  return reply.header(
    'Content-Disposition',
    `attachment; filename="${fileName}"`,
  );
}

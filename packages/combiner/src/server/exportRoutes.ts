import { Readable } from 'node:stream';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { z } from 'zod';

import {
  EXPORT_MODES,
  formatExportFileName,
  MIME_TYPES,
} from '@shelftally/data/exports/exportOptions';
import { InputError } from '@shelftally/data/InputError';

import { createWorkbook } from '../exports/createWorkbook';
import {
  COMBINED_FORMATS,
  formatCombinedExport,
} from '../exports/formatCombinedExport';
import { XLSX_MIME_TYPE } from '../exports/xlsxParts';
import { createReport } from '../review/report';
import { getReview, type Review } from '../review/review';
import { getSummary } from '../review/summary';
import type { CountStore } from '../storage/CountStore';
import { runInBatches } from './runInBatches';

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
      .send(Readable.from(chunks));
  });

  server.get('/api/exports/workbook', async (_request, reply) => {
    const review = getExportableReview(store);
    const workbook = await runInBatches(createWorkbook(review));
    return setFileName(reply, 'workbook', 'xlsx')
      .type(XLSX_MIME_TYPE)
      .send(workbook);
  });

  server.get('/api/report', () => createReport(getExportableReview(store)));
}

function getExportableReview(store: CountStore): Review {
  const review = getReview(store.state);
  if (!getSummary(review).isExportable) {
    throw new InputError(
      'Exports need at least one counted entry, and no phone, conflict or damaged file waiting for you.',
    );
  }
  return review;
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

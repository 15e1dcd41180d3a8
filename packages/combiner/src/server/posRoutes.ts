import type { FastifyInstance } from 'fastify';

import type { BatchJob } from '@shelftally/data/batchJob';
import { formatExportFileName } from '@shelftally/data/exports/exportOptions';
import { draftCodeList } from '@shelftally/data/pos/draftCodeList';
import { draftFilledExport } from '@shelftally/data/pos/draftFilledExport';
import {
  POS_CONTENT_NAME,
  type PosDraft,
  type PosFile,
} from '@shelftally/data/pos/posDraft';
import { posSelectionsSchema } from '@shelftally/data/pos/posQuestions';
import type { CountSource } from '@shelftally/data/reports/reportModel';
import { MAX_FILE_BYTES } from '@shelftally/data/tables/limits';

import {
  createCountSource,
  getExportableReview,
} from '../exports/exportSources';
import type { CountStore } from '../storage/CountStore';
import { fileBodySchema } from './fileBody';
import { runInBatches } from './runInBatches';

/** The content comes with its summary, so the leader downloads exactly what was reviewed. */
export interface PosDownload extends Omit<PosFile, 'chunks'> {
  fileName: string;
  base64Content: string;
}

export interface PosDraftBody extends Omit<PosDraft, 'file'> {
  file: PosDownload | null;
}

/** The query parameters of both routes are the `PosSelections`. */
export function addPosRoutes(server: FastifyInstance, store: CountStore): void {
  const getSource = (): Promise<CountSource> =>
    runInBatches(createCountSource(getExportableReview(store)));

  server.get('/api/pos/code-list', async ({ query }) =>
    createDraftBody(
      draftCodeList(await getSource(), posSelectionsSchema.parse(query)),
    ),
  );

  server.post(
    '/api/pos/filled-export',
    { bodyLimit: MAX_FILE_BYTES },
    async ({ query, body }) =>
      createDraftBody(
        draftFilledExport(
          await getSource(),
          fileBodySchema.parse(body),
          posSelectionsSchema.parse(query),
        ),
      ),
  );
}

async function createDraftBody(job: BatchJob<PosDraft>): Promise<PosDraftBody> {
  const { file, ...draft } = await runInBatches(job);
  if (!file) return { ...draft, file };
  const { chunks, ...summary } = file;
  const content = Buffer.concat(chunks.map(chunk => Buffer.from(chunk)));
  return {
    ...draft,
    file: {
      ...summary,
      fileName: formatExportFileName(Date.now(), POS_CONTENT_NAME, 'csv'),
      base64Content: content.toString('base64'),
    },
  };
}

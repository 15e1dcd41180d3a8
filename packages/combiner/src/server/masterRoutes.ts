import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';

import {
  decodeMasterFile,
  DEFAULT_ENCODING,
  MASTER_ENCODINGS,
  MAX_MASTER_FILE_BYTES,
} from '@shelftally/data/item-master/import/decodeMasterFile';
import { importOptionsSchema } from '@shelftally/data/item-master/import/importOptions';
import {
  createItemMaster,
  type MasterImport,
  parseItemMasterCsv,
} from '@shelftally/data/item-master/import/parseItemMasterCsv';
import { takePreviewItems } from '@shelftally/data/item-master/import/takePreviewItems';
import type { MasterItem } from '@shelftally/data/schema';

import { parseJson } from '../parseJson';
import type { CountStore } from '../storage/CountStore';
import { fileBodySchema } from './fileBody';
import { runInBatches } from './runInBatches';

const masterRequestSchema = z.object({
  fileName: z.string(),
  encoding: z.enum(MASTER_ENCODINGS).default(DEFAULT_ENCODING),
  options: importOptionsSchema.default({}),
});

/** Sent as JSON in the query parameter `request`; the body is the file. */
export type MasterRequest = z.infer<typeof masterRequestSchema>;

export interface MasterPreview extends Omit<MasterImport, 'pages'> {
  firstItems: MasterItem[];
}

export function addMasterRoutes(
  server: FastifyInstance,
  store: CountStore,
): void {
  const routeOptions = { bodyLimit: MAX_MASTER_FILE_BYTES };

  server.post('/api/master/preview', routeOptions, async request =>
    createPreview(await importMaster(request)),
  );

  server.post('/api/master', routeOptions, async request => {
    const masterImport = await importMaster(request);
    const { fileName } = parseMasterRequest(request);
    await store.replaceMaster(
      createItemMaster(masterImport, fileName, Date.now()),
    );
    return createPreview(masterImport);
  });
}

function parseMasterRequest({ query }: FastifyRequest): MasterRequest {
  const { request } = z.object({ request: z.string() }).parse(query);
  return parseJson(
    Buffer.from(request),
    masterRequestSchema,
    'an import request',
  );
}

function importMaster(request: FastifyRequest): Promise<MasterImport> {
  const { encoding, options } = parseMasterRequest(request);
  const text = decodeMasterFile(fileBodySchema.parse(request.body), encoding);
  return runInBatches(parseItemMasterCsv(text, options));
}

function createPreview({ pages, ...report }: MasterImport): MasterPreview {
  return { ...report, firstItems: takePreviewItems(pages) };
}

import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { getImportCurrency } from '@shelftally/data/currency/currencyRules';
import { columnLayoutSchema } from '@shelftally/data/item-master/import/columnLayouts';
import { importOptionsSchema } from '@shelftally/data/item-master/import/importOptions';
import {
  createItemMaster,
  type MasterImport,
  takePreviewItems,
} from '@shelftally/data/item-master/import/masterImport';
import { parseItemMaster } from '@shelftally/data/item-master/import/parseItemMaster';
import { readMasterFile } from '@shelftally/data/item-master/import/readMasterFile';
import type { MasterItem } from '@shelftally/data/schema';
import { MAX_FILE_BYTES } from '@shelftally/data/tables/limits';

import { parseJson } from '../parseJson';
import type { CountStore } from '../storage/CountStore';
import { fileBodySchema } from './fileBody';
import { runInBatches } from './runInBatches';

const masterRequestSchema = z.object({
  fileName: z.string(),

  options: importOptionsSchema.default({}),
  layouts: z.array(columnLayoutSchema).default([]),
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
  const routeOptions = { bodyLimit: MAX_FILE_BYTES };

  server.post('/api/master/preview', routeOptions, async request =>
    createPreview(await importMaster(request, store)),
  );

  server.post('/api/master', routeOptions, async request => {
    const masterImport = await importMaster(request, store);
    const { fileName } = parseMasterRequest(request);
    await store.replaceMaster(
      createItemMaster(masterImport, fileName, Date.now()),
    );
    return createPreview(masterImport);
  });
}

function parseMasterRequest({ query }: FastifyRequest): MasterRequest {
  const { request } = z.object({ request: z.string() }).parse(query);
  return parseJson(Buffer.from(request), masterRequestSchema);
}

async function importMaster(
  request: FastifyRequest,
  store: CountStore,
): Promise<MasterImport> {
  const { options, layouts } = parseMasterRequest(request);
  const file = await runInBatches(
    readMasterFile(fileBodySchema.parse(request.body), options.encoding),
  );
  const currency = getImportCurrency(store.state.manifest.visit.currency);
  return runInBatches(parseItemMaster(file, options, { currency, layouts }));
}

function createPreview({ pages, ...report }: MasterImport): MasterPreview {
  return { ...report, firstItems: takePreviewItems(pages) };
}

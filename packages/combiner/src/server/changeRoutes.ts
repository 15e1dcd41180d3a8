import type { FastifyInstance } from 'fastify';
import type { z } from 'zod';

import { labelPatternListSchema } from '@shelftally/data/codes/labelPattern';

import {
  decideConflict,
  type DecisionChange,
  decisionChangeSchema,
  type DeviceChange,
  deviceChangeSchema,
  type ExclusionChange,
  exclusionChangeSchema,
  nameDevice,
  setExclusion,
} from '../review/manifestChanges';
import type { CountState, CountStore } from '../storage/CountStore';
import type { Manifest } from '../storage/manifestFile';
import { MAX_UPLOAD_BYTES } from '../uploads/uploadLimit';
import { fileBodySchema } from './fileBody';

/** The body of each `PUT /api/NAME`. */
export interface Changes {
  devices: DeviceChange;
  exclusions: ExclusionChange;
  decisions: DecisionChange;
  'label-patterns': string[];
}

export interface UploadReceipt {
  entryCount: number;
}

export function addChangeRoutes(
  server: FastifyInstance,
  store: CountStore,
): void {
  function addRoute<Name extends keyof Changes>(
    name: Name,
    schema: z.ZodType<Changes[Name]>,
    applyChange: (state: CountState, change: Changes[Name]) => Manifest,
  ): void {
    server.put(`/api/${name}`, async request => {
      const change = schema.parse(request.body);
      await store.updateManifest(state => applyChange(state, change));
      return {};
    });
  }

  addRoute('devices', deviceChangeSchema, nameDevice);
  addRoute('exclusions', exclusionChangeSchema, setExclusion);
  addRoute('decisions', decisionChangeSchema, decideConflict);
  addRoute(
    'label-patterns',
    labelPatternListSchema,
    (state, labelPatterns) => ({
      ...state.manifest,
      labelPatterns,
    }),
  );

  server.post(
    '/api/uploads',
    { bodyLimit: MAX_UPLOAD_BYTES },
    async (request): Promise<UploadReceipt> => {
      const upload = await store.addUpload(fileBodySchema.parse(request.body));
      return { entryCount: upload.entries.length };
    },
  );
}

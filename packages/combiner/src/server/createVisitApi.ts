import path from 'node:path';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import type { Currency } from '@shelftally/data/currency/currency';
import { createMessage } from '@shelftally/data/i18n/message';
import { InputError } from '@shelftally/data/InputError';
import type { CountingRules } from '@shelftally/data/pairing/countingRules';
import type { ReportSettings } from '@shelftally/data/reports/reportSettings';

import {
  listPairedDeviceRows,
  type PairedDeviceRow,
} from '../pairing/pairedDeviceRows';
import { getReview } from '../review/review';
import { getSummary, type Summary } from '../review/summary';
import type { ConnectionTest, CountStore } from '../storage/CountStore';
import type { VisitTemplate } from '../visit/previousVisit';
import { updateVisit } from '../visit/updateVisit';
import { addChangeRoutes } from './changeRoutes';
import { createLocalServer } from './createLocalServer';
import { addCurrencyRoutes } from './currencyRoutes';
import { addExportRoutes } from './exportRoutes';
import { addListRoutes } from './listRoutes';
import { addMasterRoutes } from './masterRoutes';
import type { UploadAddress } from './uploadAddress';
import { addUploadFileRoutes } from './uploadFileRoutes';
import { addViewRoutes } from './viewRoutes';

export interface Overview extends Summary {
  countName: string;
  hasPlan: boolean;
  currency: Currency | null;
  currencyDecimals: number;
  displayDecimals: number;
  reportSettings: ReportSettings;
  countedDepartments: string[];
  previousVisitName: string | null;
  uploadAddress: UploadAddress;
  lastConnectionTest: ConnectionTest | null;
  pin: string;
  pairedDevices: PairedDeviceRow[];
  rules: CountingRules;
  sharesCosts: boolean;
}

interface VisitEnvironment {
  readonly uploadAddress: UploadAddress;
  readTemplate(visitName: string): Promise<VisitTemplate>;
}

const otherVisitSchema = z.object({ name: z.string() });

/** The changes that read another visit. An empty name removes the previous visit. */
export type TemplateChanges = Record<
  'previous-visit' | 'copied-plan',
  z.input<typeof otherVisitSchema>
>;

/** Creates the routes of one visit. It does not listen; the page server forwards to it. */
export function createVisitApi(
  store: CountStore,
  environment: VisitEnvironment,
): FastifyInstance {
  const server = createLocalServer();

  server.get('/api/overview', (): Overview => {
    const review = getReview(store.state);
    return {
      ...getSummary(review),
      countName: path.basename(store.directory),
      hasPlan: review.visit.plan.length > 0,
      currency: review.visit.currency,
      currencyDecimals: review.catalog.currencyDecimals,
      displayDecimals: review.catalog.displayDecimals,
      reportSettings: review.visit.report,
      countedDepartments: review.visit.countedDepartments,
      previousVisitName: review.visit.previousVisit?.name ?? null,
      uploadAddress: environment.uploadAddress,
      lastConnectionTest: store.lastConnectionTest,
      pin: store.state.manifest.crew.pin,
      pairedDevices: listPairedDeviceRows(store),
      rules: review.visit.rules,
      sharesCosts: review.visit.sharesCosts,
    };
  });

  server.put('/api/previous-visit', async request => {
    const { name } = otherVisitSchema.parse(request.body);
    const template = name ? await environment.readTemplate(name) : undefined;
    await store.updateManifest(state =>
      updateVisit(state, { previousVisit: template?.previousVisit ?? null }),
    );
    return {};
  });

  server.put('/api/copied-plan', async request => {
    const { name } = otherVisitSchema.parse(request.body);
    const { plan } = (await environment.readTemplate(name)).manifest.visit;
    if (plan.length === 0) {
      throw new InputError(
        createMessage('combinerReview.plan.errors.noPlan', { name }),
      );
    }
    await store.updateManifest(state => updateVisit(state, { plan }));
    return {};
  });

  addListRoutes(server, store);
  addViewRoutes(server, store);
  addChangeRoutes(server, store);
  addUploadFileRoutes(server, store);
  addMasterRoutes(server, store);
  addCurrencyRoutes(server, store);
  addExportRoutes(server, store);
  return server;
}

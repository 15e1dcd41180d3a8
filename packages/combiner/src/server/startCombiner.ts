import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import type { Currency } from '@shelftally/data/currency/currency';
import type { Message } from '@shelftally/data/i18n/message';

import { guessCurrency } from '../visit/visitCurrency';
import { createPageServer } from './createPageServer';
import { listenOnPort } from './listenOnPort';
import type { UploadAddress } from './uploadAddress';
import { VisitHost } from './VisitHost';

// The page has no sign-in, so its host is not an option.
const PAGE_HOST = '127.0.0.1';

export interface CombinerOptions {
  /** The visit to open or, with `isParentDirectory`, the directory whose visits the page lists. */
  directory: string;
  isParentDirectory?: boolean;
  /** For the visit in `directory`, and for each new visit. The default is a guess. */
  currency?: Currency;
  uploadHost: string;
  /** For either port, 0 selects a free one. */
  uploadPort: number;
  pagePort: number;
  /** The built page. */
  pageDirectory: string;
}

export interface Combiner {
  readonly uploadAddress: UploadAddress;
  pageUrl: string;
  /** How `currency` changed the total of the visit in `directory`. */
  totalChange: Message | null;
  stop(): Promise<void>;
}

export async function startCombiner(
  options: CombinerOptions,
): Promise<Combiner> {
  const directory = path.resolve(options.directory);
  await mkdir(directory, { recursive: true });
  const host = new VisitHost(
    options.isParentDirectory ? directory : path.dirname(directory),
    options.uploadHost,
    options.uploadPort,
    options.currency ?? guessCurrency(),
  );
  if (!options.isParentDirectory) await host.openVisit(directory);

  const pageServer = createPageServer(host, options.pageDirectory);
  try {
    const pagePort = await listenOnPort(
      pageServer,
      { host: PAGE_HOST, port: options.pagePort },
      '--page-port',
    );
    return {
      get uploadAddress() {
        return host.uploadAddress;
      },
      pageUrl: `http://${PAGE_HOST}:${pagePort}`,
      totalChange: options.currency
        ? await host.applyCurrency(options.currency)
        : null,
      async stop() {
        await pageServer.close();
        await host.closeVisit();
      },
    };
  } catch (error) {
    await host.closeVisit();
    throw error;
  }
}

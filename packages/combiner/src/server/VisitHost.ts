import type { FastifyInstance } from 'fastify';

import type { Currency } from '@shelftally/data/currency/currency';
import type { Message } from '@shelftally/data/i18n/message';

import { prepareReview, valuePages } from '../review/prepareReview';
import { getReview } from '../review/review';
import { CountStore } from '../storage/CountStore';
import {
  applyVisitTemplate,
  createVisitTemplate,
  type VisitTemplate,
} from '../visit/previousVisit';
import { updateVisit } from '../visit/updateVisit';
import { acceptsDefaultCurrency } from '../visit/visitCurrency';
import { findVisitDirectory, readOtherVisits } from '../visit/visitDirectories';
import { createUploadServer } from './createUploadServer';
import { createVisitApi } from './createVisitApi';
import { previewCurrency } from './currencyRoutes';
import { listenOnPort } from './listenOnPort';
import { runInBatches } from './runInBatches';
import { resolveUploadAddress, type UploadAddress } from './uploadAddress';

interface OpenVisit {
  store: CountStore;
  api: FastifyInstance;
  uploadServer: FastifyInstance;
}

/** Keeps at most one visit open. Devices can send only while one is, and only to that one. */
export class VisitHost {
  /** Holds one directory for each visit. */
  readonly parentDirectory: string;
  #uploadHost: string;
  #uploadPort: number;
  #defaultCurrency: Currency;
  #openVisit: OpenVisit | null = null;
  #taskQueue: Promise<unknown> = Promise.resolve();

  constructor(
    parentDirectory: string,
    uploadHost: string,
    uploadPort: number,
    defaultCurrency: Currency,
  ) {
    this.parentDirectory = parentDirectory;
    this.#uploadHost = uploadHost;
    this.#uploadPort = uploadPort;
    this.#defaultCurrency = defaultCurrency;
  }

  /** The routes of the open visit. */
  get api(): FastifyInstance | undefined {
    return this.#openVisit?.api;
  }

  /** Resolved on each use, since a laptop can join the store's Wi-Fi later. */
  get uploadAddress(): UploadAddress {
    return resolveUploadAddress(this.#uploadHost, this.#uploadPort);
  }

  /** Creates the directory if necessary. When it cannot be read, the open visit stays open. */
  openVisit(directory: string, template?: VisitTemplate): Promise<void> {
    return this.#enqueueTask(async () => {
      if (this.#openVisit?.store.directory === directory) return;
      const store = await CountStore.open(directory);
      try {
        await this.#prepareStore(store, template);
        await this.#closeOpenVisit();
        this.#openVisit = await this.#serveStore(store);
      } catch (error) {
        await store.close();
        throw error;
      }
    });
  }

  closeVisit(): Promise<void> {
    return this.#enqueueTask(() => this.#closeOpenVisit());
  }

  /** Sets the open visit's currency. Resolves to how its total changed, or to null. */
  async applyCurrency(currency: Currency): Promise<Message | null> {
    const store = this.#openVisit?.store;
    if (!store) return null;
    const totalChange = await previewCurrency(store, currency);
    await store.updateManifest(state => updateVisit(state, { currency }));
    return totalChange;
  }

  readTemplate(name: string): Promise<VisitTemplate> {
    return this.#enqueueTask(async () => {
      const directory = await findVisitDirectory(this.parentDirectory, name);
      const openStore = this.#openVisit?.store;
      if (openStore?.directory === directory) {
        return createVisitTemplate(openStore);
      }
      const store = await CountStore.open(directory);
      await store.close();
      return createVisitTemplate(store);
    });
  }

  async #prepareStore(
    store: CountStore,
    template: VisitTemplate | undefined,
  ): Promise<void> {
    if (template) {
      await store.updateManifest(state => applyVisitTemplate(state, template));
    }
    if (acceptsDefaultCurrency(getReview(store.state))) {
      await store.updateManifest(state =>
        updateVisit(state, { currency: this.#defaultCurrency }),
      );
    }
    if (store.state.manifest.devices.length === 0) {
      const fields = await readOtherVisits(this.parentDirectory);
      await store.updateManifest(state => updateVisit(state, fields));
    }
    await runInBatches(valuePages(getReview(store.state)));
  }

  async #serveStore(store: CountStore): Promise<OpenVisit> {
    store.prepareState = state => runInBatches(prepareReview(state));
    const api = createVisitApi(store, this);
    await api.ready();
    const uploadServer = createUploadServer(store);

    // After port 0, later visits reuse the selected port, which the devices have stored.
    this.#uploadPort = await listenOnPort(
      uploadServer,
      { host: this.#uploadHost, port: this.#uploadPort },
      '--port',
    );
    // Not awaited, so that the total does not wait for what only other screens need.
    void Promise.allSettled([store.prepareState(store.state)]);
    return { store, api, uploadServer };
  }

  async #closeOpenVisit(): Promise<void> {
    const visit = this.#openVisit;
    if (!visit) return;
    this.#openVisit = null;
    await Promise.all([visit.uploadServer.close(), visit.api.close()]);
    await visit.store.close();
  }

  #enqueueTask<Result>(runTask: () => Promise<Result>): Promise<Result> {
    const result = this.#taskQueue.then(runTask);
    this.#taskQueue = Promise.allSettled([result]);
    return result;
  }
}

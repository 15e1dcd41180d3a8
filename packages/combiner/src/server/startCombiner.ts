import path from 'node:path';
import type { FastifyInstance } from 'fastify';

import { InputError } from '@shelftally/data/InputError';

import { hasErrorCode } from '../errors';
import { CountStore } from '../storage/CountStore';
import { createPageServer } from './createPageServer';
import { createUploadServer } from './createUploadServer';
import { resolveUploadAddress, type UploadAddress } from './uploadAddress';

// The page has no sign-in, so its host is not an option.
const PAGE_HOST = '127.0.0.1';

export interface CombinerOptions {
  directory: string;
  uploadHost: string;
  /** For either port, 0 selects a free one. */
  uploadPort: number;
  pagePort: number;
  /** The output of `buildPage`. */
  pageDirectory: string;
}

export interface Combiner {
  uploadAddress: UploadAddress;
  pageUrl: string;
  stop(): Promise<void>;
}

export async function startCombiner(
  options: CombinerOptions,
): Promise<Combiner> {
  const store = await CountStore.open(path.resolve(options.directory));
  const servers: FastifyInstance[] = [];

  async function stopCombiner(): Promise<void> {
    await Promise.all(servers.map(server => server.close()));
    await store.close();
  }

  /** Returns the port in use. */
  async function startServer(
    server: FastifyInstance,
    address: { host: string; port: number },
    optionName: string,
  ): Promise<number> {
    servers.push(server);
    try {
      await server.listen(address);
      const [boundAddress] = server.addresses();
      return typeof boundAddress === 'object'
        ? boundAddress.port
        : address.port;
    } catch (error) {
      await stopCombiner();
      if (!hasErrorCode(error, 'EADDRINUSE')) throw error;
      throw new InputError(
        `Port ${address.port} is in use. Stop the program that uses it, or choose another with ${optionName}.`,
      );
    }
  }

  const uploadPort = await startServer(
    createUploadServer(store),
    { host: options.uploadHost, port: options.uploadPort },
    '--port',
  );
  // Resolved on each request, since a laptop can join the store's Wi-Fi later.
  const getUploadAddress = (): UploadAddress =>
    resolveUploadAddress(options.uploadHost, uploadPort);
  const pagePort = await startServer(
    createPageServer(store, options.pageDirectory, getUploadAddress),
    { host: PAGE_HOST, port: options.pagePort },
    '--page-port',
  );
  return {
    uploadAddress: getUploadAddress(),
    pageUrl: `http://${PAGE_HOST}:${pagePort}`,
    stop: stopCombiner,
  };
}

import path from 'node:path';
import fastifyStatic from '@fastify/static';
import Fastify, { type FastifyInstance, type FastifyRequest } from 'fastify';

import { stringifyApiJson } from '../apiJson';
import { getReview } from '../review/review';
import { getSummary, type Summary } from '../review/summary';
import type { ConnectionTest, CountStore } from '../storage/CountStore';
import { addChangeRoutes } from './changeRoutes';
import { addExportRoutes } from './exportRoutes';
import { addFileBodyParser } from './fileBody';
import { addListRoutes } from './listRoutes';
import { addMasterRoutes } from './masterRoutes';
import { sendApiError } from './sendApiError';
import type { UploadAddress } from './uploadAddress';
import { addUploadFileRoutes } from './uploadFileRoutes';

const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost'];

const RESPONSE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy': "default-src 'self'; frame-ancestors 'none'",
  'Cross-Origin-Resource-Policy': 'same-origin',
  'X-Content-Type-Options': 'nosniff',
};

export interface Overview extends Summary {
  countName: string;
  uploadAddress: UploadAddress;
  lastConnectionTest: ConnectionTest | null;
}

/** Creates the server of the leader's page and its API, for loopback only. */
export function createPageServer(
  store: CountStore,
  pageDirectory: string,
  getUploadAddress: () => UploadAddress,
): FastifyInstance {
  const server = Fastify({ forceCloseConnections: true });

  addFileBodyParser(server);
  server.setReplySerializer(stringifyApiJson);

  server.addHook('onRequest', async (request, reply) => {
    reply.headers(RESPONSE_HEADERS);
    if (!isTrustedRequest(request)) return reply.code(403).send();
  });

  server.setErrorHandler(sendApiError);

  server.get('/api/overview', (): Overview => ({
    ...getSummary(getReview(store.state)),
    countName: path.basename(store.directory),
    uploadAddress: getUploadAddress(),
    lastConnectionTest: store.lastConnectionTest,
  }));
  addListRoutes(server, store);
  addChangeRoutes(server, store);
  addUploadFileRoutes(server, store);
  addMasterRoutes(server, store);
  addExportRoutes(server, store);
  void server.register(fastifyStatic, {
    root: pageDirectory,
    cacheControl: false,
  });
  return server;
}

/**
 * Host stops DNS rebinding, Origin stops another site's scripts and forms, and
 * Sec-Fetch-Site stops its links and images, which send no Origin.
 */
function isTrustedRequest(request: FastifyRequest): boolean {
  const { origin, 'sec-fetch-site': fetchSite } = request.headers;
  const isFromOtherSite =
    fetchSite === 'cross-site' || fetchSite === 'same-site';
  return (
    LOOPBACK_HOSTNAMES.includes(request.hostname) &&
    (origin === undefined || origin === `http://${request.host}`) &&
    (!isFromOtherSite || request.url === '/')
  );
}

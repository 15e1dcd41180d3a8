import { randomBytes } from 'node:crypto';
import path from 'node:path';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';

import {
  type PairingGrant,
  pairingRequestSchema,
} from '@shelftally/data/pairing/pairingApi';

import { HttpError } from '../errors';
import { pairDevice } from '../pairing/crewChanges';
import type { CountStore } from '../storage/CountStore';
import { parseJsonBody, SMALL_BODY_OPTIONS } from './jsonBody';

const CREDENTIAL_BYTES = 32;
const WRONG_PINS_PER_ADDRESS = 5;
// One computer can take many addresses on a local network.
const WRONG_PINS_IN_TOTAL = 20;

/** Adds the route that exchanges the PIN for a credential. */
export async function addPairingRoute(
  server: FastifyInstance,
  store: CountStore,
): Promise<void> {
  await server.register(rateLimit, { global: false, timeWindow: '1 minute' });
  const limiters = [
    server.createRateLimit({ max: WRONG_PINS_PER_ADDRESS }),
    server.createRateLimit({
      max: WRONG_PINS_IN_TOTAL,
      keyGenerator: () => 'total',
    }),
  ];

  server.post(
    '/crew/pairing',
    SMALL_BODY_OPTIONS,
    async (request): Promise<PairingGrant> => {
      const pairingRequest = parseJsonBody(request, pairingRequestSchema);
      // Each attempt is charged before the comparison, so that parallel requests cannot exceed a limit.
      for (const applyLimit of limiters) {
        const result = await applyLimit(request);
        if (!result.isAllowed && result.isExceeded) {
          throw new HttpError(429, 'Too many requests with a wrong pin');
        }
      }
      if (pairingRequest.pin !== store.state.manifest.crew.pin) {
        throw new HttpError(401, 'Wrong pin');
      }
      for (const applyLimit of limiters) {
        await applyLimit(request, { refund: true });
      }

      const credential = randomBytes(CREDENTIAL_BYTES).toString('base64url');
      await store.updateManifest(state =>
        pairDevice(state, pairingRequest, credential),
      );
      return {
        visitId: store.state.manifest.visitId,
        visitName: path.basename(store.directory),
        credential,
      };
    },
  );
}

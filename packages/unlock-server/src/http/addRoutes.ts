import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import { z } from 'zod';

import { runTransaction } from '../database/runTransaction';
import { parseInput } from '../parseInput';
import { issueToken } from '../purchases/issueToken';
import { MAX_EMAIL_LENGTH } from '../purchases/normalizeEmail';
import { sendError } from './handleError';

const MAX_DEVICE_ID_LENGTH = 128;

const tokenRequestSchema = z.object(
  {
    // The syntax is not checked: a mistyped e-mail gets 404, which the app explains.
    email: z
      .string({
        error: `email must be a string of 1 to ${MAX_EMAIL_LENGTH} characters`,
      })
      .trim()
      .min(1)
      .max(MAX_EMAIL_LENGTH),
    deviceId: z
      .string({
        error: `deviceId must be a string of 1 to ${MAX_DEVICE_ID_LENGTH} printable ASCII characters`,
      })
      .trim()
      .max(MAX_DEVICE_ID_LENGTH)
      .regex(/^[ -~]+$/),
  },
  { error: 'The body must be a JSON object with email and deviceId' },
);

export function addRoutes(server: FastifyInstance, pool: Pool): void {
  server.post('/unlock/token', async (request, reply) => {
    const tokenRequest = parseInput(tokenRequestSchema, request.body);
    const result = await issueToken(pool, tokenRequest);
    switch (result.status) {
      case 'granted':
        return { token: result.token };
      case 'noPurchase':
        return sendError(reply, 404, 'No purchase found for this e-mail');
      case 'boundToOtherDevice':
        return sendError(reply, 409, 'Token is bound to another device');
    }
  });

  // A route-level rateLimit has its own counters, so unlock traffic cannot fail a probe.
  server.get(
    '/health',
    { config: { rateLimit: {} }, logLevel: 'warn' },
    async () => {
      await runTransaction(pool, client => client.query('SELECT 1'));
      return { status: 'ok' };
    },
  );
}

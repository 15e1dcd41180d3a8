import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';

import { parseJson } from '../parseJson';

export const SMALL_BODY_OPTIONS = { bodyLimit: 1024 };

/** The upload server leaves a JSON body as bytes. A request without a body has none. */
export function getBodyBytes({ body }: FastifyRequest): Buffer {
  return Buffer.isBuffer(body) ? body : Buffer.alloc(0);
}

/** @throws InputError when the body does not match `schema`. */
export function parseJsonBody<Output>(
  request: FastifyRequest,
  schema: z.ZodType<Output>,
): Output {
  return parseJson(getBodyBytes(request), schema);
}

import { STATUS_CODES } from 'node:http';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { TransactionError } from '../database/runTransaction';
import { ValidationError } from '../ValidationError';

export function sendError(
  reply: FastifyReply,
  statusCode: number,
  message = STATUS_CODES[statusCode],
): FastifyReply {
  return reply.code(statusCode).send({ error: message });
}

function getStatusCode(error: FastifyError): number {
  if (error instanceof ValidationError) return 400;
  if (error instanceof TransactionError) return 503;
  return error.statusCode ?? 500;
}

/** Replaces Fastify's default handler, which logs `error.message`. */
export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const statusCode = getStatusCode(error);
  if (statusCode < 500) {
    return sendError(reply, statusCode, error.message);
  }
  request.log.error({ err: error }, 'request failed');
  return sendError(reply, statusCode);
}

import type { FastifyError, FastifyRequest } from 'fastify';

import { TransactionError } from '../database/runTransaction';

/**
 * Allow-lists of logged fields. A URL, a header or an error message can quote
 * an e-mail, so a log line contains no text that a client or a row supplied.
 */
export const logSerializers = {
  req: (request: FastifyRequest): { method: string; route?: string } => ({
    method: request.method,
    route: request.routeOptions.url,
  }),
  err: (error: FastifyError): Record<'type' | 'message' | 'stack', string> => ({
    type: error.name,
    message: error instanceof TransactionError ? error.message : '[redacted]',
    stack: getStackFrames(error),
  }),
};

/** Returns the stack without its leading lines, which repeat the message. */
function getStackFrames({ message, stack = '' }: Error): string {
  return stack.split('\n').slice(message.split('\n').length).join('\n');
}

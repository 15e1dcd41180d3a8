import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { englishLocalizer } from '@shelftally/data/i18n/englishLocalizer';
import { createMessage, type DisplayText } from '@shelftally/data/i18n/message';
import { decodeSchemaMessage } from '@shelftally/data/i18n/schemaMessages';
import { InputError } from '@shelftally/data/InputError';

export interface ApiErrorBody {
  reason: DisplayText;
  /** `reason` in English. */
  message: string;
}

export function sendApiError(
  error: FastifyError,
  _request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  function sendReason(statusCode: number, reason: DisplayText): FastifyReply {
    const message = englishLocalizer.formatText(reason);
    return reply
      .code(statusCode)
      .send({ reason, message } satisfies ApiErrorBody);
  }

  if (error instanceof InputError) return sendReason(400, error.reason);
  if (error instanceof z.ZodError) {
    return sendReason(400, decodeSchemaMessage(error));
  }
  if (error.statusCode === undefined) console.error(error);
  return sendReason(
    error.statusCode ?? 500,
    createMessage('combinerPage.errors.unexpected', { cause: error.message }),
  );
}

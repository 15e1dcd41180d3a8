import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { englishLocalizer } from '@shelftally/data/i18n/englishLocalizer';
import { createMessage, type Message } from '@shelftally/data/i18n/message';
import { decodeSchemaMessage } from '@shelftally/data/i18n/schemaMessages';
import { InputError } from '@shelftally/data/InputError';

import { type FieldErrors, FormError } from '../visit/FormError';

export interface ApiErrorBody {
  reason: Message;
  /** `reason` in English. */
  message: string;
  fieldErrors?: FieldErrors;
}

export function sendApiError(
  error: FastifyError,
  _request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  function sendReason(
    statusCode: number,
    reason: Message,
    fieldErrors?: FieldErrors,
  ): FastifyReply {
    const message = englishLocalizer.formatText(reason);
    return reply
      .code(statusCode)
      .send({ reason, message, fieldErrors } satisfies ApiErrorBody);
  }

  if (error instanceof FormError) {
    return sendReason(400, error.reason, error.fieldErrors);
  }
  if (error instanceof InputError) return sendReason(400, error.reason);
  if (error instanceof z.ZodError) {
    return sendReason(400, decodeSchemaMessage(error), getFieldErrors(error));
  }
  if (error.statusCode === undefined) console.error(error);
  return sendReason(
    error.statusCode ?? 500,
    createMessage('combinerPage.errors.unexpected', { cause: error.message }),
  );
}

/** Names the field of the first issue, whose message is the response's `reason`. */
function getFieldErrors(error: z.ZodError): FieldErrors {
  return { [String(error.issues[0]?.path.at(-1))]: decodeSchemaMessage(error) };
}

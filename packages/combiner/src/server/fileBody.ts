import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

export const fileBodySchema = z.instanceof(Buffer, {
  error: 'The body must be the file, as application/octet-stream',
});

export function addFileBodyParser(server: FastifyInstance): void {
  server.addContentTypeParser(
    'application/octet-stream',
    { parseAs: 'buffer' },
    (_request, body, done) => done(null, body),
  );
}

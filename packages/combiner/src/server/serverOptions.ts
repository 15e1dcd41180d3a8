import type { FastifyServerOptions } from 'fastify';

function rejectJsonSchema(): never {
  throw new Error('A route must validate with zod, not with a JSON schema');
}

/** The options that every server shares. */
export const SERVER_OPTIONS = {
  forceCloseConnections: true,
  // Fastify's default compilers load Ajv at each start, although no route has a JSON schema.
  schemaController: {
    compilersFactory: {
      buildValidator: rejectJsonSchema,
      buildSerializer: rejectJsonSchema,
    },
  },
} satisfies FastifyServerOptions;

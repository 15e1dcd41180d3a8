import { z } from 'zod';

import { createIntegerSchema } from './createIntegerSchema';
import { parseInput } from './parseInput';

const DATABASE_URL_FORMAT = 'postgres://USER:PASSWORD@HOST:5432/DATABASE';
const TRUSTED_PROXIES_ERROR =
  'TRUSTED_PROXIES must be a comma-separated list of IP addresses or CIDR ranges narrower than /0';

// Neither message quotes the value, which holds a password.
const databaseUrlSchema = z
  .string({
    error: `DATABASE_URL is not set. Set it in the environment or in .env, as ${DATABASE_URL_FORMAT}`,
  })
  .pipe(
    z.url({
      protocol: /^postgres(ql)?$/,
      error: `DATABASE_URL must have the form ${DATABASE_URL_FORMAT}, with reserved characters percent-encoded`,
    }),
  );

const proxyAddressSchema = z
  .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
    error: TRUSTED_PROXIES_ERROR,
  })
  .refine(address => !address.endsWith('/0'), { error: TRUSTED_PROXIES_ERROR });

const settingsSchema = z
  .object({
    DATABASE_URL: databaseUrlSchema,
    HOST: z.string().default('127.0.0.1'),
    PORT: createIntegerSchema('PORT', 0, 65_535).default(8460),
    RATE_LIMIT_PER_MINUTE: createIntegerSchema(
      'RATE_LIMIT_PER_MINUTE',
      1,
      1_000_000,
    ).default(120),
    TRUSTED_PROXIES: z
      .string()
      .transform(list => list.split(',').map(address => address.trim()))
      .pipe(z.array(proxyAddressSchema))
      .default([]),
  })
  .transform(variables => ({
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    trustedProxies: variables.TRUSTED_PROXIES,
  }));

export type Settings = z.infer<typeof settingsSchema>;

export function parseDatabaseUrl(environment: NodeJS.Dict<string>): string {
  return parseInput(databaseUrlSchema, environment.DATABASE_URL || undefined);
}

/** An empty variable counts as unset. */
export function parseSettings(environment: NodeJS.Dict<string>): Settings {
  const variables = Object.entries(environment).filter(([, value]) => value);
  return parseInput(settingsSchema, Object.fromEntries(variables));
}

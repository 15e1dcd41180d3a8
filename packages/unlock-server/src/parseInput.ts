import type { z } from 'zod';

import { ValidationError } from './ValidationError';

/** Throws a `ValidationError` with one line for each distinct message of `schema`. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    const messages = new Set(result.error.issues.map(({ message }) => message));
    throw new ValidationError([...messages].join('\n'));
  }
  return result.data;
}

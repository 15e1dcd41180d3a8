import { z } from 'zod';

/** Accepts an integer from `min` to `max`, as a number or as decimal digits. */
export function createIntegerSchema(
  name: string,
  min: number,
  max: number,
): z.ZodType<number, number | string> {
  const error = `${name} must be an integer from ${min} to ${max}`;
  return z
    .union([z.number(), z.string().trim().regex(/^\d+$/, { error })], { error })
    .transform(Number)
    .pipe(z.int({ error }).min(min).max(max));
}

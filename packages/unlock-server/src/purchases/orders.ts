import type { Pool } from 'pg';
import { z } from 'zod';

import { cleanText } from '@shelftally/data/codes/cleanText';

import { createIntegerSchema } from '../createIntegerSchema';
import { runTransaction } from '../database/runTransaction';
import { parseInput } from '../parseInput';
import { ValidationError } from '../ValidationError';
import { MAX_EMAIL_LENGTH, normalizeEmail } from './normalizeEmail';

const MAX_ORDER_REFERENCE_LENGTH = 200;
const MAX_ORDER_QUANTITY = 1000;

// Allows any script, and rejects a pasted "mailto:", "<…>" or trailing punctuation.
const EMAIL_PATTERN =
  /^[^\s@<>():;,"]+@[\p{L}\p{M}\p{N}-]+(\.[\p{L}\p{M}\p{N}-]+)+$/u;

const orderSchema = z.object({
  email: z
    .string({
      error: `The e-mail must have the form name@example.com and at most ${MAX_EMAIL_LENGTH} characters`,
    })
    .overwrite(normalizeEmail)
    .max(MAX_EMAIL_LENGTH)
    .regex(EMAIL_PATTERN),
  orderReference: z
    .string({
      error: `The order reference must have 1 to ${MAX_ORDER_REFERENCE_LENGTH} characters`,
    })
    .overwrite(cleanText)
    .min(1)
    .max(MAX_ORDER_REFERENCE_LENGTH),
  quantity: createIntegerSchema('The quantity', 1, MAX_ORDER_QUANTITY).default(
    1,
  ),
});

type Order = z.infer<typeof orderSchema>;

export interface Purchase {
  orderReference: string;
  email: string;
  createdAt: Date;
  deviceId: string | null;
  boundAt: Date | null;
}

async function assertMatchesStoredOrder(
  pool: Pool,
  { orderReference, email, quantity }: Order,
): Promise<void> {
  const { rows } = await pool.query<{ email: string }>(
    `SELECT email FROM purchases JOIN orders USING (order_reference)
     WHERE order_reference = $1`,
    [orderReference],
  );
  const storedEmail = rows[0]?.email;
  if (storedEmail !== email || rows.length !== quantity) {
    throw new ValidationError(
      `Order ${orderReference} is already recorded for ${storedEmail} with quantity ${rows.length}. Nothing was added.`,
    );
  }
}

/**
 * Adds `quantity` purchases. Repeating an order adds nothing; reusing its
 * reference with another e-mail or quantity throws a `ValidationError`.
 */
export async function addOrder(
  pool: Pool,
  input: z.input<typeof orderSchema>,
): Promise<'added' | 'duplicate'> {
  const order = parseInput(orderSchema, input);
  const { rowCount } = await pool.query(
    `WITH new_order AS (
       INSERT INTO orders (order_reference, email) VALUES ($1, $2)
       ON CONFLICT DO NOTHING
       RETURNING order_reference
     )
     INSERT INTO purchases (order_reference)
     SELECT order_reference FROM new_order, generate_series(1, $3)`,
    [order.orderReference, order.email, order.quantity],
  );
  if (rowCount !== 0) {
    return 'added';
  }
  await assertMatchesStoredOrder(pool, order);
  return 'duplicate';
}

/** Returns the purchases of `email`, or all of them, oldest first. */
export async function listPurchases(
  pool: Pool,
  email?: string,
): Promise<Purchase[]> {
  const { rows } = await pool.query<Purchase>(
    `SELECT order_reference AS "orderReference", email, created_at AS "createdAt",
            device_id AS "deviceId", bound_at AS "boundAt"
     FROM purchases JOIN orders USING (order_reference)
     WHERE $1::text IS NULL OR email = $1
     ORDER BY id`,
    [email === undefined ? null : normalizeEmail(email)],
  );
  return rows;
}

/** Deletes an order and its purchases. A bound purchase requires `force`. */
export function removeOrder(
  pool: Pool,
  orderReference: string,
  { force = false } = {},
): Promise<'removed' | 'notFound' | 'bound'> {
  const parameters = [cleanText(orderReference)];
  return runTransaction(pool, async client => {
    const { rows } = await client.query<{ isBound: boolean }>(
      `SELECT device_id IS NOT NULL AS "isBound" FROM purchases
       WHERE order_reference = $1
       ORDER BY id
       FOR UPDATE`,
      parameters,
    );
    if (rows.length === 0) {
      return 'notFound';
    }
    if (!force && rows.some(({ isBound }) => isBound)) {
      return 'bound';
    }
    await client.query(
      'DELETE FROM orders WHERE order_reference = $1',
      parameters,
    );
    return 'removed';
  });
}

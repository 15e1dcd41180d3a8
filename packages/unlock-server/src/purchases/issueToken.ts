import { randomBytes } from 'node:crypto';
import type { Pool, PoolClient } from 'pg';

import { runTransaction } from '../database/runTransaction';
import { normalizeEmail } from './normalizeEmail';

const TOKEN_BYTE_COUNT = 32;

interface TokenRequest {
  email: string;
  deviceId: string;
}

type TokenResult =
  | { status: 'granted'; token: string }
  | { status: 'noPurchase' | 'boundToOtherDevice' };

interface LockedPurchase {
  id: string;
  deviceId: string | null;
}

/** Serializes, across replicas, the requests that share a device or an e-mail. */
async function lockPurchases(
  client: PoolClient,
  { email, deviceId }: TokenRequest,
): Promise<LockedPurchase[]> {
  await client.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [
    deviceId,
  ]);
  const { rows } = await client.query<LockedPurchase>(
    `SELECT id, device_id AS "deviceId"
     FROM purchases JOIN orders USING (order_reference)
     WHERE email = $1
     ORDER BY id
     FOR UPDATE OF purchases`,
    [normalizeEmail(email)],
  );
  return rows;
}

async function findDeviceToken(
  client: PoolClient,
  deviceId: string,
): Promise<string | undefined> {
  const { rows } = await client.query<{ token: string }>(
    'SELECT token FROM purchases WHERE device_id = $1',
    [deviceId],
  );
  return rows[0]?.token;
}

async function bindPurchase(
  client: PoolClient,
  purchaseId: string,
  deviceId: string,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await client.query(
    'UPDATE purchases SET device_id = $2, token = $3, bound_at = now() WHERE id = $1',
    [purchaseId, deviceId, token],
  );
  return token;
}

/**
 * Binds the oldest unbound purchase of `email` to `deviceId`. A device that
 * already has a token receives it again and consumes no purchase.
 */
export function issueToken(
  pool: Pool,
  request: TokenRequest,
): Promise<TokenResult> {
  return runTransaction<TokenResult>(pool, async client => {
    const purchases = await lockPurchases(client, request);
    if (purchases.length === 0) {
      return { status: 'noPurchase' };
    }
    const availablePurchase = purchases.find(
      ({ deviceId }) => deviceId === null || deviceId === request.deviceId,
    );
    if (!availablePurchase) {
      return { status: 'boundToOtherDevice' };
    }
    const token =
      (await findDeviceToken(client, request.deviceId)) ??
      (await bindPurchase(client, availablePurchase.id, request.deviceId));
    return { status: 'granted', token };
  });
}

import { createHash, randomBytes } from 'node:crypto';
import { DAY_MS } from '../../core/time/durations';
import type { Database } from '../database/connectDatabase';

const TOKEN_BYTE_COUNT = 32;
const REGISTRATION_TTL_MS = 30 * DAY_MS;

/** A token has 256 random bits, so it needs neither a salt nor a slow hash. */
export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** Returns a new token, and stores only its hash. */
export async function createRegistration(database: Database, nowMs: number): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await database
    .insertInto('alertRegistrations')
    .values({ tokenHash: hashToken(token), lastContactAt: new Date(nowMs) })
    .execute();
  return token;
}

/** Restarts the registration's time to live. Returns false when `tokenHash` is not registered. */
export async function renewRegistration(database: Database, tokenHash: Buffer, nowMs: number): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('alertRegistrations')
    .set({ lastContactAt: new Date(nowMs) })
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Cascades to the registration's subscriptions. */
export async function deleteRegistration(database: Database, tokenHash: Buffer): Promise<void> {
  await database.deleteFrom('alertRegistrations').where('tokenHash', '=', tokenHash).execute();
}

export async function deleteExpiredRegistrations(database: Database, nowMs: number): Promise<void> {
  await database
    .deleteFrom('alertRegistrations')
    .where('lastContactAt', '<=', new Date(nowMs - REGISTRATION_TTL_MS))
    .execute();
}

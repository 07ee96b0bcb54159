import type { JSONColumnType } from 'kysely';
import type { AlertWindow, Subscription } from '../../core/api/alertSchemas';
import type { UtcOffset } from '../../core/time/localTime';

interface RegistrationRow {
  /** The SHA-256 digest of the bearer token. */
  tokenHash: Buffer;
  lastContactAt: Date;
}

export interface SubscriptionKey {
  tokenHash: Buffer;
  placeId: string;
}

/**
 * Keyed by all of a subscription's inputs. Equal subscriptions therefore share one row, and a changed subscription
 * no longer matches the windows of its old inputs, even when it changes while the job runs.
 */
interface ForecastRow extends Subscription {
  fetchedAt: Date;
  utcOffsets: JSONColumnType<UtcOffset[]>;
  windows: JSONColumnType<AlertWindow[]>;
}

export interface AlertTables {
  alertRegistrations: RegistrationRow;
  alertSubscriptions: SubscriptionKey & Subscription & { updatedAt: Date };
  alertForecasts: ForecastRow;
}

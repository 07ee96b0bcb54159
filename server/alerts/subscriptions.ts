import type { Subscription } from '../../core/api/alertSchemas';
import { MAX_SAVED_PLACES } from '../../core/places/limits';
import type { Database } from '../database/connectDatabase';
import type { SubscriptionKey } from './tables';

type StoreSubscriptionResult = 'stored' | 'limitReached' | 'notRegistered';

/** Creates or replaces a subscription. Replacing one is allowed at the limit. */
export function storeSubscription(
  database: Database,
  { tokenHash, placeId }: SubscriptionKey,
  subscription: Subscription & { updatedAt: Date },
): Promise<StoreSubscriptionResult> {
  return database.transaction().execute(async (transaction) => {
    // The row lock serializes one token's requests, so the count below holds until the commit.
    const registration = await transaction
      .selectFrom('alertRegistrations')
      .select('tokenHash')
      .where('tokenHash', '=', tokenHash)
      .forUpdate()
      .executeTakeFirst();
    if (!registration) return 'notRegistered';

    const otherSubscriptions = await transaction
      .selectFrom('alertSubscriptions')
      .select('placeId')
      .where('tokenHash', '=', tokenHash)
      .where('placeId', '!=', placeId)
      .execute();
    if (otherSubscriptions.length >= MAX_SAVED_PLACES) return 'limitReached';

    await transaction
      .insertInto('alertSubscriptions')
      .values({ tokenHash, placeId, ...subscription })
      .onConflict((conflict) => conflict.columns(['tokenHash', 'placeId']).doUpdateSet(subscription))
      .execute();
    return 'stored';
  });
}

export async function deleteSubscription(database: Database, { tokenHash, placeId }: SubscriptionKey): Promise<void> {
  await database
    .deleteFrom('alertSubscriptions')
    .where('tokenHash', '=', tokenHash)
    .where('placeId', '=', placeId)
    .execute();
}

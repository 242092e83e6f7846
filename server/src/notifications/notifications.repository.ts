import type { Database } from '../database/connection.js';
import type { Subscription, SubscriptionChanges } from './notifications.schemas.js';

export async function isStatusEmailEnabled(database: Database, userId: string): Promise<boolean> {
  const user = await database
    .selectFrom('users')
    .select('onStatus')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return user.onStatus;
}

/** Lists the user's subscriptions, except those of deleted sites and modules. */
export function listSubscriptions(database: Database, userId: string): Promise<Subscription[]> {
  return database
    .selectFrom('subscriptions')
    .innerJoin('sites', 'sites.id', 'subscriptions.siteId')
    .innerJoin('modules', 'modules.id', 'subscriptions.moduleId')
    .select(['siteId', 'moduleId'])
    .where('userId', '=', userId)
    .where('sites.deletedAt', 'is', null)
    .where('modules.deletedAt', 'is', null)
    .orderBy('siteId')
    .orderBy('moduleId')
    .execute();
}

export async function saveSubscriptions(
  database: Database,
  userId: string,
  { siteId, moduleIds, onNew }: SubscriptionChanges,
): Promise<void> {
  if (onNew) {
    await database
      .insertInto('subscriptions')
      // Concurrent requests insert in the same order, so they cannot deadlock.
      .values(moduleIds.toSorted().map((moduleId) => ({ userId, siteId, moduleId })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return;
  }
  await database
    .deleteFrom('subscriptions')
    .where('userId', '=', userId)
    .where('siteId', '=', siteId)
    .where('moduleId', 'in', moduleIds)
    .execute();
}

export async function isSubscribed(
  database: Database,
  userId: string,
  { siteId, moduleId }: Subscription,
): Promise<boolean> {
  const subscription = await database
    .selectFrom('subscriptions')
    .select('userId')
    .where((builder) => builder.and({ userId, siteId, moduleId }))
    .executeTakeFirst();
  return subscription !== undefined;
}

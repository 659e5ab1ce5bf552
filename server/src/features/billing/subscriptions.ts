import type {Subscription} from '@group-fitness/domain/api/billing';
import {subscriptionStatusAt} from '@group-fitness/domain/billing';
import {FOREVER} from '@group-fitness/domain/plans';
import {toIso} from '@group-fitness/domain/time';
import type {Database} from '../../platform/database/database';
import {lockUser} from '../../platform/database/locks';
import type {Reader} from '../../platform/database/queryRunner';
import type {Tables} from '../../platform/database/tables/all';
import type {Transaction} from '../../platform/database/transaction';
import {Refusal} from '../../platform/refusal';
import {recomputePlan} from './plans';
import type {Purchase} from './store';

type Row = Tables['subscriptions'];

const view = (row: Row, now: number): Subscription => ({
  ...row,
  status: subscriptionStatusAt(row, now),
  expiresAt: toIso(Math.max(row.expiresAt, row.graceUntil)),
});

export async function listSubscriptions(
  {db}: Reader,
  userId: string,
  now: number,
): Promise<Subscription[]> {
  const rows = await db
    .selectFrom('subscriptions')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('expiresAt', 'desc')
    .execute();
  return rows.map(row => view(row, now));
}

function findStored(
  {db}: Reader,
  {store, reference}: Purchase,
): Promise<Row | undefined> {
  return db
    .selectFrom('subscriptions')
    .selectAll()
    .where('store', '=', store)
    .where('reference', '=', reference)
    .executeTakeFirst();
}

/** Whose purchase it is; undefined if that account is unknown or deleted. */
export async function holderOf(
  read: Reader,
  purchase: Purchase,
): Promise<string | undefined> {
  const stored = await findStored(read, purchase);
  if (stored || !purchase.accountId) return stored?.userId;
  const user = await read.db
    .selectFrom('users')
    .select('id')
    .where('id', '=', purchase.accountId)
    .executeTakeFirst();
  return user?.id;
}

async function save(
  tx: Transaction,
  userId: string,
  purchase: Purchase,
): Promise<Row> {
  const user = await lockUser(tx, userId);
  if (((await holderOf(tx, purchase)) ?? userId) !== userId)
    throw new Refusal('receipt_taken');
  const stored = await findStored(tx, purchase);
  const {
    store,
    reference,
    plan,
    storeProductId,
    expiresAt,
    periodStart,
    asOf,
    recheckAt,
  } = purchase;
  if (stored && (periodStart - stored.periodStart || asOf - stored.asOf) < 0)
    return stored;

  const graceUntil =
    purchase.graceUntil ??
    (stored?.periodStart === periodStart ? stored.graceUntil : 0);
  const row = {
    userId,
    store,
    reference,
    plan,
    storeProductId,
    expiresAt,
    graceUntil,
    periodStart,
    asOf,
    recheckAt,
  };
  const saved = await tx.db
    .insertInto('subscriptions')
    .values(row)
    .onConflict(conflict =>
      conflict
        .columns(['store', 'reference'])
        .doUpdateSet(row)
        .where('subscriptions.userId', '=', userId),
    )
    .returning('userId')
    .executeTakeFirst();
  if (!saved) throw new Refusal('receipt_taken');
  if (purchase.replaces)
    await tx.db
      .updateTable('subscriptions')
      // No later statement can outrank this period, so the old receipt stays ended.
      .set({
        expiresAt: tx.now,
        graceUntil: 0,
        periodStart: FOREVER,
        recheckAt: null,
      })
      .where('store', '=', store)
      .where('reference', '=', purchase.replaces)
      .where('userId', '=', userId)
      .where('periodStart', '<', FOREVER)
      .execute();
  await recomputePlan(tx, user);
  return row;
}

export async function applyPurchase(
  {write}: Database,
  userId: string,
  purchase: Purchase,
): Promise<Subscription> {
  const subscription = await write(async tx =>
    view(await save(tx, userId, purchase), tx.now),
  );
  await purchase.acknowledge?.();
  return subscription;
}

import {MINUTE} from '@group-fitness/domain/time';
import type {Services} from '../../platform/services';
import type {Store} from './store';
import {applyPurchase} from './subscriptions';

const PER_RUN = 20;
const RETRY_AFTER = 15 * MINUTE;

/** Asks Google Play about the subscriptions that are due. Each is claimed first, so one server asks. */
export async function recheckDue(
  services: Services,
  store: Store,
): Promise<void> {
  const due = await services.write(({db, now}) =>
    db
      .updateTable('subscriptions')
      .set({recheckAt: now + RETRY_AFTER})
      .where('recheckAt', '<=', now)
      .where(
        'reference',
        'in',
        db
          .selectFrom('subscriptions')
          .select('reference')
          .where('recheckAt', '<=', now)
          .orderBy('recheckAt')
          .limit(PER_RUN),
      )
      .returning(['reference', 'userId'])
      .execute(),
  );
  await Promise.all(
    due.map(async ({reference, userId}) => {
      try {
        await applyPurchase(
          services,
          userId,
          await store.verify(reference, services.clock()),
        );
      } catch (error) {
        services.log.warn({err: error}, 'A subscription was not rechecked');
      }
    }),
  );
}

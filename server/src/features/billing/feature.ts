import {STORES} from '@group-fitness/domain/billing';
import type {ServerFeature} from '../../platform/feature';
import type {HandlersOf} from '../../platform/http/handler';
import {Refusal} from '../../platform/refusal';
import type {Services} from '../../platform/services';
import {createAppStore} from './appStore';
import {createGooglePlay} from './googlePlay';
import {recheckDue} from './recheck';
import {readStoreSettings} from './settings';
import type {Stores} from './store';
import {applyPurchase, holderOf, listSubscriptions} from './subscriptions';

function setUp<Store>(store: Store | undefined): Store {
  if (!store) throw new Refusal('store_not_set_up');
  return store;
}

export function billingFeature(
  services: Services,
  injected: Stores = {},
): ServerFeature {
  const {apple, google} = readStoreSettings(services.env);
  const appStore = apple && createAppStore(apple);
  const googlePlay = google && createGooglePlay(google, services.log);
  const stores: Stores = {appStore, googlePlay, ...injected};

  const handlers: HandlersOf<'billing'> = {
    'GET /me/billing': async ({caller, now}) => ({
      stores: STORES.filter(name => stores[name]),
      subscriptions: await listSubscriptions(services.read, caller.id, now),
    }),
    'POST /me/receipts': async ({caller, body, now}) =>
      applyPurchase(
        services,
        caller.id,
        await setUp(stores[body.store]).verify(body.receipt, now),
      ),
    'POST /app-store/notifications': async ({body}) => {
      const purchase = await setUp(appStore).readNotification(
        body.signedPayload,
      );
      const userId = purchase && (await holderOf(services.read, purchase));
      if (purchase && userId) await applyPurchase(services, userId, purchase);
    },
  };
  return {
    handlers,
    jobs: googlePlay && {
      recheckGooglePlay: () => recheckDue(services, googlePlay),
    },
  };
}

import {planOfProduct} from '@group-fitness/domain/billing';
import {HOUR, MINUTE} from '@group-fitness/domain/time';
import type {FastifyBaseLogger} from 'fastify';
import type {JWT} from 'google-auth-library';
import {z} from 'zod';
import {Refusal} from '../../platform/refusal';
import type {GooglePlaySettings} from './settings';
import type {Store} from './store';

const TIMEOUT = 10_000;
const RECHECK_EVERY = 6 * HOUR;
const RECHECK_AT_MOST_EVERY = 5 * MINUTE;

const subscriptionV2 = z.object({
  subscriptionState: z
    .string()
    .transform(state => state.replace('SUBSCRIPTION_STATE_', '')),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z
    .object({obfuscatedExternalAccountId: z.string().optional()})
    .optional(),
  lineItems: z.array(
    z.object({productId: z.string(), expiryTime: z.string().optional()}),
  ),
});

export function createGooglePlay(
  settings: GooglePlaySettings,
  log: FastifyBaseLogger,
): Store {
  const key = settings.GOOGLE_PLAY_KEY_FILE;
  const purchases = `${settings.GOOGLE_PLAY_API_URL}/androidpublisher/v3/applications/${settings.GOOGLE_PLAY_PACKAGE}/purchases`;
  let account: JWT | undefined;

  async function send(method: string, path: string): Promise<Response> {
    account ??= new (await import('google-auth-library')).JWT({
      email: key.client_email,
      key: key.private_key,
      scopes: 'https://www.googleapis.com/auth/androidpublisher',
      transporterOptions: {
        timeout: TIMEOUT,
        // The library ignores the key file's own token address.
        fetchImplementation: (_url, init) => fetch(key.token_uri, init),
      },
    });
    return fetch(purchases + path, {
      method,
      headers: await account.getRequestHeaders(),
      signal: AbortSignal.timeout(TIMEOUT),
    });
  }

  async function call(method: string, path: string): Promise<string> {
    const response = await send(method, path).catch((error: Error) => error);
    if (response instanceof Response) {
      const body = await response.text();
      if (response.ok) return body;
      if (method === 'GET' && [400, 404, 410].includes(response.status))
        throw new Refusal('receipt_invalid');
    }
    log.error(
      `Google Play failed: ${response instanceof Response ? response.status : response.message}`,
    );
    throw new Refusal('unavailable');
  }

  return {
    async verify(token, now) {
      const tokenPath = `tokens/${encodeURIComponent(token)}`;
      const found = subscriptionV2.parse(
        JSON.parse(await call('GET', `/subscriptionsv2/${tokenPath}`)),
      );
      const state = found.subscriptionState;
      // A deferred change lists both products; the one in force has an expiry.
      const item = found.lineItems
        .flatMap(({productId, expiryTime}) =>
          expiryTime ? {productId, expiry: Date.parse(expiryTime)} : [],
        )
        .sort((a, b) => b.expiry - a.expiry)[0];
      const plan = planOfProduct(item?.productId);
      if (!item || !plan || state.startsWith('PENDING'))
        throw new Refusal('receipt_invalid');

      const isPaid = state === 'ACTIVE' || state === 'CANCELED';
      const untilExpiry =
        item.expiry > now || state === 'ACTIVE' ? item.expiry - now : Infinity;
      return {
        store: 'googlePlay',
        reference: token,
        accountId:
          found.externalAccountIdentifiers?.obfuscatedExternalAccountId,
        plan,
        storeProductId: item.productId,
        expiresAt: isPaid ? item.expiry : Math.min(item.expiry, now),
        graceUntil: state === 'IN_GRACE_PERIOD' ? item.expiry : 0,
        replaces: found.linkedPurchaseToken,
        periodStart: 0,
        asOf: now,
        recheckAt:
          state === 'EXPIRED'
            ? null
            : now +
              Math.max(
                RECHECK_AT_MOST_EVERY,
                Math.min(RECHECK_EVERY, untilExpiry),
              ),
        async acknowledge() {
          if (
            isPaid &&
            found.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING'
          )
            await call(
              'POST',
              `/subscriptions/${item.productId}/${tokenPath}:acknowledge`,
            );
        },
      };
    },
  };
}

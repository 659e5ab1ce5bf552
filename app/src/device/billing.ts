import type {Receipt} from '@group-fitness/domain/api/billing';
import type {StoreName} from '@group-fitness/domain/billing';

/** A store's subscriptions, as the Plan screen uses them. */
export interface Billing {
  /** `price` is the store's own text for one month, such as "9,99 €". */
  products: () => Promise<{id: string; price: string}[]>;
  purchase: (id: string) => Promise<Receipt | 'cancelled' | 'refused'>;
  restore: () => Promise<Receipt[]>;
}

/**
 * The stores that this build can buy from; none is included. An adapter gives
 * the store `accountId` as `appAccountToken` or `obfuscatedAccountId`.
 */
export const storeAdapters: Partial<
  Record<StoreName, (accountId: string) => Billing>
> = {};

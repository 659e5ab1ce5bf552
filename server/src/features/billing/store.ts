import type {StoreName} from '@group-fitness/domain/billing';
import type {Tables} from '../../platform/database/tables/all';

/** What a store has vouched for. */
export interface Purchase extends Omit<
  Tables['subscriptions'],
  'userId' | 'graceUntil'
> {
  /** The account that the app named when buying. */
  accountId?: string;
  /** Left out when this statement says nothing about grace. */
  graceUntil?: number;
  /** The reference of the subscription that this one took over from. */
  replaces?: string;
  /** Tells the store that the purchase is recorded. */
  acknowledge?: () => Promise<void>;
}

export interface Store {
  /** Refuses with `receipt_invalid`, or `unavailable` when the store cannot be asked. */
  verify: (receipt: string, now: number) => Promise<Purchase>;
}

export type Stores = Partial<Record<StoreName, Store>>;

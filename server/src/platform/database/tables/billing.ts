import type {StoreName} from '@group-fitness/domain/billing';
import type {PaidPlan} from '@group-fitness/domain/plans';

interface Holding {
  userId: string;
  plan: PaidPlan;
  expiresAt: number;
}

export interface BillingTables {
  planGrants: Holding;
  subscriptions: Holding & {
    store: StoreName;
    /** What the store calls it through every renewal. */
    reference: string;
    storeProductId: string;
    graceUntil: number;
    /** These two order the store's statements, which may arrive late or twice. */
    periodStart: number;
    asOf: number;
    /** When to ask again, for a store that does not tell us. */
    recheckAt: number | null;
  };
}

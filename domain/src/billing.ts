import type {PaidPlan} from './plans';

export const STORES = ['appStore', 'googlePlay', 'test'] as const;
export type StoreName = (typeof STORES)[number];

/** The subscriptions' ids, the same in every store. */
export const PRODUCTS = [
  {id: 'group_fitness_pro_monthly', plan: 'pro'},
  {id: 'group_fitness_elite_monthly', plan: 'elite'},
] as const satisfies {id: string; plan: PaidPlan}[];

export function planOfProduct(
  productId: string | undefined,
): PaidPlan | undefined {
  return PRODUCTS.find(({id}) => id === productId)?.plan;
}

export const SUBSCRIPTION_STATUSES = ['active', 'grace', 'expired'] as const;

export function subscriptionStatusAt(
  {expiresAt, graceUntil}: {expiresAt: number; graceUntil: number},
  now: number,
): (typeof SUBSCRIPTION_STATUSES)[number] {
  if (expiresAt > now) return 'active';
  return graceUntil > now ? 'grace' : 'expired';
}

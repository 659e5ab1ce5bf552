import {z} from 'zod';
import {STORES, SUBSCRIPTION_STATUSES} from '../billing';
import {instant} from './fields';
import {issue} from './issues';
import type {RouteSpecs} from './route';

const store = z.enum(STORES);

const receipt = z.object({
  store,
  receipt: z
    .string()
    .max(20_000)
    .regex(/^\w[\w.:-]*$/, issue('receipt'))
    .describe(
      "The App Store's signed transaction, or Google Play's purchase token",
    ),
});
export type Receipt = z.output<typeof receipt>;

const subscription = z.object({
  store,
  plan: z.enum(['pro', 'elite']),
  storeProductId: z.string(),
  status: z.enum(SUBSCRIPTION_STATUSES),
  expiresAt: instant.describe('Grace included'),
});
export type Subscription = z.output<typeof subscription>;

export const billingRoutes = {
  'GET /me/billing': {
    summary:
      'My subscriptions, and the stores whose receipts this server checks',
    access: 'signedIn',
    response: z.object({
      stores: z.array(store),
      subscriptions: z.array(subscription),
    }),
  },
  'POST /me/receipts': {
    summary: 'Verify a purchase and apply it to my plan',
    access: 'signedIn',
    repeat: 'harmless',
    body: receipt,
    response: subscription,
  },
  'POST /app-store/notifications': {
    summary: 'Where the App Store reports renewal, grace, expiry and refund',
    access: 'public',
    repeat: 'harmless',
    body: z.object({signedPayload: z.string().max(60_000)}),
  },
} as const satisfies RouteSpecs;

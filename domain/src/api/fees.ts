import {z} from 'zod';
import {
  decimalsOf,
  FEE_NOTE,
  FEE_STATUSES,
  parseAmount,
  tidyCurrency,
} from '../fees';
import {limits} from '../limits';
import {id, line, listOf, month, pageQuery} from './fields';
import {issue} from './issues';
import type {RouteSpecs} from './route';

const status = z.enum(FEE_STATUSES);

const feeInput = z
  .object({
    amount: z.string().max(40).describe('As typed, such as 86,40'),
    currency: z.string().max(20).overwrite(tidyCurrency),
    period: month,
    status,
    note: line(FEE_NOTE).default(''),
  })
  .transform(({amount, ...details}, {issues}) => {
    const refuse = (field: string, message: string): never => {
      issues.push({code: 'custom', path: [field], message, input: amount});
      return z.NEVER;
    };
    const decimals = decimalsOf(details.currency);
    if (decimals === undefined) return refuse('currency', issue('currency'));
    const amountMinor = parseAmount(amount, decimals);
    return typeof amountMinor === 'number'
      ? {...details, amountMinor}
      : refuse('amount', issue(amountMinor));
  });
export type FeeInput = z.input<typeof feeInput>;
export type FeeDetails = z.output<typeof feeInput>;

const fee = z.object({
  id: z.string(),
  membershipId: z.string(),
  userId: z.string(),
  name: z.string(),
  tribeName: z.string(),
  amountMinor: z.int(),
  currency: z.string(),
  period: z.string(),
  status: status.describe(
    "Pending reads overdue after its month, in the tribe's zone",
  ),
  note: z.string(),
});
export type Fee = z.output<typeof fee>;

const access = {needs: 'fees', feature: 'fees'} as const;

export const feesRoutes = {
  'POST /memberships/:id/fees': {
    summary: "Record a member's fee for a month",
    access,
    table: 'memberships',
    repeat: 'once',
    body: feeInput,
    response: fee,
    status: 201,
  },
  'POST /tribes/:id/fees': {
    summary:
      'Record this fee for every active student who has none for its month',
    access,
    table: 'tribes',
    repeat: 'once',
    body: feeInput,
    response: z.object({recorded: z.int()}),
    status: 201,
  },
  'GET /tribes/:id/fees': {
    summary: 'Fees, latest month first and then by name',
    access,
    table: 'tribes',
    query: pageQuery.extend({
      status: status.optional(),
      search: line(limits.search).default(''),
      membershipId: id.optional(),
    }),
    response: listOf(fee),
  },
  'PUT /fees/:id': {
    summary: 'Correct a fee, or mark it paid',
    access,
    table: 'fees',
    body: feeInput,
    response: fee,
  },
  'DELETE /fees/:id': {
    summary: 'Delete a fee',
    access: {needs: 'fees'},
    table: 'fees',
  },
  'GET /me/fees': {
    summary: 'The fees recorded for me in my tribes, latest month first',
    access: 'signedIn',
    query: pageQuery,
    response: listOf(fee),
  },
} as const satisfies RouteSpecs;

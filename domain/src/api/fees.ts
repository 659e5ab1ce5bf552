import {z} from 'zod';
import {decimalsOf, parseAmount, tidyCurrency} from '../amounts';
import {FEE_NOTE, FEE_STATUSES} from '../fees';
import {limits} from '../limits';
import {id, line, listOf, month, pageQuery} from './fields';
import {issue} from './issues';
import type {RouteSpecs} from './route';

const status = z.enum(FEE_STATUSES);

const feeFields = z.object({
  amount: z.string().max(40).describe('As typed, such as 86,40 or €45'),
  currency: z.string().max(20).overwrite(tidyCurrency),
  period: month,
  status,
  note: line(FEE_NOTE),
});

export const feeInput = feeFields
  .extend({note: feeFields.shape.note.default('')})
  .transform(({amount, ...details}, {issues}) => {
    const refuse = (field: string, message: string): never => {
      issues.push({code: 'custom', path: [field], message, input: amount});
      return z.NEVER;
    };
    if (decimalsOf(details.currency) === undefined)
      return refuse('currency', issue('currency'));
    const amountMinor = parseAmount(amount, details.currency);
    return typeof amountMinor === 'number'
      ? {...details, amountMinor}
      : refuse('amount', JSON.stringify(amountMinor));
  });

export type FeeInput = z.input<typeof feeInput>;
export type FeeDetails = z.output<typeof feeInput>;

const fee = z.object({
  id: z.string(),
  membershipId: z.string().nullable(),
  userId: z.string().nullable().describe('Null once the account is deleted'),
  name: z.string(),
  tribeName: z.string(),
  amountMinor: z.int(),
  currency: z.string(),
  period: z.string(),
  status: status.describe(
    "Pending reads overdue after its month, in the tribe's zone",
  ),
  recordedStatus: status.describe('As staff chose it'),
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
      period: month.optional(),
    }),
    response: listOf(fee),
  },
  'PUT /fees/:id': {
    summary:
      'Replace a fee; `overdue` sent back as it was read leaves it pending',
    access,
    table: 'fees',
    body: feeInput,
    response: fee,
  },
  'PATCH /fees/:id': {
    summary: 'Change only the fields given, such as the status',
    access,
    table: 'fees',
    body: feeFields.partial(),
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

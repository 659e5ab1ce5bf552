import {z} from 'zod';
import {id, instant, listOf} from './fields';
import type {RouteSpecs} from './route';

const transfer = z.object({
  tribeId: z.string(),
  tribeName: z.string(),
  ownerName: z.string(),
  recipientName: z.string(),
  toMe: z.boolean(),
});
export type Transfer = z.output<typeof transfer>;

const storedRow = z.record(
  z.string(),
  z.union([z.string().nullable(), z.number()]),
);

const myData = z.object({
  exportedAt: instant,
  account: storedRow,
  avatar: z.string().nullable().describe('A data: address'),
  tribeNames: z.array(z.object({id: z.string(), name: z.string()})),
  records: z.record(z.string(), z.array(storedRow)).describe('By table'),
});
export type MyData = z.output<typeof myData>;

export const leavingRoutes = {
  'GET /me/transfers': {
    summary: 'Open offers of a tribe, made by me or to me',
    access: 'signedIn',
    response: listOf(transfer),
  },
  'PUT /tribes/:id/transfer': {
    summary: 'Offer the tribe to a member, in place of any earlier offer',
    access: {needs: 'owner'},
    table: 'tribes',
    body: z.object({userId: id}),
  },
  'DELETE /tribes/:id/transfer': {
    summary: 'Withdraw my offer, or decline one made to me',
    access: {needs: 'member'},
    table: 'tribes',
  },
  'POST /tribes/:id/transfer/accept': {
    summary: 'Become the owner of a tribe that was offered to me',
    access: {needs: 'member'},
    table: 'tribes',
    repeat: 'harmless',
  },
  'DELETE /tribes/:id': {
    summary: 'Delete a tribe. Its students keep their streaks and trophies',
    access: {needs: 'owner'},
    table: 'tribes',
  },
  'GET /me/data': {
    summary: 'Everything that the server holds about me, as a JSON file',
    access: 'signedIn',
    produces: 'application/json',
    holds: myData,
  },
  'DELETE /me': {
    summary: 'Delete my account, unless I own a tribe',
    access: 'signedIn',
  },
} as const satisfies RouteSpecs;

import {z} from 'zod';
import type {RouteSpecs} from './route';

const count = z.int().nullable();

const overview = z.object({
  openRequests: count,
  reportedPhotoIds: z.array(z.string()).nullable(),
  overdueFees: count,
  atRisk: count,
  firstSteps: z
    .object({
      hasClass: z.boolean(),
      hasStudent: z.boolean(),
      hasCheckIn: z.boolean(),
    })
    .nullable()
    .describe('For the owner'),
});

export type Overview = z.output<typeof overview>;

export const overviewRoutes = {
  'GET /tribes/:id/overview': {
    summary:
      "What needs staff; a part is null without the caller's permission or the tribe's plan",
    access: {needs: 'staff'},
    table: 'tribes',
    response: overview,
  },
} as const satisfies RouteSpecs;

import type {z} from 'zod';
import {accountRoutes} from './accounts';
import {attendanceRoutes} from './attendance';
import {billingRoutes} from './billing';
import {bookingRoutes} from './booking';
import {calendarRoutes} from './calendar';
import {communityRoutes} from './community';
import {feesRoutes} from './fees';
import {leavingRoutes} from './leaving';
import {memberRoutes} from './members';
import {mixesRoutes} from './mixes';
import {moderationRoutes} from './moderation';
import {noticeRoutes} from './notices';
import {overviewRoutes} from './overview';
import {photosRoutes} from './photos';
import {progressRoutes} from './progress';
import {publicProfileRoutes} from './publicProfile';
import {reportsRoutes} from './reports';
import {scheduleRoutes} from './schedule';
import {staffRoutes} from './staff';
import {tribeRoutes} from './tribes';

/** Every route under /api/v1. The server, the app's types and OpenAPI all come from this. */
export const routesByArea = {
  accounts: accountRoutes,
  tribes: tribeRoutes,
  members: memberRoutes,
  staff: staffRoutes,
  schedule: scheduleRoutes,
  booking: bookingRoutes,
  attendance: attendanceRoutes,
  notices: noticeRoutes,
  progress: progressRoutes,
  reports: reportsRoutes,
  calendar: calendarRoutes,
  photos: photosRoutes,
  publicProfile: publicProfileRoutes,
  leaving: leavingRoutes,
  billing: billingRoutes,
  fees: feesRoutes,
  mixes: mixesRoutes,
  community: communityRoutes,
  moderation: moderationRoutes,
  overview: overviewRoutes,
};

type Area = keyof typeof routesByArea;
type AllOf<Union> = (
  Union extends unknown ? (each: Union) => void : never
) extends (all: infer All) => void
  ? All
  : never;

export type Routes = AllOf<(typeof routesByArea)[Area]>;
export type Route = keyof Routes;
export type ReadRoute = Extract<Route, `GET ${string}`>;
export type WriteRoute = Exclude<Route, ReadRoute>;
/** The reads that an open screen keeps fresh. The rest are files. */
export type WatchedRoute = {
  [R in ReadRoute]: Routes[R] extends {produces: string} ? never : R;
}[ReadRoute];
/** The routes that take an `id` in the body and do its work once. */
export type OnceRoute = {
  [R in Route]: Routes[R] extends {repeat: 'once'} ? R : never;
}[Route];
export type RouteOf<Name extends Area> = keyof (typeof routesByArea)[Name] &
  Route;

type ParamNames<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never;
export type ParamsOf<R extends Route> = Record<ParamNames<R>, string>;

type Part = 'query' | 'body' | 'response';
/** A part as its sender writes it. */
export type InputOf<R extends Route, P extends Part> =
  Routes[R] extends Record<P, infer Schema> ? z.input<Schema> : undefined;
/** A part as its receiver gets it. */
export type OutputOf<R extends Route, P extends Part> =
  Routes[R] extends Record<P, infer Schema> ? z.output<Schema> : undefined;

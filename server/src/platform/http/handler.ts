import type {Readable} from 'node:stream';
import type {
  InputOf,
  OnceRoute,
  OutputOf,
  ParamsOf,
  Route,
  RouteOf,
  Routes,
  routesByArea,
} from '@group-fitness/domain/api/routes';
import type {FastifyReply, FastifyRequest} from 'fastify';
import type {Caller} from '../access/caller';
import type {TribeCaller} from '../access/guard';
import type {Transaction} from '../database/transaction';

type Admitted<Access> = Access extends 'public'
  ? unknown
  : Access extends 'signedIn'
    ? {caller: Caller}
    : TribeCaller;

/** One call of a route, past the guard and with its input checked. */
export type Call<R extends Route> = Admitted<Routes[R]['access']> & {
  params: ParamsOf<R>;
  query: OutputOf<R, 'query'>;
  body: OutputOf<R, 'body'>;
  now: number;
  request: FastifyRequest;
  reply: FastifyReply;
};

type Answer<R extends Route> = Routes[R] extends {produces: string}
  ? Buffer | Readable | string
  : Routes[R] extends {response: unknown}
    ? InputOf<R, 'response'>
    : void;

/** The handler of a route that is declared `repeat: 'once'`. What it creates takes the call's `id`. */
export interface OnceHandler<OnceCall, Result> {
  /** A check that cannot run in a transaction. A repeat skips it. */
  before?: (call: OnceCall) => Promise<void>;
  first: (tx: Transaction, call: OnceCall) => Promise<Result>;
  /** What a repeat gets. `sameAnswer` stores the first one, so it suits none that names a person. */
  again: 'sameAnswer' | ((call: OnceCall) => Promise<Result>);
}

type Handler<R extends Route> = R extends OnceRoute
  ? OnceHandler<Call<R> & {id: string}, Answer<R>>
  : (call: Call<R>) => Answer<R> | Promise<Answer<R>>;

export type Handlers = {[R in Route]?: Handler<R>};

/** A handler for every route of one area. */
export type HandlersOf<Area extends keyof typeof routesByArea> = {
  [R in RouteOf<Area>]: Handler<R>;
};

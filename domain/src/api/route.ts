import type {z} from 'zod';
import type {Authority} from '../permissions';
import type {Feature} from '../plans';

/** Access to something inside a tribe. Anyone who is not an active member of that tribe gets 404. */
export interface TribeAccess {
  needs: Authority;
  /** After the plan lapses GET still works. Removals name no feature, so they always do. */
  feature?: Feature;
  /** The person whose row it is (its `userId`) may call too, whatever their status. */
  orSelf?: true;
  /** Lets in anyone with a membership; the operation judges when they were a member. */
  orFormerMember?: true;
}

export type Access = 'public' | 'signedIn' | TribeAccess;

/** The tables whose rows belong to a tribe and can be named by a path's `:id`. */
export type TribeTable =
  | 'tribes'
  | 'memberships'
  | 'staffInvites'
  | 'classes'
  | 'closures'
  | 'fees'
  | 'mixes'
  | 'polls'
  | 'messages';

type Guarded =
  | {access: Exclude<Access, TribeAccess>; table?: never}
  | {access: TribeAccess; table: TribeTable};

/** What a second, identical `POST` does. Every other method is safe to repeat by its nature. */
type Repeatable =
  /** The body takes an `id`, and the server does the work of each id once. */
  | {repeat: 'once'}
  /** For what a phone may send again weeks later: the row that it makes keeps the `id`. */
  | {repeat: 'ownId'}
  /** It creates nothing, and doing it again changes nothing. */
  | {repeat: 'harmless'; status?: never}
  /** Only under `/auth`, where nobody is signed in who could own an id. */
  | {repeat: 'never'; access: 'public'};

interface Exchange {
  summary: string;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The name of the multipart field that holds a file. */
  upload?: string;
  /** A route with neither `response` nor `produces` answers 204. */
  response?: z.ZodType;
  /** The media type of a response that is a file. */
  produces?: string;
  /** What is in that file, if it is JSON. */
  holds?: z.ZodType;
  /** 201 when the route creates something; a repeat then answers 200. */
  status?: 201 | 202;
}

export type RouteSpec = Guarded & Exchange & {repeat?: Repeatable['repeat']};

export type RouteSpecs = Record<`POST /${string}`, RouteSpec & Repeatable> &
  Record<
    `${'GET' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`,
    RouteSpec & {repeat?: never}
  >;

import type {z} from 'zod';
import type {Authority} from '../permissions';
import type {Feature} from '../plans';

/**
 * Access to something inside a tribe. The path's first part names its table
 * and `:id` its row, as in `/classes/:id/booking`. Anyone who is not an active
 * member of that row's tribe gets 404.
 */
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

export interface RouteSpec {
  summary: string;
  access: Access;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The name of the multipart field that holds a file. */
  upload?: string;
  /** A route with neither `response` nor `produces` answers 204. */
  response?: z.ZodType;
  /** The media type of a response that is not JSON. */
  produces?: string;
  /** 201 when the route creates something; a repeat then answers 200. */
  status?: 201 | 202;
}

export type RouteSpecs = Record<
  `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`,
  RouteSpec
>;

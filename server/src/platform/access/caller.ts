import {SIGN_IN_IDLE_DAYS} from '@group-fitness/domain/limits';
import {DAY, HOUR} from '@group-fitness/domain/time';
import type {InferResult, Kysely} from 'kysely';
import type {Database} from '../database/database';
import {statement, type Slots} from '../database/statement';
import type {Tables} from '../database/tables/all';
import {unlessOutage} from '../outage';
import {Refusal} from '../refusal';

export const SIGN_IN_IDLE = SIGN_IN_IDLE_DAYS * DAY;

export interface Caller {
  id: string;
  tokenHash: string;
  /** The zone of this person's "this week" and "today". */
  homeZone: string;
}

export function homeZoneOf(user: {
  firstTribeZone: string | null;
  signUpZone: string;
}): string {
  return user.firstTribeZone ?? user.signUpZone;
}

export const signInQuery = (
  db: Kysely<Tables>,
  {tokenHash}: Slots<{tokenHash: string}>,
  // eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- Kysely infers the row
) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .where('sessions.tokenHash', '=', tokenHash)
    .select([
      'sessions.userId',
      'sessions.lastUsedAt',
      'users.firstTribeZone',
      'users.signUpZone',
    ]);

type SignInRow = InferResult<ReturnType<typeof signInQuery>>[number];

/** Refuses a dead sign-in, and keeps a live one alive. */
export async function callerFrom(
  {write}: Database,
  tokenHash: string,
  signIn: SignInRow | undefined,
  now: number,
): Promise<Caller> {
  if (!signIn || now - signIn.lastUsedAt >= SIGN_IN_IDLE)
    throw new Refusal('unauthorized');
  // Written at most hourly, so that a read stays a read.
  if (now - signIn.lastUsedAt >= HOUR) {
    await write(tx =>
      tx.db
        .updateTable('sessions')
        .set({lastUsedAt: now})
        .where('tokenHash', '=', tokenHash)
        .execute(),
    ).catch(unlessOutage);
  }
  return {id: signIn.userId, tokenHash, homeZone: homeZoneOf(signIn)};
}

const findSignIn = statement(signInQuery);

export async function identify(
  database: Database,
  tokenHash: string,
  now: number,
): Promise<Caller> {
  const [signIn] = await findSignIn(database.read, {tokenHash});
  return callerFrom(database, tokenHash, signIn, now);
}

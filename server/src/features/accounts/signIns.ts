import {SIGN_INS_KEPT} from '@group-fitness/domain/ceilings';
import {MAGIC_LINK_MINUTES} from '@group-fitness/domain/limits';
import {MINUTE} from '@group-fitness/domain/time';
import type {Caller} from '../../platform/access/caller';
import type {Transaction} from '../../platform/database/transaction';
import {digest, newToken} from '../../platform/tokens';

export interface SignedIn {
  token: string;
  user: {id: string};
}

export async function startSignIn(
  tx: Transaction,
  userId: string,
  by: 'password' | 'magicLink',
): Promise<SignedIn> {
  const token = newToken();
  const mayResetUntil =
    by === 'magicLink' ? tx.now + MAGIC_LINK_MINUTES * MINUTE : 0;
  const latest = tx.db
    .selectFrom('sessions')
    .select('tokenHash')
    .where('userId', '=', userId)
    .orderBy('lastUsedAt', 'desc')
    .limit(SIGN_INS_KEPT - 1);
  const ended = await tx.db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('tokenHash', 'not in', latest)
    .returning('userId')
    .executeTakeFirst();
  if (ended) tx.accessChanged(userId);
  await tx.db
    .insertInto('sessions')
    .values({
      tokenHash: digest(token),
      userId,
      lastUsedAt: tx.now,
      mayResetUntil,
    })
    .execute();
  return {token, user: {id: userId}};
}

export async function signOut(tx: Transaction, caller: Caller): Promise<void> {
  await tx.db
    .deleteFrom('sessions')
    .where('tokenHash', '=', caller.tokenHash)
    .execute();
  tx.accessChanged(caller.id);
}

export async function endSignIns(
  tx: Transaction,
  userId: string,
  exceptTokenHash = '',
): Promise<void> {
  await tx.db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('tokenHash', '!=', exceptTokenHash)
    .execute();
  tx.accessChanged(userId);
}

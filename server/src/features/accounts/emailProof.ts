// The two ways to show that an address is one's own: a magic link and a confirmation.
import type {InputOf, OutputOf} from '@group-fitness/domain/api/routes';
import type {Caller} from '../../platform/access/caller';
import {throttle} from '../../platform/access/throttle';
import type {Reader} from '../../platform/database/queryRunner';
import type {Transaction} from '../../platform/database/transaction';
import {Refusal} from '../../platform/refusal';
import type {Services} from '../../platform/services';
import {mailLink, takeLink} from './mailedLinks';
import {endSignIns, startSignIn} from './signIns';
import {createUser} from './users';

// Per 15 minutes.

const LINKS_PER_ADDRESS = 1000;

export async function requestMagicLink(
  services: Services,
  {email, resetPassword}: OutputOf<'POST /auth/magic-link', 'body'>,
  ip: string,
): Promise<void> {
  await throttle(services, [[`link ${ip}`, LINKS_PER_ADDRESS]]);
  const purpose = resetPassword ? 'resetPassword' : 'signIn';
  await services.write(tx =>
    mailLink(tx, services.publicUrl(), {email, userId: null, purpose}),
  );
}

/** Whoever opened an unconfirmed account may not own its address, so they keep nothing. */
async function takeOverIfUnconfirmed(
  tx: Transaction,
  userId: string,
): Promise<boolean> {
  const wasUnconfirmed = await tx.db
    .updateTable('users')
    .set({emailConfirmed: 1, passwordHash: null})
    .where('id', '=', userId)
    .where('emailConfirmed', '=', 0)
    .returning('id')
    .executeTakeFirst();
  if (!wasUnconfirmed) return false;
  await endSignIns(tx, userId);
  for (const table of ['privateLinks', 'emailChanges'] as const)
    await tx.db.deleteFrom(table).where('userId', '=', userId).execute();
  return true;
}

export async function redeemMagicLink(
  tx: Transaction,
  {token, newcomer}: OutputOf<'POST /auth/magic-link/redeem', 'body'>,
): Promise<InputOf<'POST /auth/magic-link/redeem', 'response'>> {
  const link = await takeLink(tx, token, ['signIn', 'resetPassword']);
  if (!link) throw new Refusal('link_expired');
  const {email, purpose} = link;
  const known = await tx.db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  const userId =
    known?.id ??
    (newcomer && (await createUser(tx, newcomer, {email, passwordHash: null})));
  if (!userId) throw new Refusal('name_required');
  const passwordErased =
    (await takeOverIfUnconfirmed(tx, userId)) && known !== undefined;
  return {
    ...(await startSignIn(tx, userId, 'magicLink')),
    offerPassword: passwordErased || purpose === 'resetPassword',
    passwordErased,
  };
}

async function unconfirmedEmail(
  {db}: Reader,
  userId: string,
): Promise<string | undefined> {
  const user = await db
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .where('emailConfirmed', '=', 0)
    .executeTakeFirst();
  return user?.email;
}

export async function resendConfirmation(
  tx: Transaction,
  publicUrl: string,
  userId: string,
): Promise<void> {
  const email = await unconfirmedEmail(tx, userId);
  if (email) await mailLink(tx, publicUrl, {email, userId, purpose: 'confirm'});
}

/** Needs the account's own sign-in, or the address's real owner could confirm an impostor. */
export async function confirmEmail(
  tx: Transaction,
  caller: Caller,
  token: string,
): Promise<void> {
  const link = await takeLink(tx, token, ['confirm']);
  if (!link) {
    if (await unconfirmedEmail(tx, caller.id))
      throw new Refusal('link_expired');
    return;
  }
  const confirmed = await tx.db
    .updateTable('users')
    .set({emailConfirmed: 1})
    .where('id', '=', caller.id)
    .where('email', '=', link.email)
    .returning('id')
    .executeTakeFirst();
  if (!confirmed) throw new Refusal('wrong_account');
  tx.changed('account', {userIds: [caller.id]});
}

// The two ways to show that an address is one's own: a magic link and a confirmation.
import type {OutputOf} from '@group-fitness/domain/api/routes';
import type {Caller} from '../../platform/access/caller';
import {throttle} from '../../platform/access/throttle';
import type {Transaction} from '../../platform/database/database';
import {orNotFound, Refusal} from '../../platform/refusal';
import type {Services} from '../../platform/services';
import {mailLink, takeLink} from './mailedLinks';
import {endSignIns, startSignIn, type SignedIn} from './signIns';
import {createUser} from './users';

// Per 15 minutes.
const LINKS_PER_EMAIL = 5;
const LINKS_PER_ADDRESS = 1000;

export async function requestMagicLink(
  services: Services,
  {email, resetPassword}: OutputOf<'POST /auth/magic-link', 'body'>,
  ip: string,
): Promise<void> {
  await throttle(services, [
    [`link ${email}`, LINKS_PER_EMAIL],
    [`link ${ip}`, LINKS_PER_ADDRESS],
  ]);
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
  await tx.db.deleteFrom('privateLinks').where('userId', '=', userId).execute();
  return true;
}

export async function redeemMagicLink(
  tx: Transaction,
  {token, newcomer}: OutputOf<'POST /auth/magic-link/redeem', 'body'>,
): Promise<SignedIn & {offerPassword: boolean}> {
  const {email, purpose} = await takeLink(tx, token, [
    'signIn',
    'resetPassword',
  ]);
  const known = await tx.db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  const userId =
    known?.id ??
    (newcomer && (await createUser(tx, newcomer, {email, passwordHash: null})));
  if (!userId) throw new Refusal('name_required');
  const lostPassword =
    (await takeOverIfUnconfirmed(tx, userId)) && known !== undefined;
  return {
    ...(await startSignIn(tx, userId, 'magicLink')),
    offerPassword: lostPassword || purpose === 'resetPassword',
  };
}

export async function resendConfirmation(
  services: Services,
  {id}: Caller,
): Promise<void> {
  const {email, emailConfirmed} = orNotFound(
    await services.read.db
      .selectFrom('users')
      .select(['email', 'emailConfirmed'])
      .where('id', '=', id)
      .executeTakeFirst(),
  );
  if (emailConfirmed) return;
  await throttle(services, [[`confirmation ${email}`, LINKS_PER_EMAIL]]);
  await services.write(tx =>
    mailLink(tx, services.publicUrl(), {email, userId: id, purpose: 'confirm'}),
  );
}

/** Needs the account's own sign-in, or the address's real owner could confirm an impostor. */
export async function confirmEmail(
  tx: Transaction,
  caller: Caller,
  token: string,
): Promise<void> {
  const {email} = await takeLink(tx, token, ['confirm']);
  const confirmed = await tx.db
    .updateTable('users')
    .set({emailConfirmed: 1})
    .where('id', '=', caller.id)
    .where('email', '=', email)
    .returning('id')
    .executeTakeFirst();
  if (!confirmed) throw new Refusal('wrong_account');
  tx.markStale({userIds: [caller.id]}, 'GET /me');
}

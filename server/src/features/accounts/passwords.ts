import type {OutputOf} from '@group-fitness/domain/api/routes';
import {problem} from '@group-fitness/domain/messages/problems';
import {MINUTE} from '@group-fitness/domain/time';
import {hash, verify} from '@node-rs/argon2';
import type {Caller} from '../../platform/access/caller';
import {throttle, throttleGuess} from '../../platform/access/throttle';
import type {Reader} from '../../platform/database/queryRunner';
import {invalidInput, Refusal} from '../../platform/refusal';
import type {Services} from '../../platform/services';
import {newToken} from '../../platform/tokens';
import {endLinksInto, mailLink} from './mailedLinks';
import {endSignIns, startSignIn, type SignedIn} from './signIns';
import {createUser} from './users';

// Per 15 minutes. A whole studio shares one network address, so those limits are wide.
const SIGN_UPS_PER_ADDRESS = 5000;
const WRONG_PER_ADDRESS = 2000;
const WRONG_PER_ACCOUNT = 100;
const WRONG_PER_ACCOUNT_AND_ADDRESS = 10;

const REPEAT_WITHIN = 2 * MINUTE;

let decoyHash: Promise<string> | undefined;

/** Takes as long without a stored hash, so that timing does not tell who has an account. */
async function matches(
  stored: string | null | undefined,
  password: string,
): Promise<boolean> {
  return verify(stored ?? (await (decoyHash ??= hash(newToken()))), password);
}

export async function signUp(
  services: Services,
  form: OutputOf<'POST /auth/sign-up', 'body'>,
  ip: string,
): Promise<SignedIn> {
  await throttle(services, [[`sign-up ${ip}`, SIGN_UPS_PER_ADDRESS]]);
  const passwordHash = await hash(form.password);
  return services.write(async tx => {
    const userId = await createUser(tx, form, {
      email: form.email,
      passwordHash,
    });
    await mailLink(tx, services.publicUrl(), {
      email: form.email,
      userId,
      purpose: 'confirm',
    }).catch((error: Error) => {
      // Otherwise anyone could keep an address from signing up, by asking for links to it.
      if (!(error instanceof Refusal)) throw error;
    });
    return startSignIn(tx, userId, 'password');
  });
}

export async function signIn(
  services: Services,
  {email, password}: OutputOf<'POST /auth/sign-in', 'body'>,
  ip: string,
): Promise<SignedIn> {
  const found = await services.read.db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
  // Guesses are counted against the password, so a new one lifts a lockout.
  const target = `password ${email} ${found?.passwordHash}`;
  const user = await throttleGuess(
    services,
    [
      [`${target} ${ip}`, WRONG_PER_ACCOUNT_AND_ADDRESS],
      [target, WRONG_PER_ACCOUNT],
      [`password ${ip}`, WRONG_PER_ADDRESS],
    ],
    async () =>
      (await matches(found?.passwordHash, password)) ? found : undefined,
  );
  if (!user) throw new Refusal('wrong_credentials');
  return services.write(async tx => {
    // The password may have been replaced or erased while it was being checked.
    const unchanged = await tx.db
      .updateTable('users')
      .set({passwordHash: user.passwordHash})
      .where('id', '=', user.id)
      .where('passwordHash', '=', user.passwordHash)
      .returning('id')
      .executeTakeFirst();
    if (!unchanged) throw new Refusal('wrong_credentials');
    return startSignIn(tx, user.id, 'password');
  });
}

interface Credentials {
  passwordHash: string | null;
  mayResetUntil: number;
  passwordSetAt: number;
}

export async function credentialsOf(
  {db}: Reader,
  caller: Caller,
): Promise<Credentials> {
  const found = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['passwordHash', 'mayResetUntil', 'passwordSetAt'])
    .where('tokenHash', '=', caller.tokenHash)
    .executeTakeFirst();
  if (!found) throw new Refusal('unauthorized');
  return found;
}

export async function requirePassword(
  services: Services,
  passwordHash: string,
  typed: string | undefined,
): Promise<void> {
  if (typed === undefined)
    throw invalidInput({currentPassword: problem('currentPassword')});
  const right = await throttleGuess(
    services,
    [[`password ${passwordHash}`, WRONG_PER_ACCOUNT_AND_ADDRESS]],
    async () => ((await matches(passwordHash, typed)) ? true : undefined),
  );
  if (!right) throw new Refusal('wrong_password');
}

export async function setPassword(
  services: Services,
  caller: Caller,
  {password, currentPassword}: OutputOf<'PUT /me/password', 'body'>,
): Promise<void> {
  const current = await credentialsOf(services.read, caller);
  if (current.passwordHash && services.clock() >= current.mayResetUntil) {
    // A repeat carries a current password that no longer is. Only the sign-in that just set the new one may find that out.
    if (
      services.clock() < current.passwordSetAt + REPEAT_WITHIN &&
      (await matches(current.passwordHash, password))
    )
      return;
    await requirePassword(services, current.passwordHash, currentPassword);
  }
  const passwordHash = await hash(password);
  await services.write(async tx => {
    const user = await tx.db
      .updateTable('users')
      .set({passwordHash})
      .where('id', '=', caller.id)
      .returning(['id', 'email'])
      .executeTakeFirst();
    const stillSignedIn = await tx.db
      .updateTable('sessions')
      .set({mayResetUntil: 0, passwordSetAt: tx.now})
      .where('tokenHash', '=', caller.tokenHash)
      .returning('userId')
      .executeTakeFirst();
    if (!user || !stillSignedIn) throw new Refusal('unauthorized');
    await endLinksInto(tx, user);
    await endSignIns(tx, caller.id, caller.tokenHash);
  });
}

import {
  CONFIRMATION_LINK_DAYS,
  MAGIC_LINK_MINUTES,
} from '@group-fitness/domain/limits';
import {appLink} from '@group-fitness/domain/links';
import {DAY, MINUTE} from '@group-fitness/domain/time';
import type {Transaction} from '../../platform/database/database';
import type {Tables} from '../../platform/database/tables/all';
import {queueMail} from '../../platform/mail/queue';
import {Refusal} from '../../platform/refusal';
import {digest, newToken} from '../../platform/tokens';

type MailedLink = Tables['mailedLinks'];
type Purpose = MailedLink['purpose'];

const magic = {
  screen: 'magicLink',
  lifetime: MAGIC_LINK_MINUTES * MINUTE,
  lasts: `${MAGIC_LINK_MINUTES} minutes`,
} as const;

// These go to unconfirmed addresses, so they hold nothing that the sender typed.
const LINKS = {
  signIn: {...magic, subject: 'Sign in to Group Fitness', action: 'sign in'},
  resetPassword: {
    ...magic,
    subject: 'Reset your Group Fitness password',
    action: 'sign in and choose a new password',
  },
  confirm: {
    screen: 'confirmEmail',
    lifetime: CONFIRMATION_LINK_DAYS * DAY,
    lasts: `${CONFIRMATION_LINK_DAYS} days`,
    subject: 'Confirm your email for Group Fitness',
    action: 'confirm your address',
  },
} as const;

export async function mailLink(
  tx: Transaction,
  publicUrl: string,
  {
    email,
    userId,
    purpose,
  }: {email: string; userId: string | null; purpose: Purpose},
): Promise<void> {
  const {screen, lifetime, lasts, subject, action} = LINKS[purpose];
  const token = newToken();
  const expiresAt = tx.now + lifetime;
  await tx.db
    .insertInto('mailedLinks')
    .values({tokenHash: digest(token), email, purpose, expiresAt})
    .execute();
  const body = [
    `Open this link to ${action}:`,
    appLink(publicUrl, screen, token),
    `It works once, for ${lasts}. If you did not ask for it, ignore this mail.`,
  ].join('\n\n');
  await queueMail(tx, [{recipient: email, userId, subject, body, expiresAt}]);
}

/** Uses a link up. A refusal later in the transaction gives it back. */
export async function takeLink(
  tx: Transaction,
  token: string,
  purposes: Purpose[],
): Promise<MailedLink> {
  const link = await tx.db
    .deleteFrom('mailedLinks')
    .where('tokenHash', '=', digest(token))
    .where('purpose', 'in', purposes)
    .where('expiresAt', '>', tx.now)
    .returningAll()
    .executeTakeFirst();
  if (!link) throw new Refusal('link_expired');
  return link;
}

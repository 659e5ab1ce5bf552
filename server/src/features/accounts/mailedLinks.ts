import {
  CONFIRMATION_LINK_DAYS,
  MAGIC_LINK_MINUTES,
} from '@group-fitness/domain/limits';
import {appLink} from '@group-fitness/domain/links';
import {LINK_MAILS} from '@group-fitness/domain/messages/accounts';
import {fill} from '@group-fitness/domain/messages/message';
import {DAY, MINUTE} from '@group-fitness/domain/time';
import type {Tables} from '../../platform/database/tables/all';
import type {Transaction} from '../../platform/database/transaction';
import {queueMail} from '../../platform/mail/queue';
import {digest, newToken} from '../../platform/tokens';

type MailedLink = Tables['mailedLinks'];
type Purpose = MailedLink['purpose'];

const magic = {
  screen: 'magicLink',
  lifetime: MAGIC_LINK_MINUTES * MINUTE,
} as const;

const LINKS = {
  signIn: magic,
  resetPassword: magic,
  confirm: {screen: 'confirmEmail', lifetime: CONFIRMATION_LINK_DAYS * DAY},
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
  const {screen, lifetime} = LINKS[purpose];
  const token = newToken();
  const expiresAt = tx.now + lifetime;
  await tx.db
    .insertInto('mailedLinks')
    .values({tokenHash: digest(token), email, purpose, expiresAt})
    .execute();
  const {subject, body: words} = LINK_MAILS[purpose];
  const body = fill(words, {link: appLink(publicUrl, screen, token)});
  await queueMail(tx, [{recipient: email, userId, subject, body, expiresAt}]);
}

/** Uses a link up. A refusal later in the transaction gives it back. */
export function takeLink(
  tx: Transaction,
  token: string,
  purposes: Purpose[],
): Promise<MailedLink | undefined> {
  return tx.db
    .deleteFrom('mailedLinks')
    .where('tokenHash', '=', digest(token))
    .where('purpose', 'in', purposes)
    .where('expiresAt', '>', tx.now)
    .returningAll()
    .executeTakeFirst();
}

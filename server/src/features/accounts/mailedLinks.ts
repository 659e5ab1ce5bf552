import {
  CONFIRMATION_LINK_DAYS,
  MAGIC_LINK_MINUTES,
} from '@group-fitness/domain/limits';
import {appLink, TOKEN_PREFIXES} from '@group-fitness/domain/links';
import {LINK_MAILS} from '@group-fitness/domain/messages/accounts';
import {fill} from '@group-fitness/domain/messages/message';
import {DAY, MINUTE} from '@group-fitness/domain/time';
import {takeAllowance} from '../../platform/access/throttle';
import type {Tables} from '../../platform/database/tables/all';
import type {Transaction} from '../../platform/database/transaction';
import {queueMail} from '../../platform/mail/queue';
import {Refusal} from '../../platform/refusal';
import {digest, newToken} from '../../platform/tokens';

type MailedLink = Tables['mailedLinks'];
type Purpose = MailedLink['purpose'];

interface Addressed<For> {
  email: string;
  userId: string | null;
  purpose: For;
}

const magic = {
  screen: 'magicLink',
  lifetime: MAGIC_LINK_MINUTES * MINUTE,
} as const;

const confirming = {
  screen: 'confirmEmail',
  lifetime: CONFIRMATION_LINK_DAYS * DAY,
} as const;
const LINKS = {
  signIn: magic,
  resetPassword: magic,
  confirm: confirming,
  changeEmail: confirming,
};

/** In 15 minutes, whoever asks and whatever for. The count outlives any account. */
const LINKS_PER_EMAIL = 5;

/** Queues the mail, and gives what must be stored for its link to work. */
export async function mailNewToken(
  tx: Transaction,
  publicUrl: string,
  {email, userId, purpose}: Addressed<keyof typeof LINKS>,
): Promise<Omit<MailedLink, 'purpose'>> {
  if (!(await takeAllowance(tx, [`link ${email}`, LINKS_PER_EMAIL])))
    throw new Refusal('too_many_requests');
  const {screen, lifetime} = LINKS[purpose];
  const token = TOKEN_PREFIXES[purpose] + newToken();
  const expiresAt = tx.now + lifetime;
  const {subject, body: words} = LINK_MAILS[purpose];
  const body = fill(words, {link: appLink(publicUrl, screen, token)});
  await queueMail(tx, [
    {recipient: email, userId, subject, body, expiresAt, hasLink: 1},
  ]);
  return {tokenHash: digest(token), email, expiresAt};
}

export async function mailLink(
  tx: Transaction,
  publicUrl: string,
  to: Addressed<Purpose>,
): Promise<void> {
  const link = await mailNewToken(tx, publicUrl, to);
  await tx.db
    .insertInto('mailedLinks')
    .values({...link, purpose: to.purpose})
    .execute();
}

/** Ends the links that would still let someone in, or move the account, after its password has changed. */
export async function endLinksInto(
  {db}: Transaction,
  {id, email}: {id: string; email: string},
): Promise<void> {
  await db
    .deleteFrom('mailedLinks')
    .where('email', '=', email)
    .where('purpose', '!=', 'confirm')
    .execute();
  await db.deleteFrom('emailChanges').where('userId', '=', id).execute();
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

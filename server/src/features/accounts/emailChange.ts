// Moving an account to another address: it takes the password or a fresh link, and then the new address's own link.

import type {OutputOf} from '@group-fitness/domain/api/routes';
import {EMAIL_CHANGED_MAIL} from '@group-fitness/domain/messages/accounts';
import {fill} from '@group-fitness/domain/messages/message';
import type {Caller} from '../../platform/access/caller';
import {throttle} from '../../platform/access/throttle';
import {lockUser} from '../../platform/database/locks';
import type {Reader} from '../../platform/database/queryRunner';
import type {Transaction} from '../../platform/database/transaction';
import {queueMail} from '../../platform/mail/queue';
import {Refusal} from '../../platform/refusal';
import type {Services} from '../../platform/services';
import {digest} from '../../platform/tokens';
import {mailNewToken} from './mailedLinks';
import {credentialsOf, requirePassword} from './passwords';

// Per 15 minutes.
const REQUESTS_PER_ACCOUNT = 5;

async function refuseIfTaken({db}: Reader, email: string): Promise<void> {
  const holder = await db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  if (holder) throw new Refusal('email_taken');
}

export async function checkEmailChange(
  services: Services,
  caller: Caller,
  {currentPassword}: OutputOf<'POST /me/email-change', 'body'>,
): Promise<void> {
  const {passwordHash, mayResetUntil} = await credentialsOf(
    services.read,
    caller,
  );
  if (services.clock() >= mayResetUntil) {
    if (!passwordHash) throw new Refusal('fresh_link_needed');
    await requirePassword(services, passwordHash, currentPassword);
  }
  await throttle(services, [
    [`email change ${caller.id}`, REQUESTS_PER_ACCOUNT],
  ]);
}

/** Takes the place of any earlier request. */
export async function startEmailChange(
  tx: Transaction,
  publicUrl: string,
  userId: string,
  email: string,
): Promise<void> {
  await refuseIfTaken(tx, email);
  const link = await mailNewToken(tx, publicUrl, {
    email,
    userId,
    purpose: 'changeEmail',
  });
  await tx.db
    .insertInto('emailChanges')
    .values({userId, ...link})
    .onConflict(conflict => conflict.column('userId').doUpdateSet(link))
    .execute();
}

export async function finishEmailChange(
  tx: Transaction,
  publicUrl: string,
  userId: string,
  token: string,
): Promise<void> {
  const before = await lockUser(tx, userId);
  const change = await tx.db
    .selectFrom('emailChanges')
    .select(['userId', 'email'])
    .where('tokenHash', '=', digest(token))
    .where('expiresAt', '>', tx.now)
    .executeTakeFirst();
  if (!change) throw new Refusal('link_expired');
  if (change.userId !== userId) throw new Refusal('wrong_account');
  if (change.email === before.email) return;

  await refuseIfTaken(tx, change.email);
  await tx.db
    .updateTable('users')
    .set({email: change.email, emailConfirmed: 1})
    .where('id', '=', userId)
    .execute();
  await tx.db
    .deleteFrom('mailedLinks')
    .where('email', '=', before.email)
    .execute();

  if (before.emailConfirmed) {
    const {subject, body} = EMAIL_CHANGED_MAIL;
    await queueMail(tx, [
      {
        recipient: before.email,
        userId: null,
        subject,
        body: fill(body, {link: `${publicUrl}/about/privacy`}),
      },
    ]);
  }
  tx.changed('account', {userIds: [userId]});
}

import {randomUUID} from 'node:crypto';
import {DAY} from '@group-fitness/domain/time';
import type {Transaction} from '../database/transaction';
import {inBatches, type Flag} from '../database/values';
import {forgetting} from '../forget';

export const GIVE_UP_AFTER = 3 * DAY;

export interface Mail {
  recipient: string;
  /** Its account, if it has one, with which unsent mail is deleted. */
  userId: string | null;
  subject: string;
  /** Plain text, so that nothing a person typed becomes markup. */
  body: string;
  hasLink?: Flag;
  /** When it stops being worth sending. */
  expiresAt?: number;
}

/** Writes mail with its cause; it is sent after the commit. */
export async function queueMail(tx: Transaction, mails: Mail[]): Promise<void> {
  const rows = mails.map(mail => ({
    id: randomUUID(),
    nextAttemptAt: tx.now,
    expiresAt: tx.now + GIVE_UP_AFTER,
    hasLink: 0 as const,
    ...mail,
  }));
  for (const batch of inBatches(rows))
    await tx.db.insertInto('mails').values(batch).execute();
  if (rows.length > 0) tx.signals.push({kind: 'mail'});
}

export const forgetUnsentMail = forgetting('mails', {
  key: 'id',
  from: 'expiresAt',
});

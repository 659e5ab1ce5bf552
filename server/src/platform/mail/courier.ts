import {HOUR, MINUTE} from '@group-fitness/domain/time';
import type {Selectable} from 'kysely';
import pLimit from 'p-limit';
import type {Tables} from '../database/tables/all';
import type {Services} from '../services';
import {removeOutboxMail} from './removeOutboxMail';
import {openMailTransport} from './transport';

const MAILS_AT_ONCE = 5;
/** Longer than a send may take, so that no other server takes the mail meanwhile. */
const LEASE = 15 * MINUTE;

type QueuedMail = Selectable<Tables['mails']>;

export interface Courier {
  /** Sends everything that is due. */
  deliver: () => Promise<void>;
  close: () => Promise<void>;
}

/** Sends queued mail as soon as it is committed, and again with backoff after a failure. */
export function createCourier({
  write,
  clock,
  bus,
  log,
  settings,
  publicUrl,
}: Services): Courier {
  const transport = openMailTransport(settings);
  const oneAtATime = pLimit(1);
  let closing = false;

  const claimDue = (): Promise<QueuedMail[]> =>
    write(async ({db, now}) => {
      const due = db
        .selectFrom('mails')
        .select('id')
        .where('nextAttemptAt', '<=', now);
      return (
        db
          .updateTable('mails')
          .set(eb => ({
            nextAttemptAt: now + LEASE,
            attempts: eb('attempts', '+', 1),
          }))
          // The soonest to expire go first, so a sign-in link does not wait behind a cancelled class's mail.
          .where('id', 'in', due.orderBy('expiresAt').limit(MAILS_AT_ONCE))
          .where('nextAttemptAt', '<=', now)
          .returningAll()
          .execute()
      );
    });

  async function send({
    id,
    recipient,
    subject,
    body,
    attempts,
    expiresAt,
  }: QueuedMail): Promise<void> {
    const from = {
      name: 'Group Fitness',
      address:
        settings.MAIL_FROM ?? `no-reply@${new URL(publicUrl()).hostname}`,
    };
    try {
      if (clock() < expiresAt) {
        await transport.send({
          id,
          date: new Date(clock()),
          from,
          to: {name: '', address: recipient},
          subject,
          text: body,
        });
      }
    } catch (error) {
      // Only the code: a mail server's reply quotes the address.
      log.warn(
        {mailId: id, attempts, reason: (error as NodeJS.ErrnoException).code},
        'mail not sent',
      );
      const nextAttemptAt =
        clock() + Math.min(HOUR, (MINUTE / 4) * 2 ** attempts);
      await write(({db}) =>
        db
          .updateTable('mails')
          .set({nextAttemptAt})
          .where('id', '=', id)
          .execute(),
      );
      return;
    }
    const wasQueued = await write(({db}) =>
      db
        .deleteFrom('mails')
        .where('id', '=', id)
        .returning('id')
        .executeTakeFirst(),
    );
    // Its account was deleted meanwhile, perhaps before the file was there to be removed.
    if (!wasQueued) await removeOutboxMail(settings, recipient);
  }

  const deliver = (): Promise<void> =>
    oneAtATime(async () => {
      while (!closing) {
        const mails = await claimDue();
        if (mails.length === 0) return;
        await Promise.all(mails.map(send));
      }
    });

  bus.subscribe(signal => {
    if (signal.kind !== 'mail' || oneAtATime.pendingCount > 0) return;
    deliver().catch((err: unknown) => log.error({err}, 'mail queue failed'));
  });

  return {
    deliver,
    async close() {
      closing = true;
      await deliver();
      transport.close();
    },
  };
}

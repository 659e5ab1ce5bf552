import {HOUR, MINUTE} from '@group-fitness/domain/time';
import type {Selectable} from 'kysely';
import type {Tables} from '../database/tables/all';
import type {Services} from '../services';
import {removeOutboxMail} from './outbox';
import type {MailTransport} from './transport';

export type QueuedMail = Selectable<Tables['mails']>;

interface SmtpFailure {
  code?: string;
  command?: string;
  responseCode?: number;
}

const SIGN_IN_FIRST = 530;

/** A refusal of our sender or password is the operator's to mend, and the mail can wait for that. */
function isRefusedForGood({
  command = '',
  responseCode = 0,
}: SmtpFailure): boolean {
  return (
    ['RCPT TO', 'DATA'].includes(command) &&
    responseCode >= 500 &&
    responseCode !== SIGN_IN_FIRST
  );
}

/** One attempt. Afterwards the mail is out of the queue, or due again after a longer pause. */
export async function sendQueued(
  {write, clock, log, settings, publicUrl}: Services,
  transport: MailTransport,
  {id, recipient, subject, body, attempts}: QueuedMail,
): Promise<void> {
  const address =
    settings.MAIL_FROM ?? `no-reply@${new URL(publicUrl()).hostname}`;
  try {
    await transport.send({
      id,
      date: new Date(clock()),
      from: {name: 'Group Fitness', address},
      to: {name: '', address: recipient},
      subject,
      text: body,
    });
  } catch (error) {
    const failure = error as SmtpFailure;
    const givenUp = isRefusedForGood(failure);
    // Only the codes: a mail server's reply quotes the address.
    log.warn(
      {
        mailId: id,
        attempts,
        reason: failure.code,
        status: failure.responseCode,
        givenUp,
      },
      'mail not sent',
    );
    if (!givenUp) {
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

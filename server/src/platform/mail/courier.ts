import pLimit from 'p-limit';
import type {Reader} from '../database/queryRunner';
import type {Flag} from '../database/values';
import type {Services} from '../services';
import {sendQueued, type QueuedMail} from './send';
import {openMailTransport} from './transport';

/** Links have places of their own, so that none waits behind a cancelled class's mail. */
const KINDS = [
  {hasLink: 1, atOnce: 20},
  {hasLink: 0, atOnce: 5},
] as const;
/** No other server takes a mail for this long. It is renewed while the send lasts, so a killed server's mail is soon free. */
const LEASE = 20_000;
const LOOK_EVERY = 5000;

export interface Courier {
  /** Sends everything that is due. */
  deliver: () => Promise<void>;
  close: () => Promise<void>;
}

/** Sends queued mail as soon as it is committed, and again with backoff after a failure. */
export function createCourier(services: Services): Courier {
  const {read, write, clock, bus, log, settings, stopping} = services;
  const transport = openMailTransport(settings);
  const oneAtATime = pLimit(1);
  const sending = new Map<string, {mail: QueuedMail; done: Promise<void>}>();
  const failed = (err: unknown): void => log.error({err}, 'mail queue failed');

  const due = ({db}: Reader, hasLink: Flag, now: number) =>
    db
      .selectFrom('mails')
      .select('id')
      .where('hasLink', '=', hasLink)
      .where('nextAttemptAt', '<=', now)
      .where('expiresAt', '>', now)
      .$if(sending.size > 0, query =>
        query.where('id', 'not in', [...sending.keys()]),
      )
      .orderBy('nextAttemptAt');

  async function claim(hasLink: Flag, count: number): Promise<QueuedMail[]> {
    if (
      count === 0 ||
      !(await due(read, hasLink, clock()).limit(1).executeTakeFirst())
    )
      return [];
    return write(tx =>
      tx.db
        .updateTable('mails')
        .set(eb => ({
          nextAttemptAt: tx.now + LEASE,
          attempts: eb('attempts', '+', 1),
        }))
        .where('id', 'in', due(tx, hasLink, tx.now).limit(count))
        .where('nextAttemptAt', '<=', tx.now)
        .returningAll()
        .execute(),
    );
  }

  function start(mail: QueuedMail): void {
    const done = sendQueued(services, transport, mail)
      .catch(failed)
      .finally(() => {
        sending.delete(mail.id);
        fillSoon();
      });
    sending.set(mail.id, {mail, done});
  }

  async function fillPlaces(): Promise<void> {
    for (const {hasLink, atOnce} of KINDS) {
      if (stopping.aborted) return;
      const taken = [...sending.values()].filter(
        ({mail}) => mail.hasLink === hasLink,
      );
      for (const mail of await claim(hasLink, atOnce - taken.length))
        start(mail);
    }
  }

  function fillSoon(): void {
    if (oneAtATime.pendingCount === 0) oneAtATime(fillPlaces).catch(failed);
  }

  async function renewLeases(): Promise<void> {
    const ids = [...sending.keys()];
    if (ids.length === 0) return;
    await write(({db, now}) =>
      db
        .updateTable('mails')
        .set({nextAttemptAt: now + LEASE})
        .where('id', 'in', ids)
        .where('nextAttemptAt', '<', now + LEASE)
        .execute(),
    );
  }

  async function deliver(): Promise<void> {
    await oneAtATime(fillPlaces);
    if (sending.size === 0) return;
    await Promise.all([...sending.values()].map(({done}) => done));
    return deliver();
  }

  bus.subscribe(({kind}) => kind === 'mail' && fillSoon());
  // The minute's job reports a failure that lasts.
  const timer = setInterval(() => {
    if (oneAtATime.activeCount > 0 && sending.size === 0) return;
    renewLeases()
      .then(() => oneAtATime(fillPlaces))
      .catch((err: unknown) => log.debug({err}, 'mail not looked for'));
  }, LOOK_EVERY).unref();

  return {
    deliver,
    async close() {
      await deliver();
      clearInterval(timer);
      transport.close();
    },
  };
}

import {NOTICES} from '@group-fitness/domain/messages/all';
import {fill} from '@group-fitness/domain/messages/message';
import {sql, type SqlBool} from 'kysely';
import type {Transaction} from '../../platform/database/transaction';
import type {Job} from '../../platform/feature';
import {GIVE_UP_AFTER, queueMail} from '../../platform/mail/queue';
import {firstSlice, inSlices} from '../../platform/slices';
import {noticesWithNames, toNotice} from './views';

const NOTICES_PER_SLICE = 25;
/** A class takes about this many characters of a notice's facts, and wording it as long as writing a row. */
const CLASS_LENGTH = 200;

/** A literal, or the planners would pass over the index of these rows. */
const isDue = sql<SqlBool>`"mailDue" = 1`;

async function mailSome(tx: Transaction): Promise<boolean> {
  const due = await tx.db
    .selectFrom('notices')
    .select(['id', sql<number>`length(facts)`.as('size')])
    .where(isDue)
    .orderBy('createdAt')
    .limit(NOTICES_PER_SLICE)
    .execute();
  if (due.length === 0) return false;

  // Another server may have taken some.
  const taken = await tx.db
    .updateTable('notices')
    .set({mailDue: 0})
    .where(
      'id',
      'in',
      firstSlice(due, ({size}) => size / CLASS_LENGTH).map(({id}) => id),
    )
    .where(isDue)
    .returning('id')
    .execute();
  if (taken.length === 0) return true;

  const rows = await noticesWithNames(tx)
    .innerJoin('users as readers', 'readers.id', 'notices.userId')
    .select('readers.email')
    .where(
      'notices.id',
      'in',
      taken.map(({id}) => id),
    )
    .where('readers.emailConfirmed', '=', 1)
    .execute();
  await queueMail(
    tx,
    rows.map(row => {
      const {kind, params} = toNotice(row);
      return {
        userId: row.userId,
        recipient: row.email,
        subject: fill(NOTICES[kind].title, params),
        body: fill(NOTICES[kind].body, params),
        expiresAt: row.createdAt + GIVE_UP_AFTER,
      };
    }),
  );
  return true;
}

/** Words and queues the mail of new notices. Doing so with their cause would hold everyone up in a large tribe. */
export const mailNotices: Job = services => inSlices(services, mailSome);

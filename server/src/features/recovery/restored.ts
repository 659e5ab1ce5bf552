import {localDate} from '@group-fitness/domain/time';
import {sql} from 'kysely';
import {homeZoneOf} from '../../platform/access/caller';
import type {Transaction} from '../../platform/database/transaction';
import type {Job} from '../../platform/feature';
import {notifyEach} from '../notices/notify';
import {lockRuns} from './clockRuns';

/** What a backup would bring back to life, though it may have been ended since. */
const WAYS_IN = [
  'sessions',
  'privateLinks',
  'mailedLinks',
  'emailChanges',
  'staffInvites',
  'mails',
] as const;

/** On PostgreSQL. pg_restore writes every row anew, so that this one no longer names its own transaction. */
async function markOrigin({db}: Transaction): Promise<void> {
  await db
    .insertInto('origin')
    .values({id: 'this', writtenBy: sql`txid_current() % 4294967296`})
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/** Call on a database that has come from a backup, before anyone uses it. Gives the time that it went back to. */
export async function endOldAccess(tx: Transaction): Promise<number> {
  const {db} = tx;
  for (const table of WAYS_IN) await db.deleteFrom(table).execute();
  await db.deleteFrom('origin').execute();
  if (tx.engine === 'postgres') await markOrigin(tx);
  await db.updateTable('publicProfiles').set({enabled: 0}).execute();
  await db
    .updateTable('notices')
    .set({mailDue: 0})
    .where('mailDue', '=', 1)
    .execute();

  const {runs} = await lockRuns(tx);
  const savedAt = Math.min(runs[0].seenAt, tx.now);
  const everyone = await db.selectFrom('users').selectAll().execute();
  await notifyEach(
    tx,
    'server_restored',
    everyone.map(user => ({
      userIds: [user.id],
      facts: {date: localDate(savedAt, homeZoneOf(user))},
    })),
  );
  tx.signals.push({kind: 'missed', everywhere: true});
  return savedAt;
}

export const WENT_BACK = [
  'Everyone is signed out and will be told. Calendar links, public profiles, mailed links and staff invitations have ended.',
  'All else is as it was then: accounts and members removed since are back, and so are old passwords, addresses, permissions, invitation codes and messages that were taken down.',
].join('\n');

export const noticePostgresRestore: Job = async ({read, write, log}) => {
  if (read.engine !== 'postgres') return;
  const wasRestored = await write(async tx => {
    const copied = await tx.db
      .deleteFrom('origin')
      .where(sql`xmin::text::bigint`, '!=', sql.ref('writtenBy'))
      .returning('id')
      .executeTakeFirst();
    if (copied) await endOldAccess(tx);
    await markOrigin(tx);
    return copied !== undefined;
  });
  if (wasRestored)
    log.warn(`This database was restored from a dump. ${WENT_BACK}`);
};

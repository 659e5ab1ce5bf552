// What was dated by a clock that ran ahead.
import type {CelebrationKind} from '@group-fitness/domain/community';
import {
  CONFIRMATION_LINK_DAYS,
  MAGIC_LINK_MINUTES,
  STAFF_INVITE_DAYS,
} from '@group-fitness/domain/limits';
import {photoExpiry} from '@group-fitness/domain/photos';
import {DAY, HOUR, MINUTE} from '@group-fitness/domain/time';
import {sql} from 'kysely';
import {THROTTLE_WINDOW} from '../../platform/access/throttle';
import type {Tables} from '../../platform/database/tables/all';
import type {Transaction} from '../../platform/database/transaction';

/** How far ahead of now each instant can rightly be. */
const FURTHEST: {
  [Table in keyof Tables]?: Partial<Record<keyof Tables[Table], number>>;
} = {
  tribes: {createdAt: 0},
  classes: {cancelledAt: 0},
  users: {createdAt: 0},
  sessions: {lastUsedAt: 0, passwordSetAt: 0, mayResetUntil: 0},
  emailChanges: {expiresAt: CONFIRMATION_LINK_DAYS * DAY},
  throttles: {resetsAt: THROTTLE_WINDOW},
  mails: {nextAttemptAt: MINUTE},
  memberships: {requestedAt: 0, joinedAt: 0},
  pastMemberships: {joinedAt: 0, leftAt: 0},
  transfers: {joinedAt: 0},
  staffInvites: {expiresAt: STAFF_INVITE_DAYS * DAY},
  notices: {createdAt: 0},
  messages: {sentAt: 0},
  mixes: {createdAt: 0},
  photos: {postedAt: 0, expiresAt: photoExpiry(0)},
  userTrophies: {unlockedAt: 0},
  publicProfiles: {sharedAt: 0},
  subscriptions: {recheckAt: HOUR},
};

const ACHIEVEMENTS: CelebrationKind[] = ['streak', 'trophy'];

export async function redate({db, now}: Transaction): Promise<void> {
  for (const [table, columns] of Object.entries(FURTHEST))
    for (const [column, lead] of Object.entries<number>(columns))
      await sql`update ${sql.table(table)} set ${sql.ref(column)} = ${now + lead}
        where ${sql.ref(column)} > ${now + lead}`.execute(db);

  const lifetime = sql<number>`case purpose when 'confirm'
    then ${sql.lit(CONFIRMATION_LINK_DAYS * DAY)} else ${sql.lit(MAGIC_LINK_MINUTES * MINUTE)} end`;
  await db
    .deleteFrom('mailedLinks')
    .where(sql`"expiresAt" - ${lifetime}`, '>', now)
    .execute();

  // An achievement rightly waits for the next morning.
  await db
    .updateTable('posts')
    .set({shownAt: now})
    .where('shownAt', '>', now)
    .where(eb =>
      eb.or([
        eb('celebration', 'is', null),
        eb('celebration', 'not in', ACHIEVEMENTS),
        eb('shownAt', '>', now + DAY + HOUR),
      ]),
    )
    .execute();
}

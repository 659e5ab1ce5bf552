// Who hears of a change to the schedule, and what.

import {isDeepStrictEqual} from 'node:util';
import type {ClassFacts} from '@group-fitness/domain/api/notices';
import type {NoticeKind} from '@group-fitness/domain/messages/all';
import type {StoredFacts} from '@group-fitness/domain/notices';
import {endOf} from '@group-fitness/domain/schedule';
import type {ClassRow} from '../../platform/database/locks';
import type {Reader} from '../../platform/database/queryRunner';
import type {Transaction} from '../../platform/database/transaction';
import {inBatches} from '../../platform/database/values';
import {orNotFound} from '../../platform/refusal';
import {announceClass, classFacts} from '../classes/announce';
import {notifyEach, withdrawClassNotices} from '../notices/notify';
import {activeUserIds} from '../roster/active';

export interface Change {
  before: ClassRow;
  after: ClassRow;
}

type News = 'class_cancelled' | 'class_restored' | 'class_changed';

/** A new title, note or number of places changes nobody's plans. */
const toldFacts = (row: ClassRow): object => ({...classFacts(row), title: ''});

export function newsOf({before, after}: Change, now: number): News | undefined {
  if (Math.max(endOf(before), endOf(after)) <= now) return undefined;
  const [wasOn, isOn] = [before, after].map(
    ({cancelledAt}) => cancelledAt === null,
  );
  if (wasOn !== isOn) return isOn ? 'class_restored' : 'class_cancelled';
  return isOn && !isDeepStrictEqual(toldFacts(before), toldFacts(after))
    ? 'class_changed'
    : undefined;
}

/** The members booked or waiting, each with their classes' changes, earliest first. */
export async function changesByPerson(
  read: Reader,
  tribeId: string,
  changes: Change[],
): Promise<Map<string, Change[]>> {
  const theirs = new Map<string, Change[]>();
  if (changes.length === 0) return theirs;
  // As a condition, SQLite would look up every member in every class.
  const members = new Set(
    (await activeUserIds(read, tribeId).execute()).map(({userId}) => userId),
  );
  for (const batch of inBatches(
    changes.toSorted((a, b) => a.before.startsAt - b.before.startsAt),
  )) {
    const byId = new Map(batch.map(change => [change.before.id, change]));
    const bookings = await read.db
      .selectFrom('bookings')
      .select(['userId', 'classId'])
      .where('classId', 'in', [...byId.keys()])

      .orderBy('startsAt')
      .execute();
    for (const {userId, classId} of bookings) {
      if (!members.has(userId)) continue;
      const held = theirs.get(userId) ?? [];
      held.push(orNotFound(byId.get(classId)));
      theirs.set(userId, held);
    }
  }
  return theirs;
}

/** The notices that each piece of news outdates. */
const OUTDATES: Record<News, NoticeKind[]> = {
  class_cancelled: [
    'class_changed',
    'class_restored',
    'waitlist_promoted',
    'place_free',
  ],
  class_restored: ['class_cancelled'],
  class_changed: ['class_changed', 'class_restored'],
};

async function tell(
  tx: Transaction,
  tribeId: string,
  kind: News,
  changes: Change[],
): Promise<void> {
  await withdrawClassNotices(
    tx,
    OUTDATES[kind],
    changes.map(({before}) => before.id),
  );
  const known = new Map<ClassRow, ClassFacts>();
  function factsOf(row: ClassRow): ClassFacts {
    const facts = known.get(row) ?? classFacts(row);
    known.set(row, facts);
    return facts;
  }
  function told(held: Change[]): StoredFacts<News> {
    const before = held.map(change => factsOf(change.before));
    if (kind === 'class_cancelled')
      return {classes: before, reason: held[0]?.after.cancelReason ?? ''};
    const classes = held.map(change => factsOf(change.after));
    return kind === 'class_changed' ? {before, classes} : {classes};
  }
  await notifyEach(
    tx,
    kind,
    Array.from(
      await changesByPerson(tx, tribeId, changes),
      ([userId, held]) => ({
        userIds: [userId],
        tribeId,
        subject: held[0]?.before.id,
        facts: told(held),
      }),
    ),
  );
}

/** Tells everyone booked or waiting, once for each kind of news, and refreshes open apps. */
export async function tellOfChanges(
  tx: Transaction,
  tribeId: string,
  changes: Change[],
): Promise<void> {
  for (const kind of Object.keys(OUTDATES) as News[])
    await tell(
      tx,
      tribeId,
      kind,
      changes.filter(change => newsOf(change, tx.now) === kind),
    );
  for (const {before, after} of changes)
    if (before.cancelledAt === null && after.cancelledAt !== null)
      announceClass(tx, 'class.cancelled', after);
  tx.changed('schedule', {tribeId});
}

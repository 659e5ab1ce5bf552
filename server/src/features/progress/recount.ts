// Keeps the cached totals and the trophies in step with the entries. It locks the person, so call it after other locks.
import {
  isStreakMilestone,
  runningTotals,
  weekIn,
  type History,
  type Totals,
} from '@group-fitness/domain/streak';
import {trophiesReached, type Trophy} from '@group-fitness/domain/trophies';
import {refuseOver} from '../../platform/database/ceilings';
import {holdUser} from '../../platform/database/locks';
import {
  pick,
  statement,
  type Slots,
  type Step,
} from '../../platform/database/statement';
import type {Transaction} from '../../platform/database/transaction';
import {celebrateAchievement} from '../feed/achievements';
import {readHistory, spanFrom, type StoredHistory} from './history';

const saveTotals = statement((db, row: Slots<Totals & {userId: string}>) => {
  const figures = pick(row, ['run', 'best', 'classes']);
  return db
    .insertInto('weekTotals')
    .values({userId: row.userId, week: row.week, ...figures})
    .onConflict(conflict =>
      conflict.columns(['userId', 'week']).doUpdateSet(figures),
    );
});

async function award(
  tx: Transaction,
  userId: string,
  {code}: Trophy,
): Promise<void> {
  await tx.db
    .insertInto('userTrophies')
    .values({userId, code, unlockedAt: tx.now})
    .execute();
  await celebrateAchievement(tx, userId, {kind: 'trophy', code});
}

async function countFrom(
  tx: Transaction,
  userId: string,
  week: string,
  {before, trophies, goals, entries: ofMonths}: StoredHistory,
): Promise<{history: History; totals: Totals[]; won: Trophy[]}> {
  const history = {
    before,
    goals,
    entries: ofMonths.filter(entry => entry.week >= week),
  };

  const totals = runningTotals(history);
  for (const row of totals) tx.sendAlong(saveTotals.step({userId, ...row}));

  const latest = totals.at(-1);
  const won = (latest ? trophiesReached(latest, ofMonths) : []).filter(
    ({code}) => !trophies.some(held => held.code === code),
  );
  for (const trophy of won) await award(tx, userId, trophy);
  tx.changed('progress', {userIds: [userId]});
  return {history, totals, won};
}

/** Runs the insert of an entry in `week`, and counts it. A check-in replaces the workout that stood in for it. Gives the inserted row, if there is one. */
export async function addEntry<Row>(
  tx: Transaction,
  userId: string,
  week: string,
  insert: Step<Row[]>,
): Promise<Row | undefined> {
  const [[inserted], , stored] = await tx.inOrder(
    insert,
    holdUser.step({id: userId}),
    readHistory.step(spanFrom(userId, week)),
  );
  if (!inserted) return undefined;
  refuseOver(
    'sessions',
    stored.entries.filter(entry => entry.week === week).length,
  );
  const attended = new Set(stored.entries.map(({classId}) => classId));
  const standIn = stored.entries.find(
    ({standsFor}) => standsFor && attended.has(standsFor),
  );
  if (standIn)
    await removeWorkout(tx, userId, standIn.id, earlierOf(week, standIn.week));
  else await countEntry(tx, userId, week, stored);
  return inserted;
}

export const earlierOf = (week: string, other: string): string =>
  week < other ? week : other;

export async function removeWorkout(
  tx: Transaction,
  userId: string,
  id: string,
  fromWeek: string,
): Promise<void> {
  await tx.db.deleteFrom('workouts').where('id', '=', id).execute();
  await tx.db.insertInto('deletedWorkouts').values({userId, id}).execute();
  await recountFrom(tx, userId, fromWeek);
}

async function countEntry(
  tx: Transaction,
  userId: string,
  week: string,
  stored: StoredHistory,
): Promise<void> {
  const {history, totals, won} = await countFrom(tx, userId, week, stored);
  const {count, goal} = weekIn(history, week);
  // A streak's own trophy is celebration enough.
  if (count !== goal || won.some(({kind}) => kind === 'consistency')) return;
  const end = totals.find(({run}, index) => totals[index + 1]?.run !== run + 1);
  if (end && isStreakMilestone(end.run))
    await celebrateAchievement(tx, userId, {
      kind: 'streak',
      weeks: end.run,
      week: end.week,
    });
}

/** After any other change in `week` or later, which may leave a week with no entry. */
export async function recountFrom(
  tx: Transaction,
  userId: string,
  week: string,
): Promise<void> {
  await holdUser(tx, {id: userId});
  await tx.db
    .deleteFrom('weekTotals')
    .where('userId', '=', userId)
    .where('week', '>=', week)
    .execute();
  await countFrom(
    tx,
    userId,
    week,
    await readHistory(tx, spanFrom(userId, week)),
  );
}

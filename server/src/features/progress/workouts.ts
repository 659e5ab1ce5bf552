import type {Workout} from '@group-fitness/domain/api/progress';
import type {OutputOf} from '@group-fitness/domain/api/routes';
import {isBelievableTime, TAP_MAX_AGE} from '@group-fitness/domain/checkIn';
import {weekOf} from '@group-fitness/domain/dates';
import {problem} from '@group-fitness/domain/messages/problems';
import {DAY} from '@group-fitness/domain/time';
import {
  isSameSession,
  WORKOUT_DAYS_BACK,
  workoutDates,
} from '@group-fitness/domain/workouts';
import type {Caller} from '../../platform/access/caller';
import {lockUser} from '../../platform/database/locks';
import type {Reader} from '../../platform/database/queryRunner';
import {pick, statement, type Slots} from '../../platform/database/statement';
import type {Tables} from '../../platform/database/tables/all';
import type {Transaction} from '../../platform/database/transaction';
import {invalidInput, orNotFound} from '../../platform/refusal';
import {addEntry, earlierOf, recountFrom, removeWorkout} from './recount';

type Details = OutputOf<'PUT /workouts/:id', 'body'>;

function checkDate(
  {date, loggedAt}: Details,
  {homeZone}: Caller,
  now: number,
): void {
  if (!isBelievableTime(loggedAt ?? now, now))
    throw invalidInput({
      loggedAt: problem('withinLastDays', {days: TAP_MAX_AGE / DAY}),
    });
  if (!workoutDates(loggedAt ?? now, homeZone).includes(date))
    throw invalidInput({
      date: problem('workoutDate', {days: WORKOUT_DAYS_BACK}),
    });
}

async function lockAndFind(
  tx: Transaction,
  userId: string,
  id: string,
): Promise<(Workout & {week: string}) | undefined> {
  await lockUser(tx, userId);
  return tx.db
    .selectFrom('workouts')
    .select(['id', 'date', 'week', 'discipline', 'durationMin'])
    .where('id', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirst();
}

const insertWorkout = statement((db, row: Slots<Tables['workouts']>) =>
  db
    .insertInto('workouts')
    .values(
      pick(row, [
        'id',
        'userId',
        'date',
        'week',
        'discipline',
        'durationMin',
        'receivedAt',
        'standsFor',
      ]),
    )
    .onConflict(conflict => conflict.doNothing())
    .returning('id'),
);

async function countsAlready(
  {db}: Reader,
  userId: string,
  classId: string,
): Promise<boolean> {
  const entry = await db
    .selectFrom('checkIns')
    .select('id')
    .where(eb => eb.and({userId, classId}))
    .unionAll(
      db
        .selectFrom('workouts')
        .select('id')
        .where(eb => eb.and({userId, standsFor: classId})),
    )
    .executeTakeFirst();
  return entry !== undefined;
}

export async function logWorkout(
  tx: Transaction,
  caller: Caller,
  details: OutputOf<'POST /workouts', 'body'>,
): Promise<{workout: Workout; isNew: boolean}> {
  const {id, date, discipline, durationMin, standsFor = null} = details;
  const known = await lockAndFind(tx, caller.id, id);
  if (known) return {workout: known, isNew: false};
  const workout = {id, date, discipline, durationMin};
  const deleted = await tx.db
    .selectFrom('deletedWorkouts')
    .select('id')
    .where('userId', '=', caller.id)
    .where('id', '=', id)
    .executeTakeFirst();
  if (deleted || (standsFor && (await countsAlready(tx, caller.id, standsFor))))
    return {workout, isNew: false};
  checkDate(details, caller, tx.now);
  const week = weekOf(date);
  const row = {
    ...workout,
    week,
    userId: caller.id,
    receivedAt: tx.now,
    standsFor,
  };
  if (!(await addEntry(tx, caller.id, week, insertWorkout.step(row))))
    throw invalidInput({id: problem('idTaken')});
  return {workout, isNew: true};
}

export async function editWorkout(
  tx: Transaction,
  caller: Caller,
  id: string,
  details: Details,
): Promise<Workout> {
  const {date, discipline, durationMin} = details;
  const known = orNotFound(await lockAndFind(tx, caller.id, id));
  if (date !== known.date) checkDate(details, caller, tx.now);
  const week = weekOf(date);
  await tx.db
    .updateTable('workouts')
    .set({date, week, discipline, durationMin})
    // The public page must not show a move before it would show a new entry.
    .$if(week !== known.week, query => query.set({receivedAt: tx.now}))
    .$if(!isSameSession(details, known), query => query.set({standsFor: null}))
    .where('id', '=', id)
    .execute();
  await recountFrom(tx, caller.id, earlierOf(week, known.week));
  return {id, date, discipline, durationMin};
}

export async function deleteWorkout(
  tx: Transaction,
  userId: string,
  id: string,
): Promise<void> {
  const {week} = orNotFound(await lockAndFind(tx, userId, id));
  await removeWorkout(tx, userId, id, week);
}

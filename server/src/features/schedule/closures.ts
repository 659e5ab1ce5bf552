import type {Closure} from '@group-fitness/domain/api/schedule';
import {addDays, daysBetween} from '@group-fitness/domain/dates';
import {instantOf, localDate} from '@group-fitness/domain/time';
import {
  closureOn,
  splitLocal,
  type DateRange,
} from '@group-fitness/domain/timetable';
import {expressionBuilder, sql, type Expression, type SqlBool} from 'kysely';
import {refuseOver} from '../../platform/database/ceilings';
import {lockTribe, type TribeRow} from '../../platform/database/locks';
import type {Tables} from '../../platform/database/tables/all';
import type {Transaction} from '../../platform/database/transaction';
import {orNotFound} from '../../platform/refusal';
import {quotaOf} from '../roster/quota';
import {requirePlausibleStart} from './create';
import {closuresOf, followStatuses, offBy, ON, type Status} from './status';

// A year can hold many thousands of classes, so they are changed where they are, and only those that concern someone are read.

const eb = expressionBuilder<Tables, 'classes'>();

/** The classes on those dates that have not started. */
const coming = (
  {id, timezone}: TribeRow,
  {from, to}: DateRange,
  now: number,
): Expression<SqlBool> =>
  eb.and([
    eb('tribeId', '=', id),
    eb('startsAt', '>=', Math.max(instantOf(from, timezone), now + 1)),
    eb('startsAt', '<', instantOf(addDays(to, 1), timezone)),
  ]);

/** Locks and changes them, and gives their ids. */
async function change(
  {db}: Transaction,
  which: Expression<SqlBool>[],
  status: Partial<Status>,
): Promise<string[]> {
  const changed = await db
    .updateTable('classes')
    .set({...status, revision: eb('revision', '+', 1)})
    .where(eb.and(which))
    .returning('id')
    .execute();
  return changed.map(({id}) => id);
}

/** Tells of the classes with these ids, which were like `was` until now. */
async function follow(
  tx: Transaction,
  tribe: TribeRow,
  dates: DateRange,
  ids: string[],
  was: Partial<Status>,
): Promise<void> {
  const concernsSomeone = sql<SqlBool>`(
    exists (select 1 from bookings where "classId" = classes.id)
    or exists (select 1 from notices where subject = classes.id))`;
  const rows = await tx.db
    .selectFrom('classes')
    .selectAll()
    .where(coming(tribe, dates, tx.now))
    // A lone class has an event of its own.
    .where(ids.length === 1 ? eb('id', 'in', ids) : concernsSomeone)
    .execute();
  const changed = new Set(ids);
  await followStatuses(
    tx,
    tribe.id,
    rows
      .filter(({id}) => changed.has(id))
      .map(after => ({before: {...after, ...was}, after})),
  );
}

function fromToday(
  {from, to}: DateRange,
  {timezone}: TribeRow,
  now: number,
): DateRange {
  const today = localDate(now, timezone);
  return {from: from > today ? from : today, to};
}

/** How many weeks that are not laid out yet will be off because of this closure alone. */
async function countWeeksToCome(
  tx: Transaction,
  tribe: TribeRow,
  closure: DateRange,
  others: Closure[],
): Promise<number> {
  if ((await quotaOf(tx, tribe.id, tx.now)).frozen) return 0;
  const {from, to} = fromToday(closure, tribe, tx.now);
  const running = await tx.db
    .selectFrom('classSeries')
    .select(['firstLocalStart', 'nextOccurrence', 'lastOccurrence'])
    .where('tribeId', '=', tribe.id)
    .where('nextStartsAt', 'is not', null)
    .execute();

  const days = new Set<number>();
  for (let date = from; date <= to; date = addDays(date, 1))
    if (!closureOn(others, date)) days.add(daysBetween(from, date));

  let count = 0;
  for (const {firstLocalStart, nextOccurrence, lastOccurrence} of running) {
    const firstDay = daysBetween(from, splitLocal(firstLocalStart).localDate);
    const last = Math.min(
      lastOccurrence ?? Infinity,
      (daysBetween(from, to) - firstDay) / 7,
    );
    for (let week = nextOccurrence; week <= last; week++)
      if (days.has(firstDay + 7 * week)) count++;
  }
  return count;
}

export async function addClosure(
  tx: Transaction,
  tribeId: string,
  closure: Closure,
): Promise<{cancelled: number}> {
  const tribe = await lockTribe(tx, tribeId);
  const {from, to, reason} = closure;
  const end = instantOf(addDays(to, 1), tribe.timezone);
  requirePlausibleStart(end, tx.now, 'to');
  const others = await closuresOf(tx, tribe, tx.now);
  refuseOver(
    'closures',
    others.filter(other => other.from !== from || other.to !== to).length + 1,
  );
  const toCome = await countWeeksToCome(tx, tribe, closure, others);
  await tx.db
    .deleteFrom('closures')
    .where(eb => eb.and({tribeId, from, to}))
    .execute();
  await tx.db
    .insertInto('closures')
    .values({...closure, tribeId})
    .execute();
  const inside = coming(tribe, closure, tx.now);
  const cancelledBy = 'closure';
  // A holiday that was cancelled before closures were kept becomes this one's.
  await change(
    tx,
    [inside, eb('cancelledAt', 'is not', null), eb('cancelledBy', 'is', null)],
    {cancelledBy},
  );
  const cancelled = await change(
    tx,
    [inside, eb('cancelledAt', 'is', null)],
    offBy(cancelledBy, ON, reason, tx.now),
  );
  await follow(tx, tribe, closure, cancelled, ON);
  return {cancelled: cancelled.length + toCome};
}

/** Splits the dates into stretches, each inside one of these closures or none. */
function stretchesOf(
  {from, to}: DateRange,
  closures: Closure[],
): (DateRange & {closure?: Closure})[] {
  const stretches: (DateRange & {closure?: Closure})[] = [];
  for (let date = from; date <= to; date = addDays(date, 1)) {
    const closure = closureOn(closures, date);
    const last = stretches.at(-1);
    if (last && last.closure === closure) last.to = date;
    else stretches.push({from: date, to: date, closure});
  }
  return stretches;
}

export async function removeClosure(
  tx: Transaction,
  tribeId: string,
  id: string,
): Promise<void> {
  const tribe = await lockTribe(tx, tribeId);
  const removed = orNotFound(
    await tx.db
      .deleteFrom('closures')
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirst(),
  );
  const restored: string[][] = [];
  const others = await closuresOf(tx, tribe, tx.now);
  for (const {closure, ...dates} of stretchesOf(
    fromToday(removed, tribe, tx.now),
    others,
  )) {
    const inside = coming(tribe, dates, tx.now);
    const closed = [inside, eb('cancelledBy', '=', 'closure')];
    if (closure) {
      await change(tx, closed, {cancelReason: closure.reason});
    } else {
      await change(tx, [inside, eb('despiteClosure', '=', 1)], {
        despiteClosure: 0,
      });
      restored.push(await change(tx, closed, ON));
    }
  }
  await follow(tx, tribe, removed, restored.flat(), {cancelledAt: tx.now});
}

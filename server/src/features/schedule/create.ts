import {randomUUID} from 'node:crypto';
import type {NewClass} from '@group-fitness/domain/api/schedule';
import {daysBetween} from '@group-fitness/domain/dates';
import {problem} from '@group-fitness/domain/messages/problems';
import {
  CLASS_AHEAD_DAYS,
  CLASS_BACKDATE_DAYS,
  startProblem,
} from '@group-fitness/domain/schedule';
import {instantOf} from '@group-fitness/domain/time';
import {
  DETAIL_FIELDS,
  firstDates,
  joinLocal,
  splitLocal,
} from '@group-fitness/domain/timetable';
import {lockTribe} from '../../platform/database/locks';
import {pick} from '../../platform/database/statement';
import type {Transaction} from '../../platform/database/transaction';
import {invalidInput, Refusal} from '../../platform/refusal';
import {quotaOf} from '../roster/quota';
import {requireRoomForClass, requireRoomForSeries} from './ceilings';
import {rememberRoom, withRoomAddress} from './rooms';
import type {SeriesRow} from './scope';
import {planOfWeek, saveRule, startOf} from './series';
import {closuresOf, ON, statusOn} from './status';

const START_PROBLEMS = {
  tooOld: problem('startTooOld', {days: CLASS_BACKDATE_DAYS}),
  tooFar: problem('startTooFar', {days: CLASS_AHEAD_DAYS}),
};

export function requirePlausibleStart(
  startsAt: number,
  now: number,
  field: string,
): void {
  const found = startProblem(startsAt, now);
  if (found) throw invalidInput({[field]: START_PROBLEMS[found]});
}

/** The rule for each weekday, earliest first. A one-off class is a rule of one week, which is not stored. */
export function planSeries(
  tribe: {id: string; timezone: string},
  form: NewClass,
  now: number,
): [SeriesRow, ...SeriesRow[]] {
  const {localStart, repeatWeekly, weekdays, lastDate, ...given} = form;
  requirePlausibleStart(
    instantOf(localStart, tribe.timezone),
    now,
    'localStart',
  );
  if (!repeatWeekly && (weekdays ?? lastDate))
    throw invalidInput({
      [weekdays ? 'weekdays' : 'lastDate']: problem('needsRepeat'),
    });
  const {localDate, localTime} = splitLocal(localStart);
  const last = repeatWeekly ? lastDate : localDate;
  const [first, ...others] = firstDates(localDate, weekdays, last).map(
    date => ({
      id: randomUUID(),
      tribeId: tribe.id,
      title: '',
      teacher: '',
      room: '',
      address: '',
      note: '',
      ...given,
      firstLocalStart: joinLocal({localDate: date, localTime}),
      nextOccurrence: 0,
      nextStartsAt: null,
      lastOccurrence: last ? Math.floor(daysBetween(date, last) / 7) : null,
    }),
  );
  if (!first) throw invalidInput({lastDate: problem('beforeFirstClass')});
  return [first, ...others];
}

/** `id` goes to the class, or to the first of the weekly ones. */
export async function createClass(
  tx: Transaction,
  tribeId: string,
  id: string,
  form: NewClass,
): Promise<void> {
  const tribe = await lockTribe(tx, tribeId);
  if ((await quotaOf(tx, tribeId, tx.now)).frozen)
    throw new Refusal('plan_required');
  const rules = planSeries(
    tribe,
    await withRoomAddress(tx, tribeId, form),
    tx.now,
  );
  await requireRoomForClass(tx, tribeId);
  if (form.repeatWeekly) await requireRoomForSeries(tx, tribeId, rules.length);
  const closures = await closuresOf(tx, tribe, tx.now);
  // The first week is made here, since it may lie in the past or far ahead.
  for (const rule of rules) {
    if (form.repeatWeekly)
      await saveRule(tx, tribe, {...rule, nextOccurrence: 1});
    const plan = planOfWeek(rule, 0);
    const row = {
      id: rule === rules[0] ? id : randomUUID(),
      tribeId,
      seriesId: form.repeatWeekly ? rule.id : null,
      occurrence: 0,
      startsAt: startOf(plan, tribe.timezone),
      ...pick(plan, DETAIL_FIELDS),
      ...ON,
    };
    await tx.db
      .insertInto('classes')
      .values({...row, ...statusOn(plan.localDate, row, closures, tx.now)})
      .execute();
  }
  await rememberRoom(tx, tribeId, rules[0]);
  await tx.db
    .updateTable('tribes')
    .set({lastClassId: id})
    .where('id', '=', tribeId)
    .execute();
  tx.changed('schedule', {tribeId});
}

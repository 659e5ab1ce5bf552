// Works out what an edit does, for saving it and for showing it first.
import type {ClassEdit, Closure} from '@group-fitness/domain/api/schedule';
import {addLocalDays} from '@group-fitness/domain/dates';
import {problem} from '@group-fitness/domain/messages/problems';
import {endOf} from '@group-fitness/domain/schedule';
import {localDateTime} from '@group-fitness/domain/time';
import {
  CLASS_FIELDS,
  DETAIL_FIELDS,
  joinLocal,
  movesIntoPast,
  splitLocal,
  type ClassField,
  type ClassPlan,
} from '@group-fitness/domain/timetable';
import type {ClassRow} from '../../platform/database/locks';
import {pick} from '../../platform/database/statement';
import {invalidInput, Refusal} from '../../platform/refusal';
import {requirePlausibleStart} from './create';
import type {Scope, SeriesRow} from './scope';
import {planOfWeek, startOf} from './series';
import {statusOn} from './status';
import type {Change} from './tell';

export interface EditPlan {
  /** The chosen class first, then the following, whether or not they change. */
  changes: [Change, ...Change[]];
  /** The new rule, if the edit reaches it. */
  series: SeriesRow | undefined;
  /** Where the chosen class, once edited, differs from the old rule. */
  differing: ClassField[];
}

interface Setting {
  zone: string;
  closures: Closure[];
  now: number;
}

function planOf(
  row: ClassRow,
  series: SeriesRow | undefined,
  zone: string,
): ClassPlan {
  const own = {
    ...pick(row, DETAIL_FIELDS),
    ...splitLocal(localDateTime(row.startsAt, zone)),
  };
  // A time that the clocks skipped reads an hour later, and is still the rule's.
  const byRule = series && {
    ...own,
    localTime: splitLocal(series.firstLocalStart).localTime,
  };
  return byRule && startOf(byRule, zone) === row.startsAt ? byRule : own;
}

function givenIn(edit: ClassEdit, own: ClassPlan): Partial<ClassPlan> {
  const start = edit.localStart ? splitLocal(edit.localStart) : own;
  const moved = (['localDate', 'localTime'] as const).filter(
    field => start[field] !== own[field],
  );
  return {
    ...pick(start, moved),
    ...pick(
      edit,
      CLASS_FIELDS.filter(field => edit[field] !== undefined),
    ),
  };
}

/** A new rule leaves the time of a class that people booked or came to and that is over, or off. */
function isHistory(row: ClassRow, isRule: boolean, now: number): boolean {
  const isOver = endOf(row) <= now && row.booked + row.checkedIn > 0;
  return isRule && (isOver || (row.cancelledAt !== null && row.checkedIn > 0));
}

function placed(
  before: ClassRow,
  own: ClassPlan,
  changes: Partial<ClassPlan>,
  {zone, closures, now, isRule}: Setting & {isRule: boolean},
): Change {
  const plan = {...own, ...changes};
  const stays =
    joinLocal(plan) === joinLocal(own) || isHistory(before, isRule, now);
  const after = {...before, ...pick(plan, DETAIL_FIELDS)};
  if (stays) return {before, after};
  after.startsAt = startOf(plan, zone);
  if (plan.localDate !== own.localDate) after.despiteClosure = 0;
  return {
    before,
    after: {...after, ...statusOn(plan.localDate, after, closures, now)},
  };
}

function refuseBadMoves(
  [chosen, ...following]: EditPlan['changes'],
  edit: ClassEdit,
  now: number,
): void {
  const field = edit.localStart
    ? 'localStart'
    : edit.localDate
      ? 'localDate'
      : 'localTime';
  if (chosen.after.startsAt !== chosen.before.startsAt)
    requirePlausibleStart(chosen.after.startsAt, now, field);
  for (const {before, after} of [chosen, ...following]) {
    if (after.startsAt === before.startsAt) continue;
    if (before.checkedIn > 0) throw new Refusal('class_has_check_ins');
    if (
      after.cancelledAt === null &&
      before.booked + before.waiting > 0 &&
      movesIntoPast(before, after, now)
    )
      throw invalidInput({[field]: problem('bookedInPast')});
  }
}

export function planEdit(
  {chosen, series, following}: Scope,
  edit: ClassEdit,
  setting: Setting,
): EditPlan {
  // One that only a closure cancelled can be moved out of it.
  if (chosen.cancelledAt !== null && chosen.cancelledBy !== 'closure')
    throw new Refusal('class_cancelled');
  const own = planOf(chosen, series, setting.zone);
  const given = givenIn(edit, own);
  const edited = {...own, ...given};
  const rule = series ? planOfWeek(series, chosen.occurrence) : edited;
  const differing = CLASS_FIELDS.filter(field => edited[field] !== rule[field]);
  const isBare = !edit.localStart && Object.keys(given).length === 0;
  const asRule =
    edit.asRule ??
    (isBare ? differing : CLASS_FIELDS.filter(field => field in given));

  const newRule = {...rule, ...pick(edited, asRule)};
  const newSeries = series && {
    ...series,
    ...pick(newRule, DETAIL_FIELDS),
    firstLocalStart: addLocalDays(joinLocal(newRule), -7 * chosen.occurrence),
  };
  const placing = {...setting, isRule: series !== undefined};
  const changes: EditPlan['changes'] = [placed(chosen, own, given, placing)];
  if (newSeries)
    for (const row of following)
      changes.push(
        placed(
          row,
          planOf(row, series, setting.zone),
          pick(planOfWeek(newSeries, row.occurrence), asRule),
          placing,
        ),
      );
  refuseBadMoves(changes, edit, setting.now);
  return {changes, series: newSeries, differing};
}

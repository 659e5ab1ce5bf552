// What the app shows, or asks about, before it saves.
import type {ClassFacts} from '@group-fitness/domain/api/notices';
import type {InputOf} from '@group-fitness/domain/api/routes';
import type {
  ClassEdit,
  Closure,
  NewClass,
  Preview,
} from '@group-fitness/domain/api/schedule';
import {DAY, localDate, toIso} from '@group-fitness/domain/time';
import {closureOn, overlaps, roomKey} from '@group-fitness/domain/timetable';
import type {TribeScope} from '../../platform/access/guard';
import type {ClassRow} from '../../platform/database/locks';
import type {Services} from '../../platform/services';
import {classFacts} from '../classes/announce';
import {planSeries} from './create';
import {planEdit} from './editPlan';
import {layOutRange} from './layOutDue';
import {withRoomAddress} from './rooms';
import {readScope, type SeriesRow} from './scope';
import {planOfWeek, weeksToCome} from './series';
import {closuresOf, ON, statusOn} from './status';
import {changesByPerson, newsOf} from './tell';

const DATES_SHOWN = 4;
/** A clash of two weekly classes shows within the year that is laid out at most. */
const WEEKS_COMPARED = 53;

type Placed = Pick<
  ClassRow,
  'startsAt' | 'durationMin' | 'room' | 'cancelledAt'
>;

function projected(
  series: SeriesRow,
  zone: string,
  closures: Closure[],
  now: number,
  isWeekly = true,
): Placed[] {
  const weeks: Placed[] = [];
  for (const {plan, startsAt} of weeksToCome(series, zone)) {
    const row = {
      ...plan,
      startsAt,
      seriesId: isWeekly ? series.id : null,
      ...ON,
    };
    weeks.push({...row, ...statusOn(plan.localDate, row, closures, now)});
    if (weeks.length === WEEKS_COMPARED) break;
  }
  return weeks;
}

async function firstClash(
  services: Services,
  tribeId: string,
  placed: Placed[],
  ownIds: string[] = [],
): Promise<ClassFacts | null> {
  const inRooms = placed.filter(
    ({room, cancelledAt}) => room && cancelledAt === null,
  );
  if (inRooms.length === 0) return null;
  const starts = inRooms.map(({startsAt}) => startsAt);
  await layOutRange(services, {tribeId}, {to: Math.min(...starts) + 7 * DAY});
  const others = await services.read.db
    .selectFrom('classes')
    .selectAll()
    .where('tribeId', '=', tribeId)
    .where('cancelledAt', 'is', null)
    .where('room', '!=', '')
    .where('startsAt', '>', Math.min(...starts) - DAY)
    .where('startsAt', '<', Math.max(...starts) + DAY)
    .orderBy('startsAt')
    .execute();
  const clash = others.find(
    other =>
      !ownIds.includes(other.id) &&
      inRooms.some(
        own =>
          overlaps(own, other) && roomKey(own.room) === roomKey(other.room),
      ),
  );
  return clash ? classFacts(clash) : null;
}

const firstFew = (placed: Placed[]): Preview['next'] =>
  placed
    .toSorted((a, b) => a.startsAt - b.startsAt)
    .slice(0, DATES_SHOWN)
    .map(({startsAt, cancelledAt}) => ({
      startsAt: toIso(startsAt),
      cancelled: cancelledAt !== null,
    }));

export async function previewNew(
  services: Services,
  tribe: TribeScope,
  form: NewClass,
  now: number,
): Promise<Preview> {
  const closures = await closuresOf(services.read, tribe, now);
  const rules = planSeries(tribe, form, now);
  const placed = rules.flatMap(rule =>
    projected(rule, tribe.timezone, closures, now, form.repeatWeekly),
  );
  return {
    next: firstFew(placed),
    closed:
      closureOn(closures, planOfWeek(rules[0], 0).localDate) !== undefined,
    clash: await firstClash(services, tribe.id, placed),
  };
}

export async function previewEdit(
  services: Services,
  tribe: TribeScope,
  classId: string,
  edit: ClassEdit,
  now: number,
): Promise<InputOf<'POST /classes/:id/edit-preview', 'response'>> {
  const {read} = services;
  const zone = tribe.timezone;
  const closures = await closuresOf(read, tribe, now);
  const scope = await readScope(read, classId, edit.scope);
  const {changes, series, differing} = planEdit(
    scope,
    await withRoomAddress(read, tribe.id, edit, scope.chosen.room),
    {zone, closures, now},
  );
  const later =
    series && series.nextStartsAt !== null
      ? projected(series, zone, closures, now)
      : [];
  const [{before, after}] = changes;
  const date = localDate(after.startsAt, zone);
  // A clash that was there before is no news.
  const moved = changes.filter(change =>
    (['startsAt', 'durationMin', 'room'] as const).some(
      field => change.before[field] !== change.after[field],
    ),
  );
  const ruleMoved = (['firstLocalStart', 'durationMin', 'room'] as const).some(
    field => series?.[field] !== scope.series?.[field],
  );
  const told = await changesByPerson(
    read,
    tribe.id,
    changes.filter(change => newsOf(change, now)),
  );
  return {
    next: firstFew([...changes.map(change => change.after), ...later]),
    closed:
      date !== localDate(before.startsAt, zone) &&
      closureOn(closures, date) !== undefined,
    clash: await firstClash(
      services,
      tribe.id,
      [...moved.map(change => change.after), ...(ruleMoved ? later : [])],
      changes.map(change => change.before.id),
    ),
    differing,
    told: told.size,
  };
}

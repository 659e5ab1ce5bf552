import {roomKey} from '@group-fitness/domain/timetable';
import {sql} from 'kysely';
import {
  addColumn,
  createTable,
  ID,
  INSTANT,
  partOf,
  TEXT,
  ZERO,
  type Migration,
} from './ddl';

const EMPTY = `${TEXT} default ''`;

/** Existing classes stay as they are. A holiday that was cancelled left no range, so it makes no closure. */
export const timetable: Migration = async schema => {
  const {db} = schema;
  for (const table of ['classSeries', 'classes'])
    for (const column of ['title', 'teacher', 'address', 'note'])
      await addColumn(schema, table, column, EMPTY);
  await addColumn(schema, 'classSeries', 'lastOccurrence', 'integer');
  await addColumn(schema, 'classes', 'cancelReason', EMPTY);
  await addColumn(schema, 'classes', 'cancelledBy', 'text');
  await addColumn(schema, 'classes', 'despiteClosure', ZERO);
  await sql`update classes set "cancelledBy" = 'seriesEnd'
    where "seriesId" in (select id from "classSeries" where "nextStartsAt" is null)
    and "cancelledAt" = (select max(other."cancelledAt") from classes other where other."seriesId" = classes."seriesId")`.execute(
    db,
  );
  await addColumn(schema, 'tribes', 'lastClassId', 'text');
  const tribeId = partOf('tribes');
  await createTable(
    schema,
    'closures',
    {id: ID, tribeId, from: TEXT, to: TEXT, reason: TEXT},
    {indexes: [['tribeId', 'to']]},
  );
  await createTable(
    schema,
    'rooms',
    {tribeId, key: TEXT, name: TEXT, address: TEXT, usedAt: INSTANT},
    {primary: ['tribeId', 'key']},
  );

  const used = await db
    .selectFrom('classes')
    .select(['tribeId', 'room'])
    .distinct()
    .where('room', '!=', '')
    .execute();
  for (const {tribeId, room} of used)
    await db
      .insertInto('rooms')
      .values({tribeId, key: roomKey(room), name: room, address: '', usedAt: 0})
      .onConflict(conflict => conflict.doNothing())
      .execute();
};

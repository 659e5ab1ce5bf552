import {sql} from 'kysely';
import {createTable, ID, INSTANT, INTEGER, partOf, type Migration} from './ddl';

const WEEK = 7 * 24 * 3_600_000;
const LONGEST_DAY = 25 * 3_600_000;

/** What the rows show of the clock is filled in, so that a leap before this upgrade is repaired too. */
export const recovery: Migration = async schema => {
  const {db} = schema;
  await createTable(schema, 'origin', {id: ID, writtenBy: 'bigint not null'});

  await createTable(
    schema,
    'clockRuns',
    {startedAt: INSTANT, seenAt: INSTANT},
    {primary: ['startedAt']},
  );
  await sql`insert into "clockRuns"
    select 0, "createdAt" from users order by "createdAt" desc limit 1`.execute(
    db,
  );
  await sql`insert into "clockRuns"
    select "nextAt" - ${sql.lit(LONGEST_DAY)}, "nextAt" - ${sql.lit(LONGEST_DAY)} from mornings
    where "nextAt" - ${sql.lit(LONGEST_DAY)} > (select "seenAt" from "clockRuns")
    order by "nextAt" desc limit 1`.execute(db);

  await createTable(
    schema,
    'skippedWeeks',
    {
      seriesId: partOf('classSeries'),
      firstOccurrence: INTEGER,
      lastStartsAt: INSTANT,
    },
    {indexes: [['seriesId']]},
  );
  await sql`insert into "skippedWeeks"
    select "seriesId", previous + 1, "startsAt" - ${sql.lit(WEEK)} from (
      select "seriesId", "startsAt", occurrence,
        lag(occurrence) over (partition by "seriesId" order by occurrence) as previous
      from classes where "seriesId" is not null
    ) as weeks where occurrence > previous + 1`.execute(db);
};

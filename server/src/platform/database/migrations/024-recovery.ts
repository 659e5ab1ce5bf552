import {sql} from 'kysely';
import {createTable, ID, INSTANT, INTEGER, partOf, type Migration} from './ddl';

const WEEK = 7 * 24 * 3_600_000;

/** Weeks that are missing from before a tribe's latest morning were skipped. They are noted, so that a leap before this upgrade is repaired too. */
export const recovery: Migration = async schema => {
  const {db} = schema;
  await createTable(schema, 'origin', {id: ID, writtenBy: 'bigint not null'});

  await createTable(
    schema,
    'clockRuns',
    {startedAt: INSTANT, seenAt: INSTANT, doubtUntil: INSTANT},
    {primary: ['startedAt']},
  );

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
      select "tribeId", "seriesId", "startsAt", occurrence,
        lag(occurrence) over (partition by "seriesId" order by occurrence) as previous
      from classes where "seriesId" is not null
    ) as weeks join mornings using ("tribeId")
    where occurrence > previous + 1 and "startsAt" - ${sql.lit(WEEK)} < "nextAt"`.execute(
    db,
  );
};

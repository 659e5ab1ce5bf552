import type {Insertable} from 'kysely';
import type {QueryRunner} from './queryRunner';
import type {Tables} from './tables/all';
import {inBatches} from './values';

/** Inserts thousands of rows with the same columns, for which the query builder would take longer than the database. */
export async function insertMany<Table extends keyof Tables>(
  {engine, run}: QueryRunner,
  table: Table,
  rows: Insertable<Tables[Table]>[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const names = columns.map(name => `"${name}"`).join();
  if (engine === 'postgres') {
    for (const batch of inBatches(rows))
      await run({
        sql: `insert into "${table}" (${names}) select ${names} from json_populate_recordset(null::"${table}", $1)`,
        parameters: [JSON.stringify(batch)],
      });
    return;
  }
  const sql = `insert into "${table}" (${names}) values (${columns.map(() => '?').join()})`;
  for (const row of rows as Record<string, unknown>[])
    await run({sql, parameters: columns.map(name => row[name] ?? null)});
}

// Shorthand for the SQL that both databases understand. Instants are `bigint`
// milliseconds, dates are `text`, and flags are `integer`.
import {sql} from 'kysely';
import type {QueryRunner} from '../queryRunner';

export type Migration = (schema: QueryRunner) => Promise<void>;

export const ID = 'text primary key';
export const TEXT = 'text not null';
export const INTEGER = 'integer not null';
export const INSTANT = 'bigint not null';
/** A flag or count that starts at 0. */
export const ZERO = 'integer not null default 0';

/** A reference whose row is deleted with its parent. */
export const partOf = (parent: string): string =>
  `text not null references "${parent}" on delete cascade`;
/** The same, for a reference that may be null. */
export const maybePartOf = (parent: string): string =>
  `text references "${parent}" on delete cascade`;
/** A reference whose row outlives its parent. */
export const outliving = (parent: string): string =>
  `text references "${parent}" on delete set null`;

interface Keys {
  /** SQLite stores the rows in this key's order, so one person's or class's share a page. For narrow rows. */
  primary?: string[];
  unique?: string[][];
  /** Give every reference one that starts with it, or deleting its parent scans the table. */
  indexes?: string[][];
}

export async function createTable(
  {db: {schema}, engine}: QueryRunner,
  table: string,
  columns: Record<string, string>,
  {primary, unique = [], indexes = []}: Keys = {},
): Promise<void> {
  let builder = schema.createTable(table);
  for (const [column, definition] of Object.entries(columns))
    builder = builder.addColumn(column, sql.raw(definition));
  if (primary)
    builder = builder.addPrimaryKeyConstraint(
      `${table}_key`,
      primary as never[],
    );
  if (primary && engine === 'sqlite')
    builder = builder.modifyEnd(sql`without rowid`);
  await builder.execute();
  for (const key of [...unique, ...indexes]) {
    const index = schema
      .createIndex([table, ...key].join('_'))
      .on(table)
      .columns(key);
    await (unique.includes(key) ? index.unique() : index).execute();
  }
}

export function addColumn(
  {db}: QueryRunner,
  table: string,
  column: string,
  definition: string,
): Promise<void> {
  return db.schema
    .alterTable(table)
    .addColumn(column, sql.raw(definition))
    .execute();
}

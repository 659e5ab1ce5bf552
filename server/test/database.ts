import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import pg from 'pg';

const adminUrl = process.env.TEST_DATABASE_URL;

async function administer(sql) {
  const client = new pg.Client(adminUrl);
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

/** A PostgreSQL database of its own when TEST_DATABASE_URL is set; else no URL, which means SQLite. */
export async function scratchDatabase() {
  if (!adminUrl) return {url: undefined, drop: async () => {}};
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(adminUrl);
  url.pathname = name;
  return {
    url: url.href,
    drop: () => administer(`drop database ${name} with (force)`),
  };
}

const COLUMNS = {
  sqlite: sql`
    select t.name as "table", c.name as "column"
    from sqlite_master t, pragma_table_info(t.name) c where t.type = 'table'`,
  postgres: sql`
    select table_name as "table", column_name as "column"
    from information_schema.columns where table_schema = current_schema()`,
};

/** What the database itself says that it has. */
export async function columnsByTable({db, engine}) {
  const tables = new Map();
  for (const {table, column} of (await COLUMNS[engine].execute(db)).rows)
    tables.set(table, [...(tables.get(table) ?? []), column]);
  return tables;
}

/** Every row of every table, in an order that does not depend on the database. */
export async function everythingStored(read) {
  const stored = {};
  for (const table of (await columnsByTable(read)).keys()) {
    const rows = await read.db.selectFrom(table).selectAll().execute();
    stored[table] = rows.map(row => JSON.stringify(row)).sort();
  }
  return stored;
}

import {sql} from 'kysely';
import {expect, test} from 'vitest';
import {migrate} from './migrate';
import {openSqlite} from './sqlite';

async function withFamily() {
  const engine = openSqlite(null);
  const query = text => ({sql: text, parameters: []});
  const steps = {};
  const apply = (name, ...statements) => {
    steps[name] = async ({db}) => {
      for (const text of statements) await sql.raw(text).execute(db);
    };
    return migrate(engine, steps);
  };
  await apply(
    'family',
    'create table parents (id text primary key)',
    'create table children (parent text references parents on delete cascade)',
    "insert into parents values ('a'), ('b')",
    "insert into children values ('a'), ('b')",
  );
  const children = async () =>
    (await engine.read(query('select * from children'))).rows.length;
  const rebuild = kept =>
    apply(
      'rebuild',
      'create table wider (id text primary key, name text)',
      `insert into wider select id, null from parents where ${kept}`,
      'drop table parents',
      'alter table wider rename to parents',
    );
  return {engine, query, children, rebuild};
}

test('a migration that rebuilds a table keeps the rows that refer to it', async () => {
  const {engine, query, children, rebuild} = await withFamily();
  await rebuild('true');
  expect(await children()).toBe(2);

  await engine.transact(run =>
    run(query("delete from parents where id = 'a'")),
  );
  expect(await children()).toBe(1);
  await engine.close();
});

test('a migration that would leave rows without their parent is undone', async () => {
  const {engine, children, rebuild} = await withFamily();
  await expect(rebuild("id = 'a'")).rejects.toThrow(
    'Rows of children would lose their parents',
  );
  expect(await children()).toBe(2);
  await engine.close();
});

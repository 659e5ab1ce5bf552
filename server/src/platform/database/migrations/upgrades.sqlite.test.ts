// What the frozen releases do not happen to hold.

import {sql} from 'kysely';
import {expect, onTestFinished, test} from 'vitest';
import {migrate} from '../migrate';
import {openSqlite} from '../sqlite';
import {migrations} from './all';

/** Runs `statements` on the tables as they were just before that migration, and then the rest. */
async function upgradedFrom(name, statements) {
  const engine = openSqlite(null);
  onTestFinished(() => engine.close());
  await migrate(engine, {
    ...Object.fromEntries(
      Object.entries(migrations).filter(([step]) => step < name),
    ),
    async [name](schema) {
      for (const text of statements) await sql.raw(text).execute(schema.db);
      await migrations[name](schema);
    },
  });
  await migrate(engine);
  return async text => (await engine.read({sql: text, parameters: []})).rows;
}

const OWNER = `insert into users (id, email, name, "searchName", "weeklyGoal", "signUpZone", "createdAt")
  values ('u', 'u@example.com', 'Bjørn O’Neil', 'bjørn o’neil', 3, 'UTC', 0)`;
const tribe =
  id => `insert into tribes (id, "ownerId", name, disciplines, timezone, "inviteCode", "createdAt")
  values ('${id}', 'u', '', '[]', 'UTC', '${id}', 0)`;

test('stored search keys are made again', async () => {
  const rows = await upgradedFrom('017-searchKeys', [OWNER]);
  expect(await rows('select "searchName" from users')).toEqual([
    {searchName: 'bjorn oneil'},
  ]);
});

test('a tribe that was handed to someone on Free gets its records back', async () => {
  const rows = await upgradedFrom('019-inheritedPlan', [
    OWNER,
    ...['a', 'b', 'c'].map(tribe),
    `insert into fees values ('f', 'b', null, null, 100, 'EUR', '2027-03', 'paid', '')`,
    `insert into polls (id, "tribeId", question, options, "closesAt") values ('p', 'c', '', '[]', 0)`,
  ]);
  expect(
    await rows('select "inheritedPlan" as plan from tribes order by id'),
  ).toEqual([{plan: 'free'}, {plan: 'pro'}, {plan: 'elite'}]);
});

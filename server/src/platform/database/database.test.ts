import {statSync} from 'node:fs';
import {join} from 'node:path';
import {setTimeout as pause} from 'node:timers/promises';
import {sql} from 'kysely';
import {expect} from 'vitest';
import {test, worldWith} from '../../../test/worldTest';
import {loggedError} from '../loggedError';
import {readSettings} from '../settings';
import {openEngine} from './open';
import {openSqlite, SQLITE_FILE} from './sqlite';
import {statement} from './statement';

test('a database from a newer version is refused untouched', async ({
  world,
}) => {
  const {read, write} = world.services;
  const applied = () =>
    read.db.selectFrom('migrations').select('name').orderBy('name').execute();
  // With one of its own missing too, so that there is something it could have done.
  await write(({db}) =>
    db
      .updateTable('migrations')
      .set({name: '999-future'})
      .where('name', '=', '003-classes')
      .execute(),
  );
  const before = await applied();

  await expect(
    openEngine(
      readSettings({DATA_DIR: world.dataDir, DATABASE_URL: world.databaseUrl}),
    ),
  ).rejects.toThrow('newer version');

  expect(await applied()).toEqual(before);
});

test('a failure undoes its own writes and signals, and none beside it', async ({
  world,
}) => {
  const {read, write, bus} = world.services;
  const announced = [];
  bus.subscribe(signal => announced.push(...signal.userIds));

  await Promise.allSettled(
    ['a', 'fails', 'b'].map(key =>
      write(async tx => {
        await tx.db
          .insertInto('throttles')
          .values({key, count: 1, resetsAt: 0})
          .execute();
        tx.accessChanged(key);
        if (key === 'fails') throw new Error('Refused');
      }),
    ),
  );

  expect(
    await read.db
      .selectFrom('throttles')
      .select('key')
      .orderBy('key')
      .execute(),
  ).toEqual([{key: 'a'}, {key: 'b'}]);
  expect(announced.sort()).toEqual(['a', 'b']);
});

const insertKey = (tx, key) =>
  tx.db.insertInto('throttles').values({key, count: 1, resetsAt: 0}).execute();
const storedKeys = async ({db}) =>
  (await db.selectFrom('throttles').select('key').orderBy('key').execute()).map(
    ({key}) => key,
  );

test.for([
  ['reads outside itself', ({read}) => storedKeys(read), 'only its own'],
  ['starts another', ({write}) => write(async () => {}), 'only its own'],
  [
    'waits for a timer',
    () => pause(60_000, null, {ref: false}),
    'only its own',
  ],
  [
    'runs two queries at once',
    (_, tx) => Promise.all([insertKey(tx, 'b'), insertKey(tx, 'c')]),
    'one query at a time',
  ],
  [
    'hides a failed query',
    (_, tx) => insertKey(tx, 'a').catch(() => {}),
    /unique/i,
  ],
])(
  'a transaction that %s fails at once, and the database goes on',
  async ([, misstep, message], {world}) => {
    const {read, write} = world.services;
    await expect(
      write(async tx => {
        await insertKey(tx, 'a');
        await misstep(world.services, tx);
      }),
    ).rejects.toThrow(message);
    await write(tx => insertKey(tx, 'z'));
    expect(await storedKeys(read)).toEqual(['z']);
  },
);

test('steps sent together run in the order given', async ({world}) => {
  const insert = statement((db, {key}) =>
    db.insertInto('throttles').values({key, count: 1, resetsAt: 0}),
  );
  const list = statement(db => db.selectFrom('throttles').select('key'));
  const [before, , after] = await world.services.write(tx =>
    tx.inOrder(list.step({}), insert.step({key: 'a'}), list.step({})),
  );
  expect([before, after]).toEqual([[], [{key: 'a'}]]);
});

test('a step that is sent along runs before the next query, and can still fail the commit', async ({
  world,
}) => {
  const {read, write, bus} = world.services;
  const announced = [];
  bus.subscribe(signal => announced.push(...signal.userIds));
  const insert = statement((db, {key}) =>
    db.insertInto('throttles').values({key, count: 1, resetsAt: 0}),
  );
  const insertBoth = (first, last) =>
    write(async tx => {
      tx.sendAlong(insert.step({key: first}));
      expect(await storedKeys(tx)).toContain(first);
      tx.accessChanged(first);
      tx.sendAlong(insert.step({key: last}));
    });

  await insertBoth('a', 'b');
  await expect(insertBoth('c', 'b')).rejects.toThrow(/unique/i);
  expect(await storedKeys(read)).toEqual(['a', 'b']);
  expect(announced).toEqual(['a']);
});

test('a statement cannot compute with a slot, or run without a value', async ({
  world,
}) => {
  const {read} = world.services;
  const since = time =>
    statement((db, {now}) =>
      db
        .selectFrom('throttles')
        .select('key')
        .where('resetsAt', '>', time(now)),
    );
  await expect(since(now => now - 10)(read, {now: 20})).rejects.toThrow(
    'now has no value',
  );
  for (const now of [undefined, NaN])
    await expect(since(slot => slot)(read, {now})).rejects.toThrow(
      'without a value for now',
    );
});

test('the log says why a query failed, and quotes no row', async ({world}) => {
  const {email} = await world.signUp();
  const failure = query =>
    world.services
      .write(({db}) => query.execute(db))
      .then(
        () => '',
        error => JSON.stringify(loggedError(error)),
      );

  const noName = await failure(sql`update users set name = null`);
  const notANumber = await failure(sql`select 1 limit ${email}`);

  expect(noName).toMatch(/not.null/i);
  expect(notANumber).toMatch(/22P02|SQLITE_MISMATCH/);
  expect(noName + notANumber).not.toContain(email);
});

test('a step that outlives its failed transaction writes nothing', async ({
  world,
}) => {
  const {read, write} = world.services;
  const insert = (tx, key) =>
    tx.db
      .insertInto('throttles')
      .values({key, count: 1, resetsAt: 0})
      .execute();
  let straggler;

  await expect(
    write(async tx => {
      straggler = (async () => {
        for (const key of 'abcdefgh') await insert(tx, key);
      })();
      await Promise.all([straggler, Promise.reject(new Error('Refused'))]);
    }),
  ).rejects.toThrow('Refused');

  await expect(straggler).rejects.toThrow('has ended');
  expect(await read.db.selectFrom('throttles').selectAll().execute()).toEqual(
    [],
  );
});

test('once SQLite has undone a transaction, a write sent beside the failed one does not commit alone', async () => {
  const engine = openSqlite(null);
  const query = sql => ({sql, parameters: []});
  await engine.transact(run => run(query('create table taps (id not null)')));

  // "or rollback" ends the whole transaction, as a full disk can.
  const both = engine.transact(run =>
    Promise.all([
      run(query('insert or rollback into taps values (null)')),
      run(query('insert into taps values (1)')),
    ]),
  );

  await expect(both).rejects.toThrow('NOT NULL');
  expect((await engine.read(query('select * from taps'))).rows).toEqual([]);
  await engine.close();
});

test('two transactions that lock in opposite orders both commit', async ({
  world,
}) => {
  const {read, write} = world.services;
  await write(({db}) =>
    db
      .insertInto('throttles')
      .values(['a', 'b'].map(key => ({key, count: 0, resetsAt: 0})))
      .execute(),
  );
  const raise = (tx, key) =>
    tx.db
      .updateTable('throttles')
      .set({count: sql`count + 1`})
      .where('key', '=', key)
      .execute();

  await Promise.all(
    ['ab', 'ba'].map(([first, second]) =>
      write(async tx => {
        await raise(tx, first);
        if (tx.engine === 'postgres')
          await sql`select pg_sleep(0.2)`.execute(tx.db);
        await raise(tx, second);
      }),
    ),
  );

  expect(
    await read.db.selectFrom('throttles').select('count').execute(),
  ).toEqual([{count: 2}, {count: 2}]);
});

test("SQLite's log is folded into the database soon after a large commit", async () => {
  const {services, dataDir} = await worldWith({env: {DATABASE_URL: ''}});
  await services.write(({db}) =>
    db
      .insertInto('commandSignals')
      .values({id: 'a', signals: '[]'.padEnd(8_000_000)})
      .execute(),
  );
  await expect
    .poll(() => statSync(join(dataDir, SQLITE_FILE)).size)
    .toBeGreaterThan(8_000_000);
});

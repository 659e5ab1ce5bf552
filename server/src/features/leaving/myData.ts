import {setImmediate as nextTurn} from 'node:timers/promises';
import {Readable} from 'node:stream';
import type {MyData} from '@group-fitness/domain/api/leaving';
import {toIso} from '@group-fitness/domain/time';
import {sql, type SqlBool} from 'kysely';
import type {Reader} from '../../platform/database/queryRunner';
import {inBatches} from '../../platform/database/values';
import type {Services} from '../../platform/services';
import {readAvatar} from '../publicProfile/avatars';
import {PERSONAL_TABLES} from './personalTables';

type Row = Record<string, string | number | null>;

const membershipsOf = ({db}: Reader, userId: string) =>
  db.selectFrom('memberships').where('memberships.userId', '=', userId);

interface Columns {
  whose: string[];
  shown: string[];
  instants?: string[];
}

const ROWS_PER_READ = 200;

/** The tables that can grow large have ids, and are read a part at a time. */
async function* rowsOf(
  read: Reader,
  userId: string,
  table: string,
  {whose, shown, instants = []}: Columns,
): AsyncGenerator<Row> {
  const isTheirs = whose.map(column =>
    column === 'membershipId'
      ? sql`"membershipId" in ${membershipsOf(read, userId).select('id')}`
      : sql`${sql.ref(column)} = ${userId}`,
  );
  const select = async (columns: string[], ids?: unknown[]): Promise<Row[]> =>
    (await read.db
      .selectFrom(sql.table(table).as('theirs'))
      .select(columns.map(column => sql.ref(column).as(column)))
      .where(sql<SqlBool>`(${sql.join(isTheirs, sql` or `)})`)
      .where(ids ? sql<SqlBool>`id in (${sql.join(ids)})` : sql<SqlBool>`true`)
      .execute()) as Row[];

  const parts = shown.includes('id')
    ? inBatches(
        [...new Set((await select(['id'])).map(({id}) => id))],
        ROWS_PER_READ,
      )
    : [undefined];
  for (const ids of parts) {
    await nextTurn();
    for (const row of await select([...shown, ...instants], ids)) {
      for (const column of instants)
        row[column] = row[column] ? toIso(Number(row[column])) : null;
      yield row;
    }
  }
}

async function* chunks(
  {read, settings}: Services,
  userId: string,
  now: number,
): AsyncGenerator<string> {
  const {users, ...tables} = PERSONAL_TABLES;
  let account: Row = {};
  for await (const row of rowsOf(read, userId, 'users', users as Columns))
    account = row;
  const avatar = account.avatarId
    ? await readAvatar(settings, String(account.avatarId))
    : null;
  const head: Omit<MyData, 'records'> = {
    exportedAt: toIso(now),
    account,
    avatar: avatar && `data:image/jpeg;base64,${avatar.toString('base64')}`,
    tribeNames: await membershipsOf(read, userId)
      .innerJoin('tribes', 'tribes.id', 'memberships.tribeId')
      .select(['tribes.id', 'tribes.name'])
      .execute(),
  };
  yield JSON.stringify(head, null, 2).replace(/\n}$/, ',\n  "records": {');

  let tableCount = 0;
  for (const [table, columns] of Object.entries(tables)) {
    if (columns === 'leftOut') continue;
    yield `${tableCount++ ? ',' : ''}\n    "${table}": [`;
    let rowCount = 0;
    for await (const row of rowsOf(read, userId, table, columns))
      yield `${rowCount++ ? ',' : ''}\n      ${JSON.stringify(row)}`;
    yield rowCount ? '\n    ]' : ']';
  }
  yield '\n  }\n}\n';
}

/** Streams, a row to a line. */
export function exportMyData(
  services: Services,
  userId: string,
  now: number,
): Readable {
  return Readable.from(chunks(services, userId, now), {objectMode: false});
}

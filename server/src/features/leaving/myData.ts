// Tables are found by their columns, so that a new one is covered without being named here.
import {toIso} from '@group-fitness/domain/time';
import {sql} from 'kysely';
import type {Reader} from '../../platform/database/reader';
import type {Services} from '../../platform/services';
import {readAvatar} from '../publicProfile/avatars';

type Row = Record<string, string | number | null>;

/** Columns that make a row the person's own, or addressed to them. */
const OWNING = ['userId', 'ownerId', 'postedBy', 'fromUserId', 'toUserId'];
/** Unsent mail holds sign-in links. */
const SECRET_TABLES = ['mails'];
/** What would open something, and who reported the person. */
const SECRET_COLUMN = /hash|token|reference|inviteCode|storagePath|reportedBy/i;
const INSTANT_COLUMN = /^at$|At$|Until$/;

const COLUMNS = {
  sqlite: sql<{table: string; column: string}>`
    select t.name as "table", c.name as "column"
    from sqlite_master t, pragma_table_info(t.name) c where t.type = 'table'`,
  postgres: sql<{table: string; column: string}>`
    select table_name as "table", column_name as "column"
    from information_schema.columns where table_schema = current_schema()`,
};

export async function columnsByTable({
  db,
  engine,
}: Reader): Promise<Map<string, string[]>> {
  const tables = new Map<string, string[]>();
  for (const {table, column} of (await COLUMNS[engine].execute(db)).rows)
    tables.set(table, [...(tables.get(table) ?? []), column]);
  return tables;
}

function readable(row: Row): Row {
  return Object.fromEntries(
    Object.entries(row)
      .filter(([column]) => !SECRET_COLUMN.test(column))
      .map(([column, value]) => [
        column,
        INSTANT_COLUMN.test(column) && typeof value === 'number'
          ? value === 0
            ? null
            : toIso(value)
          : value,
      ]),
  );
}

export async function exportMyData(
  {read, settings}: Services,
  userId: string,
  now: number,
): Promise<Buffer> {
  const {db} = read;
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const memberships = db
    .selectFrom('memberships')
    .where('memberships.userId', '=', userId);
  const records: Record<string, Row[]> = {};
  for (const [table, columns] of await columnsByTable(read)) {
    const tests = columns
      .filter(column => OWNING.includes(column))
      .map(column => sql`${sql.ref(column)} = ${userId}`);
    if (tests.length === 0 && columns.includes('membershipId'))
      tests.push(sql`"membershipId" in ${memberships.select('id')}`);
    if (tests.length === 0 || SECRET_TABLES.includes(table)) continue;
    const {rows} =
      await sql<Row>`select * from ${sql.table(table)} where ${sql.join(tests, sql` or `)}`.execute(
        db,
      );
    records[table] = rows.map(readable);
  }
  const avatar = user.avatarId && (await readAvatar(settings, user.avatarId));
  const data = {
    exportedAt: toIso(now),
    account: readable(user),
    avatar: avatar && `data:image/jpeg;base64,${avatar.toString('base64')}`,
    tribeNames: await memberships
      .innerJoin('tribes', 'tribes.id', 'memberships.tribeId')
      .select(['tribes.id', 'tribes.name'])
      .execute(),
    records,
  };
  return Buffer.from(JSON.stringify(data, null, 2));
}

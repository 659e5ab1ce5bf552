import {toIso} from '@group-fitness/domain/time';
import {sql, type SqlBool} from 'kysely';
import type {Reader} from '../../platform/database/queryRunner';
import {orNotFound} from '../../platform/refusal';
import type {Services} from '../../platform/services';
import {readAvatar} from '../publicProfile/avatars';
import {PERSONAL_TABLES} from './personalTables';

type Row = Record<string, string | number | null>;

const membershipsOf = ({db}: Reader, userId: string) =>
  db.selectFrom('memberships').where('memberships.userId', '=', userId);

async function rowsOf(
  read: Reader,
  userId: string,
  table: string,
  {
    whose,
    shown,
    instants = [],
  }: {whose: string[]; shown: string[]; instants?: string[]},
): Promise<Row[]> {
  const isTheirs = whose.map(column =>
    column === 'membershipId'
      ? sql`"membershipId" in ${membershipsOf(read, userId).select('id')}`
      : sql`${sql.ref(column)} = ${userId}`,
  );
  const rows = (await read.db
    .selectFrom(sql.table(table).as('theirs'))
    .select([...shown, ...instants].map(column => sql.ref(column).as(column)))
    .where(sql<SqlBool>`${sql.join(isTheirs, sql` or `)}`)
    .execute()) as Row[];
  for (const row of rows)
    for (const column of instants)
      row[column] = row[column] ? toIso(Number(row[column])) : null;
  return rows;
}

export async function exportMyData(
  {read, settings}: Services,
  userId: string,
  now: number,
): Promise<Buffer> {
  const found: Record<string, Row[]> = {};
  for (const [table, columns] of Object.entries(PERSONAL_TABLES))
    if (columns !== 'leftOut')
      found[table] = await rowsOf(read, userId, table, columns);
  const {users, ...records} = found;
  const account = orNotFound(users?.[0]);
  const avatar =
    account.avatarId && (await readAvatar(settings, String(account.avatarId)));
  const data = {
    exportedAt: toIso(now),
    account,
    avatar: avatar && `data:image/jpeg;base64,${avatar.toString('base64')}`,
    tribeNames: await membershipsOf(read, userId)
      .innerJoin('tribes', 'tribes.id', 'memberships.tribeId')
      .select(['tribes.id', 'tribes.name'])
      .execute(),
    records,
  };
  return Buffer.from(JSON.stringify(data, null, 2));
}

import {statSync} from 'node:fs';
import {join} from 'node:path';
import {SQLITE_FILE} from '../database/sqlite';
import {withSqlite} from './file';

const only = (rows: string, one: string, other: string): string =>
  `select count(*) from (${rows.replace('$', one)} except ${rows.replace('$', other)})`;
const gone = (rows: string): string => only(rows, 'replaced', 'main');
const back = (rows: string): string => only(rows, 'main', 'replaced');

const QUESTIONS = {
  'deleted accounts that are back': back('select id from $.users'),
  'new accounts that are gone': gone('select id from $.users'),
  'accounts with an earlier password or address': `select count(*) from main.users old join replaced.users new using (id)
    where old.passwordHash is not new.passwordHash or old.email != new.email`,
  'members who are back, or have earlier permissions': back(
    "select id, role, permissions from $.memberships where status = 'active'",
  ),
  'bookings that are gone': gone('select classId, userId from $.bookings'),
  'check-ins that are gone': gone('select id, userId from $.checkIns'),
  'fees that are gone or changed': gone(
    'select id, amountMinor, status from $.fees',
  ),
};

/** How restored data differs from what it replaced, as far as that can still be read. */
export async function differences(
  dataFolder: string,
  setAside: string,
): Promise<string[]> {
  const replaced = join(setAside, SQLITE_FILE);
  if (!statSync(replaced, {throwIfNoEntry: false})?.size) return [];
  return withSqlite(join(dataFolder, SQLITE_FILE), {}, db => {
    db.prepare('attach ? as replaced').run(replaced);
    return Object.entries(QUESTIONS).flatMap(([what, sql]) => {
      const count = db.prepare<[], number>(sql).pluck().get();
      return count ? [`${what}: ${count}`] : [];
    });
  }).catch(() => []);
}

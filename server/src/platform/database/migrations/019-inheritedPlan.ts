import {sql} from 'kysely';
import {addColumn, type Migration, TEXT} from './ddl';

/** For a tribe that has changed hands already, what it holds shows which plan it had. */
export const inheritedPlan: Migration = async schema => {
  await addColumn(schema, 'tribes', 'inheritedPlan', `${TEXT} default 'free'`);
  await sql`update tribes set "inheritedPlan" = 'pro' where id in (
    select "tribeId" from fees
    union select "tribeId" from classes where id in (select "classId" from "attendanceChanges" where action != 'undo')
  )`.execute(schema.db);
  await sql`update tribes set "inheritedPlan" = 'elite' where id in (
    select "tribeId" from photos
    union select "tribeId" from polls
    union select "tribeId" from messages
    union select "tribeId" from posts where celebration = 'studentOfMonth'
    union select "tribeId" from memberships where "referredBy" is not null
  )`.execute(schema.db);
};

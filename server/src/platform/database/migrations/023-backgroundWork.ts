import {sql} from 'kysely';
import {addColumn, ZERO, type Migration} from './ddl';

export const backgroundWork: Migration = async schema => {
  const {db} = schema;
  await addColumn(schema, 'tribes', 'deletedAt', 'bigint');
  await addColumn(schema, 'notices', 'mailDue', ZERO);
  await addColumn(schema, 'mails', 'hasLink', ZERO);
  await sql`create index "tribes_deleted" on tribes ("deletedAt") where "deletedAt" is not null`.execute(
    db,
  );
  await sql`create index "notices_mailDue" on notices ("createdAt") where "mailDue" = 1`.execute(
    db,
  );
  await sql`drop index "mails_nextAttemptAt"`.execute(db);
  await sql`create index "mails_due" on mails ("hasLink", "nextAttemptAt")`.execute(
    db,
  );
};

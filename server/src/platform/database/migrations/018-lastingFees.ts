import {sql} from 'kysely';
import {createTable, ID, type Migration, outliving, partOf, TEXT} from './ddl';

/** A fee outlives its payer's account. SQLite can change a reference only by making the table again. */
export const lastingFees: Migration = async schema => {
  const {db} = schema;
  const columns = {
    id: ID,
    tribeId: partOf('tribes'),
    membershipId: outliving('memberships'),
    userId: outliving('users'),
    amountMinor: 'bigint not null',
    currency: TEXT,
    period: TEXT,
    status: TEXT,
    note: TEXT,
  };
  const names = sql.join(Object.keys(columns).map(name => sql.ref(name)));
  await sql`create table "oldFees" as select * from fees`.execute(db);
  await db.schema.dropTable('fees').execute();
  await createTable(schema, 'fees', columns, {
    indexes: [
      ['tribeId', 'period', 'id'],
      ['tribeId', 'status', 'period'],
      ['userId', 'period', 'id'],
      ['membershipId'],
    ],
  });
  await sql`insert into fees (${names}) select ${names} from "oldFees"`.execute(
    db,
  );
  await db.schema.dropTable('oldFees').execute();
};

import {sql} from 'kysely';
import {INSTANT, type Migration} from './ddl';

export const passwordSetAt: Migration = ({db}) =>
  db.schema
    .alterTable('sessions')
    .addColumn('passwordSetAt', sql.raw(`${INSTANT} default 0`))
    .execute();

import {searchWords} from '@group-fitness/domain/search';
import {type Expression, sql, type SqlBool} from 'kysely';

/** For a query on `users`: `hasWords` as a filter. */
export function nameHas(search: string): Expression<SqlBool> {
  if (search === '') return sql`true`;
  const tests = searchWords(search).map(
    word =>
      sql`${sql.ref('searchName')} like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`,
  );
  return sql`(${sql.join(tests, sql` and `)})`;
}

import {searchKey} from '@group-fitness/domain/text';
import {sql, type Expression, type SqlBool} from 'kysely';

/** For a query on `users`: part of the name, regardless of case and accents. */
export function nameHas(search: string): Expression<SqlBool> {
  const pattern = `%${searchKey(search).replace(/[!%_]/g, '!$&')}%`;
  return sql`${sql.ref('searchName')} like ${pattern} escape '!'`;
}

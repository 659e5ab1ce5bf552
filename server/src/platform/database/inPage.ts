import {sql, type SelectQueryBuilder} from 'kysely';
import {past, type Position} from './paging';

/** For `$call`: orders a list by its key and id, and takes the page after `position` with the extra row that `pageOf` needs. */
export const inPage =
  (
    position: Position | undefined,
    limit: number,
    columns: [key: string, id: string],
    order: 'asc' | 'desc',
  ) =>
  <Schema, From extends keyof Schema, Row>(
    query: SelectQueryBuilder<Schema, From, Row>,
  ): SelectQueryBuilder<Schema, From, Row> =>
    query
      .where(past(position, columns, order))
      .orderBy(sql.ref(columns[0]), order)
      .orderBy(sql.ref(columns[1]), order)
      .limit(limit + 1);

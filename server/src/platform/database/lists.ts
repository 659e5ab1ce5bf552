import type {Compilable, Kysely} from 'kysely';
import {jsonArrayFrom as postgres} from 'kysely/helpers/postgres';
import {jsonArrayFrom as sqlite} from 'kysely/helpers/sqlite';
import type {Reader} from './queryRunner';
import {runnable, statement, type Slots, type Statement} from './statement';
import type {Tables} from './tables/all';

/** Makes a select's rows into one column. The select must name its columns. */
export type AsList = typeof sqlite;

/**
 * A `statement` whose one row has a list in each column. The lists are of one
 * moment, and both drivers take their JSON faster than they take wide rows.
 */
export function listsStatement<Values extends object, Lists extends object>(
  build: (
    db: Kysely<Tables>,
    values: Slots<Values>,
    asList: AsList,
  ) => Compilable<Lists>,
): Statement<Values, Lists, Reader> {
  const find = statement<Values, Compilable>((db, values, engine) =>
    build(db, values, {postgres, sqlite}[engine]),
  );
  return runnable(values => ({
    query: find.step(values).query,
    result: ([texts]) =>
      Object.fromEntries(
        Object.entries(texts as Record<string, string>).map(([name, text]) => [
          name,
          JSON.parse(text),
        ]),
      ) as Lists,
  }));
}

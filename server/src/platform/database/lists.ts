import type {Compilable, Kysely} from 'kysely';
import {jsonArrayFrom as postgres} from 'kysely/helpers/postgres';
import {jsonArrayFrom as sqlite} from 'kysely/helpers/sqlite';
import type {Reader} from './reader';
import {statement} from './statement';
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
    values: Values,
    asList: AsList,
  ) => Compilable<Lists>,
): (on: Reader, values: Values) => Promise<Lists> {
  const find = statement((db, values: Values, engine) =>
    build(db, values, {postgres, sqlite}[engine]),
  );
  return async (on, values) => {
    const [texts = {}] = await find(on, values);
    return Object.fromEntries(
      Object.entries<string>(texts).map(([name, text]) => [
        name,
        JSON.parse(text),
      ]),
    ) as Lists;
  };
}

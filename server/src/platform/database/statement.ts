import type {Compilable, CompiledQuery, Kysely} from 'kysely';
import type {EngineName} from './engine';
import type {Reader} from './reader';
import type {Tables} from './tables/all';

class Placeholder {
  constructor(readonly key: string) {}
}

const placeholders = new Proxy(
  {},
  {get: (_target, key: string) => new Placeholder(key)},
);
let statementCount = 0;

export type Statement<Values, Row> = (
  on: Reader,
  values: Values,
) => Promise<Row[]>;

/**
 * A query that is built, compiled and prepared once, for routes where that is
 * half the work. `build` gets placeholders: it may pass them to Kysely, but
 * cannot compute with them or branch on them.
 */
export function statement<Values extends object, Row>(
  build: (
    db: Kysely<Tables>,
    values: Values,
    engine: EngineName,
  ) => Compilable<Row>,
): Statement<Values, Row> {
  const name = `s${++statementCount}`;
  const compiled: Partial<Record<EngineName, CompiledQuery<Row>>> = {};
  return async (on, values) => {
    const query = (compiled[on.engine] ??= build(
      on.db,
      placeholders as Values,
      on.engine,
    ).compile());
    const parameters = query.parameters.map(value =>
      value instanceof Placeholder ? values[value.key as keyof Values] : value,
    );
    return (await on.run<Row>({sql: query.sql, parameters, name})).rows;
  };
}

/** Placeholders cannot be spread, so a row's columns are named. */
export function pick<Values, Key extends keyof Values>(
  values: Values,
  keys: readonly Key[],
): Pick<Values, Key> {
  return Object.fromEntries(keys.map(key => [key, values[key]])) as Pick<
    Values,
    Key
  >;
}

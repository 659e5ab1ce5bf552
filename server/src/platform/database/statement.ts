import {
  ExpressionWrapper,
  ValueNode,
  type Compilable,
  type CompiledQuery,
  type Expression,
  type InferResult,
  type Kysely,
} from 'kysely';
import type {EngineName, Query} from './engine';
import {QueryRunner, type Reader} from './queryRunner';
import type {Tables} from './tables/all';

/** What a statement is built from. Each stands for a value in SQL, and is not one to compute with. */
export type Slots<Values> = {
  [Key in keyof Values]-?: Expression<Exclude<Values[Key], undefined>>;
};

/** For a piece of a query that statements and other queries share. */
export type OrSlot<Value> = Value | Expression<Value>;

class Parameter {
  constructor(readonly key: string) {}
}

class Slot extends ExpressionWrapper<never, never, unknown> {
  constructor(private readonly key: string) {
    super(ValueNode.create(new Parameter(key)));
  }

  [Symbol.toPrimitive](): never {
    throw new TypeError(
      `${this.key} has no value while its statement is built`,
    );
  }
}

const slots = new Proxy({}, {get: (_target, key: string) => new Slot(key)});

/** A statement with its values, not yet sent. See `Transaction.inOrder`. */
export interface Step<Result> {
  query: (engine: EngineName) => Query;
  result: (rows: unknown[]) => Result;
}

export interface Statement<Values, Result, On extends Reader> {
  (on: On, values: Values): Promise<Result>;
  step: (values: Values) => Step<Result>;
}

export function runnable<Values, Result, On extends Reader>(
  step: (values: Values) => Step<Result>,
): Statement<Values, Result, On> {
  const run = async (on: On, values: Values): Promise<Result> => {
    const {query, result} = step(values);
    return result((await on.run(query(on.engine))).rows);
  };
  return Object.assign(run, {step});
}

function valueOf(values: object, {key}: Parameter): unknown {
  const value = (values as Record<string, unknown>)[key];
  if (value === undefined || Number.isNaN(value))
    throw new TypeError(`A statement was run without a value for ${key}`);
  return value;
}

const compileOnly = (): never => {
  throw new Error('A statement is returned from its builder, not run in it');
};

let statementCount = 0;

/** A query that is built, compiled and prepared once, for routes where that is half the work. */
export function statement<Values extends object, Built extends Compilable>(
  build: (
    db: Kysely<Tables>,
    values: Slots<Values>,
    engine: EngineName,
  ) => Built,
): Statement<
  Values,
  InferResult<Built>[number][],
  Built extends {isSelectQueryBuilder: true} ? Reader : QueryRunner
> {
  const name = `s${++statementCount}`;
  const compiled: Partial<Record<EngineName, CompiledQuery>> = {};
  return runnable(values => ({
    query(engine) {
      const {sql, parameters} = (compiled[engine] ??= build(
        new QueryRunner(engine, compileOnly).db,
        slots as Slots<Values>,
        engine,
      ).compile());
      return {
        sql,
        name,
        parameters: parameters.map(each =>
          each instanceof Parameter ? valueOf(values, each) : each,
        ),
      };
    },
    result: rows => rows as InferResult<Built>[number][],
  }));
}

/** Slots cannot be spread, so a row's columns are named. */
export function pick<Values, Key extends keyof Values>(
  values: Values,
  keys: readonly Key[],
): Pick<Values, Key> {
  return Object.fromEntries(keys.map(key => [key, values[key]])) as Pick<
    Values,
    Key
  >;
}

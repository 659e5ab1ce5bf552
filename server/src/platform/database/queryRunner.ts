import {
  DummyDriver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
} from 'kysely';
import type {EngineName, RunQuery} from './engine';
import type {Tables} from './tables/all';

const DIALECTS = {
  sqlite: {
    Adapter: SqliteAdapter,
    Compiler: SqliteQueryCompiler,
    Introspector: SqliteIntrospector,
  },
  postgres: {
    Adapter: PostgresAdapter,
    Compiler: PostgresQueryCompiler,
    Introspector: PostgresIntrospector,
  },
};

/** Hands Kysely's queries to an engine, which owns connections and transactions. */
class EngineDriver extends DummyDriver {
  constructor(private readonly run: RunQuery) {
    super();
  }

  override acquireConnection(): Promise<DatabaseConnection> {
    return Promise.resolve({
      executeQuery: this.run,
      streamQuery: () => {
        throw new Error('Read in pages instead of streaming');
      },
    });
  }
}

export type Selects = Pick<Kysely<Tables>, 'selectFrom' | 'selectNoFrom'>;

/** Somewhere to read: the committed database, or one transaction. */
export interface Reader {
  readonly engine: EngineName;
  readonly run: RunQuery;
  readonly db: Selects;
}

/** Runs any query. Features get one as a `Reader` or as a `Transaction`. */
export class QueryRunner implements Reader {
  private builder?: Kysely<Tables>;

  constructor(
    readonly engine: EngineName,
    readonly run: RunQuery,
  ) {}

  /** Made on first use, since the hot routes run only compiled statements. */
  get db(): Kysely<Tables> {
    const {Adapter, Compiler, Introspector} = DIALECTS[this.engine];
    return (this.builder ??= new Kysely({
      dialect: {
        createAdapter: () => new Adapter(),
        createQueryCompiler: () => new Compiler(),
        createIntrospector: db => new Introspector(db),
        createDriver: () => new EngineDriver(this.run),
      },
    }));
  }
}

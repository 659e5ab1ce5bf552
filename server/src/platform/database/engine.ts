import type {QueryResult} from 'kysely';

export type EngineName = 'sqlite' | 'postgres';

export interface Query {
  sql: string;
  parameters: readonly unknown[];
  /** Set on a statement that is worth preparing once per connection. */
  name?: string;
}

export type RunQuery = <Row>(query: Query) => Promise<QueryResult<Row>>;

/** What SQLite and PostgreSQL each provide. */
export interface Engine {
  name: EngineName;
  /** Sees committed rows only. */
  read: RunQuery;
  /** Resolves once the commit is on disk. What `work` leaves in `unsent` runs last, in the commit's round trip. */
  transact: <Result>(
    work: (run: RunQuery, unsent: Query[]) => Promise<Result>,
  ) => Promise<Result>;
  /** A transaction that may change tables, before anything else runs. Dropping one never deletes the rows that refer to it. */
  alter: (work: (run: RunQuery) => Promise<void>) => Promise<void>;
  close: () => Promise<void>;
}

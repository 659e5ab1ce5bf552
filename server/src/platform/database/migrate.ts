import {sql} from 'kysely';
import {OperatorError} from '../settings';
import type {Engine} from './engine';
import {migrations} from './migrations/all';
import {QueryRunner} from './queryRunner';

const MIGRATION_LOCK = 1;

export function refuseNewerDatabase(
  applied: string[],
  steps = migrations,
): void {
  if (applied.some(name => !(name in steps))) {
    throw new OperatorError(
      'This database belongs to a newer version of group-fitness and was left untouched. Install that version or a later one.',
    );
  }
}

/** Applies what is missing, all or nothing. Several servers may start at once. */
export function migrate(engine: Engine, steps = migrations): Promise<void> {
  return engine.alter(async run => {
    const runner = new QueryRunner(engine.name, run);
    const {db} = runner;
    if (engine.name === 'postgres')
      await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(db);
    await sql`create table if not exists migrations (name text primary key)`.execute(
      db,
    );
    const applied = (
      await db.selectFrom('migrations').select('name').execute()
    ).map(row => row.name);
    refuseNewerDatabase(applied, steps);
    for (const [name, migration] of Object.entries(steps)) {
      if (applied.includes(name)) continue;
      await migration(runner);
      await db.insertInto('migrations').values({name}).execute();
    }
  });
}

import {sql} from 'kysely';
import {OperatorError} from '../settings';
import type {Engine} from './engine';
import {migrations} from './migrations/all';
import {Reader} from './reader';

const MIGRATION_LOCK = 1;

export function refuseNewerDatabase(applied: string[]): void {
  if (applied.some(name => !(name in migrations))) {
    throw new OperatorError(
      'This database belongs to a newer version of group-fitness and was left untouched. Install that version or a later one.',
    );
  }
}

/** Applies what is missing, all or nothing. Several servers may start at once. */
export function migrate(engine: Engine): Promise<void> {
  return engine.transact(async run => {
    const reader = new Reader(engine.name, run);
    const {db} = reader;
    if (engine.name === 'postgres')
      await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(db);
    await sql`create table if not exists migrations (name text primary key)`.execute(
      db,
    );
    const applied = (
      await db.selectFrom('migrations').select('name').execute()
    ).map(row => row.name);
    refuseNewerDatabase(applied);
    for (const [name, migration] of Object.entries(migrations)) {
      if (applied.includes(name)) continue;
      await migration(reader);
      await db.insertInto('migrations').values({name}).execute();
    }
  });
}

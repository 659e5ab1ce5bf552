import type {Settings} from '../settings';
import {databaseFailure} from '../startFailure';
import type {Engine} from './engine';
import {migrate} from './migrate';
import {openPostgres} from './postgres';
import {openSqlite} from './sqlite';

/** Opens the configured database and brings its tables up to date. */
export async function openEngine(
  settings: Settings,
  inMemory = false,
): Promise<Engine> {
  let engine: Engine | undefined;
  try {
    engine = settings.DATABASE_URL
      ? openPostgres(settings.DATABASE_URL)
      : openSqlite(inMemory ? null : settings.DATA_DIR);
    await migrate(engine);
    return engine;
  } catch (error) {
    // What stopped it from opening can stop it from closing too.
    await engine?.close().catch(() => undefined);
    throw databaseFailure(error as Error, settings);
  }
}

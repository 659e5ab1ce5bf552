import {OperatorError, type Settings} from '../settings';
import {databaseFailure} from '../startFailure';
import {claimDataFolder, refuseLostDatabase} from './dataFolder';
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
    if (!settings.DATABASE_URL && !inMemory)
      refuseLostDatabase(settings.DATA_DIR);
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

/** Like `openEngine`, for a server. Live events stay within one process on SQLite, so a second is refused. */
export async function openAsServer(
  settings: Settings,
  inMemory = false,
): Promise<Engine> {
  if (settings.DATABASE_URL || inMemory) return openEngine(settings, inMemory);
  let release: (() => void) | undefined;
  try {
    release = claimDataFolder(settings.DATA_DIR);
    if (!release)
      throw new OperatorError(
        `Another server is using ${settings.DATA_DIR}. Stop it, or set another DATA_DIR. Several servers can share only PostgreSQL.`,
      );
    const engine = await openEngine(settings);
    return {...engine, close: () => engine.close().finally(release)};
  } catch (error) {
    release?.();
    throw databaseFailure(error as Error, settings);
  }
}

import {createBus} from '../platform/bus';
import {systemClock} from '../platform/clock';
import {createDatabase, type Database} from '../platform/database/database';
import {openEngine} from '../platform/database/open';
import {readSettings, type Settings} from '../platform/settings';

/** Runs an operator's command on the configured database, beside any running server. */
export async function withDatabase(
  work: (database: Database, settings: Settings) => Promise<void>,
): Promise<void> {
  const settings = readSettings(process.env);
  const engine = await openEngine(settings);
  try {
    await work(createDatabase(engine, createBus(), systemClock), settings);
  } finally {
    await engine.close();
  }
}

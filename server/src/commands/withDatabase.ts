import {createBus, type Signal} from '../platform/bus';
import {systemClock} from '../platform/clock';
import {createDatabase, type Database} from '../platform/database/database';
import {openEngine} from '../platform/database/open';
import {leaveSignals} from '../platform/live/commandSignals';
import {readSettings, type Settings} from '../platform/settings';

/** Runs an operator's command on the configured database, beside any running server. */
export async function withDatabase(
  work: (database: Database, settings: Settings) => Promise<void>,
): Promise<void> {
  const settings = readSettings(process.env);
  const engine = await openEngine(settings);
  try {
    const bus = createBus();
    const announced: Signal[] = [];
    bus.subscribe(signal => announced.push(signal));
    const database = createDatabase(engine, bus, systemClock);
    await work(database, settings);
    await leaveSignals(database, announced);
  } finally {
    await engine.close();
  }
}

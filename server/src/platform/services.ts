import type {FastifyBaseLogger} from 'fastify';
import type {Bus} from './bus';
import type {Clock} from './clock';
import type {Database} from './database/database';
import type {Environment, Settings} from './settings';

/** What every feature is handed. */
export interface Services extends Database {
  clock: Clock;
  bus: Bus;
  log: FastifyBaseLogger;
  /** Aborted once the last request has been answered, so that long work ends. */
  stopping: AbortSignal;
  settings: Settings;
  /** For settings that belong to one feature; see `readEnvironment`. */
  env: Environment;
  /** Where links point. Never taken from a request. */
  publicUrl: () => string;
}

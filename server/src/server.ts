import type {AddressInfo} from 'node:net';
import {join} from 'node:path';
import {createFeatures} from './features/all';
import type {Stores} from './features/billing/store';
import {createDailyBackup} from './platform/backup/daily';
import {createBus} from './platform/bus';
import {systemClock, type Clock} from './platform/clock';
import {createDatabase} from './platform/database/database';
import {openAsServer} from './platform/database/open';
import {SQLITE_FILE} from './platform/database/sqlite';
import type {Job} from './platform/feature';
import {serveApi} from './platform/http/api';
import {createHttp, LISTEN_BACKLOG} from './platform/http/createHttp';
import type {Handlers} from './platform/http/handler';
import {serveHealth} from './platform/http/health';
import {forgetDoneWrites} from './platform/http/once';
import {stoppable} from './platform/http/stop';
import {serveWebApp} from './platform/http/webApp';
import {createJobRunner} from './platform/jobs';
import {collectSignals} from './platform/live/commandSignals';
import {serveLiveEvents} from './platform/live/hub';
import {relaySignals} from './platform/live/relay';
import {createCourier} from './platform/mail/courier';
import {pruneOutbox} from './platform/mail/outbox';
import {forgetUnsentMail} from './platform/mail/queue';
import type {Services} from './platform/services';
import {
  listeningUrl,
  readSettings,
  type Environment,
} from './platform/settings';
import {listenFailure} from './platform/startFailure';

export interface ServerOptions {
  env: Environment;
  /** The folder of the built browser app; without it only the API is served. */
  webApp?: string;
  // No setting reaches the rest: they are for the demo and the tests.
  clock?: Clock;
  inMemory?: boolean;
  /** Stores to accept beside those that the settings name. */
  stores?: Stores;
  /** Jobs run by the minute only after `startJobs`. */
  manualJobs?: boolean;
}

export interface Server {
  url: string;
  services: Services;
  runJobs: () => Promise<void>;
  startJobs: () => void;
  close: () => Promise<void>;
}

/** Puts the server together and starts it. */
export async function startServer(options: ServerOptions): Promise<Server> {
  const {env, clock = systemClock} = options;
  const settings = readSettings(env);
  const http = await createHttp(settings);
  const engine = await openAsServer(settings, options.inMemory);
  const databaseFile =
    settings.DATABASE_URL || options.inMemory
      ? undefined
      : join(settings.DATA_DIR, SQLITE_FILE);
  const stop = new AbortController();
  const bus = createBus();
  let url = listeningUrl(settings.HOST, settings.PORT);
  const services: Services = {
    ...createDatabase(engine, bus, clock),
    clock,
    bus,
    log: http.log,
    stopping: stop.signal,
    settings,
    env,
    publicUrl: () => settings.PUBLIC_URL ?? url,
  };

  const features = createFeatures(services, options.stores);
  const courier = createCourier(services);
  const featureJobs = features.flatMap(feature =>
    Object.entries<Job>(feature.jobs ?? {}),
  );
  const jobs = createJobRunner(services, {
    ...Object.fromEntries(featureJobs),
    mail: courier.deliver,
    forgetUnsentMail,
    pruneOutbox,
    forgetDoneWrites,
    ...(databaseFile && {dailyBackup: createDailyBackup()}),
  });

  await serveLiveEvents(http, services);
  serveApi(
    http,
    services,
    features.reduce<Handlers>((all, {handlers}) => ({...all, ...handlers}), {}),
  );
  for (const feature of features) await feature.pages?.(http);
  serveHealth(http, services, databaseFile);
  if (options.webApp) await serveWebApp(http, options.webApp);

  const stopRelay = settings.DATABASE_URL
    ? await relaySignals(settings.DATABASE_URL, services)
    : undefined;
  const stopCollecting = collectSignals(services);
  const stopHttp = stoppable(http);
  async function close(): Promise<void> {
    await stopHttp();
    stop.abort();
    await Promise.all([jobs.stop(), courier.close(), stopCollecting()]);
    for (const feature of features) await feature.close?.();
    await stopRelay?.();
    await engine.close();
  }

  try {
    for (const feature of features) await feature.prepare?.(services);
    await http.listen({
      host: settings.HOST,
      port: settings.PORT,
      backlog: LISTEN_BACKLOG,
    });
  } catch (error) {
    await close();
    throw listenFailure(error as Error, url);
  }
  url = listeningUrl(
    settings.HOST,
    (http.server.address() as AddressInfo).port,
  );
  if (!options.manualJobs) jobs.start();

  return {url, services, runJobs: jobs.runAll, startJobs: jobs.start, close};
}

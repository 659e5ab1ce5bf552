import {Cron} from 'croner';
import pLimit from 'p-limit';
import type {Job} from './feature';
import type {Services} from './services';

export interface JobRunner {
  /** Runs each job now, after its current run if it has one. */
  runAll: () => Promise<void>;
  start: () => void;
  stop: () => Promise<void>;
}

/** A slow or failing job holds up no other. */
export function createJobRunner(
  services: Services,
  jobs: Record<string, Job>,
): JobRunner {
  const runs = Object.entries(jobs).map(([name, job]) => {
    const oneAtATime = pLimit(1);
    const attempt = (): Promise<void> =>
      job(services).catch((err: unknown) =>
        services.log.error({err, job: name}, 'job failed'),
      );
    return {oneAtATime, run: () => oneAtATime(attempt)};
  });
  const runIdle = (): void => {
    for (const {oneAtATime, run} of runs)
      if (oneAtATime.activeCount === 0) void run();
  };
  let timer: Cron | undefined;

  return {
    async runAll() {
      for (const {run} of runs) await run();
    },
    start() {
      timer = new Cron('* * * * *', runIdle);
      runIdle();
    },
    async stop() {
      timer?.stop();
      await Promise.all(
        runs.map(({oneAtATime}) => oneAtATime(() => undefined)),
      );
    },
  };
}

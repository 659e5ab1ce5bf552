import {MINUTE} from '@group-fitness/domain/time';
import pLimit from 'p-limit';
import type {Job} from './feature';
import type {Services} from './services';

const LOOK_EVERY = 1000;
/** Requests that waited for the large change go first. */
const WAKE_AFTER = 100;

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
  const {bus, clock, log, stopping} = services;
  const runs = Object.entries(jobs).map(([name, job]) => {
    const oneAtATime = pLimit(1);
    async function attempt(): Promise<void> {
      if (stopping.aborted) return;
      await job(services).catch((err: unknown) => {
        if (!stopping.aborted) log.error({err, job: name}, 'job failed');
      });
    }
    return {name, oneAtATime, run: () => oneAtATime(attempt)};
  });

  bus.subscribe(signal => {
    if (signal.kind !== 'job') return;
    const woken = runs.find(({name}) => name === signal.name);
    setTimeout(() => {
      if (woken?.oneAtATime.pendingCount === 0) void woken.run();
    }, WAKE_AFTER).unref();
  });

  // A timer set for the next minute of a wrong clock would sleep until the right one got there.
  let lastMinute: number | undefined;
  function runIfDue(): void {
    const minute = Math.floor(clock() / MINUTE);
    if (minute === lastMinute) return;
    lastMinute = minute;
    for (const {oneAtATime, run} of runs)
      if (oneAtATime.activeCount === 0) void run();
  }

  let timer: NodeJS.Timeout | undefined;
  return {
    async runAll() {
      for (const {run} of runs) await run();
    },
    start() {
      timer = setInterval(runIfDue, LOOK_EVERY);
      runIfDue();
    },
    async stop() {
      clearInterval(timer);
      await Promise.all(
        runs.map(({oneAtATime}) => oneAtATime(() => undefined)),
      );
    },
  };
}

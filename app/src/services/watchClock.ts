import type {WatchedRoute} from '@group-fitness/domain/api/routes';
import {ranOut} from '@group-fitness/domain/deadlines';
import {MINUTE} from '@group-fitness/domain/time';
import {queryClient} from '../core/queryClient';
import {serverNow} from '../core/serverClock';
import type {Stop} from '../core/stopAll';
import {rereadSoon} from './reread';

const LOOK_EVERY = 2000;
/** The phone knows the server's clock to about a second, and must not ask before it has passed the deadline. */
const MARGIN = 1500;

/** Reads again what the clock has outdated: a poll that closed, a photo that expired, a month that ended. */
export function watchClock(): Stop {
  // Classes start on the quarter hour, when phones must not all ask at once.
  const lag = Math.floor(Math.random() * MINUTE);
  let since = serverNow() - MARGIN;
  const timer = setInterval(() => {
    const now = serverNow() - MARGIN;
    for (const {queryKey, state} of queryClient.getQueryCache().getAll()) {
      const [route, params] = queryKey as [
        WatchedRoute,
        Record<string, string>,
      ];
      const data = state.data as {pages?: unknown[]} | undefined;
      const answers = data ? (data.pages ?? [data]) : [];
      if (
        answers.some(answer => ranOut(route, answer as never, since, now, lag))
      )
        rereadSoon([route, params]);
    }
    since = now;
  }, LOOK_EVERY);
  return () => clearInterval(timer);
}

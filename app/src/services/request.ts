import type {Route, WriteRoute} from '@group-fitness/domain/api/routes';
import {readsOf} from '@group-fitness/domain/topics';
import {WRITES} from '@group-fitness/domain/writes';
import {codeOf} from '../utils/apiError';
import {send, type AnyInput, type Request} from './http';
import {reread, rereadEverything} from './reread';

const watchers = new Set<Promise<void>[]>();

function rereadAfter(route: Route): void {
  if (!(route in WRITES)) return;
  const topics = WRITES[route as WriteRoute];
  const done =
    topics === 'everything' ? rereadEverything() : reread(readsOf(topics));
  watchers.forEach(rereads => rereads.push(done));
}

/**
 * Calls a route as whoever is signed in, and rejects with an `ApiError`. What a write
 * changes is then read again, after a refusal too, which often means that the screen was behind.
 */
export const request = (async (route: Route, input?: AnyInput) => {
  try {
    const reply = await send(route, input);
    rereadAfter(route);
    return reply;
  } catch (error) {
    if (codeOf(error) !== 'offline') rereadAfter(route);
    throw error;
  }
}) as Request;

/** Gives an action's result, and a promise for when the screens show what its writes changed. */
export async function withRereads<Result>(
  action: Promise<Result>,
): Promise<{result: Result; shown: Promise<unknown>}> {
  const rereads: Promise<void>[] = [];
  watchers.add(rereads);
  const result = await action.finally(() => watchers.delete(rereads));
  return {result, shown: Promise.all(rereads)};
}

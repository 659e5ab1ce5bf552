// Reads everything as everyone, before and after a change, and finds the answers that changed unannounced.
import {isDeepStrictEqual} from 'node:util';
import {
  READS_OF_A_CLASS,
  READS_WITH_COUNTS,
  readsOf,
} from '@group-fitness/domain/topics';
import {Pool} from 'undici';
import {routeTable} from '../../src/platform/http/routeTable';

const QUERIES = {
  'GET /tribes/:id/members': ['', '?status=pending', '?status=atRisk'],
  'GET /me/progress/month': ['?month=2027-03'],
};

function everyRead(studio) {
  const {tribe, earlier, underWay, full, weekly, poll, mix} = studio;
  const ids = {
    tribes: [tribe.id],
    classes: [earlier, underWay, full, weekly].map(({id}) => id),
    memberships: ['ana', 'cai', 'pia', 'community'].map(
      name => studio[name].membershipId,
    ),
    polls: [poll.id],
    mixes: [mix.id],
  };
  return routeTable
    .filter(({method, produces}) => method === 'GET' && !produces)
    .flatMap(({route, path, table}) =>
      (table ? ids[table] : ['']).flatMap(id =>
        (QUERIES[route] ?? ['']).map(query => ({
          route,
          id,
          path: path.replace(':id', id) + query,
        })),
      ),
    );
}

/** A class's revision only orders its events. */
const parse = text =>
  JSON.parse(text, (key, value) => (key === 'revision' ? 0 : value));

async function readAll(pool, {token}, reads) {
  const answers = [];
  for (const {path} of reads) {
    const {statusCode, body} = await pool.request({
      method: 'GET',
      path: `/api/v1${path}`,
      headers: {authorization: `Bearer ${token}`},
    });
    const text = await body.text();
    if (statusCode >= 500) throw new Error(`${path}: ${text}`);
    answers.push(statusCode === 200 ? parse(text) : 'refused');
  }
  return answers;
}

/** What an app makes of an answer with the counts that it was sent. */
function withCounts(answer, events) {
  return JSON.parse(JSON.stringify(answer), (_key, value) => {
    const event = events.findLast(
      ({classId}) => classId && classId === value?.id,
    );
    if (!event) return value;
    const {placesLeft, bookedCount, waitingCount, checkedInCount} = event;
    return {...value, placesLeft, bookedCount, waitingCount, checkedInCount};
  });
}

function outdates(event, {route, id}) {
  if (event.type === 'access.changed' || event.code === 'unauthorized')
    return true;
  if (event.type === 'stale') return event.routes.includes(route);
  if (event.type === 'notice') return readsOf(['inbox']).includes(route);
  return event.classId === id && READS_OF_A_CLASS.includes(route);
}

/** Gives, for each person, the `events` that they heard, the reads that `changed`, and those that did so `unannounced`. */
export async function watch(studio, change) {
  const reads = everyRead(studio);
  const pool = new Pool(studio.world.url);
  const before = await Promise.all(
    Object.entries(studio.people).map(async ([name, person]) => {
      const {tribes} = await person.get('/me');
      const socket = await person.listen(...tribes.map(({id}) => id));
      socket.messages.length = 0;
      return {
        name,
        person,
        socket,
        answers: await readAll(pool, person, reads),
      };
    }),
  );
  await change();
  const watchers = await Promise.all(
    before.map(async ({name, person, socket, answers}) => {
      const events = await socket.settled();
      const after = await readAll(pool, person, reads);
      const differing = expected =>
        reads.filter(
          (read, index) =>
            !isDeepStrictEqual(expected(read, answers[index]), after[index]),
        );
      const unannounced = differing(({route}, answer) =>
        READS_WITH_COUNTS.includes(route) ? withCounts(answer, events) : answer,
      ).filter(read => !events.some(event => outdates(event, read)));
      return {
        name,
        person,
        events,
        unannounced,
        changed: differing((_read, answer) => answer),
      };
    }),
  );
  await pool.close();
  return watchers;
}

export const unannounced = watchers => [
  ...new Set(
    watchers.flatMap(({name, unannounced}) =>
      unannounced.map(({route}) => `${name}: ${route}`),
    ),
  ),
];

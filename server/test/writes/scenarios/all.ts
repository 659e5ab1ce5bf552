// Every write route, used so that it changes something. The announcement and repeat tests run them all.
//   'METHOD /path (a variant)': async studio => ({as, id?, body?, ...})
//   as       who calls; nobody by default
//   id       fills `:id`; the tribe's by default
//   again    what a repeat answers, if it is a refusal
//   adds     the tables in which a repeat may leave something
//   answersAnew  if a repeat finds nothing more to hand over

import {randomUUID} from 'node:crypto';
import {routeTable} from '../../../src/platform/http/routeTable';
import {accounts} from './accounts';
import {classes} from './classes';
import {records} from './records';
import {tribes} from './tribes';

export const scenarios = Object.entries({
  ...accounts,
  ...tribes,
  ...classes,
  ...records,
}).map(([name, arrange]) => ({
  name,
  arrange,
  entry: routeTable.find(({route}) => route === name.replace(/ \(.*/, '')),
}));

/** Arranges a scenario. Its `send` makes the same call each time, by default as the scenario's caller. */
export async function arranged({arrange, entry}, studio) {
  const {
    id = studio.tribe.id,
    photoId,
    query = '',
    ...call
  } = await arrange(studio);
  const path =
    entry.path.replace(':id', id).replace(':photoId', photoId) + query;
  const body =
    entry.repeat === 'once' ? {...call.body, id: randomUUID()} : call.body;
  const send = (as = call.as ?? studio.world.anyone) =>
    as.send(entry.method, path, body);
  return {...call, send};
}

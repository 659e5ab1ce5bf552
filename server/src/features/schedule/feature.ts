import type {ServerFeature} from '../../platform/feature';
import type {HandlersOf} from '../../platform/http/handler';
import type {Services} from '../../platform/services';
import {listMyClasses, listTribeClasses, readClass} from '../classes/views';
import {cancelClass, cancelDates} from './cancel';
import {createClass} from './create';
import {editClass} from './edit';
import {keepSeriesLaidOut} from './series';

export function scheduleFeature({read, write}: Services): ServerFeature {
  const handlers: HandlersOf<'schedule'> = {
    'GET /me/classes': ({caller, query, now}) =>
      listMyClasses(read, caller.id, query, now),
    'GET /tribes/:id/classes': call => listTribeClasses(read, call, call.query),
    'POST /tribes/:id/classes': {
      async first(tx, call) {
        await createClass(tx, call.tribe.id, call.id, call.body);
        return readClass(tx, call, call.id);
      },
      again: call => readClass(read, call, call.id),
    },
    'POST /tribes/:id/cancel-dates': {
      first: (tx, {tribe, body}) => cancelDates(tx, tribe.id, body),
      again: 'sameAnswer',
    },
    'GET /classes/:id': call => readClass(read, call, call.params.id),
    'PATCH /classes/:id': async call => {
      await write(tx =>
        editClass(tx, call.tribe.id, call.params.id, call.body),
      );
      return readClass(read, call, call.params.id);
    },
    'POST /classes/:id/cancel': async call => {
      await write(tx =>
        cancelClass(tx, call.tribe.id, call.params.id, call.body.scope),
      );
      return readClass(read, call, call.params.id);
    },
  };
  return {handlers, jobs: {keepSeriesLaidOut}};
}

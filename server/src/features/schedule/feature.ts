import {wholeList} from '../../platform/database/paging';
import type {ServerFeature} from '../../platform/feature';
import type {HandlersOf} from '../../platform/http/handler';
import type {Services} from '../../platform/services';
import {listMyClasses, listTribeClasses, readClass} from '../classes/views';
import {cancelClass, deleteClass, restoreClass} from './cancel';
import {addClosure, removeClosure} from './closures';
import {createClass} from './create';
import {editClass} from './edit';
import {keepSeriesLaidOut, layOutRange} from './layOutDue';
import {previewEdit, previewNew} from './preview';
import {classDefaults} from './rooms';
import {closuresOf} from './status';

export function scheduleFeature(services: Services): ServerFeature {
  const {read, write} = services;
  const handlers: HandlersOf<'schedule'> = {
    async 'GET /me/classes'({caller, query, now}) {
      await layOutRange(services, {userId: caller.id}, query);
      return listMyClasses(read, caller.id, query, now);
    },

    async 'GET /tribes/:id/classes'(call) {
      await layOutRange(services, {tribeId: call.tribe.id}, call.query);
      return listTribeClasses(read, call, call.query);
    },

    'POST /tribes/:id/classes': {
      async first(tx, call) {
        await createClass(tx, call.tribe.id, call.id, call.body);
        return readClass(tx, call, call.id);
      },
      again: call => readClass(read, call, call.id),
    },

    'POST /tribes/:id/class-preview': ({tribe, body, now}) =>
      previewNew(services, tribe, body, now),

    'GET /tribes/:id/class-defaults': ({tribe}) =>
      classDefaults(read, tribe.id),

    'POST /tribes/:id/cancel-dates': {
      first: (tx, {tribe, id, body}) => addClosure(tx, tribe.id, {...body, id}),
      again: 'sameAnswer',
    },

    'GET /tribes/:id/closures': async ({tribe, now}) =>
      wholeList(await closuresOf(read, tribe, now)),

    'DELETE /closures/:id': ({tribe, params}) =>
      write(tx => removeClosure(tx, tribe.id, params.id)),

    'GET /classes/:id': call => readClass(read, call, call.params.id),

    async 'PATCH /classes/:id'(call) {
      await write(tx =>
        editClass(tx, call.tribe.id, call.params.id, call.body),
      );
      return readClass(read, call, call.params.id);
    },

    'POST /classes/:id/edit-preview': ({tribe, params, body, now}) =>
      previewEdit(services, tribe, params.id, body, now),

    'DELETE /classes/:id': ({tribe, params, query}) =>
      write(tx => deleteClass(tx, tribe.id, params.id, query.scope)),

    async 'POST /classes/:id/cancel'(call) {
      await write(tx =>
        cancelClass(tx, call.tribe.id, call.params.id, call.body),
      );
      return readClass(read, call, call.params.id);
    },

    async 'POST /classes/:id/restore'(call) {
      await write(tx =>
        restoreClass(tx, call.tribe.id, call.params.id, call.body.scope),
      );
      return readClass(read, call, call.params.id);
    },
  };
  return {handlers, jobs: {keepSeriesLaidOut}};
}

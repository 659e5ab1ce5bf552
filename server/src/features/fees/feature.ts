import type {ServerFeature} from '../../platform/feature';
import type {HandlersOf} from '../../platform/http/handler';
import type {Services} from '../../platform/services';
import {
  changeFee,
  deleteFee,
  recordFee,
  recordForAll,
  replaceFee,
} from './fees';
import {findFee, listMyFees, listTribeFees} from './lists';

export function feesFeature({read, write}: Services): ServerFeature {
  const handlers: HandlersOf<'fees'> = {
    'POST /memberships/:id/fees': {
      first: (tx, {params, id, body}) => recordFee(tx, params.id, id, body),
      again: ({id, now}) => findFee(read, id, now),
    },
    'POST /tribes/:id/fees': {
      first: (tx, {tribe, body}) => recordForAll(tx, tribe.id, body),
      again: 'sameAnswer',
    },
    'GET /tribes/:id/fees': ({tribe, query, now}) =>
      listTribeFees(read, tribe, query, now),
    'PUT /fees/:id': ({params, body}) =>
      write(tx => replaceFee(tx, params.id, body)),
    'PATCH /fees/:id': ({params, body}) =>
      write(tx => changeFee(tx, params.id, body)),
    'DELETE /fees/:id': ({params}) => write(tx => deleteFee(tx, params.id)),
    'GET /me/fees': ({caller, query, now}) =>
      listMyFees(read, caller.id, query, now),
  };
  return {handlers};
}

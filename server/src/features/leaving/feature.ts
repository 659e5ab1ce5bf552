import {wholeList} from '../../platform/database/paging';
import type {ServerFeature} from '../../platform/feature';
import type {HandlersOf} from '../../platform/http/handler';
import type {Services} from '../../platform/services';
import {deleteAccount} from './deleteAccount';
import {deleteTribe} from './deleteTribe';
import {exportMyData} from './myData';
import {purgeTribes} from './purge';
import {acceptTribe, endOffer, listTransfers, offerTribe} from './transfers';

export function leavingFeature(services: Services): ServerFeature {
  const {read, write} = services;
  const handlers: HandlersOf<'leaving'> = {
    'GET /me/transfers': async ({caller}) =>
      wholeList(await listTransfers(read, caller.id)),
    'PUT /tribes/:id/transfer': ({tribe, caller, body}) =>
      write(tx => offerTribe(tx, tribe.id, caller.id, body.userId)),
    'DELETE /tribes/:id/transfer': ({tribe, caller}) =>
      write(tx => endOffer(tx, tribe.id, caller.id)),
    'POST /tribes/:id/transfer/accept': ({tribe, caller}) =>
      write(tx => acceptTribe(tx, tribe.id, caller.id)),
    'DELETE /tribes/:id': ({tribe, caller}) =>
      write(tx => deleteTribe(tx, tribe.id, caller.id)),
    'GET /me/data': ({caller, now}) => exportMyData(services, caller.id, now),
    'DELETE /me': ({caller}) => deleteAccount(services, caller.id),
  };
  return {handlers, jobs: {purgeTribes}};
}

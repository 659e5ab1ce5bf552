import type {Mix} from '@group-fitness/domain/api/mixes';
import type {ServerFeature} from '../../platform/feature';
import type {HandlersOf} from '../../platform/http/handler';
import {orNotFound} from '../../platform/refusal';
import type {Services} from '../../platform/services';
import {changeMix, createMix, deleteMix, shareMix, unshareMix} from './mixes';
import {findMixes, listMixes} from './views';

export function mixesFeature({read, write}: Services): ServerFeature {
  const readMix = async (id: string): Promise<Mix> =>
    orNotFound((await findMixes(read, [id]))[0]);
  const handlers: HandlersOf<'mixes'> = {
    'GET /tribes/:id/mixes': ({tribe, query}) =>
      listMixes(read, tribe.id, query),
    'POST /tribes/:id/mixes': {
      first: (tx, {id, tribe, body}) =>
        createMix(tx, {id, tribeId: tribe.id}, body),
      again: ({id}) => readMix(id),
    },
    'GET /mixes/:id': ({params}) => readMix(params.id),
    'PUT /mixes/:id': ({params: {id}, tribe, body}) =>
      write(tx => changeMix(tx, {id, tribeId: tribe.id}, body)),
    'PATCH /mixes/:id': ({params: {id}, tribe, body}) =>
      write(tx => changeMix(tx, {id, tribeId: tribe.id}, body)),
    'DELETE /mixes/:id': ({params: {id}, tribe}) =>
      write(tx => deleteMix(tx, {id, tribeId: tribe.id})),
    'PUT /mixes/:id/share': ({params: {id}, tribe}) =>
      write(tx => shareMix(tx, {id, tribeId: tribe.id})),
    'DELETE /mixes/:id/share': ({params: {id}, tribe}) =>
      write(tx => unshareMix(tx, {id, tribeId: tribe.id})),
  };
  return {handlers};
}

import type {ServerFeature} from '../../platform/feature';
import type {HandlersOf} from '../../platform/http/handler';
import type {Services} from '../../platform/services';
import {checkCode, joinTribe} from './join';
import {createTribe, replaceInviteCode, updateTribe} from './tribes';

export function tribesFeature(services: Services): ServerFeature {
  const {write} = services;
  const handlers: HandlersOf<'tribes'> = {
    'POST /tribes': {
      first: (tx, {caller, id, body}) => createTribe(tx, caller.id, id, body),
      again: 'sameAnswer',
    },
    'PATCH /tribes/:id': ({tribe, body}) =>
      write(tx => updateTribe(tx, tribe.id, body)),
    'POST /tribes/join': {
      before: ({caller, request, now, body}) =>
        checkCode(
          services,
          {userId: caller.id, ip: request.ip, now},
          body.code,
        ),
      async first(tx, {caller, body, reply}) {
        const {changed, ...membership} = await joinTribe(tx, caller.id, body);
        reply.code(changed ? 201 : 200);
        return membership;
      },
      again: 'sameAnswer',
    },
    'POST /tribes/:id/invite-code': {
      first: (tx, {tribe}) => replaceInviteCode(tx, tribe.id),
      again: 'sameAnswer',
    },
  };
  return {handlers};
}

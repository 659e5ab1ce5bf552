import type {ServerFeature} from '../../platform/feature';
import type {HandlersOf} from '../../platform/http/handler';
import type {Services} from '../../platform/services';
import {joinTribe} from './join';
import {createTribe, replaceInviteCode, updateTribe} from './tribes';

export function tribesFeature(services: Services): ServerFeature {
  const {write} = services;
  const handlers: HandlersOf<'tribes'> = {
    'POST /tribes': ({caller, body}) =>
      write(tx => createTribe(tx, caller.id, body)),
    'PATCH /tribes/:id': ({tribe, body}) =>
      write(tx => updateTribe(tx, tribe.id, body)),
    'POST /tribes/join': async ({caller, body, now, request, reply}) => {
      const {changed, ...membership} = await joinTribe(
        services,
        {userId: caller.id, ip: request.ip, now},
        body,
      );
      if (!changed) reply.code(200);
      return membership;
    },
    'POST /tribes/:id/invite-code': ({tribe}) =>
      write(tx => replaceInviteCode(tx, tribe.id)),
  };
  return {handlers};
}

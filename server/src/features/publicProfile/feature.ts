import type {MyPublicProfile} from '@group-fitness/domain/api/publicProfile';
import type {ServerFeature} from '../../platform/feature';
import type {HandlersOf} from '../../platform/http/handler';
import {receiveImage} from '../../platform/images/upload';
import {orNotFound} from '../../platform/refusal';
import type {Services} from '../../platform/services';
import {
  AVATAR_SIZE,
  replaceAvatar,
  requireAvatar,
  setAvatarId,
} from './avatars';
import {drawPicture} from './picture';
import {
  readProfile,
  readPublicView,
  refreshFigures,
  replaceLink,
  saveSwitches,
  type Profile,
} from './profile';
import {addPublicPages, profileUrl} from './publicPages';

export function publicProfileFeature(services: Services): ServerFeature {
  const {read, write, settings} = services;
  const describe = ({
    switches,
    available,
    liveToken,
  }: Profile): MyPublicProfile => ({
    ...switches,
    available,
    url: liveToken && profileUrl(services, liveToken),
  });

  const handlers: HandlersOf<'publicProfile'> = {
    'GET /me/public-profile': ({caller, now}) =>
      readProfile(read, caller.id, now).then(describe),
    'PUT /me/public-profile': ({caller, body}) =>
      write(tx => saveSwitches(tx, caller.id, body)).then(describe),
    'PATCH /me/public-profile': ({caller, body}) =>
      write(tx => saveSwitches(tx, caller.id, body)).then(describe),
    'POST /me/public-profile/link': {
      first: (tx, {caller}) => replaceLink(tx, caller.id).then(describe),
      again: ({caller, now}) =>
        readProfile(read, caller.id, now).then(describe),
    },
    'POST /me/public-profile/refresh': ({caller}) =>
      write(tx => refreshFigures(tx, caller.id)),
    'GET /me/public-profile/preview': async ({caller, now}) =>
      orNotFound(await readPublicView(read, caller.id, now)),
    'GET /me/public-profile/picture': async ({caller, now}) =>
      drawPicture(
        settings,
        orNotFound(await readPublicView(read, caller.id, now)),
      ),
    async 'GET /me/avatar'({caller, now}) {
      const {person} = await readProfile(read, caller.id, now);
      return requireAvatar(settings, person.avatarId);
    },
    async 'PUT /me/avatar'({caller, request}) {
      const {jpeg} = await receiveImage(
        {request, caller},
        'photo',
        AVATAR_SIZE,
      );
      return replaceAvatar(services, caller.id, jpeg);
    },
    'DELETE /me/avatar': ({caller}) => setAvatarId(services, caller.id, null),
  };
  return {handlers, pages: http => addPublicPages(http, services)};
}

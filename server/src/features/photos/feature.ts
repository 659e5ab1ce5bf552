import {randomUUID} from 'node:crypto';
import type {ServerFeature} from '../../platform/feature';
import type {HandlersOf} from '../../platform/http/handler';
import {receiveImage} from '../../platform/images/upload';
import {Refusal} from '../../platform/refusal';
import type {Services} from '../../platform/services';
import {listMyAlbums, listStaffAlbums} from './albums';
import {describeAudience} from './audience';
import {removeExpiredPhotos} from './files';
import {deletePhoto, reportPhoto, showPhotoAgain} from './moderation';
import {postPhoto} from './post';
import {noteLooks, readPhoto, type Unnoted} from './view';

export function photosFeature(services: Services): ServerFeature {
  const {read, write} = services;
  const unnoted: Unnoted = new Map();
  const handlers: HandlersOf<'photos'> = {
    async 'POST /classes/:id/photos'({
      caller,
      tribe,
      params,
      query,
      request,
      reply,
    }) {
      const {photo, isRepeat} = await postPhoto(
        services,
        {
          id: query.id ?? randomUUID(),
          classId: params.id,
          tribe,
          postedBy: caller.id,
        },
        size => receiveImage({request, caller}, 'photo', size),
      );
      if (isRepeat) reply.code(200);
      return photo;
    },
    'GET /classes/:id/photo-audience': ({params, now}) =>
      describeAudience(read, params.id, now),
    'GET /me/photos': ({caller, now}) => listMyAlbums(read, caller.id, now),
    'GET /photos/:id': ({caller, params, query, now}) =>
      readPhoto(
        {...services, unnoted},
        {photoId: params.id, userId: caller.id, now},
        query.size,
      ),
    'POST /photos/:id/report': ({caller, params}) =>
      write(tx => reportPhoto(tx, params.id, caller.id)),
    'GET /tribes/:id/photos': ({caller, tribe, now}) =>
      listStaffAlbums(read, tribe.id, caller.id, now),
    'GET /tribes/:id/photos/:photoId': ({caller, tribe, params, query, now}) =>
      readPhoto(
        {...services, unnoted},
        {photoId: params.photoId, userId: caller.id, now},
        query.size,
        tribe.id,
      ),
    async 'DELETE /tribes/:id/photos/:photoId'({tribe, params}) {
      if (!(await deletePhoto(services, params.photoId, tribe.id)))
        throw new Refusal('not_found');
    },
    'DELETE /tribes/:id/photos/:photoId/report': ({tribe, params}) =>
      write(tx => showPhotoAgain(tx, params.photoId, tribe.id)),
  };
  return {
    handlers,
    jobs: {removeExpiredPhotos, noteLooks: () => noteLooks(services, unnoted)},
  };
}
